import type { ReactNode } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import { getDepositSplit } from '../../ledger/payments/deposit';
import type { Deposit } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import { useDeposit, useReopenDeposit } from '../../state/tenancies';
import { useToast } from '../../state/toast';
import { Button } from '../../ui/button';
import { CardList } from '../../ui/card';
import { DetailRow } from '../../ui/detail-row';
import { PlusIcon } from '../../ui/icons';
import { Inline, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';

export function DepositCard({ lease }: { lease: Lease }): ReactNode {
  const tenancyId = lease.tenancy.id;
  const deposit = useDeposit(tenancyId);
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const openForm = (): void => navigation.navigate('DepositForm', { tenancyId });
  const openSettlement = (): void => navigation.navigate('DepositSettlementForm', { tenancyId });

  if (deposit === undefined) {
    return (
      <CardList>
        <ListRow icon={PlusIcon} title="Record deposit" titleTone="accent" onPress={openForm} />
      </CardList>
    );
  }

  const facts = [`Received ${formatDate(deposit.receivedOn)}`, deposit.heldAt];
  return (
    <CardList>
      <ListRow
        title="Deposit"
        subtitle={facts.filter(Boolean).join('\n')}
        value={formatMoney(deposit.amountMinor, lease.unit.currency)}
        footer={
          deposit.settledOn === null ? (
            <Inline wrap>
              <Button variant="outline" size="small" label="Edit deposit" onPress={openForm} />
              <Button
                variant="outline"
                size="small"
                label="Settle deposit"
                onPress={openSettlement}
              />
            </Inline>
          ) : (
            <Stack gap="sm">
              <DetailRow label="Settled" value={formatDate(deposit.settledOn)} />
              <Settlement lease={lease} deposit={deposit} />
            </Stack>
          )
        }
      />
    </CardList>
  );
}

function Settlement({ lease, deposit }: { lease: Lease; deposit: Deposit }): ReactNode {
  const { currency } = lease.unit;
  const { appliedMinor, returnedMinor } = getDepositSplit(deposit, lease.payments);
  const formatMoney = useFormatMoney();
  const reopenDeposit = useReopenDeposit();
  const { showUndoable } = useToast();
  const applied = formatMoney(appliedMinor, currency);
  const reopenedMessage =
    appliedMinor > 0 ? `Deposit reopened. ${applied} is owed again.` : 'Deposit reopened';

  return (
    <>
      <DetailRow label="Applied to charges" value={applied} />
      <DetailRow label="Returned" value={formatMoney(returnedMinor, currency)} />
      <Inline>
        <Button
          variant="outline"
          size="small"
          label="Reopen deposit"
          onPress={() => showUndoable(reopenDeposit(deposit.id), reopenedMessage)}
        />
      </Inline>
    </>
  );
}
