import { getMaxStartDay, getTaxYearContaining } from '../../../src/ledger/dates/tax-year';
import { CURRENCIES } from '../../../src/ledger/money/money';
import { catchUpLedger } from '../../../src/store/commands/catch-up';
import { deletePacketExport, recordPacketExport } from '../../../src/store/commands/packet-exports';
import { updateSettings } from '../../../src/store/commands/settings';
import { listPacketExports } from '../../../src/store/queries/packet-exports';
import { createQueryContext } from '../../../src/store/run-query';
import { createArgumentSource, NoCandidateError } from './argument-source';
import { BANK_GENERATORS } from './bank-generators';
import { EXPENSE_GENERATORS } from './expense-generators';
import { PAYMENT_GENERATORS } from './payment-generators';
import { TENANCY_GENERATORS } from './tenancy-generators';

function generateSettings({ pickItem, nextInteger }) {
  const taxYearStartMonth = pickItem([1, 4, 7, nextInteger(1, 12)]);
  const taxYearStartDay = pickItem([1, 6, getMaxStartDay(taxYearStartMonth)]);
  return [
    pickItem([
      { taxYearStartMonth, taxYearStartDay },
      { graceDays: nextInteger(0, 15) },
      { defaultCurrency: pickItem(CURRENCIES) },
    ]),
  ];
}

function generatePacketExport({ context, nextDate }) {
  const taxYear = getTaxYearContaining(nextDate(), context.settings);
  return [taxYear, `tax-packet-${taxYear.label}.pdf`];
}

/** Each is `[command, weight, generateArguments]`. */
export const GENERATORS = [
  ...TENANCY_GENERATORS,
  ...PAYMENT_GENERATORS,
  ...EXPENSE_GENERATORS,
  ...BANK_GENERATORS,
  [catchUpLedger, 8, () => []],
  [updateSettings, 2, generateSettings],
  [recordPacketExport, 1, generatePacketExport],
  [deletePacketExport, 2, ({ pickItem, context }) => [pickItem(listPacketExports(context)).id]],
];

const MAX_WEIGHT = Math.max(...GENERATORS.map(([, weight]) => weight));

/** A random command with arguments that the forms could produce. The command may still refuse. */
export function generateCommand(random, store, snapshot) {
  const source = createArgumentSource(random, createQueryContext(store), snapshot);
  for (;;) {
    const [command, weight, generateArguments] = random.pickItem(GENERATORS);
    if (!random.nextBoolean(weight / MAX_WEIGHT)) continue;
    try {
      return { command, args: generateArguments(source) };
    } catch (error) {
      if (!(error instanceof NoCandidateError)) throw error;
    }
  }
}
