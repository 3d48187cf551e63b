import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { getCredit } from '../../ledger/charges/charge-status';
import { createRefundSchema } from '../../ledger/forms/payment-form';
import { type MinorUnits, subtractAmounts, ZERO_AMOUNT } from '../../ledger/money/money';
import { formatMoney, formatPlainAmount } from '../../ledger/money/money-format';
import { parseAmount } from '../../ledger/money/parse-amount';
import { getReopenedAmount } from '../../ledger/payments/receipt';
import { useChargeDetail } from '../../state/charges';
import { useRecordRefund } from '../../state/payments';
import { useToday } from '../../state/settings';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { LargeAmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { SwitchField } from '../../ui/forms/switch-field';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { formatChargeCaption } from '../common/charge-caption';
import { METHOD_OPTIONS } from '../common/field-options';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';

export function RefundFormScreen({ route }: ScreenProps<'RefundForm'>): ReactNode {
  const detail = useInitialValue(useChargeDetail(route.params.chargeId));
  return detail && <RefundForm {...detail} />;
}

function RefundForm({ charge, lease, lastMethod }: ChargeDetail): ReactNode {
  const { currency } = lease.unit;
  const { tenantName } = lease.tenancy;
  const region = useRegion();
  const today = useToday();
  const recordRefund = useRecordRefund();
  const finishForm = useFinishForm();

  const creditMinor = getCredit(charge);
  const form = useLedgerForm({
    defaultValues: {
      amountMinor: creditMinor > 0 ? formatPlainAmount(creditMinor, region) : '',
      lowerAmountDue: false,
      paidOn: today,
      method: lastMethod,
      note: '',
    },
    getSchema: () => createRefundSchema(charge.paidMinor, currency, region),
  });
  const { control } = form;
  const [amountText, lowerAmountDue] = useWatch({
    control,
    name: ['amountMinor', 'lowerAmountDue'],
  });

  const formatAmount = (amountMinor: MinorUnits): string =>
    formatMoney(amountMinor, currency, region);
  const parsed = parseAmount(amountText, currency, region);
  const reopenedMinor =
    parsed.ok && parsed.amountMinor <= charge.paidMinor
      ? getReopenedAmount(charge, parsed.amountMinor)
      : ZERO_AMOUNT;
  const reopenedHint = lowerAmountDue
    ? `The amount due becomes ${formatAmount(subtractAmounts(charge.amountDueMinor, reopenedMinor))}.`
    : `Otherwise ${tenantName} owes ${formatAmount(reopenedMinor)} again.`;

  return (
    <FormScreen
      form={form}
      title="Refund"
      onSubmit={(input) =>
        finishForm(
          recordRefund(charge.id, input),
          `Refund of ${formatAmount(input.amountMinor)} recorded`,
        )
      }
    >
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="Amount"
        caption={formatChargeCaption(charge, lease.tenancy)}
        hint={`${formatAmount(charge.paidMinor)} was paid on this charge`}
        currency={currency}
        autoFocus
      />
      {reopenedMinor > 0 && (
        <SwitchField
          control={control}
          name="lowerAmountDue"
          label="Lower the amount due too"
          hint={reopenedHint}
        />
      )}
      <DateField control={control} name="paidOn" label="Date" />
      <ChoiceField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <TextField control={control} name="note" label="Note (optional)" multiline />
    </FormScreen>
  );
}
