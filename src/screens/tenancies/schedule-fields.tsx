import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatDate } from '../../ledger/dates/date-format';
import { RENT_FREQUENCY_LABELS } from '../../ledger/labels';
import { getFirstPartPeriod } from '../../ledger/tenancies/part-period';
import { planNewSchedule } from '../../ledger/tenancies/schedule-plan';
import { AmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateField } from '../../ui/forms/date-field';
import { FieldFrame } from '../../ui/forms/field-frame';
import { SwitchField } from '../../ui/forms/switch-field';
import { TextField } from '../../ui/forms/text-field';
import { useFieldChange } from '../../ui/forms/use-field-change';
import { listOptions } from '../../ui/options';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { PartPeriodHelper } from '../common/part-period-helper';
import { type TenantFormProps, useParsedSchedule } from './use-parsed-schedule';

interface LockableProps extends TenantFormProps {
  /** Rent has been recorded, so the periods cannot move. */
  isLocked: boolean;
}

const FREQUENCY_OPTIONS = listOptions(RENT_FREQUENCY_LABELS);

export function LeaseStartField({ form, context, isLocked }: LockableProps): ReactNode {
  const { tenancy } = context;
  const label = 'Lease start date';
  return isLocked && tenancy ? (
    <LockedField label={label} value={formatDate(tenancy.leaseStart)} />
  ) : (
    <DateField control={form.control} name="schedule.leaseStart" label={label} />
  );
}

export function RentField({ form: { control }, context: { unit } }: TenantFormProps): ReactNode {
  const formatMoney = useFormatMoney();
  const frequency = useWatch({ control, name: 'schedule.frequency' });
  const unitRent = formatMoney(unit.monthlyRentMinor, unit.currency);
  const text =
    frequency === 'monthly'
      ? { label: 'Rent override (optional)', hint: `The unit's rent is ${unitRent} a month.` }
      : { label: `${RENT_FREQUENCY_LABELS[frequency]} rent` };
  return (
    <AmountField control={control} name="schedule.rentMinor" currency={unit.currency} {...text} />
  );
}

export function ScheduleOptions({ form, context, isLocked }: LockableProps): ReactNode {
  const { control } = form;
  const frequency = useWatch({ control, name: 'schedule.frequency' });

  // An amount typed for one frequency is wrong for any other.
  useFieldChange(form, 'schedule.frequency', () => {
    for (const name of ['schedule.rentMinor', 'schedule.firstChargeMinor'] as const) {
      form.setValue(name, '');
      form.clearErrors(name);
    }
  });

  return (
    <>
      {isLocked ? (
        <LockedField label="Frequency" value={RENT_FREQUENCY_LABELS[frequency]} />
      ) : (
        <ChoiceField
          control={control}
          name="schedule.frequency"
          label="Frequency"
          options={FREQUENCY_OPTIONS}
        />
      )}
      {frequency === 'monthly' && (
        <TextField
          control={control}
          name="schedule.dueDay"
          label="Rent due day (optional)"
          hint={`The unit's rent is due on day ${context.unit.dueDay} of the month.`}
          inputMode="numeric"
        />
      )}
      {context.tenancy?.status !== 'ended' && (
        <SwitchField
          control={control}
          name="schedule.rolling"
          label="Keep extending"
          hint="Adds another 12 months whenever the schedule is about to run out."
        />
      )}
    </>
  );
}

export function FirstChargeField({ form, context }: TenantFormProps): ReactNode {
  const { unit, today } = context;
  const name = 'schedule.firstChargeMinor';
  const schedule = useParsedSchedule({ form, context });
  const [first, second] = schedule ? planNewSchedule(schedule, unit, today) : [];
  return (
    <>
      <AmountField
        control={form.control}
        name={name}
        label="First charge amount (optional)"
        hint="If it differs from the full rent."
        currency={unit.currency}
      />
      {schedule && first && second && (
        <PartPeriodHelper
          rentMinor={schedule.rentMinor}
          frequency={schedule.frequency}
          currency={unit.currency}
          defaultRange={getFirstPartPeriod(first, second)}
          onApply={(amountText) => form.setValue(name, amountText, { shouldValidate: true })}
        />
      )}
    </>
  );
}

function LockedField({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <FieldFrame
      label={label}
      hint="Fixed, because rent has been paid. If it is wrong, delete the tenancy and add it again."
    >
      <Text>{value}</Text>
    </FieldFrame>
  );
}
