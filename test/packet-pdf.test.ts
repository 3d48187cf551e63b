import { chromium } from '@playwright/test';

import { findChromium } from '../dev/server/find-chromium';
import { renderPdf } from '../dev/server/render-pdf';
import { renderDocument } from '../src/documents/layout/render-document';
import { MAX_NOTE_LENGTH } from '../src/ledger/limits';
import { renderPacket } from './support/documents';
import { createExtremeLedger, repeatToLength, TEXT_PATTERNS } from './support/extreme-ledger';
import { UK_REGION, US_REGION } from './support/regions';

jest.setTimeout(120_000);

const CSS_PIXELS_PER_POINT = 96 / 72;
const LARGER_TEXT = 'body { zoom: 1.07 }';
const LARGER_WIDEST_FONT = `${LARGER_TEXT} body { font-family: 'DejaVu Sans', sans-serif }`;

function addStyle(html, css) {
  return html.replace('</head>', `<style>${css}</style></head>`);
}

async function countPrintedPages({ html, page }, css) {
  const pdf = await renderPdf({ html: addStyle(html, css), page });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

let ledger;
beforeAll(async () => {
  ledger = await createExtremeLedger();
});

describe.each([
  ['A4', UK_REGION],
  ['Letter', US_REGION],
])('on %s paper, "Page n of m" matches the PDF', (_paper, region) => {
  test.each([
    ['at the normal size', ''],
    ['with the text 7% larger', LARGER_TEXT],
    ['with the widest font 7% larger', LARGER_WIDEST_FONT],
  ])('%s', async (_variant, css) => {
    const packet = await renderPacket(ledger, 2025, region);
    const pageCount = await countPrintedPages(packet, css);

    expect(packet.html).toContain(`Page ${pageCount} of ${pageCount}<`);
  });
});

test('pages that hold nothing but wrapped text do not overflow', async () => {
  const columns = Array(2).fill({ heading: 'Note', type: 'text' });
  const elements = TEXT_PATTERNS.filter((pattern) => !pattern.includes('\n')).map((pattern) => {
    const rows = Array(12).fill({ cells: [repeatToLength(pattern, MAX_NOTE_LENGTH)] });
    return { type: 'table', title: 'Notes', columns, rows };
  });
  const content = { title: 'Title', subtitle: 'Subtitle', sections: [{ elements }] };
  const rendered = await renderDocument(content, US_REGION);

  expect(await countPrintedPages(rendered, LARGER_WIDEST_FONT)).toBe(rendered.pageCount);
});

test('no text is wider than its cell or heading', async () => {
  const { html, page: pageSetup } = await renderPacket(ledger, 2025, UK_REGION);
  const width = Math.floor((pageSetup.width - 2 * pageSetup.margin) * CSS_PIXELS_PER_POINT);
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width, height: 1000 } });
    await page.setContent(addStyle(html, LARGER_WIDEST_FONT));
    const overflowingTexts = await page
      .locator('td, th, h1, h2, h3, p')
      .evaluateAll((elements) =>
        elements
          .filter((element) => element.scrollWidth > element.clientWidth)
          .map((element) => element.textContent),
      );

    expect(overflowingTexts).toEqual([]);
  } finally {
    await browser.close();
  }
});
