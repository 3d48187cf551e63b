import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Action, Button } from './button';
import { Icon } from './icon';
import type { IconComponent } from './icons';
import { Stack } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, useTheme } from './theme';

interface EmptyStateProps {
  icon?: IconComponent;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={[styles.icon, { backgroundColor: colors.successBackground }]}>
          <Icon icon={icon} size="xl" />
        </View>
      )}
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xxl,
  },
  icon: { padding: SPACE.lg, borderRadius: RADIUS.full },
});
