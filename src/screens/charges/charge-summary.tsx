import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatChargeName } from '../../ledger/charges/charge-name';
import {
  getCredit,
  getWaivedAmount,
  isOverdue,
  isUnpaid,
} from '../../ledger/charges/charge-status';
import { formatDate, formatShortDateRange } from '../../ledger/dates/date-format';
import { getChargeRange } from '../../ledger/tenancies/lease';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { Inline, Stack } from '../../ui/layout';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { useMarkPaid } from '../common/use-mark-paid';

export function ChargeSummary({ charge, lease }: ChargeDetail): ReactNode {
  const formatMoney = useFormatMoney();
  const markPaid = useMarkPaid();
  const { currency } = lease.unit;
  const name = formatChargeName(charge, lease.tenancy.frequency);
  const balance = formatMoney(charge.balanceMinor, currency);
  const creditMinor = getCredit(charge);
  const range = getChargeRange(charge, lease);

  return (
    <Card gap="md">
      <Inline justify="between" wrap>
        <View accessible role="group" aria-label={`Balance ${balance}`}>
          <Text variant="caption" tone="muted">
            Balance
          </Text>
          <Text variant="display" tone={isOverdue(charge) ? 'danger' : 'text'}>
            {balance}
          </Text>
        </View>
        <StatusChip charge={charge} />
      </Inline>
      <Stack gap="sm">
        <DetailRow label="Amount due" value={formatMoney(charge.amountDueMinor, currency)} />
        <DetailRow label="Paid" value={formatMoney(charge.paidMinor, currency)} />
        {charge.waived && (
          <DetailRow label="Waived" value={formatMoney(getWaivedAmount(charge), currency)} />
        )}
        {creditMinor > 0 && (
          <DetailRow label="Credit" value={formatMoney(creditMinor, currency)} tone="success" />
        )}
        <DetailRow label="Due date" value={formatDate(charge.dueDate)} />
        {range && <DetailRow label="Period" value={formatShortDateRange(range)} />}
      </Stack>
      {isUnpaid(charge) && (
        <Button
          label="Mark paid in full"
          variant="outline"
          onPress={() => markPaid({ ...charge, name }, currency)}
        />
      )}
    </Card>
  );
}
