import { createMemoryFile } from '../../../test/support/backup-files';
import { createTestPhone } from '../../../test/support/test-phone';
import {
  createTransaction,
  importTransactions,
  listStatuses,
  reviewTransactions,
} from '../../../test/support/test-statement';
import { saveReview } from './import-statement';
import { openStatement, pickStatementFile } from './open-statement';

const CSV = 'Date,Description,Amount\n2025-02-03,PRIYA SHAH,1000.00\n2025-01-20,TESCO,-12.50\n';
const AMBIGUOUS_CSV =
  'Date,Description,Amount\n01/02/2025,PRIYA SHAH,1000.00\n01/02/2025,TESCO,-12.50\n';
const EURO_CSV =
  'Date,Description,Amount,Currency\n2025-02-03,JONAS MUELLER,950.00,EUR\n2025-02-04,REWE,-9.00,EUR\n';

let phone;

beforeEach(async () => {
  phone = await createTestPhone();
  phone.addUnit();
});

function openText(text, fields = {}, onProgress = () => undefined) {
  const file = { name: 'statement.csv', bytes: Buffer.from(text) };
  return openStatement(
    phone,
    { file, answers: [], usesRememberedAnswers: true, ...fields },
    onProgress,
  );
}

/** Answers the one question that `text` raises, and returns the opened statement. */
async function answerQuestion(text, optionIndex) {
  const { question } = await openText(text, { usesRememberedAnswers: false });
  const { layoutSignature, topic, options } = question;
  const { answer, label } = options[optionIndex];
  const answers = [{ layoutSignature, topic, answer, label, fileName: 'statement.csv' }];
  return (await openText(text, { answers })).statement;
}

function saveStatement(statement) {
  phone.run(saveReview, statement, reviewTransactions(phone, statement.transactions));
}

test("the date range is that of the file's lines, in any order", async () => {
  expect((await openText(CSV)).statement.range).toEqual({ start: '2025-01-20', end: '2025-02-03' });
});

test('a long read reports its progress', async () => {
  const onProgress = jest.fn();
  await openText(CSV + '2025-01-19,TESCO,-1.00\n'.repeat(2000), {}, onProgress);
  expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.5);
});

test('a file over 10 MB is refused unread, and released', async () => {
  const file = {
    ...createMemoryFile(''),
    sizeBytes: 11e6,
    readBytes: jest.fn(),
    release: jest.fn(),
  };
  const services = { filePicker: { pickFile: async () => file } };
  await expect(pickStatementFile({ services })).rejects.toThrow('over 10 MB');
  expect(file.readBytes).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalled();
});

describe('an answer', () => {
  test('is not remembered before the review is saved', async () => {
    await answerQuestion(AMBIGUOUS_CSV, 0);
    expect((await openText(AMBIGUOUS_CSV)).kind).toBe('question');
  });

  test('is remembered for the layout once the review is saved', async () => {
    const statement = await answerQuestion(AMBIGUOUS_CSV, 1);
    saveStatement(statement);
    expect((await openText(AMBIGUOUS_CSV)).statement.range).toEqual(statement.range);
  });

  test('replaces an earlier answer', async () => {
    saveStatement(await answerQuestion(AMBIGUOUS_CSV, 0));
    const statement = await answerQuestion(AMBIGUOUS_CSV, 1);
    saveStatement(statement);
    expect((await openText(AMBIGUOUS_CSV)).statement.range).toEqual(statement.range);
  });
});

describe('the currency', () => {
  test("is the ledger's where it has only one", async () => {
    expect((await openText(CSV)).statement.currency).toBe('GBP');
  });

  test("is the file's where it states one", async () => {
    phone.addUnit({ currency: 'EUR' });
    expect((await openText(EURO_CSV)).statement.currency).toBe('EUR');
  });

  test('is asked for where both leave it open', async () => {
    phone.addUnit({ currency: 'EUR' });
    expect((await answerQuestion(CSV, 1)).currency).toBe('EUR');
  });

  test('refuses a file that no unit matches', async () => {
    await expect(openText(EURO_CSV)).rejects.toThrow('This statement is in EUR');
  });

  test('leaves out lines in another currency, with a warning', async () => {
    const { statement } = await openText(`${EURO_CSV}2025-02-05,PRIYA SHAH,1000.00,GBP\n`);
    expect(statement).toMatchObject({
      transactions: [{ description: 'PRIYA SHAH' }],
      warnings: expect.arrayContaining(['Left out: 2 lines in a currency other than GBP.']),
    });
  });
});

test('after a backup and restore, lines stay imported and payers stay known', async () => {
  const tenancyId = phone.addTenancy();
  const [february, march] = ['2025-02-01', '2025-03-01'].map((date) =>
    createTransaction(date, 1000_00, 'HELEN CARTER'),
  );
  importTransactions(phone, [february], () => ({ type: 'rent', tenancyId }));

  const newPhone = await createTestPhone();
  await newPhone.importBackup(await phone.exportBackup());
  expect(listStatuses(newPhone, [february, march])).toEqual(['imported', 'ticked']);
});
