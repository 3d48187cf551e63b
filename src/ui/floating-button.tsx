import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Action } from './button';
import { Icon } from './icon';
import { PlusIcon } from './icons';
import { useHasToast } from './overlays/toast';
import { Text } from './text';
import { CONTROL_HEIGHT, FLOATING_SHADOW, RADIUS, SPACE, useTheme } from './theme';
import { Touchable } from './touchable';

/** Shrinks to its icon while a toast is shown, so that the two cover less of the screen. */
export function FloatingButton({ label, onPress }: Action): ReactNode {
  const { colors } = useTheme();
  const hasToast = useHasToast();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors.accent }]}
    >
      <Icon icon={PlusIcon} tone="onAccent" />
      {!hasToast && (
        <Text variant="strong" tone="onAccent">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACE.sm,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    boxShadow: FLOATING_SHADOW,
  },
});
