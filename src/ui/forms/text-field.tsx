import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { Text } from '../text';
import { CONTROL_HEIGHT, SPACE, TYPOGRAPHY, useTheme } from '../theme';
import { FieldBox, FieldFrame } from './field-frame';
import type { InputRef } from './invalid-fields';
import { type FieldBinding, type FieldText, type InputState, useField } from './use-field';

interface TextOptions
  extends
    FieldText,
    Pick<
      TextInputProps,
      'autoCapitalize' | 'autoCorrect' | 'autoFocus' | 'inputMode' | 'multiline'
    > {
  /** Fixed text before the value, such as a currency symbol. */
  prefix?: string;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  ...options
}: FieldBinding<Values, Output> & TextOptions): ReactNode {
  const field = useField<string, Values, Output>({ control, name });
  return <TextInput {...options} {...field} />;
}

export function TextInput({
  label,
  hint,
  prefix,
  value,
  error,
  onChange,
  onBlur,
  ...inputProps
}: TextOptions & InputState<string>): ReactNode {
  const { colors } = useTheme();
  const inputRef: InputRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  const isInvalid = error !== undefined;

  function handleBlur(): void {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={label} hint={hint} error={error} inputRef={inputRef}>
      <FieldBox isInvalid={isInvalid} isFocused={isFocused}>
        {prefix ? <Text tone="muted">{prefix}</Text> : null}
        <NativeTextInput
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={error ?? hint}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          // The iOS number pads get a Done button only when `returnKeyType` is set.
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: SPACE.md,
    fontSize: TYPOGRAPHY.body.fontSize,
    fontVariant: ['tabular-nums'],
    // The border of FieldBox indicates focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: CONTROL_HEIGHT + TYPOGRAPHY.body.lineHeight, verticalAlign: 'top' },
});
