import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '../icon';
import type { IconComponent } from '../icons';
import { Text } from '../text';
import { CONTROL_HEIGHT, RADIUS, SPACE, TYPOGRAPHY, useTheme } from '../theme';
import { type InputRef, useInvalidFieldRef } from './invalid-fields';
import type { FieldText } from './use-field';

interface FieldFrameProps extends FieldText {
  error?: string;
  inputRef?: InputRef;
  children: ReactNode;
}

/** The label, hint and error around a control. */
export function FieldFrame({ label, hint, error, inputRef, children }: FieldFrameProps): ReactNode {
  const viewRef = useInvalidFieldRef(error, inputRef);
  return (
    <View ref={viewRef} collapsable={false}>
      <View style={styles.labels}>
        <Text variant="label" tone="muted">
          {label}
        </Text>
        {hint ? (
          <Text variant="caption" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
      <FieldError error={error} />
    </View>
  );
}

/** Reserves its line: an error that appears on blur must not move the control being tapped. */
export function FieldError({ error, align }: { error?: string; align?: 'center' }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={{ marginTop: SPACE.xxs, minHeight: TYPOGRAPHY.caption.lineHeight * fontScale }}>
      {error ? (
        <Text role="alert" variant="caption" tone="danger" align={align}>
          {error}
        </Text>
      ) : null}
    </View>
  );
}

interface FieldBoxProps {
  isInvalid: boolean;
  isFocused?: boolean;
  children: ReactNode;
}

export function FieldBox({ isInvalid, isFocused, children }: FieldBoxProps): ReactNode {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.accent : colors.line;
  const borderColor = isInvalid ? colors.danger : validBorderColor;
  return (
    <View style={[styles.box, { backgroundColor: colors.card, borderColor }]}>{children}</View>
  );
}

interface PickerBoxProps {
  text: string;
  icon: IconComponent;
  isEmpty: boolean;
  isInvalid: boolean;
}

/** The closed state of a field whose value is picked rather than typed. */
export function PickerBox({ text, icon, isEmpty, isInvalid }: PickerBoxProps): ReactNode {
  return (
    <FieldBox isInvalid={isInvalid}>
      <Text tone={isEmpty ? 'muted' : 'text'} style={styles.pickedValue}>
        {text}
      </Text>
      <Icon icon={icon} />
    </FieldBox>
  );
}

const styles = StyleSheet.create({
  labels: { paddingBottom: SPACE.xs },
  pickedValue: { flex: 1, paddingVertical: SPACE.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
});
