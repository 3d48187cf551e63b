import { getDeviceRegion } from '../../src/device/region';
import { CURRENCIES, type Currency } from '../../src/ledger/money/money';
import type { Region } from '../../src/ledger/settings/region';

const COUNTRIES_BY_CURRENCY: Record<Currency, string[]> = {
  AUD: ['AU'],
  CAD: ['CA'],
  EUR: 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' '),
  GBP: ['GB'],
  USD: ['US'],
};

/** A browser reports no currency, so it is derived from the country of the language tag. */
export function getBrowserRegion(): Region {
  const region = getDeviceRegion();
  const currencyCode = CURRENCIES.find((currency) =>
    COUNTRIES_BY_CURRENCY[currency].includes(region.countryCode ?? ''),
  );
  return { ...region, currencyCode: currencyCode ?? null };
}
