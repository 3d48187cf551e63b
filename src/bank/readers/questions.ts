import type { BankTransaction, LayoutAnswers, LayoutQuestion, QuestionTopic } from '../statement';
import type { Choice, RecordReader, StatementSource } from './statement-source';

const PREVIEW_TRANSACTION_COUNT = 4;
const PREVIEW_RECORD_COUNT = 50;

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
): { reader: RecordReader; openDecision: OpenDecision | undefined } {
  const openDecisions: OpenDecision[] = [];
  const reader = source.createReader((topic, choices) => {
    const answeredChoice = choices.find((choice) => choice.answer === answers[topic]);
    const choice = answeredChoice ?? choices[0];
    if (!choice) throw new RangeError(`choices is empty for topic "${topic}"`);
    if (!answeredChoice && choices.length > 1) openDecisions.push({ topic, choices });
    return choice.value;
  });
  return { reader, openDecision: openDecisions[0] };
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

function readPreview(reader: RecordReader): BankTransaction[] {
  return reader
    .readRecords(0, PREVIEW_RECORD_COUNT)
    .filter((result) => result !== null && 'date' in result)
    .slice(0, PREVIEW_TRANSACTION_COUNT);
}
