import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatPeriodName } from '../../ledger/charges/charge-name';
import { formatDateRange } from '../../ledger/dates/date-format';
import type { LeaseEndValues } from '../../ledger/forms/lease-end-form';
import { sumAmounts } from '../../ledger/money/money';
import type { Lease } from '../../ledger/tenancies/lease';
import type { LeaseEndFields } from '../../ledger/tenancies/lease-end';
import type { LeaseEndPreview, PartPeriod } from '../../ledger/tenancies/lease-end-preview';
import { AmountField } from '../../ui/forms/amount-field';
import { SwitchField } from '../../ui/forms/switch-field';
import type { FieldText } from '../../ui/forms/use-field';
import type { LedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { useFormatMoney } from '../../ui/ui-provider';
import { PartPeriodHelper } from '../common/part-period-helper';

interface LeaseEndFormProps {
  form: LedgerForm<LeaseEndValues, LeaseEndFields>;
  lease: Lease;
}

/** The adjustments that an end date offers: a waiver, a closing charge, the last amount. */
export function LeaseEndOptions({
  form,
  lease,
  preview: { flagged, uncovered, lastCharge },
}: LeaseEndFormProps & { preview: LeaseEndPreview }): ReactNode {
  const { currency } = lease.unit;
  const formatMoney = useFormatMoney();
  const hasClosingCharge = useWatch({ control: form.control, name: 'hasClosingCharge' });
  const flaggedBalance = sumAmounts(flagged, (charge) => charge.balanceMinor);

  return (
    <Stack gap="sm">
      {flaggedBalance > 0 && (
        <SwitchField
          control={form.control}
          name="waiveFlagged"
          label="Waive what is left"
          hint={`${formatMoney(flaggedBalance, currency)} of the flagged rent is unpaid.`}
        />
      )}
      {uncovered && (
        <SwitchField
          control={form.control}
          name="hasClosingCharge"
          label="Add a closing rent charge"
          hint={`No charge covers ${formatDateRange(uncovered.range)}.`}
        />
      )}
      {uncovered && hasClosingCharge && (
        <PartPeriodField
          form={form}
          lease={lease}
          name="closingCharge.amountDueMinor"
          label="Closing rent amount"
          partPeriod={uncovered}
        />
      )}
      {lastCharge && (
        <PartPeriodField
          form={form}
          lease={lease}
          name="lastChargeMinor"
          label="Last charge amount (optional)"
          hint={`${formatPeriodName(lastCharge, lease.tenancy.frequency)} stays at ${formatMoney(lastCharge.amountDueMinor, currency)} if this is empty.`}
          partPeriod={lastCharge}
        />
      )}
    </Stack>
  );
}

interface PartPeriodFieldProps extends LeaseEndFormProps, FieldText {
  name: 'lastChargeMinor' | 'closingCharge.amountDueMinor';
  partPeriod: PartPeriod;
}

function PartPeriodField({
  form,
  lease: { tenancy, unit },
  name,
  partPeriod,
  ...text
}: PartPeriodFieldProps): ReactNode {
  return (
    <Stack gap="none">
      <AmountField control={form.control} name={name} currency={unit.currency} {...text} />
      <PartPeriodHelper
        rentMinor={partPeriod.fullRentMinor}
        frequency={tenancy.frequency}
        currency={unit.currency}
        defaultRange={partPeriod.range}
        onApply={(amountText) =>
          form.setValue(name, amountText, { shouldDirty: true, shouldValidate: true })
        }
      />
    </Stack>
  );
}
