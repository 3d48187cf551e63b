import type { ReactNode } from 'react';

import { createOneOffChargeSchema } from '../../ledger/forms/charge-form';
import { formatPlainAmount } from '../../ledger/money/money-format';
import type { Charge } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import { useCreateOneOffCharge, useUpdateOneOffCharge } from '../../state/charges';
import { useToday } from '../../state/settings';
import { useLease } from '../../state/tenancies';
import { AmountField } from '../../ui/forms/amount-field';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';

export function OneOffChargeFormScreen({ route }: ScreenProps<'OneOffChargeForm'>): ReactNode {
  const { tenancyId, chargeId } = route.params;
  const lease = useInitialValue(useLease(tenancyId));
  const charge = lease?.charges.find(({ id }) => id === chargeId);
  return lease && <OneOffChargeForm lease={lease} charge={charge} />;
}

/** With `charge`, edits that charge. */
function OneOffChargeForm({ lease, charge }: { lease: Lease; charge?: Charge }): ReactNode {
  const { currency } = lease.unit;
  const region = useRegion();
  const today = useToday();
  const createCharge = useCreateOneOffCharge();
  const updateCharge = useUpdateOneOffCharge();
  const finishForm = useFinishForm();

  const form = useLedgerForm({
    defaultValues: {
      label: charge?.label ?? '',
      amountDueMinor: charge ? formatPlainAmount(charge.amountDueMinor, region) : '',
      dueDate: charge?.dueDate ?? today,
    },
    getSchema: () => createOneOffChargeSchema(currency, region),
  });
  const { control } = form;

  return (
    <FormScreen
      form={form}
      title={charge ? 'Edit charge' : 'Add one-off charge'}
      onSubmit={(input) =>
        charge
          ? finishForm(updateCharge(charge.id, input), 'Charge saved')
          : finishForm(createCharge(lease.tenancy.id, input), 'Charge added')
      }
    >
      <TextField
        control={control}
        name="label"
        label="Label"
        hint={`What ${lease.tenancy.tenantName} is charged for, such as a late fee or damage.`}
        autoFocus={!charge}
      />
      <AmountField control={control} name="amountDueMinor" label="Amount" currency={currency} />
      <DateField control={control} name="dueDate" label="Due date" />
    </FormScreen>
  );
}
