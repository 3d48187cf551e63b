import { type ReactNode, useMemo } from 'react';

import { formatChargeName } from '../../ledger/charges/charge-name';
import type { AssessedCharge } from '../../ledger/charges/charge-status';
import { formatDate } from '../../ledger/dates/date-format';
import { useArrears } from '../../state/dashboard';
import { useToday } from '../../state/settings';
import type { TenancyArrears } from '../../store/queries/arrears';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { CheckIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { ScreenTitle } from '../../ui/section';
import { useFormatMoney } from '../../ui/ui-provider';
import { ChargeRow } from '../common/charge-row';
import { useAppNavigation } from '../routes';

type ListItem =
  | { type: 'tenant'; key: string; arrears: TenancyArrears }
  | { type: 'charge'; key: string; arrears: TenancyArrears; charge: AssessedCharge }
  | { type: 'gap'; key: string };

export function ArrearsScreen(): ReactNode {
  const allArrears = useArrears();
  const items = useMemo(() => allArrears.flatMap(listItems), [allArrears]);

  return (
    <ListScreen
      items={items}
      getKey={(item) => item.key}
      renderItem={renderItem}
      isOutsideCard={isGap}
      header={
        <ScreenTitle
          title="Who owes what"
          subtitle="Longest overdue first, past tenants included"
        />
      }
      empty={
        <EmptyState
          icon={CheckIcon}
          title="Nothing is overdue"
          message="Rent that passes its due date unpaid will be listed here."
        />
      }
    />
  );
}

function listItems(arrears: TenancyArrears): ListItem[] {
  const { tenancy, overdueCharges } = arrears;
  return [
    { type: 'tenant', key: `tenant:${tenancy.id}`, arrears },
    ...overdueCharges.map((charge): ListItem => ({
      type: 'charge',
      key: charge.id,
      arrears,
      charge,
    })),
    { type: 'gap', key: `gap:${tenancy.id}` },
  ];
}

function isGap(item: ListItem): boolean {
  return item.type === 'gap';
}

function renderItem(item: ListItem): ReactNode {
  switch (item.type) {
    case 'tenant':
      return <TenantRow arrears={item.arrears} />;
    case 'charge':
      return (
        <ChargeRow
          charge={item.charge}
          name={formatChargeName(item.charge, item.arrears.tenancy.frequency)}
          currency={item.arrears.unit.currency}
        />
      );
    case 'gap':
      return null;
  }
}

function TenantRow({ arrears }: { arrears: TenancyArrears }): ReactNode {
  const { unit, tenancy, overdueCharges, arrearsMinor } = arrears;
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const today = useToday();
  const { leaseEnd } = tenancy;

  return (
    <ListRow
      title={tenancy.tenantName}
      subtitle={
        leaseEnd !== null && leaseEnd < today
          ? `${unit.name} · left ${formatDate(leaseEnd)}`
          : unit.name
      }
      value={`Owes ${formatMoney(arrearsMinor, unit.currency)}`}
      valueTone="danger"
      onPress={() => navigation.navigate('TenancyDetail', { tenancyId: tenancy.id })}
      footer={
        <Button
          variant="outline"
          size="small"
          label="Record payment"
          accessibilityHint={`From ${tenancy.tenantName}`}
          onPress={() => navigation.navigate('PaymentEntry', { chargeId: overdueCharges[0].id })}
        />
      }
    />
  );
}
