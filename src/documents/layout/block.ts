import type { Region } from '../../ledger/settings/region';
import type { Html } from './content';

export interface LayoutContext {
  /** The width that text may fill, in points. */
  width: number;
  region: Region;
}

/** The title and header row that enclose a table's rows on each page. */
export interface TableFrame {
  height: number;
  renderTable: (rows: Html[], isContinued: boolean) => Html;
}

/** The smallest part of a document that is placed on a page as a whole. */
export interface Block {
  markup: Html;
  /** An upper bound, in points. */
  height: number;
  keepWithNext: boolean;
  /** Set when the block is a table row. */
  table?: { frame: TableFrame; isFirstRow: boolean };
  /** Inserted above the block when it is the first on its page. */
  continuationHeading?: Block;
}

/** The height of `blocks` when they follow `previous` on one page, table frames included. */
export function sumBlockHeights(blocks: readonly Block[], previous?: Block): number {
  let height = 0;
  let openFrame = previous?.table?.frame;
  for (const block of blocks) {
    const frame = block.table?.frame;
    if (frame !== undefined && frame !== openFrame) height += frame.height;
    height += block.height;
    openFrame = frame;
  }
  return height;
}
