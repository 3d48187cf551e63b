import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { formatChargeName } from '../../ledger/charges/charge-name';
import { type AssessedCharge, isUnpaid } from '../../ledger/charges/charge-status';
import { formatDate } from '../../ledger/dates/date-format';
import { getLaterDate } from '../../ledger/dates/dates';
import {
  createSettlementSchema,
  type SettlementContext,
  type SettlementValues,
  sumAppliedAmounts,
} from '../../ledger/forms/deposit-form';
import { formatCount } from '../../ledger/labels';
import { getExcess } from '../../ledger/money/money';
import { formatMoney, formatPlainAmount } from '../../ledger/money/money-format';
import { allocateToBalances } from '../../ledger/payments/allocation';
import type { DepositSettlement } from '../../ledger/payments/deposit';
import type { Deposit } from '../../ledger/records';
import { isScheduledRent, type Lease } from '../../ledger/tenancies/lease';
import { useToday } from '../../state/settings';
import { useDeposit, useLease, useSettleDeposit } from '../../state/tenancies';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { AmountField } from '../../ui/forms/amount-field';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { MoreOptions } from '../../ui/forms/more-options';
import { type LedgerForm, useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { TotalsStrip } from '../../ui/totals-strip';
import { useRegion } from '../../ui/ui-provider';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import { type ScreenProps, useAppNavigation } from '../routes';

export function DepositSettlementFormScreen({
  route,
}: ScreenProps<'DepositSettlementForm'>): ReactNode {
  const lease = useInitialValue(useLease(route.params.tenancyId));
  const deposit = useDeposit(route.params.tenancyId);
  return lease && deposit && <SettlementForm lease={lease} deposit={deposit} />;
}

function SettlementForm({ lease, deposit }: { lease: Lease; deposit: Deposit }): ReactNode {
  const { currency } = lease.unit;
  const navigation = useAppNavigation();
  const region = useRegion();
  const today = useToday();
  const settleDeposit = useSettleDeposit();
  const finishForm = useFinishForm();

  const unpaidCharges = lease.charges.filter(isUnpaid);
  const laterRent = unpaidCharges.filter(
    (charge) => isScheduledRent(charge) && charge.dueDate > today,
  );
  const owedCharges = unpaidCharges.filter((charge) => !laterRent.includes(charge));
  const context: SettlementContext = { deposit, unpaidCharges, currency, region };
  const emptyAmounts = Object.fromEntries(unpaidCharges.map((charge) => [charge.id, '']));
  const form = useLedgerForm<SettlementValues, DepositSettlement>({
    defaultValues: { settledOn: getLaterDate(today, deposit.receivedOn), applied: emptyAmounts },
    getSchema: () => createSettlementSchema(context),
  });

  function fillOwedAmounts(): void {
    const applied = { ...emptyAmounts };
    for (const { chargeId, amountMinor } of allocateToBalances(deposit.amountMinor, owedCharges)) {
      applied[chargeId] = formatPlainAmount(amountMinor, region);
    }
    form.setValue('applied', applied, { shouldDirty: true, shouldValidate: true });
  }

  function renderAmountField(charge: AssessedCharge): ReactNode {
    return (
      <AmountField
        key={charge.id}
        control={form.control}
        name={`applied.${charge.id}`}
        label={formatChargeName(charge, lease.tenancy.frequency)}
        hint={`${formatMoney(charge.balanceMinor, currency, region)} unpaid, due ${formatDate(charge.dueDate)}`}
        currency={currency}
      />
    );
  }

  return (
    <FormScreen
      form={form}
      title="Settle deposit"
      onSubmit={(settlement) =>
        finishForm(settleDeposit(deposit.id, settlement), 'Deposit settled')
      }
    >
      <Stack gap="lg">
        <SettlementTotals form={form} context={context} />
        <DateField control={form.control} name="settledOn" label="Date settled" />
      </Stack>
      <Section
        title="Apply to charges"
        trailing={
          owedCharges.length > 0 && (
            <Button
              variant="text"
              size="small"
              label="Fill in what is owed"
              onPress={fillOwedAmounts}
            />
          )
        }
      >
        {owedCharges.map(renderAmountField)}
        {laterRent.length > 0 && (
          <MoreOptions label={formatCount(laterRent.length, 'later charge')}>
            {laterRent.map(renderAmountField)}
          </MoreOptions>
        )}
        <Text variant="small" tone="muted">
          What you apply counts as collected, and the rest is returned. To keep some for damage or
          cleaning, first add a one-off charge.
        </Text>
        <Button
          variant="outline"
          size="small"
          label="Add one-off charge"
          onPress={() => navigation.replace('OneOffChargeForm', { tenancyId: lease.tenancy.id })}
        />
      </Section>
    </FormScreen>
  );
}

function SettlementTotals({
  form,
  context,
}: {
  form: LedgerForm<SettlementValues, DepositSettlement>;
  context: SettlementContext;
}): ReactNode {
  const { deposit, currency, region } = context;
  const applied = useWatch({ control: form.control, name: 'applied' });
  const appliedMinor = sumAppliedAmounts(applied, context);
  const returnedMinor = getExcess(deposit.amountMinor, appliedMinor);
  const excessMinor = getExcess(appliedMinor, deposit.amountMinor);
  return (
    <Card>
      <TotalsStrip
        totals={[
          { label: 'Deposit', value: formatMoney(deposit.amountMinor, currency, region) },
          { label: 'Applied', value: formatMoney(appliedMinor, currency, region) },
          { label: 'Returned', value: formatMoney(returnedMinor, currency, region) },
        ]}
      />
      {excessMinor > 0 && (
        <Text variant="small" tone="danger">
          {`That is ${formatMoney(excessMinor, currency, region)} more than the deposit.`}
        </Text>
      )}
    </Card>
  );
}
