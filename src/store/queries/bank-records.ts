import {
  and,
  eq,
  gt,
  inArray,
  lt,
  max,
  min,
  ne,
  or,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { LedgerRecord } from '../../ledger/bank/bank-import';
import type { DateRange, IsoDate } from '../../ledger/dates/dates';
import { listGroups } from '../../ledger/group-by';
import { type Currency, negateAmount, sumAmounts } from '../../ledger/money/money';
import type { QueryContext } from '../run-query';
import {
  charges,
  deposits,
  expenses,
  payments,
  repeatingExpenses,
  tenancies,
  units,
} from '../schema';
import { prepareOnce, type Store } from '../store';
import { isWithinRange } from './sql-fragments';

type RecordFilter = Record<'currency' | keyof DateRange, string>;

const isInCurrency = eq(units.currency, sql.placeholder('currency'));

const selectPaymentParts = prepareOnce(({ db }) => {
  const adjacent = alias(charges, 'adjacent');
  const selectAdjacentDueDate = (aggregate: SQL, condition: SQL): SQL<IsoDate | null> =>
    sql`${db
      .select({ dueDate: aggregate })
      .from(adjacent)
      .where(
        and(eq(adjacent.tenancyId, charges.tenancyId), eq(adjacent.kind, 'rent'), condition),
      )}`;
  const receiptIds = db
    .select({ receiptId: payments.receiptId })
    .from(payments)
    .innerJoin(charges, eq(charges.id, payments.chargeId))
    .where(
      or(
        isDatedOrLinkedInRange(payments.paidOn, payments.bankLineKey),
        isWithinRange(charges.dueDate),
      ),
    );

  return (
    db
      .select({
        id: payments.receiptId,
        date: payments.paidOn,
        amountMinor: payments.amountMinor,
        bankLineKey: payments.bankLineKey,
        kind: payments.kind,
        bounced: payments.bounced,
        tenancyId: charges.tenancyId,
        dueDate: charges.dueDate,
        previousDueDate: selectAdjacentDueDate(
          max(adjacent.dueDate),
          lt(adjacent.dueDate, charges.dueDate),
        ),
        nextDueDate: selectAdjacentDueDate(
          min(adjacent.dueDate),
          gt(adjacent.dueDate, charges.dueDate),
        ),
      })
      .from(payments)
      .innerJoin(charges, eq(charges.id, payments.chargeId))
      .innerJoin(units, eq(units.id, charges.unitId))
      // Applying a deposit to a charge moves no money through the bank.
      .where(
        and(isInCurrency, ne(payments.kind, 'deposit'), inArray(payments.receiptId, receiptIds)),
      )
      .orderBy(payments.paidOn, payments.createdAt)
      .prepare()
  );
});

const selectDeposits = prepareOnce(({ db }) =>
  db
    .select({
      id: deposits.id,
      date: deposits.receivedOn,
      amountMinor: deposits.amountMinor,
      bankLineKey: deposits.bankLineKey,
      tenancyId: deposits.tenancyId,
    })
    .from(deposits)
    .innerJoin(tenancies, eq(tenancies.id, deposits.tenancyId))
    .innerJoin(units, eq(units.id, tenancies.unitId))
    .where(and(isInCurrency, isDatedOrLinkedInRange(deposits.receivedOn, deposits.bankLineKey)))
    .prepare(),
);

const selectExpenseParts = prepareOnce(({ db }) =>
  db
    .select({
      id: expenses.billId,
      date: expenses.date,
      amountMinor: expenses.amountMinor,
      bankLineKey: expenses.bankLineKey,
      unitId: expenses.unitId,
      category: expenses.category,
      repeatInterval: repeatingExpenses.interval,
    })
    .from(expenses)
    .innerJoin(units, eq(units.id, expenses.unitId))
    .leftJoin(repeatingExpenses, eq(repeatingExpenses.id, expenses.repeatingExpenseId))
    .where(and(isInCurrency, isDatedOrLinkedInRange(expenses.date, expenses.bankLineKey)))
    .orderBy(expenses.date)
    .prepare(),
);

/** The records that are dated in `range`, pay a charge due in it, or are linked to a line in it. */
export function listLedgerRecords(
  { store }: QueryContext,
  currency: Currency,
  range: DateRange,
): LedgerRecord[] {
  const filter = { currency, ...range };
  return [
    ...listReceiptRecords(store, filter),
    ...listDepositRecords(store, filter),
    ...listBillRecords(store, filter),
  ];
}

function listReceiptRecords(store: Store, filter: RecordFilter): LedgerRecord[] {
  return listGroups(selectPaymentParts(store).all(filter), (part) => part.id).map((parts) => {
    const { id, date, bankLineKey, kind, bounced, tenancyId } = parts[0];
    const fields = { id, date, bankLineKey, tenancyId };
    const amountMinor = sumAmounts(parts, (part) => part.amountMinor);
    return kind === 'refund'
      ? { ...fields, type: 'refund', amountMinor: negateAmount(amountMinor) }
      : { ...fields, type: 'payment', amountMinor, bounced, chargeDueDates: parts };
  });
}

function listDepositRecords(store: Store, filter: RecordFilter): LedgerRecord[] {
  return selectDeposits(store)
    .all(filter)
    .map((deposit) => ({ ...deposit, type: 'deposit' }));
}

function listBillRecords(store: Store, filter: RecordFilter): LedgerRecord[] {
  return listGroups(selectExpenseParts(store).all(filter), (part) => part.id).map((parts) => {
    const { unitId: _unitId, ...sharedFields } = parts[0];
    return {
      ...sharedFields,
      type: 'expense',
      amountMinor: negateAmount(sumAmounts(parts, (part) => part.amountMinor)),
      unitIds: parts.map((part) => part.unitId),
    };
  });
}

/** A `bankLineKey` starts with its line's date, which stays when the record's date is edited. */
function isDatedOrLinkedInRange(date: SQLWrapper, bankLineKey: SQLWrapper): SQL | undefined {
  return or(isWithinRange(date), isWithinRange(sql`substr(${bankLineKey}, 1, 10)`));
}
