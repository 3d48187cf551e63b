import { formatDate, formatDateRange } from '../../ledger/dates/date-format';
import type { DateRange } from '../../ledger/dates/dates';
import { sumByCategory } from '../../ledger/expenses/expense-rules';
import type { Tenancy } from '../../ledger/records';
import { isYearUnfinished, type Packet, type PacketUnit } from '../../ledger/reports/packet';
import {
  type ContentElement,
  createAmountColumns,
  createNote,
  type Row,
  type Section,
  type Table,
} from '../layout/content';
import {
  describeCurrency,
  describeMissingHistory,
  NEGATIVE_BALANCE_NOTE,
  NOT_YET_DUE_LABEL,
} from '../wording';
import {
  createDepositTable,
  createExpenseTable,
  createLedgerTable,
  createPaymentTable,
} from './record-tables';
import { createCategoryTable, createTotalsTable } from './shared-tables';

export function createUnitSection(packetUnit: PacketUnit, packet: Packet): Section {
  const { unit, totals, otherYearsArrearsMinor } = packetUnit;
  const { taxYear, createdOn } = packet;
  return {
    heading: {
      title: unit.name,
      caption: `${unit.archived ? 'Archived · ' : ''}${describeCurrency(unit.currency)}`,
    },
    elements: [
      createDetailsTable(packetUnit, taxYear),
      createTotalsTable({
        title: 'Totals',
        labelColumns: [{ heading: 'Tax year', type: 'text' }],
        entries: [{ variant: 'total', labels: [taxYear.label], totals, otherYearsArrearsMinor }],
        createdOn,
      }),
      createBalanceTable(packetUnit, packet),
      ...listRecordElements(packetUnit, packet),
    ],
  };
}

function createDetailsTable({ unit, tenancies }: PacketUnit, range: DateRange): Table {
  const rows: Row[] = [];
  if (unit.addressLabel !== null) {
    rows.push({ cells: ['Address', unit.addressLabel], lastCellSpan: 2 });
  }
  if (tenancies.length === 0) rows.push({ cells: ['Tenant', 'None in this tax year'] });
  for (const tenancy of tenancies) {
    rows.push({ cells: ['Tenant', tenancy.tenantName, describeLease(tenancy)] });
    const missingHistory = describeMissingHistory(tenancy, range);
    if (missingHistory !== null) {
      rows.push({ variant: 'detail', cells: ['', missingHistory], lastCellSpan: 2 });
    }
  }
  return {
    type: 'table',
    columns: [
      { heading: '', type: 'label' },
      { heading: '', type: 'text' },
      { heading: '', type: 'amount' },
    ],
    rows,
  };
}

function describeLease({ leaseStart, leaseEnd }: Tenancy): string {
  return leaseEnd === null
    ? `Lease from ${formatDate(leaseStart)}`
    : `Lease ${formatDateRange({ start: leaseStart, end: leaseEnd })}`;
}

function createBalanceTable(
  { totals, openingBalanceMinor, closingBalanceMinor, notYetDueMinor }: PacketUnit,
  packet: Packet,
): Table {
  const { dueMinor, waivedMinor, collectedMinor } = totals;
  const amounts = [openingBalanceMinor, dueMinor, waivedMinor, collectedMinor, closingBalanceMinor];
  const rows: Row[] = [{ cells: [formatDateRange(packet.taxYear), ...amounts] }];
  if (isYearUnfinished(packet)) {
    rows.push({ variant: 'detail', cells: [NOT_YET_DUE_LABEL, '', '', '', '', notYetDueMinor] });
  }
  return {
    type: 'table',
    title: 'Balance',
    caption: NEGATIVE_BALANCE_NOTE,
    columns: [
      { heading: 'Dates', type: 'text' },
      ...createAmountColumns(
        'Balance at start',
        '+ Due',
        '− Waived',
        '− Collected',
        '= Balance at end',
      ),
    ],
    rows,
  };
}

/** An empty table is replaced by a sentence, so that the reader knows that nothing is missing. */
function listRecordElements(
  packetUnit: PacketUnit,
  { taxYear, createdOn }: Packet,
): ContentElement[] {
  const { totals, charges, payments, expenses, deposits } = packetUnit;
  return [
    charges.length > 0
      ? createLedgerTable(packetUnit, createdOn)
      : createNote('No charges are due in this tax year.'),
    payments.length > 0
      ? createPaymentTable(packetUnit)
      : createNote('No payments are recorded in this tax year.'),
    ...(expenses.length > 0
      ? [createExpenseTable(packetUnit), createCategoryTable(sumByCategory(expenses), totals)]
      : [createNote('No expenses are recorded in this tax year.')]),
    ...(deposits.length > 0 ? [createDepositTable(packetUnit, taxYear.end)] : []),
  ];
}
