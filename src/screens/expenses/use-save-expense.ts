import { getTaxYearContaining } from '../../ledger/dates/tax-year';
import {
  type ExpenseInput,
  getChosenUnit,
  getLatestRecordedDate,
} from '../../ledger/forms/expense-form';
import type { Unit } from '../../ledger/records';
import { useCreateBill, useCreateRepeatingBill, useSaveBill } from '../../state/expenses';
import type { CommandOutcome } from '../../state/runtime/command-hook';
import { useSettings, useToday } from '../../state/settings';
import { useSelectedTaxYear, useSelectTaxYear } from '../../state/tax-year';
import type { SubmitOutcome } from '../../ui/forms/form-screen';
import { useFinishForm } from '../common/use-finish-form';
import type { RouteParams } from '../routes';

/**
 * Saves the Expense Form. The list that opened the form shows one unit and one tax year, so an
 * expense of another unit is named in the toast, and one of another year selects that year.
 */
export function useSaveExpense(
  { unitId: listedUnitId, billId }: RouteParams['ExpenseForm'],
  units: readonly Unit[],
): (input: ExpenseInput) => SubmitOutcome {
  const createBill = useCreateBill();
  const createRepeatingBill = useCreateRepeatingBill();
  const saveBill = useSaveBill();
  const finishForm = useFinishForm();
  const listedYear = useSelectedTaxYear();
  const selectTaxYear = useSelectTaxYear();
  const settings = useSettings();
  const today = useToday();

  function writeExpense({ repeat, ...fields }: ExpenseInput): CommandOutcome<unknown> {
    if (billId !== undefined) return saveBill(billId, fields);
    return repeat === 'never' ? createBill(fields) : createRepeatingBill(fields, repeat);
  }

  return (input) => {
    const outcome = writeExpense(input);
    if (!outcome.ok) return outcome;

    if (!input.unitIds.includes(listedUnitId)) {
      return finishForm(outcome, `Expense saved to ${getChosenUnit(input.unitId, units).name}`);
    }
    const recordedDate = getLatestRecordedDate(input, today);
    const year = recordedDate && getTaxYearContaining(recordedDate, settings);
    if (year === null || year.startYear === listedYear.startYear) {
      return finishForm(outcome, 'Expense saved');
    }
    selectTaxYear(year.startYear);
    return finishForm(outcome, `Expense saved. Now showing tax year ${year.label}.`);
  };
}
