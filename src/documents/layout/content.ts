import type { html } from 'hono/html';

import type { MinorUnits } from '../../ledger/money/money';

/** Markup from the `html` template tag, which escapes every interpolated string. */
export type Html = ReturnType<typeof html>;

export interface Column {
  heading: string;
  /**
   * "text" columns wrap and share the remaining width, so user input belongs in them. The others
   * are as wide as their content and never wrap.
   */
  type: 'text' | 'label' | 'date' | 'status' | 'amount';
}

export type Cell = string | MinorUnits;

export interface Row {
  /** In column order. Missing cells at the end are empty. */
  cells: Cell[];
  /** The number of columns that the last of `cells` spans. It must start in a "text" column. */
  lastCellSpan?: number;
  /** A "group" row heads the rows below it. A "detail" row qualifies the row above it. */
  variant?: 'group' | 'detail' | 'total';
}

export interface Table {
  type: 'table';
  /** A table without a title has no header row and no rules. */
  title?: string;
  /** One short line beside the title. It must not contain user input. */
  caption?: string;
  columns: Column[];
  rows: Row[];
}

export interface Note {
  type: 'note';
  text: string;
}

export interface Figure {
  type: 'figure';
  /** In points. */
  height: number;
  markup: Html;
}

export type ContentElement = Table | Note | Figure;

export interface Section {
  /** Repeated on each page that the section continues on. */
  heading?: { title: string; caption: string };
  elements: ContentElement[];
}

/** What a document says, independent of the paper size. */
export interface DocumentContent {
  /** `title` and `subtitle` are one line each. They must not contain user input. */
  title: string;
  subtitle: string;
  sections: Section[];
}

export function createAmountColumns(...headings: string[]): Column[] {
  return headings.map((heading) => ({ heading, type: 'amount' }));
}

export function createNote(text: string): Note {
  return { type: 'note', text };
}
