import type { ReactNode } from 'react';

import { RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import type { Currency } from '../../ledger/money/money';
import { describeLeaseDates, isCurrentTenancy } from '../../ledger/tenancies/occupancy';
import { useToday } from '../../state/settings';
import type { UnitDetail, UnitTenancy } from '../../store/queries/unit-detail';
import { ChevronRightIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';
import { NoTenants, useAddTenantAction } from './no-tenants';
import type { UnitTab } from './unit-tab';

export function useTenantsTab({ unit, tenancies }: UnitDetail): UnitTab {
  const addAction = useAddTenantAction(unit);
  const newestFirst = [...tenancies].reverse();
  return {
    rows: newestFirst.map((tenancy) => (
      <TenancyRow key={tenancy.id} tenancy={tenancy} currency={unit.currency} />
    )),
    empty: <NoTenants unit={unit} />,
    addAction,
  };
}

function TenancyRow({
  tenancy,
  currency,
}: {
  tenancy: UnitTenancy;
  currency: Currency;
}): ReactNode {
  const { id, tenantName, leaseStart, currentRentMinor, frequency } = tenancy;
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const dates = describeLeaseDates(tenancy);

  return (
    <ListRow
      title={tenantName}
      subtitle={`${dates}\n${formatMoney(currentRentMinor, currency)} ${RENT_PERIOD_SUFFIXES[frequency]}`}
      trailing={
        isCurrentTenancy(tenancy, today) ? (
          <Text variant="label" tone="success">
            Current
          </Text>
        ) : (
          <Text variant="label" tone="muted">
            {leaseStart > today ? 'Upcoming' : 'Past'}
          </Text>
        )
      }
      trailingIcon={ChevronRightIcon}
      onPress={() => navigation.navigate('TenancyDetail', { tenancyId: id })}
    />
  );
}
