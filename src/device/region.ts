import { getLocales } from 'expo-localization';

import type { Region } from '../ledger/settings/region';

export function getDeviceRegion(): Region {
  const [locale] = getLocales();
  return {
    countryCode: locale.regionCode,
    currencyCode: locale.currencyCode,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
  };
}
