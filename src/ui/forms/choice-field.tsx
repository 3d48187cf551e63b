import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { CheckIcon } from '../icons';
import { Inline } from '../layout';
import type { Option, SelectionProps } from '../options';
import { Text } from '../text';
import { RADIUS, SPACE, useTheme } from '../theme';
import { Touchable } from '../touchable';
import { FieldFrame } from './field-frame';
import { type FieldBinding, type FieldText, useField } from './use-field';

/** A few options, all visible as chips. For many or long options, use `SelectField`. */
export function ChoiceField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: FieldBinding<Values, Output> & FieldText & { options: readonly Option<string>[] }): ReactNode {
  const field = useField<string, Values, Output>({ control, name });
  return <ChoiceInput {...inputProps} {...field} />;
}

export function ChoiceInput<Value>({
  label,
  hint,
  error,
  options,
  value,
  onChange,
}: FieldText & SelectionProps<Value> & { error?: string }): ReactNode {
  const { colors } = useTheme();
  const selectedStyle = { backgroundColor: colors.accent, borderColor: colors.accent };
  const unselectedStyle = { backgroundColor: colors.card, borderColor: colors.line };

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.chip, isSelected ? selectedStyle : unselectedStyle]}
            >
              <Inline gap="xs">
                {isSelected && <Icon icon={CheckIcon} size="sm" tone="onAccent" />}
                <Text
                  variant={isSelected ? 'smallStrong' : 'small'}
                  tone={isSelected ? 'onAccent' : 'text'}
                >
                  {option.label}
                </Text>
              </Inline>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  chip: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
