import { foldText, joinPatterns } from '../../text';
import type { Sign } from '../values/amount';

const MONEY_IN_MARKER = joinPatterns(
  /^(?:\+|c|cr|crdt|in|[ck]redito?|deposit|income|incoming|money in|paid in|received)\.?$/,
  /^(?:k|h|haben|gutschrift|eingang|einnahme|bij|abono|ingreso|haber|avere|accredito|entra[td]a)\.?$/,
);
const MONEY_OUT_MARKER = joinPatterns(
  /^(?:-|d|dr|db|dbit|out|deb[ie]to?|withdrawal|expense|outgoing|money out|paid out|sent)\.?$/,
  /^(?:s|soll|lastschrift|belastung|ausgang|ausgabe|af|cargo|gasto|debe|dare|addebito|uscita|saida)\.?$/,
);

/** A status, or a word in place of the booking date, of a row that moved no money. */
export const UNBOOKED_STATUS = joinPatterns(
  /^(?:pending|processing|authori[sz]|(?:on )?hold\b|held\b|memo\b|unposted|scheduled)/,
  /^(?:declined|denied|rejected|failed|reverted|cancell?ed|void|expired)/,
  /^(?:vorgemerkt|offen$|ausstehend|abgelehnt|fehlgeschlagen|in behandeling|geweigerd)/,
  /^(?:en attente|en cours|refus|annul|renvoy|pendi?ente|rechazad|recusad)/,
  /^(?:in sospeso|in attesa|non contabilizzat|autorizzat|rifiutat|varaus|reserv)/,
);

export const PENDING_DESCRIPTION = /^pending(?:$| ?[-:] | transaction)|^umsatz vorgemerkt$/i;

const BALANCE_NAME = joinPatterns(
  /(?:opening|closing|beginning|starting|ending|previous|daily)(?: ledger| available)? balance/,
  /(?:ledger|available) balance|(?:balance )?(?:brought|carried) forward/,
  /(?:arranged )?(?:overdraft|credit) limit/,
  /balance (?:[bc]\/?f(?:wd)?|forward|as (?:of|at))/,
  /(?:anfangs|end|schluss|begin|eind|alku|loppu|alg|lõpp|tages)saldo|(?:alter |neuer )?kontostand/,
  /(?:ancien|nouveau) solde|solde (?:initial|final|au|pr[ée]c[ée]dent)/,
  /saldo (?:ini[cz]iale?|finale?|anterior|contabile|do dia)/,
  /likutis (?:prad.iai|pabaigai)|(?:s.kuma|beigu) atlikums/,
);
const OPTIONAL_DATE = /(?: (?:as of|as at|on|am|vom|au|al))?(?:[^a-z]|\b[a-z]{3}\b){0,30}/;

/** Labels that no payee or payment reference is likely to consist of. */
export const BALANCE_LABEL = new RegExp(`^(?:${BALANCE_NAME.source})${OPTIONAL_DATE.source}$`, 'i');

/** Marks a balance row only where it is the row's only text. */
export const BARE_BALANCE_LABEL =
  /^(?:balance|saldo|solde|turnover|totals|apyvarta|apgroz.jums|käive):?$/i;

/** Every balance or summary label contains one of these, and few transactions do. */
export const LABEL_KEYWORD =
  /balance|forward|limit|saldo|solde|kontostand|liku|tota|sum|yhteens|turnover|apyv|apgr|käive/i;

/** Looser than `BALANCE_LABEL`, so it applies only to rows that lack a date or an amount. */
export const SUMMARY_LABEL =
  /balance|saldo|solde|kontostand|\b(?:sub)?tota+l|\bsum(?:me|ma)?\b|yhteens/i;

/** How a card issuer describes a repayment, which is always money into the card account. */
export const CARD_REPAYMENT = /(?:payment|pymt|paiement)\b.{0,20}(?:thank ?you|merci)/i;

/** The usual descriptions of money into a card account. */
export const CARD_CREDIT = /payment|pymt|autopay|refund|return|cash ?back|credit|paiement|zahlung/i;

/** The usual descriptions of money into a bank account. */
export const INCOME =
  /\b(?:rent|deposit|dep|salary|payroll|paycheck|wages?|income|from|credit|fpi|bgc|zelle|standing order|transfer|interest|miete|gehalt|gutschrift|loyer|salaire|vir|virement|huur|salaris|alquiler|nomina|affitto|renda|vuokra)\b/i;

export const SPENDING =
  /\b(?:purchase|withdrawal|debit|pos|atm|fee|bill|(?:payment|transfer) to|card payment|lastschrift|kartenzahlung)\b/i;

export const CARD_HEADER = /card ?(?:member|holder|no\b|number)|purchased by|appears on your/i;

/** Looser than `parseDirectionMarker`: "Direct debit", "ATM withdrawal", "Counter credit". */
export function parseTransactionType(text: string): Sign | null {
  if (/credit(?! card)|deposit|refund|interest|receipt|[ _]in$/i.test(text)) return 1;
  return /debit|withdraw|purchase|sale|fee|che(?:ck|que)|bill|\b(?:pos|atm)\b|[ _]out$/i.test(text)
    ? -1
    : null;
}

export function parseDirectionMarker(text: string): Sign | null {
  const marker = foldText(text);
  if (MONEY_IN_MARKER.test(marker)) return 1;
  return MONEY_OUT_MARKER.test(marker) ? -1 : null;
}
