import { sumNotYetDue } from '../../ledger/charges/charge-status';
import { formatDate, formatDateRange } from '../../ledger/dates/date-format';
import type { DateRange, IsoDate } from '../../ledger/dates/dates';
import { negateAmount, sumAmounts } from '../../ledger/money/money';
import { type BalanceEntry, getRunningBalance } from '../../ledger/reports/running-balance';
import type { Lease } from '../../ledger/tenancies/lease';
import {
  createAmountColumns,
  createNote,
  type DocumentContent,
  type Row,
  type Table,
} from '../layout/content';
import {
  describeCurrency,
  describeMissingHistory,
  NEGATIVE_BALANCE_NOTE,
  NOT_YET_DUE_LABEL,
} from '../wording';
import { createTenancyDetails } from './tenancy-details';

export function createStatementContent(
  lease: Lease,
  range: DateRange,
  today: IsoDate,
): DocumentContent {
  const missingHistory = describeMissingHistory(lease.tenancy, range);
  const elements = [
    createTenancyDetails(lease),
    ...(missingHistory === null ? [] : [createNote(missingHistory)]),
    createBalanceTable(lease, range, today),
  ];
  return {
    title: 'Rent statement',
    subtitle: `${formatDateRange(range)} · Created ${formatDate(today)}`,
    sections: [{ elements }],
  };
}

function createBalanceTable(lease: Lease, range: DateRange, today: IsoDate): Table {
  const { openingMinor, entries, closingMinor } = getRunningBalance(lease, range);
  const chargedMinor = sumAmounts(
    entries.filter((entry) => entry.type !== 'receipt'),
    (entry) => entry.changeMinor,
  );
  const paidMinor = sumAmounts(
    entries.filter((entry) => entry.type === 'receipt'),
    (entry) => negateAmount(entry.changeMinor),
  );

  const rows: Row[] = [
    { cells: [formatDate(range.start), 'Balance at start', '', '', openingMinor] },
    ...entries.map(createEntryRow),
    {
      variant: 'total',
      cells: [formatDate(range.end), 'Balance at end', chargedMinor, paidMinor, closingMinor],
    },
  ];
  if (range.end > today) {
    const charges = lease.charges.filter((charge) => charge.dueDate <= range.end);
    rows.push({
      variant: 'detail',
      cells: ['', NOT_YET_DUE_LABEL, '', '', sumNotYetDue(charges, today)],
    });
  }
  return {
    type: 'table',
    title: 'Charges and payments',
    caption: `${describeCurrency(lease.unit.currency)} · ${NEGATIVE_BALANCE_NOTE}`,
    columns: [
      { heading: 'Date', type: 'date' },
      { heading: 'Description', type: 'text' },
      ...createAmountColumns('Charged', 'Paid', 'Balance'),
    ],
    rows,
  };
}

/** A waiver is a negative charge, and a refund a negative payment. */
function createEntryRow({ type, date, description, changeMinor, balanceMinor }: BalanceEntry): Row {
  const amounts = type === 'receipt' ? ['', negateAmount(changeMinor)] : [changeMinor, ''];
  return { cells: [formatDate(date), description, ...amounts, balanceMinor] };
}
