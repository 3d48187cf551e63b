import { readTables } from '../../../test/support/documents';
import { GERMAN_REGION, UK_REGION, US_REGION } from '../../../test/support/regions';
import { renderDocument } from './render-document';

function createSection(title, notes) {
  const columns = [
    { heading: 'Note', type: 'text' },
    { heading: 'Amount', type: 'amount' },
  ];
  const rows = [
    ...notes.map((note) => ({ cells: [note, 1200_50] })),
    { variant: 'total', cells: ['Total', notes.length * 1200_50] },
  ];
  return {
    heading: { title, caption: 'Amounts in GBP' },
    elements: [{ type: 'table', title: 'Expenses', columns, rows }],
  };
}

function renderSections(sections, region = UK_REGION) {
  return renderDocument({ title: 'Title', subtitle: 'Subtitle', sections }, region);
}

const createNotes = (count) => Array.from({ length: count }, (_, index) => `Note ${index}`);
const splitPages = (html) => html.split('<section class="page">').slice(1);

test.each([
  [UK_REGION, { width: 595, height: 842 }],
  [US_REGION, { width: 612, height: 792 }],
  [
    { ...US_REGION, countryCode: 'CA' },
    { width: 612, height: 792 },
  ],
])('the paper in %j measures %j', async (region, expected) => {
  expect((await renderSections([], region)).page).toMatchObject(expected);
});

test("amounts use the region's separators", async () => {
  const { html } = await renderSections([createSection('Flat', ['Pump'])], GERMAN_REGION);
  expect(readTables(html).Flat.Expenses[0]).toEqual(['Pump', '1.200,50']);
});

test('markup in a heading or a cell is escaped', async () => {
  const { html } = await renderSections([createSection('<img src=x>', ['<img src=x>'])]);
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt;/g)).toHaveLength(2);
});

test('a long table keeps every row, in order', async () => {
  const { html } = await renderSections([createSection('Flat', createNotes(300))]);
  expect(readTables(html).Flat.Expenses.map(([note]) => note)).toEqual([
    ...createNotes(300),
    'Total',
  ]);
});

test('every page has its number, the section heading and the header row', async () => {
  const { html, pageCount } = await renderSections([createSection('Flat', createNotes(100))]);

  expect(pageCount).toBe(3);
  for (const [index, page] of splitPages(html).entries()) {
    expect(page).toMatch(new RegExp(`Page ${index + 1} of 3.*>Flat<.*>Note</th>`, 's'));
  }
});

test('no page break strands a heading, a first row or a total', async () => {
  for (let rowCount = 20; rowCount < 45; rowCount += 1) {
    const sections = [
      createSection('First', createNotes(rowCount)),
      createSection('Second', createNotes(20)),
    ];
    for (const page of splitPages((await renderSections(sections)).html)) {
      const rowCounts = Object.values(readTables(page)).map((tables) => tables.Expenses.length);
      expect(rowCounts).toHaveLength(page.match(/<h2/g).length);
      expect(Math.min(...rowCounts)).toBeGreaterThan(1);
    }
  }
});

test('a cell taller than a page continues on the next one', async () => {
  const note = createNotes(70).join('\n');
  const { html, pageCount } = await renderSections([createSection('Flat', [note])]);

  expect(pageCount).toBe(2);
  expect(html.match(/Note \d+/g)).toEqual(createNotes(70));
});
