import type { ReactNode } from 'react';

import { createAmountDueSchema } from '../../ledger/forms/charge-form';
import { formatPlainAmount } from '../../ledger/money/money-format';
import { suggestPartPeriod } from '../../ledger/tenancies/part-period';
import { getFullRent } from '../../ledger/tenancies/regular-rent';
import { useChargeDetail, useSetAmountDue } from '../../state/charges';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { LargeAmountField } from '../../ui/forms/amount-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { formatChargeCaption } from '../common/charge-caption';
import { PartPeriodHelper } from '../common/part-period-helper';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';

export function AmountDueFormScreen({ route }: ScreenProps<'AmountDueForm'>): ReactNode {
  const detail = useInitialValue(useChargeDetail(route.params.chargeId));
  return detail && <AmountDueForm {...detail} />;
}

function AmountDueForm({ charge, lease }: ChargeDetail): ReactNode {
  const { currency } = lease.unit;
  const region = useRegion();
  const setAmountDue = useSetAmountDue();
  const finishForm = useFinishForm();
  const range = suggestPartPeriod(charge, lease);

  const form = useLedgerForm({
    defaultValues: { amountDueMinor: formatPlainAmount(charge.amountDueMinor, region) },
    getSchema: () => createAmountDueSchema(currency, region),
  });

  return (
    <FormScreen
      form={form}
      title="Edit amount due"
      onSubmit={({ amountDueMinor }) =>
        finishForm(setAmountDue(charge.id, amountDueMinor), 'Amount due saved')
      }
    >
      <LargeAmountField
        control={form.control}
        name="amountDueMinor"
        label="Amount due"
        caption={formatChargeCaption(charge, lease.tenancy)}
        hint="Only this charge changes"
        currency={currency}
        autoFocus
      />
      {range && (
        <PartPeriodHelper
          rentMinor={getFullRent(lease, charge.periodStart)}
          frequency={lease.tenancy.frequency}
          currency={currency}
          defaultRange={range}
          onApply={(amountText) =>
            form.setValue('amountDueMinor', amountText, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </FormScreen>
  );
}
