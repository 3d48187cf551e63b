import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import { type TextVariant, type Tone, TYPOGRAPHY, useTheme } from './theme';

/** Large type scales less than body text, as the system's own does, so an amount fits on a line. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { display: 1.5, title: 1.6 };

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[tone], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%', fontVariant: ['tabular-nums'] },
});
