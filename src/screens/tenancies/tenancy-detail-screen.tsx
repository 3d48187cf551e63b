import { type ReactNode, useMemo, useState } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import { ALL_DATES } from '../../ledger/dates/dates';
import { type Currency, negateAmount } from '../../ledger/money/money';
import { type BalanceEntry, getRunningBalance } from '../../ledger/reports/running-balance';
import type { Lease } from '../../ledger/tenancies/lease';
import { useToday } from '../../state/settings';
import { useLease } from '../../state/tenancies';
import { Button } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { EmptyState } from '../../ui/empty-state';
import { HeaderButtons } from '../../ui/header-buttons';
import { ListRow } from '../../ui/list-row';
import { ListScreen } from '../../ui/list-screen';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { type ScreenProps, useAppNavigation } from '../routes';
import { DepositCard } from './deposit-card';
import { TenancyActions } from './tenancy-actions';
import { TenancySummary } from './tenancy-summary';

const UPCOMING_TOGGLE = 'upcoming-toggle';

export function TenancyDetailScreen({
  navigation,
  route,
}: ScreenProps<'TenancyDetail'>): ReactNode {
  const lease = useLease(route.params.tenancyId);
  if (lease !== undefined) return <TenancyDetail lease={lease} />;

  // Reached by undoing "Add tenant" from this screen.
  return (
    <Screen>
      <HeaderButtons>{null}</HeaderButtons>
      <EmptyState
        title="This tenancy was removed"
        message="You can add a tenant from the unit."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}

function TenancyDetail({ lease }: { lease: Lease }): ReactNode {
  const tenancyId = lease.tenancy.id;
  const navigation = useAppNavigation();
  const today = useToday();
  const [showsUpcoming, setShowsUpcoming] = useState(false);

  const newestFirst = useMemo(() => getRunningBalance(lease, ALL_DATES).entries.reverse(), [lease]);
  const upcomingCount = newestFirst.filter((entry) => entry.date > today).length;
  const entries = showsUpcoming ? newestFirst : newestFirst.slice(upcomingCount);
  const items = upcomingCount > 0 ? ([UPCOMING_TOGGLE, ...entries] as const) : entries;

  return (
    <>
      <TenancyActions lease={lease} />
      <ListScreen
        items={items}
        getKey={(item) => (item === UPCOMING_TOGGLE ? item : item.key)}
        renderItem={(item) =>
          item === UPCOMING_TOGGLE ? (
            <Disclosure
              label={`${upcomingCount} upcoming`}
              isExpanded={showsUpcoming}
              onChange={setShowsUpcoming}
            />
          ) : (
            <BalanceRow entry={item} currency={lease.unit.currency} />
          )
        }
        header={
          <>
            <TenancySummary lease={lease} />
            <DepositCard lease={lease} />
            <Section
              title="Running balance"
              trailing={
                <Button
                  variant="text"
                  size="small"
                  label="Statement"
                  onPress={() => navigation.navigate('TenantStatementForm', { tenancyId })}
                />
              }
            />
          </>
        }
        empty={<Notice message="This tenancy has no charges. Check its end date." />}
      />
    </>
  );
}

function BalanceRow({ entry, currency }: { entry: BalanceEntry; currency: Currency }): ReactNode {
  const { chargeId, description, date, changeMinor, balanceMinor } = entry;
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  return (
    <ListRow
      title={description}
      subtitle={formatDate(date)}
      value={formatMoney(changeMinor, currency)}
      valueTone={changeMinor < 0 ? 'success' : undefined}
      trailing={
        <Text variant="caption" tone="muted">
          {balanceMinor < 0
            ? `${formatMoney(negateAmount(balanceMinor), currency)} ahead`
            : `Balance ${formatMoney(balanceMinor, currency)}`}
        </Text>
      }
      onPress={() => navigation.navigate('ChargeDetail', { chargeId })}
    />
  );
}
