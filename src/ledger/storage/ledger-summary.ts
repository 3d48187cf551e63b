import { getLaterDate, type IsoDate } from '../dates/dates';
import type { RecordLists } from './snapshot';

/** What a ledger holds, for comparing it with another one. */
export interface LedgerSummary {
  unitCount: number;
  tenancyCount: number;
  chargeCount: number;
  /** A payment that was spread over several charges counts once. */
  paymentCount: number;
  /** An expense that several units share counts once. */
  expenseCount: number;
  photoCount: number;
  latestPaymentDate: IsoDate | null;
}

export function summarizeLedger(lists: RecordLists): LedgerSummary {
  const paymentDates = lists.payments.map((payment) => payment.paidOn);
  return {
    unitCount: lists.units.length,
    tenancyCount: lists.tenancies.length,
    chargeCount: lists.charges.length,
    paymentCount: new Set(lists.payments.map((payment) => payment.receiptId)).size,
    expenseCount: new Set(lists.expenses.map((expense) => expense.billId)).size,
    photoCount: listPhotoFileNames(lists).length,
    latestPaymentDate: paymentDates.length > 0 ? paymentDates.reduce(getLaterDate) : null,
  };
}

export function listPhotoFileNames({ expensePhotos }: RecordLists): string[] {
  return [...new Set(expensePhotos.map((photo) => photo.fileName))];
}
