import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LabelledValue } from './detail-row';
import { Inline } from './layout';
import { Text } from './text';

/** Totals side by side. They wrap, so that no amount is truncated. */
export function TotalsStrip({ totals }: { totals: readonly LabelledValue[] }): ReactNode {
  return (
    <Inline gap="md" align="start" justify="between" wrap>
      {totals.map(({ label, value, tone }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label} ${value}`}
          style={styles.total}
        >
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          <Text variant="strong" tone={tone}>
            {value}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  total: { maxWidth: '100%' },
});
