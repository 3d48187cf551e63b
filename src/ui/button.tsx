import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './icon';
import type { IconComponent } from './icons';
import { Text } from './text';
import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACE, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

export type ButtonVariant = 'primary' | 'outline' | 'text' | 'destructive';

export interface Action {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  accessibilityHint?: string;
}

const VARIANT_COLORS: Record<ButtonVariant, { tone: Tone; fill?: ColorName; border?: ColorName }> =
  {
    primary: { tone: 'onAccent', fill: 'accent', border: 'accent' },
    outline: { tone: 'accent', border: 'accent' },
    text: { tone: 'accent' },
    destructive: { tone: 'danger', fill: 'dangerBackground', border: 'dangerBackground' },
  };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  busy = false,
  disabled = false,
  accessibilityHint,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { tone, fill, border } = VARIANT_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      accessibilityHint={accessibilityHint}
      disabled={disabled || busy}
      onPress={onPress}
      style={[
        styles.button,
        variant === 'text' ? styles.text : styles[size],
        { backgroundColor: fill && colors[fill], borderColor: border && colors[border] },
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon icon={icon} tone={tone} size={isSmall ? 'sm' : 'md'} />}
      <Text variant={isSmall ? 'smallStrong' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconComponent;
  tone?: Tone;
}

export function IconButton({ label, icon, tone, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon icon={icon} tone={tone} size="lg" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  text: { paddingVertical: SPACE.md },
  regular: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  small: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
  },
});
