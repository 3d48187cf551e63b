import { MINOR_UNITS_PER_MAJOR, toMinorUnits, type MinorUnits } from '../../../ledger/money/money';
import type { Choice } from '../statement-source';
import { parseCurrency } from './currency';

export type DecimalMark = '.' | ',';

/** 1 is money in, -1 is money out. */
export type Sign = 1 | -1;

export interface BankAmount {
  amountMinor: MinorUnits;
  currency: string | null;
}

const MAX_TEXT_LENGTH = 40;
const MAX_INTEGER_PART = 1e12;

const PLAIN_AMOUNT = /^-?\d{1,12}[.,]\d\d$/;
/** A larger exponent is an account number that a spreadsheet has rounded. */
const EXPONENT_NOTATION = /^-?\d(?:\.\d+)?e[-+]0?[0-6]$/i;
const AFFIXED_NUMBER = /^([^\d.,]{0,9})([.,]?\d(?:[\d.,'’\s]*\d)?)\.?(\D{0,9})$/;
/** Integer part, plain or in Western or Indian groups, then the optional mark and fraction. */
const NUMBER = /^(\d*|[1-9]\d{0,2}([.,'’\s])(?:\d{2,3}\2)*\d{3})(?:([.,])(\d+))?$/;
const MARK_BEFORE_THREE_DIGITS = /^\D*[1-9]\d{0,2}([.,])\d{3}\D*$/;
const CERTAIN_DECIMAL_MARK = /([.,])(?:\d{1,2}|\d{4,})\D*$|(?:\d{4}|^\D*0)([.,])\d{3}\D*$/;
/** Digits after the cents are accepted as padding or as a spreadsheet's floating-point error. */
const NEGLIGIBLE_DIGITS = /^(?:0*$|0000|9999)/;
const NEGATIVE_AFFIX = /[-−–—]|\(.*\)|\b(?:DR?|DB|DEBIT|S|AF|OD)\b/;
const SIGN_TOKENS = /[-−–—+()'\s]|\b(?:DR?|DB|DEBIT|S|AF|OD|CR?|CREDIT|H|BIJ)\b(?!\$)\.?/g;
/** A dollar sign, or a symbol that an earlier encoding error replaced. */
const ANONYMOUS_SYMBOL = /^(?:[$¤?\ufffd]|Â£)?$/;

const DECIMAL_POINT: Choice<DecimalMark> = { answer: 'point', label: 'Like 1,234.56', value: '.' };
const DECIMAL_COMMA: Choice<DecimalMark> = { answer: 'comma', label: 'Like 1.234,56', value: ',' };

/** `decimalMark` only decides values such as `1,234`; every other value shows its own mark. */
export function parseBankAmount(text: string, decimalMark: DecimalMark): BankAmount | null {
  if (PLAIN_AMOUNT.test(text)) {
    return {
      amountMinor: applySign(Number(text.slice(0, -3) + text.slice(-2)), 1),
      currency: null,
    };
  }
  const match = text.length <= MAX_TEXT_LENGTH && AFFIXED_NUMBER.exec(expandExponent(text));
  if (!match) return null;

  const [, prefix = '', digits = '', suffix = ''] = match;
  const magnitude = parseMagnitude(digits, decimalMark);
  if (magnitude === null) return null;

  // An exporter that negates by prefixing a minus writes deposits as `--850.00`.
  const affixes = `${prefix.replace('--', '')} ${suffix}`.toUpperCase();
  const symbol = affixes.replace(SIGN_TOKENS, '');
  const currency = parseCurrency(symbol);
  if (currency === null && !ANONYMOUS_SYMBOL.test(symbol)) return null;
  return { amountMinor: applySign(magnitude, NEGATIVE_AFFIX.test(affixes) ? -1 : 1), currency };
}

/** Never returns negative zero. */
export function applySign(amountMinor: number, sign: Sign): MinorUnits {
  return toMinorUnits(amountMinor * sign || 0);
}

export function isAmountText(text: string): boolean {
  return (parseBankAmount(text, '.') ?? parseBankAmount(text, ',')) !== null;
}

/** The decimal marks that remain possible given all of a file's amount `texts`. */
export function listDecimalMarks(texts: readonly string[]): Choice<DecimalMark>[] {
  const ambiguousText = texts.find((text) => MARK_BEFORE_THREE_DIGITS.test(text));
  if (ambiguousText === undefined) return [DECIMAL_POINT];

  const marks = new Set<string | undefined>();
  for (const text of texts) {
    const match = CERTAIN_DECIMAL_MARK.exec(text.slice(0, MAX_TEXT_LENGTH));
    if (match) marks.add(match[1] ?? match[2]);
  }
  if (marks.size === 1) return [marks.has('.') ? DECIMAL_POINT : DECIMAL_COMMA];
  // A file that pads to three decimals has no bare integers, so the mark groups thousands.
  if (marks.size === 0 && texts.some((text) => /^\D*[1-9]\d*\D*$/.test(text))) {
    return [ambiguousText.includes(',') ? DECIMAL_POINT : DECIMAL_COMMA];
  }
  return [DECIMAL_POINT, DECIMAL_COMMA];
}

function expandExponent(text: string): string {
  return EXPONENT_NOTATION.test(text) ? String(Number(text)) : text;
}

function parseMagnitude(digits: string, decimalMark: DecimalMark): number | null {
  const ambiguousMark = MARK_BEFORE_THREE_DIGITS.exec(digits)?.[1];
  const isThousandsMark = ambiguousMark !== undefined && ambiguousMark !== decimalMark;
  const match = NUMBER.exec(isThousandsMark ? digits.replace(ambiguousMark, '') : digits);
  if (!match) return null;

  const [, integerDigits = '', groupMark, fractionMark, fraction = ''] = match;
  if (groupMark !== undefined && groupMark === fractionMark) return null;
  const integerPart = Number(integerDigits.replace(/\D/g, ''));
  if (integerPart >= MAX_INTEGER_PART || !NEGLIGIBLE_DIGITS.test(fraction.slice(2))) return null;
  const fractionMinor = Math.round(Number(`0.${fraction}`) * MINOR_UNITS_PER_MAJOR);
  return integerPart * MINOR_UNITS_PER_MAJOR + fractionMinor;
}
