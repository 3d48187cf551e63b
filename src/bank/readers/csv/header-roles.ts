import { foldText } from '../values/text';

export type HeaderRole =
  | 'bookingDate'
  | 'date'
  | 'secondaryDate'
  | 'amount'
  | 'debit'
  | 'credit'
  | 'direction'
  | 'balance'
  | 'fee'
  | 'currency'
  | 'status'
  | 'payer'
  | 'payee'
  | 'counterparty'
  | 'description'
  | 'type'
  | 'ignored'
  | 'unknown';

const MAX_HEADER_LENGTH = 80;

const DATE =
  /\b(?:dates?|dt|data|fecha|f|dato|day|timestamp|datetime|pvm)\b|dat(?:e|um)\b|paiva|[sn]dag\b|stag\b/;
const BOOKING =
  /post|book|complet|settle|clear|process|entry|buchung|boek|compta|contab|kirjaus|bokf|bogf|lanc/;
const SECONDARY =
  /val[eou]|wert|rente|arvo|interest|start|effective|creat|due|statement|\bfrom|\bto\b/;
const DEBIT =
  /\b(?:debit(?:s|ed|o|os)?|debet|dr|withdrawals?|out|outflow|outgoings?|spent|expenses?|soll|af|ausgang|ausgaben?|belastung|lastschrift|cargos?|debe|addebit[io]|uscite|dare|uttag|ut|retraits?|depenses?)\b/;
const CREDIT =
  /\b(?:credit(?:s|ed|o|os)?|kredit|cr|deposits?|lodgements?|inflow|incoming|income|received|receipts|haben|bij|eingang|einnahmen?|gutschrift|abonos?|haber|ingresos?|accredit[io]|entrate|avere|insattning|inn|depots?|recettes?)\b|(?:^|(?:paid|money|funds|cash|payments?) )in\b|amount in$/;
const AMOUNT =
  /amount|\b(?:amt|value|sum|net|netto|gross|brutto|total|umsatz|valor|iznos|kwota|castka|suma)\b|betrag|bedrag|montant|import[eo]\b|\bmonto|cantidad|maara\b|summa\b|belopp|bel[oø][bp]/;
const PAYER =
  /\b(?:payer|sender|debtor|remitter)\b|^from$|auftraggeber|pflichtige|maksaja|ordenante|ordinante|emetteur/;
const PAYEE =
  /\b(?:payee|recipient|creditor|beneficia\w+)\b|^to$|empf\S{1,2}nger|beg\S{1,2}nstigte|saaja/;
const IDENTIFIER =
  /\b(?:id|no|nr|num|code|iban|bban|bic|blz|bsb|swift|cheque|check)\b|number|nummer|numero|#|account|konto|rekening|compte|cuenta|\btili/;
const FOREIGN =
  /foreign|original|\borig\b|\blocal|exchange|\brate\b|\bfx\b|ursprung|fremd|kurs|koers|oorspr|instructed|origine/;

/** The first rule whose patterns all match the normalised header gives its role. */
const RULES: readonly [HeaderRole, ...RegExp[]][] = [
  ['balance', /balance|\bbal\b|saldo|solde|kontostand/],
  ['bookingDate', DATE, BOOKING],
  ['secondaryDate', DATE, SECONDARY],
  ['date', DATE],
  ['bookingDate', /^(?:buchung|posted|booked|completed|finished|settled)(?: on| at)?$/],
  ['secondaryDate', /^wert$|wertstellung/],
  ['ignored', FOREIGN],
  ['direction', DEBIT, CREDIT],
  ['direction', /^(?:d ?c|c ?d|s h|sign|sens|signo|segno)$|direction|indicator/],
  ['status', /status|^state$|statut|^etat|^estado|^stato/],
  [
    'type',
    /\btype?\b|\btipo\b|(?:umsatz|buchungs|\b)art\b|soort|laji|tyyppi|^vorgang$|subcategory/,
  ],
  ['fee', /^(?:total |amount )?(?:fees?|gebuhr(?:en)?|frais|kosten|comision|commissioni|costo)\b/],
  ['ignored', /\b(?:tax|vat|gst|mwst|btw|tva|tip|limit|points|card|round ?up)\b|auslagen/],
  ['debit', DEBIT],
  ['credit', CREDIT],
  ['amount', AMOUNT],
  ['currency', /currency|\bccy\b|w\S{1,2}hrung|devise|\bmunt|moneda|moeda|divisa|valuu?tt?a/],
  ['amount', /^(?:usd|gbp|eur|cad|aud)$/],
  ['ignored', IDENTIFIER],
  ['counterparty', PAYER, PAYEE],
  [
    'description',
    /descri|detail|memo|narrat|particular|refer|\bnotes?\b|message|remark|comment|text|zweck|schreibung|omschrijving|mededeling|libell|communication|concepto|causale|viesti|selit|purpose/,
  ],
  [
    'ignored',
    /categor|kategor|address|adres|city|country|\b(?:time|zip|tags?|emoji|product|bank)\b/,
  ],
  ['payer', PAYER],
  ['payee', PAYEE],
  [
    'counterparty',
    /\b(?:name|naam|nom|nombre|nome|merchant)\b|counter ?party|tegenpartij|contrepartie/,
  ],
];

/** Lower-case words without accents or punctuation: `RunningBal.` becomes `running bal`. */
export function normalizeHeader(header: string): string {
  const spacedHeader = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedHeader)
    .replace(/[^a-z\d#ø\ufffd]+/g, ' ')
    .trim();
}

/** What the header word suggests. The column's content has the last word. */
export function getHeaderRole(header: string): HeaderRole {
  const words = normalizeHeader(header);
  if (words === '') return 'unknown';
  const rule = RULES.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(words)));
  return rule?.[0] ?? 'unknown';
}
