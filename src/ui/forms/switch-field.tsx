import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, StyleSheet, Switch, View } from 'react-native';

import { Inline } from '../layout';
import { useTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldError } from './field-frame';
import { useInvalidFieldRef } from './invalid-fields';
import { ToggleLabel } from './toggle-label';
import { type FieldBinding, type FieldText, type InputState, useField } from './use-field';

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  ...text
}: FieldBinding<Values, Output> & FieldText): ReactNode {
  const { value, error, onChange } = useField<boolean, Values, Output>({ control, name });
  const viewRef = useInvalidFieldRef(error);
  return (
    <View ref={viewRef} collapsable={false}>
      <SwitchInput {...text} value={value} onChange={onChange} />
      <FieldError error={error} />
    </View>
  );
}

export function SwitchInput({
  label,
  hint,
  value,
  onChange,
}: FieldText & Pick<InputState<boolean>, 'value' | 'onChange'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Inline gap="md">
      {/* The label extends the touch target; the switch is the only accessible control. */}
      <Touchable
        aria-hidden
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <ToggleLabel label={label} hint={hint} />
      </Touchable>
      <Switch
        // Unlike View, the native Switch ignores `aria-label`.
        accessibilityLabel={label}
        accessibilityHint={hint}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.muted, true: colors.accent }}
        // Android's default thumb is teal; iOS keeps its own.
        thumbColor={Platform.select({ android: colors.switchThumb })}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
