import type { ReactNode } from 'react';

import { createRepeatingExpenseSchema } from '../../ledger/forms/expense-form';
import { type Currency, sumAmounts } from '../../ledger/money/money';
import { formatPlainAmount } from '../../ledger/money/money-format';
import {
  useRepeatingSeries,
  useStopRepeatingBill,
  useUpdateRepeatingBill,
} from '../../state/expenses';
import { useUnit } from '../../state/units';
import type { RepeatingSeries } from '../../store/queries/expenses';
import { LargeAmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { FormScreen } from '../../ui/forms/form-screen';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { CATEGORY_OPTIONS } from '../common/field-options';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { describeSchedule } from './repeating-expense-list';

interface RepeatingExpenseFormProps {
  series: RepeatingSeries;
  currency: Currency;
}

export function RepeatingExpenseFormScreen({
  route,
}: ScreenProps<'RepeatingExpenseForm'>): ReactNode {
  const series = useInitialValue(useRepeatingSeries(route.params.seriesId));
  const unit = useUnit(series?.[0].unitId);
  return series && unit && <RepeatingExpenseForm series={series} currency={unit.currency} />;
}

function RepeatingExpenseForm({ series, currency }: RepeatingExpenseFormProps): ReactNode {
  const [firstShare] = series;
  const { seriesId, category, note } = firstShare;
  const region = useRegion();
  const updateRepeatingBill = useUpdateRepeatingBill();
  const stopRepeatingBill = useStopRepeatingBill();
  const finishForm = useFinishForm();

  const totalMinor = sumAmounts(series, (share) => share.amountMinor);
  const form = useLedgerForm({
    defaultValues: {
      amountMinor: formatPlainAmount(totalMinor, region),
      category,
      note: note ?? '',
    },
    getSchema: () => createRepeatingExpenseSchema(currency, region),
  });
  const { control } = form;
  const sharing = series.length > 1 ? `Split over ${series.length} units. ` : '';

  return (
    <FormScreen
      form={form}
      title="Repeating expense"
      onSubmit={(input) =>
        finishForm(updateRepeatingBill(seriesId, input), 'Repeating expense saved')
      }
      actions={[
        {
          label: 'Stop repeating',
          variant: 'destructive',
          onPress: () => finishForm(stopRepeatingBill(seriesId), 'Repeating expense stopped'),
        },
      ]}
    >
      <LargeAmountField
        control={control}
        name="amountMinor"
        label="Amount"
        caption={describeSchedule(firstShare)}
        hint={`${sharing}Expenses already added stay as they are.`}
        currency={currency}
      />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <TextField control={control} name="note" label="Note (optional)" multiline />
    </FormScreen>
  );
}
