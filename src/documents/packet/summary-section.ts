import { formatDate } from '../../ledger/dates/date-format';
import { DISCLAIMER, formatCount } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money/money';
import { type CurrencySummary, isYearUnfinished, type Packet } from '../../ledger/reports/packet';
import { createNote, type Section } from '../layout/content';
import { createTotalsTable, type TotalsEntry } from './shared-tables';

const BASIS_NOTE =
  'Due counts charges by their due date, waived ones included. Collected counts payments by the ' +
  'date paid, less refunds; it leaves out bounced payments and deposits held. Arrears are what is ' +
  'overdue on the charges due in this tax year. Currencies are not converted or added together.';
const BALANCE_NOTE =
  "A unit's balance at end is as of the year's last day, after credit and rent paid ahead, so it " +
  'can differ from its arrears.';

export function createSummarySection(packet: Packet): Section {
  const table = createTotalsTable({
    title: 'Totals per unit',
    labelColumns: [
      { heading: 'Unit', type: 'text' },
      { heading: '', type: 'label' },
    ],
    entries: packet.currencies.flatMap((summary) => listCurrencyEntries(summary, packet)),
    createdOn: packet.createdOn,
  });
  return {
    heading: { title: 'Summary', caption: formatCount(packet.units.length, 'unit') },
    elements: [table],
  };
}

export function createNotesSection(packet: Packet): Section {
  const unfinishedNote =
    `This tax year had not ended on ${formatDate(packet.createdOn)}, so due includes charges ` +
    'that were still to come.';
  const notes = [
    ...(isYearUnfinished(packet) ? [unfinishedNote] : []),
    BASIS_NOTE,
    BALANCE_NOTE,
    DISCLAIMER,
  ];
  return { heading: { title: 'Notes', caption: '' }, elements: notes.map(createNote) };
}

/** The units of one currency, then their grand total. */
function listCurrencyEntries({ currency, totals }: CurrencySummary, packet: Packet): TotalsEntry[] {
  const units = packet.units.filter(({ unit }) => unit.currency === currency);
  return [
    ...units.map((entry) => ({ labels: [entry.unit.name, currency], totals: entry.totals })),
    {
      variant: 'total',
      labels: ['Grand total', currency],
      totals,
      otherYearsArrearsMinor: sumAmounts(units, (unit) => unit.otherYearsArrearsMinor),
    },
  ];
}
