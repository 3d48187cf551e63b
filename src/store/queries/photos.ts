import { eq } from 'drizzle-orm';

import { getTaxYear } from '../../ledger/dates/tax-year';
import type { ReceiptPhoto } from '../../ledger/expenses/photo-files';
import type { QueryContext } from '../run-query';
import { expensePhotos, expenses, units } from '../schema';
import { prepareOnce } from '../store';
import { isWithinRange, UNIT_ORDER } from './sql-fragments';

const selectFileNames = prepareOnce(({ db }) =>
  db.selectDistinct({ fileName: expensePhotos.fileName }).from(expensePhotos).prepare(),
);

const selectByDate = prepareOnce(({ db }) =>
  db
    .select({
      fileName: expensePhotos.fileName,
      date: expenses.date,
      amountMinor: expenses.amountMinor,
      currency: units.currency,
      unitName: units.name,
    })
    .from(expensePhotos)
    .innerJoin(expenses, eq(expenses.id, expensePhotos.expenseId))
    .innerJoin(units, eq(units.id, expenses.unitId))
    .where(isWithinRange(expenses.date))
    .orderBy(expenses.date, ...UNIT_ORDER, expensePhotos.createdAt, expensePhotos.fileName)
    .prepare(),
);

/** The files that at least one expense refers to. */
export function listReferencedPhotoNames({ store }: QueryContext): string[] {
  return selectFileNames(store)
    .all()
    .map((photo) => photo.fileName);
}

/** Oldest first. The photo of a shared bill is listed once for each unit, with that unit's share. */
export function listYearPhotos(
  { store, settings }: QueryContext,
  startYear: number,
): ReceiptPhoto[] {
  const { start, end } = getTaxYear(startYear, settings);
  return selectByDate(store).all({ start, end });
}
