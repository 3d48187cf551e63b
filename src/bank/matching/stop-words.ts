// All words are written as `splitWords` returns them: in lower case, without accents.

export const TITLES = createWordSet(`
  mr mrs ms miss mx dr prof sir rev jr sr herr herrn frau mme mlle monsieur madame dhr hr mw mevr
  sra ltd limited llc inc plc pty gmbh sarl bv`);

export const CONJUNCTIONS = createWordSet('and und et en');

/** Parts of a surname that banks omit or that many surnames share. */
export const PARTICLES = createWordSet(
  'van von der den de del della di da dos du la le ter ten al el bin',
);

export const MONTHS = createWordSet(`
  jan feb mar apr may jun jul aug sep sept oct nov dec january february march april june july
  august september october november december januar februar marz maerz mrz mai juni juli okt
  oktober dez dezember janv janvier fev fevr fevrier mars avr avril juin juil juillet aout
  septembre octobre novembre decembre januari februari maart mrt mei augustus enero febrero marzo
  abril mayo junio julio agosto septiembre octubre noviembre diciembre gennaio febbraio aprile
  maggio giugno luglio settembre ottobre dicembre`);

export const UNIT_WORDS = createWordSet('flat apt apartment unit room whg wohnung');

/** A name before one of these is a street's. */
export const STREET_TYPES = createWordSet('road rd street st lane ln avenue ave drive close court');

/** Two letters that are a name of their own, rather than two initials. */
export const SHORT_NAMES = createWordSet('bo di ed jo li lu mo qi vi wu xi xu yi yu');

const BANKING_TERMS = `
  ac account ach atm auto autodeposit automated bacs bank bgc bill bo bp bpay branch card cash
  chaps check cheque chq conf confirmation counter cr credit date dd ddr deb debit dep deposit des
  direct eft electronic etransfer etrf faster fp fpi fpo ft funds giro id incoming indn instant
  interac internet inward mandate mobile no npp number online order osko paid pay payid payment
  payments paypal pmt pos ppd purchase receipt received ref reference so standing sto tfr trace
  transaction transfer trf trn venmo web wire xfer zelle bic dauerauftrag dauerauftragsgutschrift
  echtzeituberweisung einzahlung bareinzahlung eref folgelastschrift gutschrift iban kref
  lastschrift mref nr sepa svwz uberweisung ueberweisung uberweisungsgutschrift verwendungszweck
  zahlung zahlungseingang entrant inst motif permanent prelevement prlv recu remise vir virement
  incasso kenmerk naam omschrijving overboeking overschrijving concepto recibo transferencia
  bonifico`;

/** Cash and cheques arrive without a payer, so these must not be learned as one. */
const COUNTER_DEPOSIT_TERMS = `
  abm banking checks cheques customer edeposit lodgement lodgment machine office post remote teller
  bargeldeinzahlung geldautomat especes versement storting ingreso efectivo versamento contanti`;

const RENT_TERMS = `
  rent rental arrears balance late part rest month monthly months week weekly thanks
  miete kaltmiete warmmiete nebenkosten loyer huur alquiler affitto`;

const PREPOSITIONS = 'at by for from in of on the to via with fur fuer pour voor';

/** Words that say nothing about who paid or was paid. */
export const STOP_WORDS = new Set([
  ...TITLES,
  ...CONJUNCTIONS,
  ...PARTICLES,
  ...MONTHS,
  ...UNIT_WORDS,
  ...createWordSet(`${BANKING_TERMS} ${COUNTER_DEPOSIT_TERMS} ${RENT_TERMS} ${PREPOSITIONS}`),
]);

function createWordSet(text: string): ReadonlySet<string> {
  return new Set(text.trim().split(/\s+/));
}
