import { foldText, joinPatterns } from '../../text';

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
  | 'name'
  | 'description'
  | 'type'
  | 'ignored'
  | 'unknown';

export const DATE_ROLES: readonly HeaderRole[] = ['bookingDate', 'date', 'secondaryDate'];

const MAX_HEADER_LENGTH = 80;

const DATE = joinPatterns(
  /\b(?:dates?|dt|data|fecha|f|dato|day|timestamp|datetime|pvm)\b/,
  /dat(?:e|um)\b|paiva|[sn]dag\b|stag\b/,
);
const BOOKING = joinPatterns(
  /post|book|complet|settle|clear|process|entry|buchung|abschluss|boek|voltooi/,
  /compta|contab|lanc|conclus|\bfin|kirjaus|bo[kg]f/,
);
const SECONDARY = joinPatterns(
  /val(?:[eou]|\b)|interest|start|effective|creat|due|statement|\bfrom|\bto\b/,
  /wert|rente|arvo|debut|begin|ini[cz]io|mandat/,
);
/** In these two, `.` also matches an accented letter lost to an encoding error. */
const DEBIT = joinPatterns(
  /\b(?:d.bit(?:s|ed|os?)?|dr|withdrawals?|out|outflow|outgoings?|spent|expenses?)\b/,
  /\b(?:soll|ausgange?|ausgehend|uitgaand|ausgaben?|belastung|lastschrift|debet|af|uttag|ut)\b/,
  /\b(?:retraits?|depenses?|cargos?|debe|addebit[io]|uscite|dare)\b/,
);
const CREDIT = joinPatterns(
  /\b(?:cr.dit(?:s|ed|os?)?|cr|deposits?|lodgements?|inflow|incoming|income|received|receipts)\b/,
  /(?:^|(?:paid|money|funds|cash|payments?) )in\b|amount in$/,
  /\b(?:haben|eingange?|eingehend|inkomend|einnahmen?|gutschrift|kredit|bij|insattning|inn)\b/,
  /\b(?:depots?|recettes?|abonos?|haber|ingresos?|accredit[io]|entrate|avere)\b/,
);
const AMOUNT = joinPatterns(
  /amount|\b(?:amt|value|sum|net|netto|gross|brutto|total|umsatz|valor|iznos|suma)\b/,
  /betrag|bedrag|montant|import[eo]\b|\bmonto|cantidad|maara\b|summa\b|bel[oø][bp]/,
);
const DESCRIPTION = joinPatterns(
  /detail|memo|narrat|particular|refer|message|remark|comment|text|purpose|zweck|mededeling/,
  /toelichting|libell|communication|concepto|observaci|causale|viesti|selit|otsikko/,
  /\b(?:notes?|desc|vwz|info|subject|title|label|reason)\d*\b|^(?:transactions?|transactie|operations?|movimiento)$/,
);
const PAYER = joinPatterns(
  /\b(?:payer|sender|debtor|remitter)\b|^from$/,
  /auftraggeber|pflichtige|maksaja|ord[ei]nante|emetteur/,
);
/** `\S{1,2}` matches an umlaut that is folded, transliterated or lost to an encoding error. */
const PAYEE = /\b(?:payee|recipient|creditor|beneficia\w+)\b|^to$|empf\S{1,2}nger|nstigte|saaja/;
const NAME = /name\b|\b(?:naam|nom|nombre|nome|nimi)\b/;
const HOLDER = /holder|houder|inhaber/;
const MERCHANT = /merchant|handelaar/;
const OTHER_PARTY = /party|partner|gegen|\btegen|beteiligt|contr[eo]part|\btiers/;
const IDENTIFIER = joinPatterns(
  /\b(?:id|no|nr|num|code|iban|bban|bic|blz|bsb|swift|cheque|check)\b/,
  /number|nummer|numero|#|account|konto|rekening|compte|cuenta|\btili/,
);
/** Words for a figure other than the one that moved the balance. */
const SIDE_FIGURE = joinPatterns(
  /foreign|\borig(?:\b|inal|ine)|\blocal|exchange|instructed|ursprung|fremd|kurs|koers|oorspr/,
  /\b(?:rate|fx|francs|tax|vat|gst|mwst|btw|tva|tip|limit|points|card|round ?up)\b|auslagen/,
);
const METADATA = joinPatterns(
  /[ck]ategor|address|adres|city|country|produ[ick]t|prodotto|kaarthouder/,
  /\b(?:time|zip|tags?|emoji|bank|filter)\b/,
);

/** The first rule whose patterns all match the normalised header gives its role. */
const RULES: readonly [HeaderRole, ...RegExp[]][] = [
  ['status', /^balance impact$/],
  ['balance', /balance|\bbal\b|saldo|solde|kontostand/],
  ['bookingDate', DATE, BOOKING],
  ['secondaryDate', DATE, SECONDARY],
  ['date', DATE],
  ['bookingDate', /^(?:buchung|posted|booked|completed|finished|settled|processed)(?: on| at)?$/],
  ['secondaryDate', /wertstellung/],
  // "Amount incl. VAT" is read only where the file has no better column.
  ['unknown', SIDE_FIGURE, AMOUNT],
  ['ignored', SIDE_FIGURE],
  ['direction', DEBIT, CREDIT],
  ['direction', /^(?:d ?c|c ?d|s h|sign|sens|signo|segno)$|direction|indicator/],
  ['status', /status|^state$|statut|^etat|^estado|^stato/],
  ['description', /descri|schreibung|omschrijving/],
  [
    'type',
    /type?\b|\btipo\b|(?:umsatz|buchungs|\b)art\b|soort|wijze|laji|tyyppi|^vorgang$|subcategory/,
  ],
  ['fee', /^(?:total |amount )?(?:fees?|gebuhr(?:en)?|frais|kosten|comision|commissioni|costo)\b/],
  ['ignored', /(?:debit|credit|deposit) (?:account|ref|id|no|number|slip)/],
  ['debit', DEBIT],
  ['credit', CREDIT],
  ['amount', AMOUNT],
  ['currency', /currency|\bccy\b|w\S{1,2}hrung|devise|\bmunt|moneda|moeda|divisa|valuu?tt?a/],
  ['amount', /^(?:usd|gbp|eur|cad|aud)$/],
  ['counterparty', OTHER_PARTY, joinPatterns(NAME, HOLDER)],
  ['ignored', IDENTIFIER],
  ['counterparty', PAYER, PAYEE],
  ['description', DESCRIPTION],
  ['ignored', METADATA],
  ['payer', PAYER],
  ['payee', PAYEE],
  // Beside a counterparty column, a plain "Name" may be the account holder's.
  ['name', joinPatterns(OTHER_PARTY, MERCHANT, NAME)],
];

/** Lower-case words without accents or punctuation: `RunningBal.` becomes `running bal`. */
export function normalizeHeader(header: string): string {
  const spacedHeader = header.slice(0, MAX_HEADER_LENGTH).replace(/([a-z])([A-Z])/g, '$1 $2');
  return foldText(spacedHeader)
    .replace(/[^a-z\d#ø\ufffd]+/g, ' ')
    .trim();
}

/** What the header word suggests. Callers check it against the column's content. */
export function getHeaderRole(header: string): HeaderRole {
  const words = normalizeHeader(header);
  if (words === '') return 'unknown';
  const rule = RULES.find(([, ...patterns]) => patterns.every((pattern) => pattern.test(words)));
  return rule?.[0] ?? 'unknown';
}
