const MAX_DESCRIPTION_LENGTH = 2000;
const WHITESPACE = /[\s\0-\x1f]+/g;
const NON_ASCII = /[^ -~]/;
const TRAILING_HIGH_SURROGATE = /[\ud800-\udbff]$/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Control characters count as whitespace: fixed-width exports pad with NUL. */
export function collapseWhitespace(text: string): string {
  // Runs for every row, and the test costs far less than the replacement.
  const isPlain = !text.includes('  ') && !NON_ASCII.test(text);
  return (isPlain ? text : text.replace(WHITESPACE, ' ')).trim();
}

/** Lower case without accents: the form in which every vocabulary is written. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_MARKS, '');
}

/** Joins `parts` on one line. Banks often repeat a truncated name at the start of the memo. */
export function joinDescription(parts: readonly string[]): string {
  let description = '';
  for (const part of parts) {
    if (description.length > MAX_DESCRIPTION_LENGTH) break;
    if (part.startsWith(description)) description = part;
    else if (!description.startsWith(part)) description += ` ${part}`;
  }
  return collapseWhitespace(description.slice(0, MAX_DESCRIPTION_LENGTH));
}

/** One case-insensitive pattern from several, so that a vocabulary can span lines. */
export function joinPatterns(...patterns: RegExp[]): RegExp {
  return new RegExp(patterns.map((pattern) => pattern.source).join('|'), 'i');
}

/** Never splits a surrogate pair, which SQLite would store as a replacement character. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '');
}

/** Unlike `split`, it allocates nothing. */
export function countOccurrences(text: string, character: string): number {
  let count = 0;
  let index = text.indexOf(character);
  while (index >= 0) {
    count++;
    index = text.indexOf(character, index + 1);
  }
  return count;
}
