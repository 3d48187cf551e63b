import { formatDate } from '../../ledger/date-format';
import { DISCLAIMER, formatCount } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money';
import { isYearUnfinished, type Packet } from '../../ledger/packet';
import { createNote, type Section, type Table } from '../layout/content';
import { createTotalsTable } from './shared-tables';

const BASIS_NOTE =
  'Due counts charges by their due date, waived ones included. Collected counts payments by the ' +
  'date paid, less refunds; it leaves out bounced payments and deposits held. Arrears are what is ' +
  'overdue on the charges due in this tax year. Currencies are not converted or added together.';

export function createSummarySection(packet: Packet): Section {
  const unfinishedNote =
    `This tax year had not ended on ${formatDate(packet.createdOn)}, so due includes charges ` +
    'that were still to come.';
  const notes = [...(isYearUnfinished(packet) ? [unfinishedNote] : []), BASIS_NOTE, DISCLAIMER];
  return {
    heading: { title: 'Summary', caption: formatCount(packet.units.length, 'unit') },
    elements: [
      createGrandTotalsTable(packet),
      createUnitTotalsTable(packet),
      ...notes.map(createNote),
    ],
  };
}

function createGrandTotalsTable({ currencies, units, createdOn }: Packet): Table {
  return createTotalsTable({
    title: 'Grand totals',
    labelColumns: [{ heading: 'Currency', type: 'text' }],
    entries: currencies.map(({ currency, totals }) => ({
      variant: 'total',
      labels: [`Total ${currency}`],
      totals,
      otherYearsArrearsMinor: sumAmounts(
        units.filter(({ unit }) => unit.currency === currency),
        (unit) => unit.otherYearsArrearsMinor,
      ),
    })),
    createdOn,
  });
}

function createUnitTotalsTable({ units, createdOn }: Packet): Table {
  return createTotalsTable({
    title: 'Totals per unit',
    labelColumns: [
      { heading: 'Unit', type: 'text' },
      { heading: '', type: 'label' },
    ],
    entries: units.map(({ unit, totals }) => ({ labels: [unit.name, unit.currency], totals })),
    createdOn,
  });
}
