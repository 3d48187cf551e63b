import * as fc from 'fast-check';

import { renderCamt, renderCsv, renderOfx } from '../../../dev/sample-data/statement-files';
import { readText } from '../../../test/support/read-statement-text';
import { addDays, isIsoDate } from '../../ledger/dates/dates';
import { UserError } from '../../ledger/user-error';
import { QUESTION_TOPICS } from '../statement';
import { readStatement } from './read-statement';

const transactionsArbitrary = fc.array(
  fc
    .record({
      dayOffset: fc.nat(800),
      amountMinor: fc.integer({ min: -999_999_999, max: 999_999_999 }).filter(Boolean),
      counterparty: fc.constantFrom('Ann Lee', "Zoë O'Neil", 'Kim, Bo', 'B&Q <UK>', '王芳'),
      memo: fc.constantFrom('Rent', 'Flat 2; March', '"Top" floor', '00123', '12.50', '1/2/2025'),
    })
    .map(({ dayOffset, memo, ...fields }) => ({
      ...fields,
      date: addDays('2024-01-01', dayOffset),
      description: `${fields.counterparty} ${memo}`,
      currency: 'EUR',
    })),
  { minLength: 1 },
);

const editsArbitrary = fc.array(
  fc.record({
    position: fc.noBias(fc.nat()),
    deleteCount: fc.nat(30),
    insertion: fc.oneof(
      fc.constantFrom(
        ...'",;\t\n<>&^!-.0',
        '</',
        '<![CDATA[',
        '<!--',
        '<__proto__>',
        '9'.repeat(20),
      ),
      fc.string({ unit: 'binary' }),
    ),
  }),
);

function renderQif(transactions) {
  const records = transactions.map(
    ({ date, amountMinor, description }) => `D${date}\nT${amountMinor / 100}\nP${description}\n^\n`,
  );
  return `!Type:Bank\n${records.join('')}`;
}

function renderHeaderlessCsv(transactions) {
  return renderCsv(transactions)
    .replace(/.*\r\n/, '')
    .replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1');
}

function applyEdit(text, { position, deleteCount, insertion }) {
  const index = position % (text.length + 1);
  return text.slice(0, index) + insertion + text.slice(index + deleteCount);
}

/** Answers each question with its last option. A refusal yields no transactions. */
async function readWithAnswers(bytes) {
  const answers = {};
  try {
    for (let round = 0; round <= QUESTION_TOPICS.length; round++) {
      const { statement, question } = await readStatement(bytes, { answers });
      if (statement) return statement.transactions;
      answers[question.topic] = question.options.at(-1).answer;
    }
  } catch (error) {
    if (error instanceof UserError) return [];
    throw error;
  }
  throw new Error('The reader repeated a question');
}

function isMalformed({ date, amountMinor, description }) {
  return !isIsoDate(date) || !Number.isSafeInteger(amountMinor) || /[\t\n]/.test(description);
}

test.each([
  ['CSV', renderCsv],
  ['OFX', renderOfx],
  ['CAMT', renderCamt],
])('reads back the transactions written as %s', async (_format, render) => {
  await fc.assert(
    fc.asyncProperty(transactionsArbitrary, async (transactions) => {
      expect(await readText(render(transactions))).toEqual({
        transactions,
        unreadableRows: [],
        warnings: [],
      });
    }),
  );
});

test.each([
  ['OFX', renderOfx, '</STMTTRN>'],
  ['CAMT', renderCamt, '</Ntry>'],
])(
  'refuses %s that is cut anywhere before its last record ends',
  async (_format, render, endTag) => {
    await fc.assert(
      fc.asyncProperty(transactionsArbitrary, fc.nat(), async (transactions, position) => {
        const text = render(transactions);
        const truncatedText = text.slice(0, position % text.lastIndexOf(endTag));
        await expect(readText(truncatedText)).rejects.toThrow(UserError);
      }),
    );
  },
);

test.each([
  ['CSV', renderCsv],
  ['headerless CSV', renderHeaderlessCsv],
  ['OFX', renderOfx],
  ['QIF', renderQif],
  ['CAMT', renderCamt],
])('refuses damaged %s or reads well-formed transactions from it', async (_format, render) => {
  await fc.assert(
    fc.asyncProperty(transactionsArbitrary, editsArbitrary, async (transactions, edits) => {
      const bytes = Buffer.from(edits.reduce(applyEdit, render(transactions)));
      expect((await readWithAnswers(bytes)).filter(isMalformed)).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test('refuses random bytes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.uint8Array({ size: 'large' }), async (bytes) => {
      await expect(readStatement(bytes)).rejects.toThrow(UserError);
    }),
  );
});
