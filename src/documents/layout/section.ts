import { html } from 'hono/html';

import { type Block, type LayoutContext, sumBlockHeights } from './block';
import type { ContentElement, Figure, Note, Section } from './content';
import { layOutSectionHeading } from './heading';
import { getTextHeight, TEXT_STYLES } from './stylesheet';
import { layOutTable } from './table';
import { wrapText } from './text-metrics';

/** A section starts on the next page unless this much of it fits below its heading. */
const MIN_OPENING_HEIGHT = 120;

export function layOutSection({ heading, elements }: Section, context: LayoutContext): Block[] {
  const blocks = elements.flatMap((element) => layOutElement(element, context));
  if (heading === undefined) return blocks;

  const continuationHeading = layOutSectionHeading(heading, context, { isContinued: true });
  return [
    layOutSectionHeading(heading, context, { isContinued: false }),
    ...keepOpeningTogether(blocks).map((block) => ({ ...block, continuationHeading })),
  ];
}

function keepOpeningTogether(blocks: readonly Block[]): Block[] {
  let height = 0;
  return blocks.map((block, index) => {
    height += sumBlockHeights([block], blocks[index - 1]);
    const isInOpening = height < MIN_OPENING_HEIGHT && index < blocks.length - 1;
    return isInOpening ? { ...block, keepWithNext: true } : block;
  });
}

function layOutElement(element: ContentElement, context: LayoutContext): Block[] {
  switch (element.type) {
    case 'table':
      return layOutTable(element, context);
    case 'note':
      return [layOutNote(element, context)];
    case 'figure':
      return [layOutFigure(element)];
  }
}

function layOutNote({ text }: Note, { width }: LayoutContext): Block {
  return {
    markup: html`<p class="note">${text}</p>`,
    height: getTextHeight(TEXT_STYLES.note, wrapText(text, width, TEXT_STYLES.note).length),
    keepWithNext: false,
  };
}

function layOutFigure({ height, markup }: Figure): Block {
  return {
    markup: html`<figure style="height: ${height}pt">${markup}</figure>`,
    height,
    keepWithNext: false,
  };
}
