import { html, raw } from 'hono/html';

import { listGroups } from '../../ledger/group-by';
import type { Region } from '../../ledger/settings/region';
import type { PageSetup } from '../../ports/printer';
import type { Block } from './block';
import type { DocumentContent, Html } from './content';
import { getPageSetup } from './page-setup';
import { paginateBlocks } from './paginate';
import { layOutSection } from './section';
import { getTextHeight, STYLESHEET, TEXT_STYLES } from './stylesheet';

// iOS may print about 7% larger than Chromium, so the layout assumes a smaller page.
const USABLE_WIDTH_RATIO = 0.93;
const USABLE_HEIGHT_RATIO = 0.9;

export interface RenderedDocument {
  html: string;
  page: PageSetup;
  pageCount: number;
}

/**
 * Paginates in code, since WebKit repeats no table headers and has no CSS page numbers.
 * `onProgress` is awaited after each section with the completed fraction, from 0 to 1.
 */
export async function renderDocument(
  content: DocumentContent,
  region: Region,
  onProgress?: (fraction: number) => Promise<void>,
): Promise<RenderedDocument> {
  const page = getPageSetup(region);
  const width = (page.width - 2 * page.margin) * USABLE_WIDTH_RATIO;
  const height = (page.height - 2 * page.margin) * USABLE_HEIGHT_RATIO;

  const sections = [[layOutTitle(content)]];
  for (const [index, section] of content.sections.entries()) {
    sections.push(layOutSection(section, { width, region }));
    await onProgress?.((index + 1) / content.sections.length);
  }
  const pages = paginateBlocks(sections.flat(), height - getTextHeight(TEXT_STYLES.pageHeader));
  const markup = await renderPages(content.title, pages);
  return { html: markup.toString(), page, pageCount: pages.length };
}

function layOutTitle({ title, subtitle }: DocumentContent): Block {
  return {
    markup: html`<h1>${title}</h1>
      <p class="subtitle">${subtitle}</p>`,
    height: getTextHeight(TEXT_STYLES.title) + getTextHeight(TEXT_STYLES.subtitle),
    keepWithNext: true,
  };
}

function renderPages(title: string, pages: readonly Block[][]): Html {
  const pageMarkup = pages.map(
    (blocks, index) => html`
      <section class="page">
        <header class="split">
          <span>${index === 0 ? 'Rent Ledger' : title}</span>
          <span>Page ${index + 1} of ${pages.length}</span>
        </header>
        ${renderBlocks(blocks)}
      </section>
    `,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <style>
          ${raw(STYLESHEET)}
        </style>
      </head>
      <body>
        ${pageMarkup}
      </body>
    </html>`;
}

/** Encloses each table's rows in its frame. */
function renderBlocks(blocks: readonly Block[]): Html[] {
  return listGroups(blocks, (block) => block.table?.frame ?? block).map((group) => {
    const { table, markup } = group[0];
    if (table === undefined) return markup;
    const rows = group.map((block) => block.markup);
    return table.frame.renderTable(rows, !table.isFirstRow);
  });
}
