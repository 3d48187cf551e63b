import type { IsoDate } from '../ledger/dates/dates';
import type { MinorUnits } from '../ledger/money/money';

export interface BankTransaction {
  /** The booking date as the file writes it, with no zone conversion. */
  date: IsoDate;
  /** Positive for money in, negative for money out. Zero occurs. */
  amountMinor: MinorUnits;
  /** All descriptive text on one line, the counterparty included. May be empty. */
  description: string;
  /** The payer of money in or the payee of money out, where the format separates it. */
  counterparty: string | null;
  /** The ISO 4217 code where the file states it. It may be one that the ledger does not support. */
  currency: string | null;
}

export interface UnreadableRow {
  /** One-based line of the file on which the row starts. */
  lineNumber: number;
  /** A sentence for the user. */
  cause: string;
}

export interface Statement {
  /** In file order. Pending, declined and balance rows are excluded. */
  transactions: BankTransaction[];
  unreadableRows: UnreadableRow[];
  /** Sentences for the user about the whole file, such as a gap in its running balance. */
  warnings: string[];
}

export const QUESTION_TOPICS = [
  'dateOrder',
  'decimalMark',
  'amountColumns',
  'direction',
  'amountUnit',
] as const;
export type QuestionTopic = (typeof QUESTION_TOPICS)[number];

/** The `answer` of the chosen option, by topic. */
export type LayoutAnswers = Partial<Record<QuestionTopic, string>>;

interface QuestionOption {
  answer: string;
  label: string;
  /** The first transactions as this option would read them. */
  preview: BankTransaction[];
}

export interface LayoutQuestion {
  topic: QuestionTopic;
  prompt: string;
  options: QuestionOption[];
}

/** `layoutSignature` is equal for files of one layout: the key under which to store answers. */
export type ReadResult =
  | {
      kind: 'statement';
      layoutSignature: string;
      statement: Statement;
      /** The topics that the file left open and an answer decided. */
      answeredTopics: QuestionTopic[];
    }
  | { kind: 'question'; layoutSignature: string; question: LayoutQuestion };

/** Awaited with a fraction from 0 to 1, so that the caller can yield to the UI. */
export type ProgressListener = (fraction: number) => void | Promise<void>;

export interface ReadOptions {
  /** The answers given so far for this file. They override remembered ones. */
  answers?: LayoutAnswers;
  getRememberedAnswers?: (layoutSignature: string) => LayoutAnswers | undefined;
  onProgress?: ProgressListener;
}
