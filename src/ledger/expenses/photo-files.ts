import type { Money } from '../money/money';
import { formatPlainAmount } from '../money/money-format';
import type { Expense, ExpensePhoto } from '../records';
import { createFileNameSlug } from '../storage/file-name';

/** A stored photo with the facts of its expense. */
export interface ReceiptPhoto extends Pick<ExpensePhoto, 'fileName'>, Pick<Expense, 'date'>, Money {
  unitName: string;
}

/** Holds the receipt photos. Relative to the data directory. */
export const PHOTO_DIRECTORY = 'photos';

export function createPhotoFileName(uuid: string): string {
  return `${uuid}.jpg`;
}

/** The `FileStorage` path for the `fileName` of an `ExpensePhoto`. */
export function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

/** Accepts no separator and no leading dot, so the name cannot leave the photo directory. */
export function isPhotoFileName(text: string): boolean {
  return /^[\w-]{1,64}\.jpg$/.test(text);
}

/** Names each photo like "2025-03-14-flat-2-250.00-GBP.jpg". A repeated name ends in "-2", "-3"... */
export function assignExportNames(
  photos: readonly ReceiptPhoto[],
): { fileName: string; exportName: string }[] {
  const useCounts = new Map<string, number>();
  return photos.map(({ fileName, date, unitName, amountMinor, currency }) => {
    const amount = formatPlainAmount(amountMinor, { decimalSeparator: '.' });
    const stem = `${date}-${createFileNameSlug(unitName, 'unit')}-${amount}-${currency}`;
    const useCount = (useCounts.get(stem) ?? 0) + 1;
    useCounts.set(stem, useCount);
    return { fileName, exportName: useCount === 1 ? `${stem}.jpg` : `${stem}-${useCount}.jpg` };
  });
}
