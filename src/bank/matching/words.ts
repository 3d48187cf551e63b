import { foldText } from '../text';
import { STOP_WORDS, UNIT_WORDS } from './stop-words';

const WORD = /[a-z\d\u00df-\u1fff\u3040-\ud7ff]+/g;
/** Punctuation inside a word: "O'Brien", "S/O", "e-Transfer", or a letter that the bank lost. */
const INNER_PUNCTUATION = /['’\ufffd]|\b([a-z])\/(?=[a-z]\b)|\b(e)-(?=tr)/g;
const SPECIAL_CHARACTER = /[^\w ,.:*#&]/;

/** Letters that Unicode normalisation does not decompose. */
const LETTER_REPLACEMENTS: Partial<Record<string, string>> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};
const REPLACED_LETTER = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');

/** The words of `text`, in lower case and without accents. */
export function splitWords(text: string): string[] {
  // Runs for every line, and most lines need none of the replacements.
  const plainText = SPECIAL_CHARACTER.test(text) ? simplifyText(text) : text.toLowerCase();
  const words: string[] = plainText.match(WORD) ?? [];

  // "Flat 2" becomes one word, since a short number alone could be part of a date.
  const unitIndex = words.findIndex((word) => UNIT_WORDS.has(word));
  if (unitIndex >= 0 && /^\d/.test(words[unitIndex + 1] ?? '')) {
    words.splice(unitIndex, 2, words.slice(unitIndex, unitIndex + 2).join(''));
  }
  return words;
}

function simplifyText(text: string): string {
  return foldText(text)
    .replace(INNER_PUNCTUATION, '$1$2')
    .replace(REPLACED_LETTER, (letter) => LETTER_REPLACEMENTS[letter] ?? letter);
}

/** Whether `word` can be part of a name: an initial or any other word of letters alone. */
export function isNameWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !/\d/.test(word);
}

export function isInitial(word: string): boolean {
  return word.length === 1 && isNameWord(word);
}
