import type { BankTransaction, QuestionTopic, UnreadableRow } from '../statement';

export interface Choice<Value> {
  answer: string;
  label: string;
  value: Value;
}

/**
 * Selects one of the `choices` that the file leaves possible. A single choice is returned without
 * consulting any answer, which is why an answer never overrides what the file proves.
 */
export type Choose = <Value>(topic: QuestionTopic, choices: readonly Choice<Value>[]) => Value;

/** `null` is a record that is not a transaction, such as a pending or a balance row. */
export type RecordResult = BankTransaction | UnreadableRow | null;

export interface RecordReader {
  recordCount: number;
  warnings: string[];
  /** Evaluated lazily, so that a preview reads only the first few. */
  records: Iterable<RecordResult>;
}

/** A file that has been split into records. Each format provides one. */
export interface StatementSource {
  layoutSignature: string;
  createReader: (choose: Choose) => RecordReader;
}

export function createRecordReader<Item>(
  items: readonly Item[],
  readItem: (item: Item, index: number) => RecordResult,
): RecordReader {
  function* readItems(): Generator<RecordResult> {
    let index = 0;
    for (const item of items) yield readItem(item, index++);
  }
  return { recordCount: items.length, warnings: [], records: readItems() };
}
