import { readStatement } from '../../src/bank/readers/read-statement';
import type { LayoutQuestion, ReadOptions, Statement } from '../../src/bank/statement';

/** Reads `text` as a UTF-8 file, and fails where the reader asks a question. */
export async function readText(text: string, options?: ReadOptions): Promise<Statement> {
  const result = await readStatement(Buffer.from(text), options);
  if (result.kind === 'question') throw new Error(`Unexpected question: ${result.question.topic}`);
  return result.statement;
}

export async function readAmounts(text: string, options?: ReadOptions): Promise<number[]> {
  const { transactions } = await readText(text, options);
  return transactions.map((transaction) => transaction.amountMinor);
}

export async function readQuestion(text: string, options?: ReadOptions): Promise<LayoutQuestion> {
  const result = await readStatement(Buffer.from(text), options);
  if (result.kind === 'statement') throw new Error('Expected a question, received a statement');
  return result.question;
}

export function joinLines(...lines: string[]): string {
  return `${lines.join('\n')}\n`;
}
