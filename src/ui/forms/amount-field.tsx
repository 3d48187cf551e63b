import { type ReactNode, useRef, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';

import type { Currency } from '../../ledger/money/money';
import { getCurrencySymbol } from '../../ledger/money/money-format';
import { Inline } from '../layout';
import { Text } from '../text';
import { MIN_TARGET_SIZE, SPACE, TYPOGRAPHY, useTheme } from '../theme';
import { useRegion } from '../ui-provider';
import { FieldError } from './field-frame';
import { type InputRef, useInvalidFieldRef } from './invalid-fields';
import { TextField } from './text-field';
import { type FieldBinding, type FieldText, useField } from './use-field';

/** An upper bound for the width of a bold tabular digit, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.72;

interface AmountFieldProps<Values extends FieldValues, Output>
  extends FieldBinding<Values, Output>, FieldText {
  currency: Currency;
  autoFocus?: boolean;
}

export function AmountField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: AmountFieldProps<Values, Output>): ReactNode {
  const symbol = getCurrencySymbol(currency, useRegion());
  return <TextField {...fieldProps} prefix={symbol} inputMode="decimal" />;
}

/** The centered amount that leads a form. `caption` is shown above it, in place of `label`. */
export function LargeAmountField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  caption = label,
  hint,
  currency,
  autoFocus,
}: AmountFieldProps<Values, Output> & { caption?: string }): ReactNode {
  const { colors } = useTheme();
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const { value, error, onChange, onBlur } = useField<string, Values, Output>({ control, name });
  const inputRef: InputRef = useRef(null);
  const viewRef = useInvalidFieldRef(error, inputRef);
  const [width, setWidth] = useState(windowWidth);

  // The system font scale is applied here, so that a long amount can shrink to fit.
  const symbol = getCurrencySymbol(currency, useRegion());
  const fittingFontSize = width / ((symbol.length + value.length) * CHARACTER_WIDTH_RATIO);
  const font = {
    fontSize: Math.min(TYPOGRAPHY.hero.fontSize * fontScale, fittingFontSize),
    fontWeight: TYPOGRAPHY.hero.fontWeight,
  };
  const textStyle = { ...font, lineHeight: TYPOGRAPHY.hero.lineHeight * fontScale };

  return (
    <View
      ref={viewRef}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <Text variant="small" tone="muted" align="center">
        {caption}
      </Text>
      <Inline gap="none" justify="center">
        <Text tone="muted" allowFontScaling={false} style={textStyle}>
          {symbol}
        </Text>
        <View>
          {/* An invisible copy of the value gives the input the width of its content. */}
          <Text
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[textStyle, styles.sizer]}
          >
            {value || '0'}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={label}
            aria-invalid={error !== undefined}
            accessibilityHint={error ?? hint}
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            autoFocus={autoFocus}
            selectTextOnFocus
            allowFontScaling={false}
            inputMode="decimal"
            returnKeyType="done"
            placeholder="0"
            placeholderTextColor={colors.muted}
            cursorColor={colors.accent}
            style={[styles.input, font, { color: colors.text }]}
          />
        </View>
      </Inline>
      {hint ? (
        <Text variant="caption" tone="muted" align="center">
          {hint}
        </Text>
      ) : null}
      <FieldError error={error} align="center" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs, paddingTop: SPACE.xs },
  sizer: { minWidth: MIN_TARGET_SIZE, paddingRight: SPACE.sm, opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    padding: 0,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
