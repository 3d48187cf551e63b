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
  /** `endIndex` is exclusive and may exceed `recordCount`. */
  readRecords: (startIndex: number, endIndex: number) => RecordResult[];
}

/** A file that has been split into records. Each format provides one. */
export interface StatementSource {
  layoutSignature: string;
  createReader: (choose: Choose) => RecordReader;
}
