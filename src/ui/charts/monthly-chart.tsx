import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Line, Rect, Svg } from 'react-native-svg';

import {
  describeMonthlyChart,
  layOutMonthlyChart,
  type MonthTotals,
} from '../../charts/monthly-chart';
import { formatShortMonth } from '../../ledger/dates/date-format';
import type { Currency } from '../../ledger/money/money';
import { Inline } from '../layout';
import { Text } from '../text';
import { SPACE, useTheme } from '../theme';
import { useFormatMoney } from '../ui-provider';

const PLOT_HEIGHT = 76;
/** Vertical margin for the half of a stroke that lies outside its bar. */
const STROKE_MARGIN = 1;
const BAR_RADIUS = 2;
/** Twelve labels share the chart's width. */
const MAX_LABEL_FONT_SCALE = 1.5;

interface MonthlyChartProps {
  months: readonly MonthTotals[];
  currency: Currency;
  /** Shown beside the legend; usually the year's net amount. */
  headline?: ReactNode;
}

export function MonthlyChart({ months, currency, headline }: MonthlyChartProps): ReactNode {
  const { colors } = useTheme();
  const formatMoney = useFormatMoney();
  const [width, setWidth] = useState(0);
  const { baselineY, columns } = layOutMonthlyChart(months, { width, height: PLOT_HEIGHT });

  return (
    <View style={styles.chart}>
      <Inline justify="between" wrap>
        {headline}
        <Legend />
      </Inline>
      <View
        accessible
        role="img"
        aria-label={describeMonthlyChart(months, (amount) => formatMoney(amount, currency))}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Svg width="100%" height={PLOT_HEIGHT + 2 * STROKE_MARGIN}>
          <G transform={`translate(0 ${STROKE_MARGIN})`}>
            <Line x1={0} x2={width} y1={baselineY} y2={baselineY} stroke={colors.line} />
            {columns.map(({ start, collectedBar, expensesBar }) => (
              <G key={start}>
                <Rect {...collectedBar} rx={BAR_RADIUS} fill={colors.accent} />
                {expensesBar.height > 0 && (
                  <Rect {...expensesBar} rx={BAR_RADIUS} fill={colors.card} stroke={colors.muted} />
                )}
              </G>
            ))}
          </G>
        </Svg>
        <Inline gap="none">
          {columns.map(({ start }) => (
            <Text
              key={start}
              variant="caption"
              tone="muted"
              align="center"
              maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
              style={styles.monthLabel}
            >
              {formatShortMonth(start).charAt(0)}
            </Text>
          ))}
        </Inline>
      </View>
    </View>
  );
}

function Legend(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Inline gap="xs">
        <View
          style={[styles.swatch, { backgroundColor: colors.accent, borderColor: colors.accent }]}
        />
        <Text variant="caption" tone="muted">
          Collected
        </Text>
      </Inline>
      <Inline gap="xs">
        <View style={[styles.swatch, { borderColor: colors.muted }]} />
        <Text variant="caption" tone="muted">
          Expenses
        </Text>
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.md },
  monthLabel: { flex: 1, fontSize: 11 },
  swatch: { width: 10, height: 10, borderWidth: 1 },
});
