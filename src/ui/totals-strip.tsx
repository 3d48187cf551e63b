import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DetailRow, type LabelledValue } from './detail-row';
import { Inline, Stack } from './layout';
import { Text } from './text';
import { MAX_CONTENT_WIDTH, SPACE } from './theme';

/** The mean width of a character of an amount. If it is too low, the columns wrap. */
const CHARACTER_WIDTH = 9.3;
/** The screen's margins and the card's padding. */
const HORIZONTAL_INSET = 4 * SPACE.lg;

/** Totals side by side or, where they would not fit, one on each line. */
export function TotalsStrip({ totals }: { totals: readonly LabelledValue[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const characterCount = totals.reduce(
    (count, { label, value }) => count + Math.max(label.length, value.length),
    0,
  );
  const availableWidth = Math.min(width, MAX_CONTENT_WIDTH) - HORIZONTAL_INSET;

  if (characterCount * CHARACTER_WIDTH * fontScale + totals.length * SPACE.sm > availableWidth) {
    return (
      <Stack gap="xs">
        {totals.map((total) => (
          <DetailRow key={total.label} {...total} />
        ))}
      </Stack>
    );
  }

  return (
    <Inline align="start" justify="between" wrap>
      {totals.map(({ label, value, tone }, index) => {
        const align = getColumnAlignment(index, totals.length);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${value}`}
            style={styles.column}
          >
            <Text variant="caption" tone="muted" align={align}>
              {label}
            </Text>
            <Text variant="strong" tone={tone} align={align}>
              {value}
            </Text>
          </View>
        );
      })}
    </Inline>
  );
}

function getColumnAlignment(index: number, columnCount: number): 'left' | 'center' | 'right' {
  if (index === 0) return 'left';
  return index === columnCount - 1 ? 'right' : 'center';
}

const styles = StyleSheet.create({
  // Equal widths align the columns of strips that are listed one below another.
  column: { minWidth: '30%', maxWidth: '100%' },
});
