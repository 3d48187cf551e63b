import type { ReactNode } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import {
  createExpenseSchema,
  getBillValues,
  getChosenUnit,
  getNewExpenseValues,
} from '../../ledger/forms/expense-form';
import { useBill, useDeleteBill } from '../../state/expenses';
import { useImportPhoto } from '../../state/photos';
import { useToday } from '../../state/settings';
import { useUnits } from '../../state/units';
import { AmountField } from '../../ui/forms/amount-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { DateField } from '../../ui/forms/date-field';
import { type FormAction, FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { SelectField } from '../../ui/forms/select-field';
import { TextField } from '../../ui/forms/text-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { useRegion } from '../../ui/ui-provider';
import { CATEGORY_OPTIONS } from '../common/field-options';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { ExpenseOptions } from './expense-options';
import { PhotoInput } from './photo-input';
import { useSaveExpense } from './use-save-expense';

const PHOTO_PENDING: SubmitOutcome = {
  ok: false,
  message: 'The photo is still being added. Save again in a moment.',
};

export function ExpenseFormScreen({ route }: ScreenProps<'ExpenseForm'>): ReactNode {
  const { unitId, billId } = route.params;
  const region = useRegion();
  const today = useToday();
  const bill = useInitialValue(useBill(billId));
  const defaultValues = bill ? getBillValues(bill, region) : getNewExpenseValues(unitId, today);
  const initialUnitIds = [defaultValues.unitId, ...defaultValues.sharedUnitIds];
  const units = useUnits().filter((unit) => !unit.archived || initialUnitIds.includes(unit.id));
  const saveExpense = useSaveExpense(route.params, units);
  const deleteBill = useDeleteBill();
  const finishForm = useFinishForm();
  const importTask = useImportPhoto();

  const form = useLedgerForm({
    defaultValues,
    getSchema: (values) => createExpenseSchema(values.unitId, units, region),
  });
  const { control } = form;
  const unit = getChosenUnit(useWatch({ control, name: 'unitId' }), units);

  const actions: FormAction[] = [];
  if (billId !== undefined) {
    const onPress: FormAction['onPress'] = () => finishForm(deleteBill(billId), 'Expense deleted');
    actions.push({ label: 'Delete expense', variant: 'destructive', onPress });
  }

  return (
    <FormScreen
      form={form}
      title={bill ? 'Edit expense' : 'Add expense'}
      onSubmit={(input) => (importTask.isRunning ? PHOTO_PENDING : saveExpense(input))}
      actions={actions}
    >
      <SelectField
        control={control}
        name="unitId"
        label="Unit"
        options={units.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <DateField control={control} name="date" label="Date" />
      <AmountField
        control={control}
        name="amountMinor"
        label="Amount"
        hint={
          initialUnitIds.length > 1 ? 'The whole bill, for all units that share it.' : undefined
        }
        currency={unit.currency}
      />
      <ChoiceField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      <TextField control={control} name="note" label="Note (optional)" multiline />
      <Controller
        control={control}
        name="photoFileNames"
        render={({ field }) => (
          <PhotoInput fileNames={field.value} onChange={field.onChange} importTask={importTask} />
        )}
      />
      <ExpenseOptions form={form} unit={unit} units={units} canRepeat={bill === undefined} />
    </FormScreen>
  );
}
