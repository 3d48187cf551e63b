import type { ReadOptions, ReadResult, Statement } from '../statement';
import { openSource } from './open-source';
import { applyAnswers, buildQuestion } from './questions';
import { createNoTransactionsError } from './refusals';
import type { RecordReader } from './statement-source';

const BATCH_SIZE = 250;

/**
 * Reads a CSV, TSV, OFX, QFX, QIF or CAMT.053 file. After a question, call it again with the
 * chosen option's `answer` added to `options.answers` under the question's `topic`.
 *
 * @throws UserError when the file is not a usable statement.
 */
export async function readStatement(
  bytes: Uint8Array,
  options: ReadOptions = {},
): Promise<ReadResult> {
  await options.onProgress?.(0);
  const source = openSource(bytes);
  const { layoutSignature } = source;
  const answers = { ...options.getRememberedAnswers?.(layoutSignature), ...options.answers };

  const { reader, openDecision } = applyAnswers(source, answers);
  if (openDecision) {
    const question = buildQuestion(source, answers, openDecision);
    return { kind: 'question', layoutSignature, question };
  }

  const statement = await readAllRecords(reader, options.onProgress);
  if (statement.transactions.length === 0) {
    throw createNoTransactionsError(statement.unreadableRows[0]);
  }
  return { kind: 'statement', layoutSignature, statement };
}

async function readAllRecords(
  { recordCount, warnings, readRecords }: RecordReader,
  onProgress: ReadOptions['onProgress'],
): Promise<Statement> {
  const statement: Statement = { transactions: [], unreadableRows: [], warnings };
  for (let startIndex = 0; startIndex < recordCount; startIndex += BATCH_SIZE) {
    if (startIndex > 0) await onProgress?.(startIndex / recordCount);
    for (const result of readRecords(startIndex, startIndex + BATCH_SIZE)) {
      if (result === null) continue;
      if ('cause' in result) statement.unreadableRows.push(result);
      else statement.transactions.push(result);
    }
  }
  return statement;
}
