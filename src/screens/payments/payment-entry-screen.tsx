import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import {
  createPaymentSchema,
  type PaymentFormValues,
  type PaymentInput,
} from '../../ledger/forms/payment-form';
import type { MinorUnits } from '../../ledger/money/money';
import { formatMoney, formatPlainAmount } from '../../ledger/money/money-format';
import { parseAmount } from '../../ledger/money/parse-amount';
import { getFirstChargeForEdit, planPayment } from '../../ledger/payments/payment-plan';
import type { Receipt } from '../../ledger/payments/receipt';
import { useChargeDetail } from '../../state/charges';
import { usePlayHaptic } from '../../state/haptics';
import { useRecordPayment, useUpdatePayment } from '../../state/payments';
import { useSettings, useToday } from '../../state/settings';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { LargeAmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { formatChargeCaption } from '../common/charge-caption';
import { METHOD_OPTIONS } from '../common/field-options';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { describePayment, describePaymentDate } from './payment-text';
import { useAskAboutExcess } from './use-ask-about-excess';

export function PaymentEntryScreen({ route }: ScreenProps<'PaymentEntry'>): ReactNode {
  const { chargeId, receiptId } = route.params;
  const detail = useInitialValue(useChargeDetail(chargeId));
  const receipt = detail?.receipts.find((candidate) => candidate.receiptId === receiptId);
  return detail && <PaymentForm detail={detail} receipt={receipt} />;
}

/** With `receipt`, edits that payment. */
function PaymentForm({ detail, receipt }: { detail: ChargeDetail; receipt?: Receipt }): ReactNode {
  const { lease, lastMethod } = detail;
  const charge = receipt
    ? getFirstChargeForEdit(receipt, detail.charge, lease.charges)
    : detail.charge;
  const { currency } = lease.unit;
  const region = useRegion();
  const today = useToday();
  const settings = useSettings();
  const recordPayment = useRecordPayment();
  const updatePayment = useUpdatePayment();
  const askAboutExcess = useAskAboutExcess(charge.id, lease);
  const playHaptic = usePlayHaptic();
  const finishForm = useFinishForm();

  const initialMinor = receipt?.amountMinor ?? charge.balanceMinor;
  const form = useLedgerForm<PaymentFormValues, PaymentInput>({
    defaultValues: {
      amountMinor: initialMinor > 0 ? formatPlainAmount(initialMinor, region) : '',
      paidOn: receipt?.paidOn ?? today,
      method: receipt?.method ?? lastMethod,
      note: receipt?.note ?? '',
    },
    getSchema: () => createPaymentSchema(currency, region),
  });
  const { control } = form;
  const [amountText, paidOn] = useWatch({ control, name: ['amountMinor', 'paidOn'] });

  const target = { charge, tenancyCharges: lease.charges, replacedParts: receipt?.parts };
  const formatAmount = (amountMinor: MinorUnits): string =>
    formatMoney(amountMinor, currency, region);

  function describeTypedAmount(): string {
    const parsed = parseAmount(amountText, currency, region);
    if (!parsed.ok || parsed.amountMinor === 0) {
      return `The balance is ${formatAmount(charge.balanceMinor)}`;
    }
    const { amountMinor } = parsed;
    if (amountMinor === receipt?.amountMinor && receipt.parts.length > 1) {
      return `${formatAmount(amountMinor)} is spread over ${receipt.parts.length} charges`;
    }
    return describePayment(amountMinor, planPayment(amountMinor, target), formatAmount);
  }

  async function savePayment(input: PaymentInput): Promise<SubmitOutcome> {
    const plan = planPayment(input.amountMinor, target);
    // An unchanged amount keeps its allocation, so there is nothing to ask.
    const needsWarning = plan.excessMinor > 0 && input.amountMinor !== receipt?.amountMinor;
    const excess = needsWarning ? await askAboutExcess(plan) : 'credit';
    if (excess === null) return null;

    const fields = { ...input, excess };
    if (receipt) {
      return finishForm(updatePayment(receipt.receiptId, fields, charge.id), 'Payment saved');
    }
    const outcome = recordPayment(charge.id, fields);
    if (outcome.ok) playHaptic();
    return finishForm(outcome, `Payment of ${formatAmount(input.amountMinor)} recorded`);
  }

  return (
    <FormScreen
      form={form}
      title={receipt ? 'Edit payment' : 'Record payment'}
      onSubmit={savePayment}
    >
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="Amount"
        caption={formatChargeCaption(charge, lease.tenancy)}
        hint={describeTypedAmount()}
        currency={currency}
        autoFocus={!receipt}
      />
      <DateField
        control={control}
        name="paidOn"
        label="Date"
        hint={describePaymentDate(paidOn, today, settings)}
      />
      <ChoiceField control={control} name="method" label="Method" options={METHOD_OPTIONS} />
      <TextField control={control} name="note" label="Note (optional)" multiline />
    </FormScreen>
  );
}
