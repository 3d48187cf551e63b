/** At most 4 bytes each in UTF-8, which keeps a whole name within the usual limit of 255 bytes. */
const MAX_SLUG_CODE_POINTS = 40;
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** "Flat 2/B, Café" becomes "flat-2-b-café". Returns `fallback` for text without a letter or digit. */
export function createFileNameSlug(text: string, fallback: string): string {
  const words = text.normalize('NFC').toLowerCase().match(WORD_PATTERN) ?? [fallback];
  return Array.from(words.join('-')).slice(0, MAX_SLUG_CODE_POINTS).join('').replace(/-$/, '');
}
