import type { BankTransaction, LayoutAnswers, LayoutQuestion, QuestionTopic } from '../statement';
import type { Choice, RecordReader, StatementSource } from './statement-source';

const PREVIEW_TRANSACTION_COUNT = 4;

const PROMPTS: Record<QuestionTopic, string> = {
  dateOrder: 'Which way round are the dates in this file?',
  decimalMark: 'How are the amounts in this file written?',
  amountColumns: 'Which column holds the amounts?',
  amountUnit: 'Are the amounts in this file in cents or pence?',
  direction: 'Which way does the money go?',
};

interface OpenDecision {
  topic: QuestionTopic;
  choices: readonly Choice<unknown>[];
}

/** Where neither the file nor `answers` decides, the reader provisionally takes the first choice. */
export function applyAnswers(
  source: StatementSource,
  answers: LayoutAnswers,
): {
  reader: RecordReader;
  openDecision: OpenDecision | undefined;
  answeredTopics: QuestionTopic[];
} {
  const openDecisions: OpenDecision[] = [];
  const answeredTopics: QuestionTopic[] = [];
  const reader = source.createReader((topic, choices) => {
    const [firstChoice] = choices;
    if (!firstChoice) throw new RangeError(`choices is empty for topic "${topic}"`);
    if (choices.length === 1) return firstChoice.value;

    const answeredChoice = choices.find((choice) => choice.answer === answers[topic]);
    if (answeredChoice) answeredTopics.push(topic);
    else openDecisions.push({ topic, choices });
    return (answeredChoice ?? firstChoice).value;
  });
  return { reader, openDecision: openDecisions[0], answeredTopics };
}

export function buildQuestion(
  source: StatementSource,
  answers: LayoutAnswers,
  { topic, choices }: OpenDecision,
): LayoutQuestion {
  const options = choices.map(({ answer, label }) => ({
    answer,
    label,
    preview: readPreview(applyAnswers(source, { ...answers, [topic]: answer }).reader),
  }));
  return { topic, prompt: PROMPTS[topic], options };
}

function readPreview({ records }: RecordReader): BankTransaction[] {
  const transactions: BankTransaction[] = [];
  for (const record of records) {
    if (record !== null && 'date' in record) transactions.push(record);
    if (transactions.length === PREVIEW_TRANSACTION_COUNT) break;
  }
  return transactions;
}
