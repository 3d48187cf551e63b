import type { Sign } from '../values/amount';
import { foldText } from '../values/text';

const MONEY_IN_MARKER =
  /^(?:\+|c|cr|crdt|k|h|in|bij|haben|[ck]redit[o]?|deposit|income|incoming|money in|paid in|received|gutschrift|eingang|einnahme|abono|ingreso|haber|avere|accredito|entrata|entrada)\.?$/;
const MONEY_OUT_MARKER =
  /^(?:-|d|dr|db|dbit|s|out|af|soll|deb[ie]to?|withdrawal|expense|outgoing|money out|paid out|sent|lastschrift|belastung|ausgang|ausgabe|cargo|gasto|debe|dare|addebito|uscita|saida)\.?$/;

/** A status, or a word in place of the booking date, of a row that moved no money. */
export const UNBOOKED_STATUS =
  /^(?:pending|processing|authori[sz]|(?:on )?hold|held|unposted|scheduled|declined|denied|rejected|failed|reverted|cancell?ed|void|expired|vorgemerkt|umsatz vorgemerkt|offen|ausstehend|abgelehnt|fehlgeschlagen|en attente|en cours|refus|annul|in behandeling|geweigerd|pendiente|pendente|rechazad|recusad|in sospeso|in attesa|non contabilizzato|rifiutat|varaus|reserv)/i;

export const PENDING_DESCRIPTION = /^pending(?:$| ?[-:] | transaction)/i;

/** Labels that no payee or payment reference is likely to consist of. */
export const BALANCE_LABEL =
  /^(?:(?:opening|closing|beginning|starting|ending|previous|daily|ledger|available)(?: ledger| available)? balance|(?:balance )?(?:brought|carried) forward|balance (?:[bc]\/?f(?:wd)?|forward|as (?:of|at))|(?:anfangs|end|schluss|begin|eind|alku|loppu|tages)saldo|(?:alter |neuer )?kontostand|(?:ancien|nouveau) solde|solde (?:initial|final|au|pr[ée]c[ée]dent)|saldo (?:ini[cz]iale?|finale?|anterior|contabile|do dia))(?: (?:as of|as at|on|am|vom|au|al))?(?:[^a-z]|\b[a-z]{3}\b)*$/i;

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
  /\b(?:purchase|withdrawal|debit|pos|atm|fee|bill|(?:payment|transfer) to|card payment|lastschrift)\b/i;

export const CARD_HEADER = /card ?(?:member|holder|no\b|number)|purchased by|appears on your/i;

export function parseDirectionMarker(text: string): Sign | null {
  const marker = foldText(text);
  if (MONEY_IN_MARKER.test(marker)) return 1;
  return MONEY_OUT_MARKER.test(marker) ? -1 : null;
}
