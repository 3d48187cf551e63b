import { type Block, sumBlockHeights } from './block';

/** Fills each page in order, breaking only after a block that need not stay with the next one. */
export function paginateBlocks(blocks: readonly Block[], pageHeight: number): Block[][] {
  let page: Block[] = [];
  let usedHeight = 0;
  const pages = [page];

  for (const group of groupUnbreakableBlocks(blocks)) {
    if (page.length > 0 && usedHeight + sumBlockHeights(group, page.at(-1)) > pageHeight) {
      const heading = group[0]?.continuationHeading;
      page = heading === undefined ? [] : [heading];
      usedHeight = sumBlockHeights(page);
      pages.push(page);
    }
    usedHeight += sumBlockHeights(group, page.at(-1));
    page.push(...group);
  }
  return pages;
}

function groupUnbreakableBlocks(blocks: readonly Block[]): Block[][] {
  const groups: Block[][] = [];
  for (const block of blocks) {
    const group = groups.at(-1);
    if (group?.at(-1)?.keepWithNext) group.push(block);
    else groups.push([block]);
  }
  return groups;
}
