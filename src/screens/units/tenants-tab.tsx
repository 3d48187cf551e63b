import { type ReactNode, useMemo } from 'react';

import { RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import type { Currency } from '../../ledger/money';
import { describeLeaseDates, isCurrentTenancy } from '../../ledger/occupancy';
import { useToday } from '../../state/settings';
import type { UnitTenancy } from '../../store/queries/unit-detail';
import { FloatingButton } from '../../ui/button';
import { ChevronRightIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { AdBanner } from '../common/ad-banner';
import { useAppNavigation } from '../routes';
import { NoTenants, useAddTenantAction } from './no-tenants';
import type { UnitTabProps } from './unit-tab';

export function TenantsTab({ detail: { unit, tenancies }, header }: UnitTabProps): ReactNode {
  const addTenantAction = useAddTenantAction(unit);
  const newestFirst = useMemo(() => [...tenancies].reverse(), [tenancies]);

  return (
    <ListScreen
      items={newestFirst}
      getKey={(tenancy) => tenancy.id}
      renderItem={(tenancy) => <TenancyRow tenancy={tenancy} currency={unit.currency} />}
      header={header}
      empty={<NoTenants unit={unit} />}
      floatingButton={
        tenancies.length > 0 && addTenantAction && <FloatingButton {...addTenantAction} />
      }
      banner={<AdBanner />}
    />
  );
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
