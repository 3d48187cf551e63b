// Pagination sums the lengths below, so the stylesheet takes every vertical length from them and
// uses no vertical margins, which could collapse. All lengths are in points.

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
  paddingTop: number;
  paddingBottom: number;
}

export const TEXT_STYLES = {
  pageHeader: { fontSize: 7.5, lineHeight: 10, isBold: false, paddingTop: 0, paddingBottom: 0 },
  title: { fontSize: 20, lineHeight: 25, isBold: true, paddingTop: 8, paddingBottom: 1 },
  subtitle: { fontSize: 10, lineHeight: 14, isBold: false, paddingTop: 0, paddingBottom: 0 },
  heading: { fontSize: 13, lineHeight: 17, isBold: true, paddingTop: 20, paddingBottom: 2 },
  tableTitle: { fontSize: 9.5, lineHeight: 13, isBold: true, paddingTop: 11, paddingBottom: 1 },
  headerRow: { fontSize: 7.5, lineHeight: 10, isBold: true, paddingTop: 2, paddingBottom: 2 },
  row: { fontSize: 8.5, lineHeight: 11.25, isBold: false, paddingTop: 1.5, paddingBottom: 1.5 },
  detail: { fontSize: 7.5, lineHeight: 9.75, isBold: false, paddingTop: 0, paddingBottom: 1.5 },
  group: { fontSize: 8.5, lineHeight: 11.25, isBold: true, paddingTop: 3, paddingBottom: 1.5 },
  total: { fontSize: 8.5, lineHeight: 11.25, isBold: true, paddingTop: 2.25, paddingBottom: 1.5 },
  note: { fontSize: 7.5, lineHeight: 10.5, isBold: false, paddingTop: 7, paddingBottom: 0 },
} as const satisfies Record<string, TextStyle>;

export const RULE_WIDTH = 0.75;
export const COLUMN_GAP = 9;
export const PLAIN_TABLE_PADDING = 6;

export const COLORS = { text: '#1B1F1D', muted: '#505753', rule: '#D9D7D0', accent: '#14614A' };

export function getTextHeight(style: TextStyle, lineCount = 1): number {
  return style.paddingTop + lineCount * style.lineHeight + style.paddingBottom;
}

function formatTextStyle(style: TextStyle): string {
  return `font-size: calc(${style.fontSize}pt * var(--font-scale, 1));
    font-weight: ${style.isBold ? 700 : 400}; line-height: ${style.lineHeight}pt;
    padding-top: ${style.paddingTop}pt; padding-bottom: ${style.paddingBottom}pt;`;
}

export const STYLESHEET = `
  * { margin: 0; padding: 0; box-sizing: border-box; }
  body {
    font-family: 'Helvetica Neue', Roboto, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: ${COLORS.text};
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .page + .page { break-before: page; page-break-before: always; }
  .split { display: flex; justify-content: space-between; }
  .split > :first-child { min-width: 0; }
  .caption { flex: none; font-size: ${TEXT_STYLES.note.fontSize}pt; font-weight: 400; color: ${COLORS.muted}; }
  .continued { font-weight: 400; color: ${COLORS.muted}; }

  header { ${formatTextStyle(TEXT_STYLES.pageHeader)} color: ${COLORS.muted}; }
  h1 { ${formatTextStyle(TEXT_STYLES.title)} }
  .subtitle { ${formatTextStyle(TEXT_STYLES.subtitle)} color: ${COLORS.muted}; }
  h2 { ${formatTextStyle(TEXT_STYLES.heading)} color: ${COLORS.accent}; border-bottom: ${RULE_WIDTH}pt solid; }
  h2 .caption { position: relative; top: 2pt; padding-left: ${COLUMN_GAP}pt; }
  h3 { ${formatTextStyle(TEXT_STYLES.tableTitle)} }
  .note { ${formatTextStyle(TEXT_STYLES.note)} color: ${COLORS.muted}; }
  figure { display: flex; justify-content: space-between; }

  table { width: 100%; table-layout: fixed; border-spacing: 0; }
  th, td { text-align: left; vertical-align: top; white-space: nowrap; }
  th + th, td + td { padding-left: ${COLUMN_GAP}pt; }
  th { ${formatTextStyle(TEXT_STYLES.headerRow)} color: ${COLORS.muted}; }
  td { ${formatTextStyle(TEXT_STYLES.row)} border-top: ${RULE_WIDTH}pt solid ${COLORS.rule}; }
  td.text { white-space: normal; unicode-bidi: plaintext; }
  .amount, .status { text-align: right; }
  tr:first-child td, tr.total td { border-top-color: ${COLORS.text}; }
  tr.total td { ${formatTextStyle(TEXT_STYLES.total)} }
  tr.group td { ${formatTextStyle(TEXT_STYLES.group)} }
  tr.detail td { ${formatTextStyle(TEXT_STYLES.detail)} color: ${COLORS.muted}; }
  tr.detail td, tr + tr.overflow td, table.plain tr td { border-top-color: transparent; }
  table.plain { padding-top: ${PLAIN_TABLE_PADDING}pt; }
  table.plain .label { color: ${COLORS.muted}; }
`;
