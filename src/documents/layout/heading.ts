import { html } from 'hono/html';

import type { Block, LayoutContext } from './block';
import type { Html } from './content';
import { COLUMN_GAP, getTextHeight, RULE_WIDTH, TEXT_STYLES } from './stylesheet';
import { estimateTextWidth, wrapText } from './text-metrics';

const CONTINUED_SUFFIX = ' (continued)';

interface Heading {
  title: string;
  caption?: string;
}

export function renderHeadingText({ title, caption }: Heading, isContinued: boolean): Html {
  const suffix = isContinued && html`<span class="continued">${CONTINUED_SUFFIX}</span>`;
  return html`<span><bdi>${title}</bdi>${suffix}</span> <span class="caption">${caption}</span>`;
}

export function layOutSectionHeading(
  heading: Required<Heading>,
  { width }: LayoutContext,
  { isContinued }: { isContinued: boolean },
): Block {
  const titleWidth = width - COLUMN_GAP - estimateTextWidth(heading.caption, TEXT_STYLES.note);
  const text = heading.title + (isContinued ? CONTINUED_SUFFIX : '');
  const lineCount = wrapText(text.replaceAll('\n', ' '), titleWidth, TEXT_STYLES.heading).length;
  return {
    markup: html`<h2 class="split">${renderHeadingText(heading, isContinued)}</h2>`,
    height: getTextHeight(TEXT_STYLES.heading, lineCount) + RULE_WIDTH,
    keepWithNext: true,
  };
}
