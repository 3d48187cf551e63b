import { getEpochDay } from '../../ledger/dates/dates';
import type { BankTransaction } from '../statement';
import { truncateText } from '../text';

const MAX_KEY_DESCRIPTION_LENGTH = 160;

export interface StatementLine extends Omit<BankTransaction, 'currency'> {
  /**
   * "date|amount|description|duplicateIndex". It depends on no other line but identical ones, so
   * it is equal in overlapping files. The date leads, so that a range of keys is a range of dates.
   */
  key: string;
  epochDay: number;
}

/** Returns the lines oldest first, and in file order within a day. */
export function createStatementLines(transactions: readonly BankTransaction[]): StatementLine[] {
  const duplicateCounts = new Map<string, number>();
  const lines = transactions.map(({ date, amountMinor, description, counterparty }) => {
    const content = `${date}|${amountMinor}|${truncateText(description, MAX_KEY_DESCRIPTION_LENGTH)}`;
    const duplicateIndex = duplicateCounts.get(content) ?? 0;
    duplicateCounts.set(content, duplicateIndex + 1);
    const key = `${content}|${duplicateIndex}`;
    return { key, epochDay: getEpochDay(date), date, amountMinor, description, counterparty };
  });
  return lines.sort((first, second) => first.epochDay - second.epochDay);
}

/** The part of `key` that is equal in every format of one statement. */
export function getKeyDateAndAmount(key: string): string {
  return key.slice(0, key.indexOf('|', key.indexOf('|') + 1));
}

export function getKeyDescription(key: string): string {
  return key.slice(getKeyDateAndAmount(key).length + 1, key.lastIndexOf('|'));
}
