export const UK_REGION = { countryCode: 'GB', currencyCode: 'GBP', decimalSeparator: '.' };
export const US_REGION = { countryCode: 'US', currencyCode: 'USD', decimalSeparator: '.' };
export const GERMAN_REGION = { countryCode: 'DE', currencyCode: 'EUR', decimalSeparator: ',' };
