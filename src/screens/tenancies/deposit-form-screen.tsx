import type { ReactNode } from 'react';

import { createDepositSchema, getDepositValues } from '../../ledger/forms/deposit-form';
import type { Lease } from '../../ledger/tenancies/lease';
import { useToday } from '../../state/settings';
import { useDeleteDeposit, useDeposit, useLease, useSaveDeposit } from '../../state/tenancies';
import { LargeAmountField } from '../../ui/forms/amount-field';
import { DateField } from '../../ui/forms/date-field';
import { type FormAction, FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';

export function DepositFormScreen({ route }: ScreenProps<'DepositForm'>): ReactNode {
  const lease = useLease(route.params.tenancyId);
  return lease && <DepositForm lease={lease} />;
}

function DepositForm({ lease: { tenancy, unit } }: { lease: Lease }): ReactNode {
  const region = useRegion();
  const today = useToday();
  const deposit = useInitialValue(useDeposit(tenancy.id));
  const saveDeposit = useSaveDeposit();
  const deleteDeposit = useDeleteDeposit();
  const finishForm = useFinishForm();
  const form = useLedgerForm({
    defaultValues: getDepositValues(deposit, tenancy, today, region),
    getSchema: () => createDepositSchema(unit.currency, region),
  });
  const deleteAction: FormAction | undefined = deposit && {
    label: 'Delete deposit',
    variant: 'destructive',
    onPress: () => finishForm(deleteDeposit(deposit.id), 'Deposit deleted'),
  };

  return (
    <FormScreen
      form={form}
      title={deposit ? 'Edit deposit' : 'Record deposit'}
      onSubmit={(fields) => finishForm(saveDeposit(tenancy.id, fields), 'Deposit saved')}
      actions={deleteAction && [deleteAction]}
    >
      <LargeAmountField
        control={form.control}
        name="amountMinor"
        label="Amount"
        caption={`Deposit from ${tenancy.tenantName}`}
        hint="A deposit is not rent, and counts in no total"
        currency={unit.currency}
        autoFocus={deposit === undefined}
      />
      <DateField control={form.control} name="receivedOn" label="Date received" />
      <TextField control={form.control} name="heldAt" label="Where it is held (optional)" />
    </FormScreen>
  );
}
