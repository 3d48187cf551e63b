import type { TextStyle } from './stylesheet';

// The printer's font is unknown, so widths are upper bounds, in em. They cover Helvetica, Arial,
// Roboto, Noto Sans and DejaVu Sans, which is the widest common sans-serif.
const WIDTH_CLASSES: [characters: string, width: number][] = [
  [" .,:;'’·Iijl", 0.34],
  ['!()-/[]frt', 0.42],
  ['Jcsz', 0.56],
  ['0123456789$£€?"*_abdeghknopquvxyàáâäçèéêñóôöúüß', 0.64],
  ['ABEFKLPSTVXYZ', 0.7],
  ['&CDGHNOQRU', 0.79],
  ['#+−<=>w', 0.84],
  ['абвгдезийклнопрстухцчьэя', 0.7],
  ['اأإآ', 0.34],
  ['دذرزوةه', 0.58],
  ['مجحخعغلن', 0.78],
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, width]) =>
    Array.from(characters, (character) => [character, width] as const),
  ),
);

/** Latin to Devanagari, Thai, Vietnamese, punctuation, CJK and Hangul. */
const COMMON_SCRIPT_PATTERN =
  /[ -\u097f\u0e01-\u0e5b\u1e00-\u1eff\u2010-\u2027\u3001-\u9fff\uac00-\ud7a3\uff01-\uffee]/;
const COMMON_SCRIPT_WIDTH = 1.1;
/** Multi-em dashes, Arabic phrase ligatures and cuneiform: one character as wide as a word. */
const WORD_GLYPH_PATTERN = /[\u2e3a\u2e3b\ufdf0-\ufdfd\u{12000}-\u{12543}]/u;
const WORD_GLYPH_WIDTH = 12;
/** Emoji, symbols and all other scripts. */
const FALLBACK_WIDTH = 2;

const BOLD_WIDTH_RATIO = 1.15;

/** Words; the parts of a word that punctuation separates; single characters. */
const BREAK_PATTERNS = [/[^ ]+ ?/g, /\P{P}+\p{P}*|\p{P}+/gu, /\S\p{M}{0,3}\s?|\s/gu];

export function estimateTextWidth(text: string, { fontSize, isBold }: TextStyle): number {
  let width = 0;
  for (const character of text) {
    width += WIDTHS_BY_CHARACTER.get(character) ?? estimateWidthByScript(character);
  }
  return width * fontSize * (isBold ? BOLD_WIDTH_RATIO : 1);
}

/**
 * Splits `text` into at least as many lines as a browser needs for it within `maxWidth`. The lines
 * keep their trailing space or "\n", so joining them restores the text with whitespace collapsed.
 */
export function wrapText(text: string, maxWidth: number, style: TextStyle): string[] {
  const paragraphs = text
    .trim()
    .replace(/\s+/g, (whitespace) => (whitespace.includes('\n') ? '\n' : ' '))
    .match(/.+\n?/g);
  return (paragraphs ?? ['']).flatMap((paragraph) => wrapParagraph(paragraph, maxWidth, style));
}

function wrapParagraph(paragraph: string, maxWidth: number, style: TextStyle): string[] {
  const isTooWide = (text: string): boolean => estimateTextWidth(text.trimEnd(), style) > maxWidth;
  if (!isTooWide(paragraph)) return [paragraph];

  const lines: string[] = [];
  let line = '';
  function appendText(text: string, [pattern, ...finerPatterns]: RegExp[]): void {
    if (line !== '' && isTooWide(line + text)) {
      lines.push(line);
      line = '';
    }
    if (pattern !== undefined && isTooWide(text)) {
      for (const part of text.match(pattern) ?? []) appendText(part, finerPatterns);
    } else {
      line += text;
    }
  }
  appendText(paragraph, BREAK_PATTERNS);
  return [...lines, line];
}

function estimateWidthByScript(character: string): number {
  if (COMMON_SCRIPT_PATTERN.test(character)) return COMMON_SCRIPT_WIDTH;
  return WORD_GLYPH_PATTERN.test(character) ? WORD_GLYPH_WIDTH : FALLBACK_WIDTH;
}
