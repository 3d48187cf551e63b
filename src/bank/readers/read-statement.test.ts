import { joinLines, readQuestion, readText } from '../../../test/support/read-statement-text';
import { readStatement } from './read-statement';

const HEADER = 'Date,Description,Amount';
const AMBIGUOUS_FILE = joinLines(HEADER, '01/06/2025,Plumber,-90.00');

describe('questions', () => {
  test('previews the first rows under each option', async () => {
    const { options } = await readQuestion(AMBIGUOUS_FILE);
    expect(options).toMatchObject([
      { answer: 'day-first', preview: [{ date: '2025-06-01' }] },
      { answer: 'month-first', preview: [{ date: '2025-01-06' }] },
    ]);
  });

  test('applies an answer remembered for another file of the layout', async () => {
    const { layoutSignature } = await readStatement(Buffer.from(AMBIGUOUS_FILE));
    const answersByLayout = { [layoutSignature]: { dateOrder: 'month-first' } };
    const { transactions } = await readText(joinLines(HEADER, '02/07/2025,Roofer,-10.00'), {
      getRememberedAnswers: (signature) => answersByLayout[signature],
    });
    expect(transactions[0].date).toBe('2025-02-07');
  });

  test('prefers a new answer to a remembered one', async () => {
    const { transactions } = await readText(AMBIGUOUS_FILE, {
      answers: { dateOrder: 'day-first' },
      getRememberedAnswers: () => ({ dateOrder: 'month-first' }),
    });
    expect(transactions[0].date).toBe('2025-06-01');
  });

  test('ignores a remembered answer that the file disproves', async () => {
    const { transactions } = await readText(`${AMBIGUOUS_FILE}13/06/2025,Roofer,-10.00\n`, {
      getRememberedAnswers: () => ({ dateOrder: 'month-first' }),
    });
    expect(transactions[0].date).toBe('2025-06-01');
  });

  test('asks the next question after an answer', async () => {
    const file = joinLines(HEADER, '01/06/2025,Fuel,12.50');
    const question = await readQuestion(file, { answers: { dateOrder: 'day-first' } });
    expect(question.topic).toBe('direction');
  });
});

test.each([
  ['UTF-8 with a byte order mark', (text) => Buffer.from(`\ufeff${text}`)],
  ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ['Windows-1252', (text) => Buffer.from(text, 'latin1')],
])('decodes %s', async (_encoding, encode) => {
  const { statement } = await readStatement(encode(joinLines(HEADER, '2025-06-01,Café,-£9.00')));
  expect(statement.transactions).toMatchObject([{ description: 'Café', currency: 'GBP' }]);
});

test('reports progress while a long file is split and while it is read', async () => {
  const onProgress = jest.fn();
  await readText(joinLines(HEADER, ...Array(10_000).fill('2025-06-01,Shop,-1.00')), { onProgress });
  const fractions = onProgress.mock.calls.flat();
  const steps = fractions.slice(1).map((fraction, index) => fraction - fractions[index]);
  expect(Math.min(...steps)).toBeGreaterThan(0);
  expect(Math.max(...steps)).toBeLessThan(0.15);
});

test.each([
  ['is empty', ' \r\n'],
  ['is a PDF', '%PDF-1.7\n'],
  ['spreadsheet workbook', 'PK\x03\x04\x14\x00[Content_Types].xml'],
  ['Excel workbook', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1'],
  ['zip archive', 'PK\x03\x04\x14\x00statement.csv'],
  ['is a picture', '\x89PNG\r\n\x1a\n'],
  ['is a picture', '\xff\xd8\xff\xe0'],
  ['is a picture', '\x00\x00\x00\x18ftypheic'],
  ['readable text', '\x01\x02\x03\x04\x05'],
  ['web page', '<!DOCTYPE html><html></html>'],
  ['not a bank statement', '<?xml version="1.0"?><feed></feed>'],
  ['both a date and an amount', 'Name,Phone\nAnn,none\n'],
  ['no completed transactions', joinLines(HEADER)],
  ['Line 2: No column holds dates', joinLines(HEADER, '4 March,Shop,-1.00')],
  ['over 200 columns', ','.repeat(200)],
  ['2,000,000 cells', ','.repeat(2_000_001)],
  ['1,500,000 lines', HEADER + '\r'.repeat(1_500_001)],
  ['1,500,000 tags', `<OFX>${'<A>'.repeat(1_500_000)}`],
  ['250,000 rows', HEADER + '\n'.repeat(250_001)],
  ['250,000 rows', `<OFX>${'<STMTTRN>'.repeat(250_001)}</OFX>`],
  ['250,000 rows', `!Type:Bank\n${'D1\n'.repeat(250_001)}`],
  ['far too long', '"'.repeat(200_000)],
  ['over 10 MB', 'a'.repeat(10 * 1024 * 1024 + 1)],
])('refuses with "%s" and says what to download', async (cause, content) => {
  const result = readStatement(Buffer.from(content, 'latin1'));
  await expect(result).rejects.toThrow(new RegExp(`${cause}.*Download`));
});
