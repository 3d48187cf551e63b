import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Inline, Stack } from './layout';
import { Text } from './text';
import { SPACE } from './theme';

interface HeadingProps {
  title: string;
  /** A control beside the title, such as a `Select`. */
  trailing?: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: HeadingProps & { children?: ReactNode }): ReactNode {
  return (
    <View style={styles.section}>
      <Inline justify="between" wrap>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {trailing}
      </Inline>
      {children}
    </View>
  );
}

export function ScreenTitle({
  title,
  subtitle,
  trailing,
}: HeadingProps & { subtitle?: string | null }): ReactNode {
  return (
    <Stack gap="xs">
      <Inline justify="between" wrap>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {trailing}
      </Inline>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingTop: SPACE.xs },
});
