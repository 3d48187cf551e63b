import type { BankTransaction } from '../../src/bank/statement';
import { formatShortMonth } from '../../src/ledger/dates/date-format';
import { addDays, addMonths, compareDates, type IsoDate } from '../../src/ledger/dates/dates';
import { type MinorUnits, toMinorUnits } from '../../src/ledger/money/money';
import { createRandom, type Random } from './random';

interface GeneratedTenant {
  tenantName: string;
  rentMinor: MinorUnits;
}

interface GeneratedTransaction extends BankTransaction {
  /** Whose rent this is. Null for private spending and income. */
  tenantIndex: number | null;
}

export interface GeneratedStatements {
  tenants: GeneratedTenant[];
  /** One statement for each month, oldest line first. */
  statements: GeneratedTransaction[][];
}

interface StatementOptions {
  seed: number;
  /** The first due date. Rent is due on the same day of each later month. */
  start: IsoDate;
  monthCount: number;
}

interface Payer extends GeneratedTenant {
  shortName: string;
  payerName: string;
  /** The part of the memo that is the same each month. */
  reference: string;
  owedMinor: number;
}

const TENANT_COUNT = 20;
const PRIVATE_LINES_PER_MONTH = 22;
const TRUNCATED_NAME_LENGTH = 18;
const RENTS_MINOR = [850_00, 950_00, 950_00, 1200_00];

const GIVEN_NAMES = splitList(
  'John Jane James Priya Jonas Aoife Tom Chloé Daniel Danielle Wei Eleni Søren Amir Maria Mark ' +
    'Grace Oluwaseun Zoë Hannah Luca Noor Ben Sofia',
);
const SURNAMES = splitList(
  "Smith Shah Müller Okafor O'Brien Konstantinopoulos García Li Lloyd-Jones May",
);
const RELATIVE_NAMES = splitList(
  'Helen Robert Margaret Ravi Ursula Victor Yvonne Keith Irene Frank Carol Xavier Judith Peter ' +
    'Nigel Doris Arthur Sheila Gordon Tessa',
);
const SHOPS = ['TESCO STORES', 'WH SMITH', 'SHELL', 'NETFLIX.COM', 'JOHN LEWIS', 'MULLER DAIRY'];
const PRIVATE_PAYERS = ['ACME PAYROLL', 'SAVINGS TRANSFER', 'SMITH MOTORS REFUND', 'JOHN LEWIS'];

/**
 * Monthly statements for 20 tenants with equal rents and shared surnames, some paid for by a
 * relative or a housing office, with part payments, lump sums and private lines.
 */
export function generateStatements({
  seed,
  start,
  monthCount,
}: StatementOptions): GeneratedStatements {
  const random = createRandom(seed);
  const firstNameIndex = random.nextInteger(0, GIVEN_NAMES.length - TENANT_COUNT);
  const payers = GIVEN_NAMES.slice(firstNameIndex, firstNameIndex + TENANT_COUNT).map(
    (givenName, index) => createPayer(random, givenName, RELATIVE_NAMES[index] ?? ''),
  );
  payers.forEach((payer, index) => {
    // With equal initials, surnames and rents, only a reference can tell two payers apart.
    const isIndistinguishable = payers.some(
      (other) =>
        other !== payer &&
        other.shortName === payer.shortName &&
        other.rentMinor === payer.rentMinor,
    );
    if (isIndistinguishable) payer.reference ||= `FLAT ${index + 1}`;
  });
  const hasCounterparty = random.nextBoolean(0.5);

  const statements = Array.from({ length: monthCount }, (_, monthIndex) => {
    const dueDate = addMonths(start, monthIndex);
    return [
      ...payers.flatMap((payer, tenantIndex) =>
        generateRentLines(random, payer, tenantIndex, dueDate),
      ),
      ...Array.from({ length: PRIVATE_LINES_PER_MONTH }, () =>
        generatePrivateLine(random, dueDate),
      ),
    ]
      .map((line) => (hasCounterparty ? line : { ...line, counterparty: null }))
      .sort((first, second) => compareDates(first.date, second.date));
  });
  return {
    tenants: payers.map(({ tenantName, rentMinor }) => ({ tenantName, rentMinor })),
    statements,
  };
}

