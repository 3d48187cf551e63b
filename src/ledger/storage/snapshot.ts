import type { LayoutAnswer, LearnedPayee, LearnedPayer } from '../bank/learned-records';
import type {
  Charge,
  Deposit,
  Expense,
  ExpensePhoto,
  PastRent,
  Payment,
  RepeatingExpense,
  Settings,
  Tenancy,
  Unit,
} from '../records';

/** The record type of each list that a backup holds. */
export interface RecordTypes {
  units: Unit;
  tenancies: Tenancy;
  pastRents: PastRent;
  charges: Charge;
  payments: Payment;
  deposits: Deposit;
  repeatingExpenses: RepeatingExpense;
  expenses: Expense;
  expensePhotos: ExpensePhoto;
  layoutAnswers: LayoutAnswer;
  learnedPayers: LearnedPayer;
  learnedPayees: LearnedPayee;
}

export type ListName = keyof RecordTypes;

/** Each list follows the lists that it refers to. */
export const LIST_NAMES: readonly ListName[] = [
  'units',
  'tenancies',
  'pastRents',
  'charges',
  'payments',
  'deposits',
  'repeatingExpenses',
  'expenses',
  'expensePhotos',
  'layoutAnswers',
  'learnedPayers',
  'learnedPayees',
];

export type RecordLists = { [Name in ListName]: readonly RecordTypes[Name][] };

/** The whole ledger at one instant, without what is local to a phone. */
export interface LedgerSnapshot extends RecordLists {
  settings: Settings;
}

export function createRecordLists(
  getRecords: <Name extends ListName>(name: Name) => RecordTypes[Name][],
): RecordLists {
  const entries = LIST_NAMES.map((name) => [name, getRecords(name)]);
  return Object.fromEntries(entries) as RecordLists;
}
