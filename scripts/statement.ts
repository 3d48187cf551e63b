import { readFile, stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { assertStatementSize } from '../src/bank/readers/limits';
import { readStatement } from '../src/bank/readers/read-statement';
import {
  QUESTION_TOPICS,
  type BankTransaction,
  type LayoutAnswers,
  type LayoutQuestion,
  type QuestionTopic,
  type Statement,
} from '../src/bank/statement';

const USAGE = 'Usage: npm run -s statement -- FILE [--dates day-first|month-first]';

const OPTION_NAMES: Record<QuestionTopic, string> = {
  dateOrder: 'dates',
  decimalMark: 'decimal',
  amountColumns: 'amounts',
  direction: 'direction',
  amountUnit: 'unit',
};

async function main(): Promise<void> {
  const { filePath, answers } = parseCommandLine();
  assertStatementSize((await stat(filePath)).size);
  const result = await readStatement(await readFile(filePath), { answers });
  if (result.kind === 'question') throw new Error(formatQuestion(result.question));
  printStatement(result.statement);
}

function parseCommandLine(): { filePath: string; answers: LayoutAnswers } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(
      Object.values(OPTION_NAMES).map((name) => [name, { type: 'string' } as const]),
    ),
  });
  const [fileArgument] = positionals;
  const isDateOrderValid =
    values.dates === undefined || /^(?:day|month|year)-first$/.test(values.dates);
  if (fileArgument === undefined || positionals.length > 1 || !isDateOrderValid) {
    throw new Error(USAGE);
  }
  return {
    // npm runs scripts in the project root and records the user's directory in INIT_CWD.
    filePath: resolve(String(process.env.INIT_CWD ?? '.'), fileArgument),
    answers: Object.fromEntries(
      QUESTION_TOPICS.map((topic) => [topic, values[OPTION_NAMES[topic]]]),
    ),
  };
}

function printStatement({ transactions, unreadableRows, warnings }: Statement): void {
  console.log(transactions.map(formatTransaction).join('\n'));
  for (const { lineNumber, cause } of unreadableRows) {
    console.error(`Line ${lineNumber} was not read. ${cause}`);
  }
  for (const warning of warnings) console.error(warning);
}

function formatQuestion({ topic, prompt, options }: LayoutQuestion): string {
  const optionLines = options.flatMap(({ answer, label, preview }) => [
    `--${OPTION_NAMES[topic]} ${answer}  (${label})`,
    ...preview.map((transaction) => `  ${formatTransaction(transaction)}`),
  ]);
  return [`The app would ask: ${prompt} Answer with one of:`, ...optionLines].join('\n');
}

function formatTransaction({ date, amountMinor, description }: BankTransaction): string {
  return `${date}\t${amountMinor}\t${description}`;
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