function createPayer(random: Random, givenName: string, relativeName: string): Payer {
  const surname = random.pickItem(SURNAMES);
  const tenantName = `${givenName} ${surname}`;
  const shortName = `${givenName.charAt(0)} ${surname}`;
  const [payerName = '', reference = ''] = random.pickItem([
    [tenantName],
    [`${surname}, ${givenName}`.toUpperCase()],
    [`MX ${shortName.toUpperCase()}`],
    [transliterateName(`${surname} ${givenName.charAt(0)}`)],
    [transliterateName(tenantName).slice(0, TRUNCATED_NAME_LENGTH)],
    [transliterateName(`${relativeName} ${random.pickItem([surname, ...SURNAMES])}`)],
    ['CITY HOUSING OFFICE', `CLAIM ${random.nextInteger(100_000, 999_999)}`],
  ]);
  return {
    tenantName,
    rentMinor: toMinorUnits(random.pickItem(RENTS_MINOR)),
    shortName,
    payerName,
    reference,
    owedMinor: 0,
  };
}

function generateRentLines(
  random: Random,
  payer: Payer,
  tenantIndex: number,
  dueDate: IsoDate,
): GeneratedTransaction[] {
  payer.owedMinor += payer.rentMinor;
  const firstDate = addDays(dueDate, random.nextInteger(-3, 6));
  return listPaidAmounts(random, payer).map((amountMinor, index) => {
    payer.owedMinor -= amountMinor;
    const memo = random.pickItem([
      '',
      'RENT',
      `Rent ${formatShortMonth(dueDate)}`,
      `${formatShortMonth(dueDate)} rent`,
    ]);
    const line = createLine(
      random,
      addDays(firstDate, index * 10),
      amountMinor,
      payer.payerName,
      `${payer.reference} ${memo}`,
    );
    return { ...line, tenantIndex };
  });
}

/** Mostly the rent; otherwise nothing, a part, two parts, or everything that is owed. */
function listPaidAmounts(random: Random, { rentMinor, owedMinor }: Payer): number[] {
  if (owedMinor > rentMinor && random.nextBoolean(0.5)) return [owedMinor];
  if (random.nextBoolean(0.85)) return [rentMinor];
  const partMinor = random.nextInteger(1, rentMinor / 50_00 - 1) * 50_00;
  return random.pickItem([[], [partMinor], [partMinor, rentMinor - partMinor]]);
}

function generatePrivateLine(random: Random, monthStart: IsoDate): GeneratedTransaction {
  const date = addDays(monthStart, random.nextInteger(0, 24));
  const amountMinor = random.nextBoolean(0.1)
    ? random.pickItem(RENTS_MINOR)
    : random.nextInteger(1_00, 300_00);
  return random.nextBoolean(0.15)
    ? createLine(random, date, amountMinor, random.pickItem(PRIVATE_PAYERS), '')
    : createLine(random, date, -amountMinor, random.pickItem(SHOPS), 'CARD 4417');
}

function createLine(
  random: Random,
  date: IsoDate,
  amountMinor: number,
  counterparty: string,
  memo: string,
): GeneratedTransaction {
  const description = `${counterparty} ${memo} REF ${random.nextInteger(1e7, 1e8)}`.replace(
    / +/g,
    ' ',
  );
  return {
    date,
    amountMinor: toMinorUnits(amountMinor),
    description,
    counterparty,
    currency: null,
    tenantIndex: null,
  };
}

function transliterateName(name: string): string {
  return name
    .replace('ü', 'ue')
    .replace('ø', 'oe')
    .normalize('NFD')
    .replace(/[^\w -]/g, '')
    .toUpperCase();
}

function splitList(text: string): string[] {
  return text.split(' ');
}
