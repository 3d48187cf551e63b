import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layOutCategoryChart } from '../../charts/category-chart';
import type { CategoryTotal } from '../../ledger/expenses/expense-rules';
import type { Currency } from '../../ledger/money/money';
import { Inline, Stack } from '../layout';
import { Text } from '../text';
import { RADIUS, SPACE, useTheme } from '../theme';
import { useFormatMoney } from '../ui-provider';

const FULL_WIDTH_PERCENT = 100;

interface CategoryChartProps {
  categories: readonly CategoryTotal[];
  currency: Currency;
}

/** Expenses by category. Each bar's label and amount are its text alternative. */
export function CategoryChart({ categories, currency }: CategoryChartProps): ReactNode {
  const { colors } = useTheme();
  const formatMoney = useFormatMoney();
  return (
    <Stack>
      {layOutCategoryChart(categories, FULL_WIDTH_PERCENT).map(({ label, amountMinor, width }) => {
        const amount = formatMoney(amountMinor, currency);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label} ${amount}`}
            style={styles.row}
          >
            <Inline justify="between" wrap>
              <Text variant="small">{label}</Text>
              <Text variant="smallStrong">{amount}</Text>
            </Inline>
            <View style={[styles.bar, { width: `${width}%`, backgroundColor: colors.accent }]} />
          </View>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xs },
  bar: { height: 6, borderRadius: RADIUS.xs },
});
