import { formatDate } from '../../ledger/dates/date-format';
import { sumByCategory } from '../../ledger/expenses/expense-rules';
import { EXPENSE_CATEGORY_LABELS, formatCount } from '../../ledger/labels';
import { useUnitExpenses } from '../../state/expenses';
import { useSelectedTaxYear } from '../../state/tax-year';
import type { ListedExpense } from '../../store/queries/expenses';
import type { UnitDetail } from '../../store/queries/unit-detail';
import { Card } from '../../ui/card';
import { CategoryChart } from '../../ui/charts/category-chart';
import { DetailRow } from '../../ui/detail-row';
import { EmptyState } from '../../ui/empty-state';
import { ReceiptIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';
import type { UnitTab } from '../units/unit-tab';
import { RepeatingExpenseList } from './repeating-expense-list';

export function useExpensesTab({ unit, totals }: UnitDetail): UnitTab {
  const { id: unitId, currency } = unit;
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const year = useSelectedTaxYear();
  const expenses = useUnitExpenses(unitId, year.startYear);
  const addAction = {
    label: 'Add expense',
    onPress: () => navigation.navigate('ExpenseForm', { unitId }),
  };

  return {
    rows: expenses.map((expense) => (
      <ListRow
        key={expense.id}
        title={EXPENSE_CATEGORY_LABELS[expense.category]}
        subtitle={describeExpense(expense)}
        value={formatMoney(expense.amountMinor, currency)}
        onPress={() => navigation.navigate('ExpenseForm', { unitId, billId: expense.billId })}
      />
    )),
    summary: (
      <>
        {expenses.length > 0 && (
          <Card gap="lg">
            <DetailRow label="Total expenses" value={formatMoney(totals.expensesMinor, currency)} />
            <CategoryChart categories={sumByCategory(expenses)} currency={currency} />
          </Card>
        )}
        <RepeatingExpenseList unit={unit} />
      </>
    ),
    empty: (
      <EmptyState
        icon={ReceiptIcon}
        title={`No expenses in ${year.label}`}
        message="Add repairs, insurance and other costs as you pay them."
        action={addAction}
      />
    ),
    addAction,
  };
}

function describeExpense(expense: ListedExpense): string {
  const { date, note, repeatingExpenseId, shareCount, photoCount } = expense;
  const facts = [
    formatDate(date),
    repeatingExpenseId !== null && 'repeating',
    shareCount > 1 && `shared by ${shareCount} units`,
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  const summary = facts.filter(Boolean).join(' · ');
  return note === null ? summary : `${summary}\n${note}`;
}
