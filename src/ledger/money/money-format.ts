import type { Region } from '../settings/region';
import { type Currency, MINOR_UNITS_PER_MAJOR, type MinorUnits } from './money';

export type AmountFormatter = (amount: MinorUnits) => string;

const CURRENCY_SYMBOLS: Record<Currency, { local: string; international: string }> = {
  USD: { local: '$', international: 'US$' },
  GBP: { local: '£', international: '£' },
  EUR: { local: '€', international: '€' },
  CAD: { local: '$', international: 'CA$' },
  AUD: { local: '$', international: 'A$' },
};

const MINUS_SIGN = '−';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Only the region's own dollar is a bare "$", so no two currencies share a symbol. */
export function getCurrencySymbol(currency: Currency, region: Region): string {
  const symbols = CURRENCY_SYMBOLS[currency];
  return currency === region.currencyCode ? symbols.local : symbols.international;
}

/** "£1,200.00" */
export function formatMoney(amount: MinorUnits, currency: Currency, region: Region): string {
  return formatSign(amount) + getCurrencySymbol(currency, region) + formatMagnitude(amount, region);
}

/** "1,200.00", for a column whose heading names the currency. */
export function formatAmount(amount: MinorUnits, region: Region): string {
  return formatSign(amount) + formatMagnitude(amount, region);
}

/** "1200.00" or "-250.00": ungrouped ASCII, for an input field or a spreadsheet cell. */
export function formatPlainAmount(
  amount: MinorUnits,
  region: Pick<Region, 'decimalSeparator'>,
): string {
  const { whole, fraction } = splitDigits(amount);
  return (amount < 0 ? '-' : '') + whole + region.decimalSeparator + fraction;
}

function formatSign(amount: MinorUnits): string {
  return amount < 0 ? MINUS_SIGN : '';
}

function formatMagnitude(amount: MinorUnits, { decimalSeparator }: Region): string {
  const { whole, fraction } = splitDigits(amount);
  const groupSeparator = decimalSeparator === '.' ? ',' : '.';
  return whole.replace(THOUSANDS_BOUNDARY, groupSeparator) + decimalSeparator + fraction;
}

function splitDigits(amount: MinorUnits): { whole: string; fraction: string } {
  const magnitude = Math.abs(amount);
  return {
    whole: String(Math.floor(magnitude / MINOR_UNITS_PER_MAJOR)),
    fraction: String(magnitude % MINOR_UNITS_PER_MAJOR).padStart(2, '0'),
  };
}
