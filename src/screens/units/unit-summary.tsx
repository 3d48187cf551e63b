import type { ReactNode } from 'react';

import { RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import type { MinorUnits } from '../../ledger/money/money';
import type { UnitDetail } from '../../store/queries/unit-detail';
import { Card } from '../../ui/card';
import { Inline } from '../../ui/layout';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { TotalsStrip } from '../../ui/totals-strip';
import { useFormatMoney } from '../../ui/ui-provider';
import { TaxYearPicker } from '../common/tax-year-picker';

export function UnitSummary({ detail }: { detail: UnitDetail }): ReactNode {
  const { unit, occupancy, occupants, totals, otherYearsArrearsMinor } = detail;
  const formatMoney = useFormatMoney();
  const formatAmount = (amount: MinorUnits): string => formatMoney(amount, unit.currency);

  const [tenancy, ...otherTenancies] = occupants;
  const { currentRentMinor, frequency } =
    tenancy && otherTenancies.length === 0
      ? tenancy
      : ({ currentRentMinor: unit.monthlyRentMinor, frequency: 'monthly' } as const);
  const rent = `${formatAmount(currentRentMinor)} ${unit.currency} ${RENT_PERIOD_SUFFIXES[frequency]}`;
  const tenantAndRent = `${unit.archived ? 'Archived' : occupancy} · ${rent}`;

  return (
    <>
      <ScreenTitle
        title={unit.name}
        subtitle={[unit.addressLabel, tenantAndRent].filter(Boolean).join('\n')}
      />
      <Card gap="xs">
        <Inline>
          <TaxYearPicker />
        </Inline>
        <TotalsStrip
          totals={[
            { label: 'Due', value: formatAmount(totals.dueMinor) },
            { label: 'Collected', value: formatAmount(totals.collectedMinor) },
            {
              label: 'Arrears',
              value: formatAmount(totals.arrearsMinor),
              tone: totals.arrearsMinor > 0 ? 'danger' : 'text',
            },
          ]}
        />
        {totals.waivedMinor > 0 && (
          <Text variant="caption" tone="muted">
            of which waived {formatAmount(totals.waivedMinor)}
          </Text>
        )}
        {otherYearsArrearsMinor > 0 && (
          <Text variant="label" tone="danger">
            Plus {formatAmount(otherYearsArrearsMinor)} of arrears in other years
          </Text>
        )}
      </Card>
    </>
  );
}
