import Papa from 'papaparse';

import { renderDocument } from '../../src/documents/layout/render-document';
import { createPacketContent } from '../../src/documents/packet/packet-content';
import { getPacket } from '../../src/store/queries/packet';
import { UK_REGION } from './regions';

export function renderPacket(ledger, startYear, region = UK_REGION) {
  return renderDocument(createPacketContent(ledger.query(getPacket, startYear), region), region);
}

/**
 * The cell texts of a rendered document as `tables[sectionTitle][tableTitle][row][column]`, with
 * tables joined across pages. A missing title is "".
 */
export function readTables(html) {
  const tables = {};
  let sectionTitle = '';
  let tableTitle = '';
  for (const [, tag, content] of html.matchAll(/<(h2|h3|tbody)[^>]*>(.*?)<\/\1>/gs)) {
    const [title] = listElements(content, 'bdi');
    if (tag === 'h2') sectionTitle = title;
    if (tag === 'tbody') {
      const rows = listElements(content, 'tr').map((row) => listElements(row, 'td'));
      ((tables[sectionTitle] ??= {})[tableTitle] ??= []).push(...rows);
    }
    tableTitle = tag === 'h3' ? title : '';
  }
  return tables;
}

/** "−1,200.50" and "-1200,50" are both -120050. */
export function parseMinorUnits(text) {
  return Number(text.replace('−', '-').replace(/[.,]/g, ''));
}

export function readCsv(csv) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

function listElements(html, tag) {
  const pattern = new RegExp(`<${tag}[^>]*>(.*?)</${tag}>`, 'gs');
  return Array.from(html.matchAll(pattern), ([, content]) => content.trim());
}
