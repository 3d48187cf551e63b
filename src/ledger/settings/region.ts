import { CURRENCIES, type Currency } from '../money/money';

/** The device's regional settings. */
export interface Region {
  /** ISO 3166-1 alpha-2, such as "GB". */
  countryCode: string | null;
  /** ISO 4217; it need not be a supported currency. */
  currencyCode: string | null;
  decimalSeparator: '.' | ',';
}

export function getRegionCurrency(region: Region): Currency {
  return CURRENCIES.find((currency) => currency === region.currencyCode) ?? 'USD';
}
