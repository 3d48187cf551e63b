import type { ProgressListener, ReadOptions, ReadResult, Statement } from '../statement';
import { openSource } from './open-source';
import { applyAnswers, buildQuestion } from './questions';
import { createNoTransactionsError } from './refusals';
import type { RecordReader } from './statement-source';

const RECORDS_PER_PROGRESS_STEP = 500;
/** The part of the progress range for splitting the file into records. Reading them is the rest. */
const SPLITTING_SHARE = 0.25;

/**
 * Reads a CSV, TSV, OFX, QFX, QIF or CAMT.053 file. After a question, call it again with the
 * chosen option's `answer` added to `options.answers` under the question's `topic`.
 *
 * @throws UserError when the file is not a usable statement.
 */
export async function readStatement(
  bytes: Uint8Array,
  { answers, getRememberedAnswers, onProgress }: ReadOptions = {},
): Promise<ReadResult> {
  await onProgress?.(0);
  const source = await openSource(bytes, (fraction) => onProgress?.(fraction * SPLITTING_SHARE));
  await onProgress?.(SPLITTING_SHARE);

  const { layoutSignature } = source;
  const allAnswers = { ...getRememberedAnswers?.(layoutSignature), ...answers };
  const { reader, openDecision, answeredTopics } = applyAnswers(source, allAnswers);
  if (openDecision) {
    const question = buildQuestion(source, allAnswers, openDecision);
    return { kind: 'question', layoutSignature, question };
  }

  const statement = await readAllRecords(reader, (fraction) =>
    onProgress?.(SPLITTING_SHARE + fraction * (1 - SPLITTING_SHARE)),
  );
  if (statement.transactions.length === 0) {
    throw createNoTransactionsError(statement.unreadableRows[0]);
  }
  return { kind: 'statement', layoutSignature, statement, answeredTopics };
}

async function readAllRecords(
  { recordCount, warnings, records }: RecordReader,
  onProgress: ProgressListener,
): Promise<Statement> {
  const statement: Statement = { transactions: [], unreadableRows: [], warnings };
  let readCount = 0;
  for (const record of records) {
    if (++readCount % RECORDS_PER_PROGRESS_STEP === 0) {
      // A CAMT batch yields several records.
      await onProgress(Math.min(readCount / recordCount, 1));
    }
    if (record === null) continue;
    if ('cause' in record) statement.unreadableRows.push(record);
    else statement.transactions.push(record);
  }
  return statement;
}
