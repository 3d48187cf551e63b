import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { TaxYearStart } from '../../ledger/dates/tax-year';
import { getDefaultRecordsFrom, isPastLeaseStart } from '../../ledger/forms/tenant-form';
import { useSettings } from '../../state/settings';
import { AmountField } from '../../ui/forms/amount-field';
import { DateField } from '../../ui/forms/date-field';
import { SelectField } from '../../ui/forms/select-field';
import { SwitchField } from '../../ui/forms/switch-field';
import { useFieldChange } from '../../ui/forms/use-field-change';
import { Stack } from '../../ui/layout';
import { METHOD_OPTIONS } from '../common/field-options';
import { TaxYearNotice } from '../common/tax-year-notice';
import type { TenantFormProps } from './use-parsed-schedule';

/** For a tenant who is already there. Shown only with a past lease start. */
export function PaymentHistoryFields({ form, context }: TenantFormProps): ReactNode {
  const { control } = form;
  const settings = useSettings();
  const [leaseStart, isPaidSoFar] = useWatch({
    control,
    name: ['schedule.leaseStart', 'schedule.isPaidSoFar'],
  });

  const getDefaultDate = (start: string, taxYearStart: TaxYearStart = settings): string =>
    getDefaultRecordsFrom(start, context.today, taxYearStart);

  // "Keep records from" follows the lease start and the tax year until it is set to another date.
  function updateRecordsFrom(previousDefault: string, newDefault: string): void {
    const name = 'schedule.history.recordsFrom';
    if (form.getValues(name) === previousDefault) form.setValue(name, newDefault);
  }

  useFieldChange(form, 'schedule.leaseStart', (newStart, previousStart) =>
    updateRecordsFrom(getDefaultDate(previousStart), getDefaultDate(newStart)),
  );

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
          <Stack gap="lg">
            <TaxYearNotice
              onChange={(taxYearStart) =>
                updateRecordsFrom(
                  getDefaultDate(leaseStart),
                  getDefaultDate(leaseStart, taxYearStart),
                )
              }
            />
            <DateField
              control={control}
              name="schedule.history.recordsFrom"
              label="Keep records from"
              hint="Rent due before this date is left out."
            />
          </Stack>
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
