import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeMonthStrip } from '../../charts/month-strip';
import type { ChargeStatus } from '../../ledger/charges/charge-status';
import { RADIUS, useTheme } from '../theme';

const SEGMENT_HEIGHT = 5;

/** One segment for each month of a tax year; null is a month without a charge. */
export function MonthStrip({
  statuses,
}: {
  statuses: readonly (ChargeStatus | null)[];
}): ReactNode {
  return (
    <View accessible role="img" aria-label={describeMonthStrip(statuses)} style={styles.strip}>
      {statuses.map((status, monthIndex) => (
        <MonthSegment key={monthIndex} status={status} />
      ))}
    </View>
  );
}

/** Shape repeats what color says: overdue is tall, part-paid half filled, and no charge a dot. */
function MonthSegment({ status }: { status: ChargeStatus | null }): ReactNode {
  const { colors } = useTheme();
  switch (status) {
    case 'paid':
      return <View style={[styles.segment, { backgroundColor: colors.success }]} />;
    case 'overdue':
      return <View style={[styles.segment, styles.tall, { backgroundColor: colors.danger }]} />;
    case 'part-paid':
      return (
        <View style={[styles.segment, styles.outlined, { borderColor: colors.warning }]}>
          <View style={[styles.half, { backgroundColor: colors.warning }]} />
        </View>
      );
    case 'due':
      return <View style={[styles.segment, { backgroundColor: colors.line }]} />;
    case null:
      return (
        <View style={styles.blank}>
          <View style={[styles.dot, { backgroundColor: colors.muted }]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 2 * SEGMENT_HEIGHT },
  segment: { flex: 1, height: SEGMENT_HEIGHT, borderRadius: RADIUS.xs },
  tall: { height: 2 * SEGMENT_HEIGHT },
  outlined: { height: SEGMENT_HEIGHT + 2, borderWidth: 1 },
  half: { width: '50%', height: '100%' },
  blank: { flex: 1, alignItems: 'center' },
  dot: { width: 3, height: 3, borderRadius: RADIUS.full },
});
