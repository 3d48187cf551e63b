import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { CheckIcon } from '../icons';
import { Inline, Stack } from '../layout';
import { SPACE, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { ToggleLabel } from './toggle-label';
import type { FieldText } from './use-field';

interface CheckboxProps extends FieldText {
  value: boolean;
  onChange: (value: boolean) => void;
  /** Shows the box alone, as the `control` of a `ListRow`. `label` remains its accessible name. */
  isLabelHidden?: boolean;
}

export function Checkbox({
  label,
  hint,
  value,
  onChange,
  isLabelHidden,
}: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  const boxColors = value
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { borderColor: colors.muted };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <Inline gap="md" justify="center">
        <View style={[styles.box, boxColors]}>
          {value && <Icon icon={CheckIcon} size="sm" tone="onAccent" />}
        </View>
        {!isLabelHidden && (
          <Stack gap="none" grow>
            <ToggleLabel label={label} hint={hint} />
          </Stack>
        )}
      </Inline>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { paddingVertical: SPACE.xs },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 2,
  },
});
