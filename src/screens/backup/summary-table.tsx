import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../ledger/dates/date-format';
import type { LedgerSummary } from '../../ledger/storage/ledger-summary';
import { Text } from '../../ui/text';
import { SPACE, useTheme } from '../../ui/theme';

/** Three columns share a dialog's width; larger text would break inside words. */
const MAX_CELL_FONT_SCALE = 1.3;

const ROWS: readonly [label: string, getValue: (summary: LedgerSummary) => number | string][] = [
  ['Units', (summary) => summary.unitCount],
  ['Tenancies', (summary) => summary.tenancyCount],
  ['Charges', (summary) => summary.chargeCount],
  ['Payments', (summary) => summary.paymentCount],
  ['Expenses', (summary) => summary.expenseCount],
  ['Photos', (summary) => summary.photoCount],
  ['Last payment', ({ latestPaymentDate: date }) => (date === null ? 'None' : formatDate(date))],
];

interface SummaryTableProps {
  fileSummary: LedgerSummary;
  phoneSummary: LedgerSummary;
}

/** What a backup file holds, beside what the phone holds. */
export function SummaryTable({ fileSummary, phoneSummary }: SummaryTableProps): ReactNode {
  const { colors } = useTheme();
  const rowStyle = [styles.row, { borderColor: colors.line }];
  return (
    <View style={styles.table}>
      <View aria-hidden style={rowStyle}>
        <View style={styles.cell} />
        {['In the file', 'On this phone'].map((heading) => (
          <Cell key={heading} variant="label" tone="muted" align="right">
            {heading}
          </Cell>
        ))}
      </View>
      {ROWS.map(([label, getValue]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${getValue(fileSummary)} in the file, ${getValue(phoneSummary)} on this phone`}
          style={rowStyle}
        >
          <Cell variant="small" tone="muted">
            {label}
          </Cell>
          <Cell variant="smallStrong" align="right">
            {getValue(fileSummary)}
          </Cell>
          <Cell variant="small" align="right">
            {getValue(phoneSummary)}
          </Cell>
        </View>
      ))}
    </View>
  );
}

function Cell(textProps: ComponentProps<typeof Text>): ReactNode {
  return <Text {...textProps} maxFontSizeMultiplier={MAX_CELL_FONT_SCALE} style={styles.cell} />;
}

const styles = StyleSheet.create({
  table: { marginBottom: SPACE.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  cell: { flex: 1 },
});
