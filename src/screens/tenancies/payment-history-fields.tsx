import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { isPastLeaseStart } from '../../ledger/forms/tenant-form';
import { PAYMENT_METHOD_LABELS } from '../../ledger/labels';
import { AmountField } from '../../ui/forms/amount-field';
import { DateField } from '../../ui/forms/date-field';
import { SelectField } from '../../ui/forms/select-field';
import { SwitchField } from '../../ui/forms/switch-field';
import { listOptions } from '../../ui/options';
import type { TenantFormProps } from './use-parsed-schedule';

const METHOD_OPTIONS = listOptions(PAYMENT_METHOD_LABELS);

/** For a tenant who is already there. Shown only with a past lease start. */
export function PaymentHistoryFields({ form: { control }, context }: TenantFormProps): ReactNode {
  const [leaseStart, isPaidSoFar] = useWatch({
    control,
    name: ['schedule.leaseStart', 'schedule.isPaidSoFar'],
  });
  if (!isPastLeaseStart(leaseStart, context.today)) return null;

  return (
    <>
      <SwitchField
        control={control}
        name="schedule.isPaidSoFar"
        label="Rent has been paid so far"
      />
      {isPaidSoFar && (
        <>
          <DateField
            control={control}
            name="schedule.history.recordsFrom"
            label="Keep records from"
            hint="Rent due before this date is left out."
          />
          <DateField
            control={control}
            name="schedule.history.paidUpTo"
            label="Paid up to"
            hint="Rent due by this date is recorded as paid on its due date."
          />
          <SelectField
            control={control}
            name="schedule.history.method"
            label="Method"
            options={METHOD_OPTIONS}
          />
          <AmountField
            control={control}
            name="schedule.history.owedFromBeforeMinor"
            label="Still owed from before"
            hint="Optional. Unpaid rent from before your records begin."
            currency={context.unit.currency}
          />
        </>
      )}
    </>
  );
}
