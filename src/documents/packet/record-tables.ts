import { formatChargeName } from '../../ledger/charges/charge-name';
import {
  type AssessedCharge,
  formatChargeStatus,
  getCredit,
  getWaivedAmount,
} from '../../ledger/charges/charge-status';
import { formatDate } from '../../ledger/dates/date-format';
import type { IsoDate } from '../../ledger/dates/dates';
import { groupBy, listGroups, type NonEmptyArray } from '../../ledger/group-by';
import { EXPENSE_CATEGORY_LABELS } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money/money';
import { getSignedAmount } from '../../ledger/payments/receipt';
import type { Tenancy } from '../../ledger/records';
import type { PacketPayment, PacketUnit } from '../../ledger/reports/packet';
import { isAfterLeaseEnd } from '../../ledger/tenancies/lease';
import {
  type Cell,
  type Column,
  createAmountColumns,
  type Row,
  type Table,
} from '../layout/content';
import { describePaymentMethod } from '../wording';

const LEDGER_COLUMNS: Column[] = [
  { heading: 'Period', type: 'text' },
  { heading: 'Due date', type: 'date' },
  ...createAmountColumns('Due', 'Paid', 'Balance'),
  { heading: 'Status', type: 'status' },
];

export function createLedgerTable(
  { tenancies, charges, totals }: PacketUnit,
  createdOn: IsoDate,
): Table {
  const chargesByTenancy = groupBy(charges, (charge) => charge.tenancyId);
  const rows = tenancies.flatMap((tenancy): Row[] => {
    const tenancyCharges = chargesByTenancy.get(tenancy.id);
    if (tenancyCharges === undefined) return [];
    const chargeRows = tenancyCharges.flatMap((charge) => listChargeRows(charge, tenancy));
    if (tenancies.length === 1) return chargeRows;
    return [
      { variant: 'group', cells: [tenancy.tenantName], lastCellSpan: LEDGER_COLUMNS.length },
      ...chargeRows,
    ];
  });
  const paidMinor = sumAmounts(charges, (charge) => charge.paidMinor);
  const balanceMinor = sumAmounts(charges, (charge) => charge.balanceMinor);

  return {
    type: 'table',
    title: 'Rent ledger',
    caption: `As of ${formatDate(createdOn)} · Paid includes payments dated in other tax years`,
    columns: LEDGER_COLUMNS,
    rows: [
      ...rows,
      { variant: 'total', cells: ['Total', '', totals.dueMinor, paidMinor, balanceMinor] },
    ],
  };
}

export function createPaymentTable({ payments, totals }: PacketUnit): Table {
  const receipts = listGroups(payments, (payment) => payment.receiptId);
  return {
    type: 'table',
    title: 'Payments',
    columns: [
      { heading: 'Date', type: 'date' },
      { heading: 'Tenant', type: 'text' },
      { heading: 'For', type: 'text' },
      { heading: 'Method', type: 'label' },
      ...createAmountColumns('Amount'),
    ],
    rows: [
      ...receipts.flatMap(listReceiptRows),
      { variant: 'total', cells: ['Collected', '', '', '', totals.collectedMinor] },
    ],
  };
}

export function createExpenseTable({ expenses, totals }: PacketUnit): Table {
  return {
    type: 'table',
    title: 'Expenses',
    columns: [
      { heading: 'Date', type: 'date' },
      { heading: 'Category', type: 'label' },
      { heading: 'Note', type: 'text' },
      ...createAmountColumns('Amount'),
    ],
    rows: [
      ...expenses.map(({ date, category, note, amountMinor }) => ({
        cells: [formatDate(date), EXPENSE_CATEGORY_LABELS[category], note ?? '', amountMinor],
      })),
      { variant: 'total', cells: ['Total', '', '', totals.expensesMinor] },
    ],
  };
}

export function createDepositTable({ deposits }: PacketUnit, yearEnd: IsoDate): Table {
  return {
    type: 'table',
    title: `Deposits held at ${formatDate(yearEnd)}`,
    caption: 'Not counted in any total',
    columns: [
      { heading: 'Received', type: 'date' },
      { heading: 'Tenant', type: 'text' },
      { heading: 'Where held', type: 'text' },
      ...createAmountColumns('Amount'),
    ],
    rows: deposits.map(({ receivedOn, tenantName, heldAt, amountMinor }) => ({
      cells: [formatDate(receivedOn), tenantName, heldAt ?? '', amountMinor],
    })),
  };
}

/** The detail rows explain every charge whose balance is not simply due minus paid. */
function listChargeRows(charge: AssessedCharge, tenancy: Tenancy): Row[] {
  const details: Cell[][] = [];
  if (getWaivedAmount(charge) > 0) details.push(['of which waived', '', getWaivedAmount(charge)]);
  if (getCredit(charge) > 0) details.push(['of which credit', '', '', getCredit(charge)]);
  if (isAfterLeaseEnd(charge, tenancy)) details.push(['after the tenancy ended']);

  return [
    {
      cells: [
        formatChargeName(charge, tenancy.frequency),
        formatDate(charge.dueDate),
        charge.amountDueMinor,
        charge.paidMinor,
        charge.balanceMinor,
        formatChargeStatus(charge),
      ],
    },
    ...details.map((cells): Row => ({ variant: 'detail', cells })),
  ];
}

function listReceiptRows(parts: NonEmptyArray<PacketPayment>): Row[] {
  const [payment] = parts;
  const { tenancy, note } = payment;
  const chargeNames = parts.map(({ charge }) => formatChargeName(charge, tenancy.frequency));
  const row: Row = {
    cells: [
      formatDate(payment.paidOn),
      tenancy.tenantName,
      `${payment.kind === 'refund' ? 'Refund: ' : ''}${chargeNames.join(', ')}`,
      describePaymentMethod(payment),
      sumAmounts(parts, getSignedAmount),
    ],
  };
  return note === null ? [row] : [row, { variant: 'detail', cells: ['', note], lastCellSpan: 3 }];
}
