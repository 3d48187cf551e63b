import type { ReactNode } from 'react';

import { getCredit, isOverdue, isUnpaid, sumArrears } from '../../ledger/charges/charge-status';
import { formatDate, formatDayAndMonth } from '../../ledger/dates/date-format';
import { RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money/money';
import { isScheduledRent, type Lease } from '../../ledger/tenancies/lease';
import { getCurrentRent } from '../../ledger/tenancies/regular-rent';
import { findUpcomingRentChangeDate } from '../../ledger/tenancies/rent-change';
import { useToday } from '../../state/settings';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DetailRow, type LabelledValue } from '../../ui/detail-row';
import { Inline } from '../../ui/layout';
import { ScreenTitle } from '../../ui/section';
import { TotalsStrip } from '../../ui/totals-strip';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';

export function TenancySummary({ lease }: { lease: Lease }): ReactNode {
  const { tenancy, unit } = lease;
  return (
    <>
      <ScreenTitle
        title={tenancy.tenantName}
        subtitle={[unit.name, tenancy.contactNote].filter(Boolean).join(' · ')}
      />
      <AmountsOwed lease={lease} />
      <Terms lease={lease} />
    </>
  );
}

function AmountsOwed({ lease: { charges, unit } }: { lease: Lease }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const arrearsMinor = sumArrears(charges);
  const creditMinor = sumAmounts(charges, getCredit);
  const oldestOverdue = charges.find(isOverdue);
  const nextCharge = charges.find((charge) => isUnpaid(charge) && !isOverdue(charge));

  const totals: LabelledValue[] = [
    {
      label: 'Arrears',
      value: formatMoney(arrearsMinor, unit.currency),
      tone: arrearsMinor > 0 ? 'danger' : undefined,
    },
  ];
  if (creditMinor > 0) {
    totals.push({ label: 'Credit', value: formatMoney(creditMinor, unit.currency) });
  }
  if (nextCharge !== undefined) {
    totals.push({
      label: `Next due, ${formatDayAndMonth(nextCharge.dueDate)}`,
      value: formatMoney(nextCharge.balanceMinor, unit.currency),
    });
  }
  return (
    <Card gap="md">
      <TotalsStrip totals={totals} />
      {oldestOverdue && (
        <Button
          variant="outline"
          size="small"
          label="Record payment"
          onPress={() => navigation.navigate('PaymentEntry', { chargeId: oldestOverdue.id })}
        />
      )}
    </Card>
  );
}

function Terms({ lease }: { lease: Lease }): ReactNode {
  const { id: tenancyId, rentMinor, frequency, leaseStart, leaseEnd, recordsFrom } = lease.tenancy;
  const { currency } = lease.unit;
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const rentChangeDate = findUpcomingRentChangeDate(lease, today);
  const currentRent = formatMoney(getCurrentRent(lease, today), currency);

  return (
    <Card>
      <DetailRow label="Rent" value={`${currentRent} ${RENT_PERIOD_SUFFIXES[frequency]}`} />
      {rentChangeDate && (
        <DetailRow
          label={`From ${formatDate(rentChangeDate)}`}
          value={formatMoney(rentMinor, currency)}
        />
      )}
      {frequency === 'monthly' && (
        <DetailRow label="Rent due day" value={String(lease.terms.dueDay)} />
      )}
      <DetailRow label="Lease start" value={formatDate(leaseStart)} />
      {recordsFrom && <DetailRow label="Records kept from" value={formatDate(recordsFrom)} />}
      <ScheduleEndRow lease={lease} />
      <Inline wrap>
        <Button
          variant="outline"
          size="small"
          label="Change rent"
          onPress={() => navigation.navigate('RentChangeForm', { tenancyId })}
        />
        <Button
          variant="outline"
          size="small"
          label={leaseEnd === null ? 'End tenancy' : 'Change end date'}
          onPress={() => navigation.navigate('LeaseEndForm', { tenancyId })}
        />
      </Inline>
    </Card>
  );
}

function ScheduleEndRow({ lease: { tenancy, charges } }: { lease: Lease }): ReactNode {
  if (tenancy.leaseEnd) return <DetailRow label="End date" value={formatDate(tenancy.leaseEnd)} />;
  if (tenancy.rolling) return <DetailRow label="Schedule" value="Keeps extending" />;

  const lastCharge = charges.findLast(isScheduledRent);
  return lastCharge && <DetailRow label="Last charge due" value={formatDate(lastCharge.dueDate)} />;
}
