import { count, countDistinct } from 'drizzle-orm';

import type { RecordCounts } from '../../ledger/storage/safety-copies';
import { expenses, payments, units } from '../schema';
import { prepareOnce, type Store } from '../store';

const getCountStatements = prepareOnce(({ db }) => ({
  units: db.select({ total: count() }).from(units).prepare(),
  receipts: db
    .select({ total: countDistinct(payments.receiptId) })
    .from(payments)
    .prepare(),
  bills: db
    .select({ total: countDistinct(expenses.billId) })
    .from(expenses)
    .prepare(),
}));

export function countRecords(store: Store): RecordCounts {
  const statements = getCountStatements(store);
  return {
    unitCount: statements.units.get()?.total ?? 0,
    paymentCount: statements.receipts.get()?.total ?? 0,
    expenseCount: statements.bills.get()?.total ?? 0,
  };
}
