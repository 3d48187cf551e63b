import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Action } from '../button';
import { Icon } from '../icon';
import { CheckIcon, type IconComponent } from '../icons';
import { Inline, Stack } from '../layout';
import type { SelectionProps } from '../options';
import { Text } from '../text';
import { CONTROL_HEIGHT, SPACE, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { ModalFrame, type ModalProps } from './modal-frame';

export interface SheetAction extends Action {
  icon?: IconComponent;
  isDestructive?: boolean;
}

interface SheetRowProps extends SheetAction {
  /** When defined, the row is a radio button. */
  isSelected?: boolean;
}

/** A menu. The chosen action runs after dismissal, so it may navigate, share or ask a question. */
export function ActionSheet({
  actions,
  ...modalProps
}: ModalProps & { actions: readonly SheetAction[] }): ReactNode {
  const chosenActionRef = useRef<SheetAction | null>(null);

  function chooseAction(action: SheetAction): void {
    chosenActionRef.current = action;
    modalProps.onClose();
  }

  function runChosenAction(): void {
    const action = chosenActionRef.current;
    chosenActionRef.current = null;
    action?.onPress();
  }

  return (
    <ModalFrame placement="bottom" onDismissed={runChosenAction} {...modalProps}>
      <View>
        {actions.map((action) => (
          <SheetRow key={action.label} {...action} onPress={() => chooseAction(action)} />
        ))}
      </View>
    </ModalFrame>
  );
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...modalProps
}: ModalProps & SelectionProps<Value>): ReactNode {
  function chooseValue(chosenValue: Value): void {
    modalProps.onClose();
    onChange(chosenValue);
  }

  return (
    <ModalFrame placement="bottom" {...modalProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <SheetRow
            key={String(option.value)}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => chooseValue(option.value)}
          />
        ))}
      </View>
    </ModalFrame>
  );
}

function SheetRow({ label, icon, isDestructive, isSelected, onPress }: SheetRowProps): ReactNode {
  const { colors } = useTheme();
  const tone = isDestructive ? 'danger' : undefined;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, { borderColor: colors.line }]}
    >
      <Inline gap="md">
        {icon && <Icon icon={icon} tone={tone} />}
        <Stack grow>
          <Text variant={isSelected ? 'strong' : 'body'} tone={tone}>
            {label}
          </Text>
        </Stack>
        {isSelected && <Icon icon={CheckIcon} />}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, paddingVertical: SPACE.sm, borderBottomWidth: 1 },
});
