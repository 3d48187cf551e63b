/** The supported currencies, and others that commonly share a file with them. */
const CURRENCY_CODES =
  'USD GBP EUR CAD AUD NZD CHF SEK NOK DKK ISK PLN CZK HUF RON BGN HRK TRY RUB UAH JPY CNY HKD ' +
  'SGD INR THB MYR IDR PHP KRW AED ILS ZAR MXN BRL';

const CURRENCY_BY_TOKEN = new Map([
  ...CURRENCY_CODES.split(' ').map((code) => [code, code] as const),
  ...Object.entries({
    '£': 'GBP',
    '€': 'EUR',
    EURO: 'EUR',
    EUROS: 'EUR',
    US$: 'USD',
    USD$: 'USD',
    C$: 'CAD',
    CA$: 'CAD',
    CAD$: 'CAD',
    A$: 'AUD',
    AU$: 'AUD',
    AUD$: 'AUD',
  }),
]);

const CURRENCY_TOKENS = /[a-z]+\$?|[£€]/gi;

/** The ISO 4217 code for a code, name or symbol. A bare `$` identifies no currency. */
export function parseCurrency(token: string): string | null {
  return CURRENCY_BY_TOKEN.get(token.toUpperCase()) ?? null;
}

/** The first currency that `text` names, as a header or an amount may. */
export function findCurrency(text: string): string | null {
  return text.match(CURRENCY_TOKENS)?.map(parseCurrency).find(Boolean) ?? null;
}
