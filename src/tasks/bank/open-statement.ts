import { assertStatementSize } from '../../bank/readers/limits';
import { readStatement } from '../../bank/readers/read-statement';
import type { LayoutQuestion, Statement } from '../../bank/statement';
import { listStatementCurrencies, selectCurrency } from '../../bank/statement-currency';
import type { AnswerDraft } from '../../ledger/bank/bank-import';
import { type DateRange, getEarlierDate, getLaterDate } from '../../ledger/dates/dates';
import type { Currency } from '../../ledger/money/money';
import { listLayoutAnswers } from '../../store/queries/learned';
import { listUnits } from '../../store/queries/units';
import { runQuery } from '../../store/run-query';
import type { TaskContext } from '../task-context';
import { yieldToEventLoop } from '../yield-to-event-loop';

export interface StatementFile {
  name: string;
  bytes: Uint8Array;
}

export interface StatementRequest {
  file: StatementFile;
  /** The answers given so far for this file. */
  answers: readonly AnswerDraft[];
  usesRememberedAnswers: boolean;
}

export interface StatementQuestion extends Omit<LayoutQuestion, 'topic'> {
  topic: LayoutQuestion['topic'] | 'currency';
  layoutSignature: string;
}

/** The transactions of a file in one currency. */
export interface OpenedStatement extends Statement {
  currency: Currency;
  range: DateRange;
  /** Stored only when the review is saved. */
  answers: readonly AnswerDraft[];
  /** The answers, new or remembered, on which this reading rests. */
  usedAnswerLabels: string[];
}

export type OpenResult =
  | { kind: 'question'; question: StatementQuestion }
  | { kind: 'statement'; statement: OpenedStatement };

/** Resolves to null when the user cancels. No copy of the file is kept. */
export async function pickStatementFile({ services }: TaskContext): Promise<StatementFile | null> {
  const file = await services.filePicker.pickFile();
  if (file === null) return null;
  try {
    assertStatementSize(file.sizeBytes);
    return { name: file.name, bytes: await file.readBytes() };
  } finally {
    await file.release();
  }
}

/** After a question, call it again with the answer added to `answers`. */
export async function openStatement(
  { store }: TaskContext,
  { file, answers, usesRememberedAnswers }: StatementRequest,
  onProgress: (fraction: number) => void,
): Promise<OpenResult> {
  const storedAnswers = usesRememberedAnswers ? runQuery(store, listLayoutAnswers) : [];
  const listRemembered = (layoutSignature: string): AnswerDraft[] =>
    storedAnswers.filter((answer) => answer.layoutSignature === layoutSignature);
  const reportProgress = (fraction: number): Promise<void> => {
    onProgress(fraction);
    return yieldToEventLoop();
  };

  const result = await readStatement(file.bytes, {
    answers: indexByTopic(answers),
    getRememberedAnswers: (layoutSignature) => indexByTopic(listRemembered(layoutSignature)),
    onProgress: reportProgress,
  });
  const { layoutSignature } = result;
  if (result.kind === 'question') {
    return { kind: 'question', question: { ...result.question, layoutSignature } };
  }

  const allAnswers = [...listRemembered(layoutSignature), ...answers];
  const currencies = listStatementCurrencies(result.statement, runQuery(store, listUnits));
  const answeredCurrency = indexByTopic(allAnswers).currency;
  const currency = currencies.find((code) => currencies.length === 1 || code === answeredCurrency);
  if (currency === undefined) {
    return { kind: 'question', question: createCurrencyQuestion(layoutSignature, currencies) };
  }

  const statement = selectCurrency(result.statement, currency);
  const usedTopics = new Set<string>(result.answeredTopics);
  if (currencies.length > 1) usedTopics.add('currency');
  const usedAnswerLabels = [...usedTopics].flatMap(
    (topic) => allAnswers.findLast((answer) => answer.topic === topic)?.label ?? [],
  );
  const range = getDateRange(statement);
  return {
    kind: 'statement',
    statement: { ...statement, currency, range, answers, usedAnswerLabels },
  };
}

function indexByTopic(answers: readonly AnswerDraft[]): Partial<Record<string, string>> {
  return Object.fromEntries(answers.map(({ topic, answer }) => [topic, answer]));
}

function createCurrencyQuestion(
  layoutSignature: string,
  currencies: readonly Currency[],
): StatementQuestion {
  return {
    layoutSignature,
    topic: 'currency',
    prompt: 'Which currency is this statement in?',
    options: currencies.map((code) => ({ answer: code, label: `Amounts in ${code}`, preview: [] })),
  };
}

function getDateRange({ transactions }: Statement): DateRange {
  const dates = transactions.map((transaction) => transaction.date);
  return { start: dates.reduce(getEarlierDate), end: dates.reduce(getLaterDate) };
}
