import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { describeMonthStrip } from '../../charts/month-strip';
import { formatChargeStatus } from '../../ledger/charges/charge-status';
import type { Unit } from '../../ledger/records';
import type { DashboardRow, PayableCharge } from '../../store/queries/dashboard';
import { Button } from '../../ui/button';
import { MonthStrip } from '../../ui/charts/month-strip';
import { Inline } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { StableHeight } from '../../ui/stable-height';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { useTapGuard } from '../../ui/use-tap-guard';
import { useMarkPaid } from '../common/use-mark-paid';
import { useAppNavigation } from '../routes';

/** With less width than this for the totals, the button wraps below them. */
const MIN_TOTALS_WIDTH = 104;

export function UnitRow({ row }: { row: DashboardRow }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const { fontScale } = useWindowDimensions();
  const { unit, occupancy, thisMonthCharge, payableCharge, monthStatuses } = row;

  const collected = formatMoney(row.collectedMinor, unit.currency);
  const due = formatMoney(row.dueMinor, unit.currency);
  const owed = row.arrearsMinor > 0 && `Owes ${formatMoney(row.arrearsMinor, unit.currency)}`;
  const spokenParts = [
    unit.name,
    occupancy,
    thisMonthCharge && `${formatChargeStatus(thisMonthCharge)} this month`,
    `collected ${collected} of ${due}`,
    owed,
    describeMonthStrip(monthStatuses),
  ];

  return (
    <StableHeight>
      <ListRow
        title={unit.name}
        subtitle={occupancy}
        charge={thisMonthCharge}
        accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('UnitDetail', { unitId: unit.id })}
        footer={
          <Inline justify="between" wrap>
            <View aria-hidden style={{ flexGrow: 1, flexBasis: MIN_TOTALS_WIDTH * fontScale }}>
              <Text variant="caption" tone="muted">
                <Text variant="label">{collected}</Text> of {due}
              </Text>
              {owed && (
                <Text variant="label" tone="danger">
                  {owed}
                </Text>
              )}
            </View>
            {payableCharge && <MarkPaidButton charge={payableCharge} unit={unit} />}
          </Inline>
        }
      >
        <MonthStrip statuses={monthStatuses} />
      </ListRow>
    </StableHeight>
  );
}

function MarkPaidButton({ charge, unit }: { charge: PayableCharge; unit: Unit }): ReactNode {
  const markPaid = useMarkPaid();
  const formatMoney = useFormatMoney();
  const { isLocked, runOnce } = useTapGuard();
  // Many rows have the same month and amount, so the confirmation also names the unit.
  const name = `${charge.name}, ${unit.name}`;
  return (
    <Button
      variant="outline"
      size="small"
      label={`Mark ${charge.shortName} paid`}
      accessibilityHint={`Records ${formatMoney(charge.balanceMinor, unit.currency)} for ${unit.name}`}
      disabled={isLocked}
      onPress={() => runOnce(() => markPaid({ ...charge, name }, unit.currency))}
    />
  );
}
