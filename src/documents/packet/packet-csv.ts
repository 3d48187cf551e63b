import Papa from 'papaparse';

import { compareDates, type IsoDate } from '../../ledger/dates/dates';
import { listGroups } from '../../ledger/group-by';
import { EXPENSE_CATEGORY_LABELS } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money/money';
import { formatPlainAmount } from '../../ledger/money/money-format';
import { getSignedAmount } from '../../ledger/payments/receipt';
import type { Packet, PacketPayment, PacketUnit } from '../../ledger/reports/packet';
import type { Region } from '../../ledger/settings/region';
import { describePaymentMethod } from '../wording';

const FIELDS = [
  'Date',
  'Unit',
  'Tenant',
  'Type',
  'Category',
  'Amount',
  'Currency',
  'Method',
  'Note',
] as const;
type CsvRow = Record<(typeof FIELDS)[number], string | null> & { Date: IsoDate };

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** A cell that a spreadsheet would evaluate. A negative amount is exempt, so it stays a number. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d\d$)(?:[\t\r\n]|\s*[=+\-@＝＋－＠])/;

/** One row for each payment, refund and expense of the year, oldest first. */
export function renderPacketCsv(packet: Packet, region: Region): string {
  const rows = packet.units
    .flatMap((unit) => [...listPaymentRows(unit, region), ...listExpenseRows(unit, region)])
    .sort((first, second) => compareDates(first.Date, second.Date))
    .map((row) => FIELDS.map((field) => row[field]));
  const csv = Papa.unparse([FIELDS, ...rows], {
    // Excel splits on semicolons wherever the comma is the decimal separator.
    delimiter: region.decimalSeparator === ',' ? ';' : ',',
    escapeFormulae: FORMULA_PATTERN,
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** A receipt that was spread over several charges is one row for each category that it paid. */
function listPaymentRows({ unit, payments }: PacketUnit, region: Region): CsvRow[] {
  const groups = listGroups(payments, (payment) => `${payment.receiptId} ${getCategory(payment)}`);
  return groups.map((parts) => {
    const [payment] = parts;
    return {
      Date: payment.paidOn,
      Unit: unit.name,
      Tenant: payment.tenancy.tenantName,
      Type: payment.kind === 'refund' ? 'Refund' : 'Payment',
      Category: getCategory(payment),
      Amount: formatPlainAmount(sumAmounts(parts, getSignedAmount), region),
      Currency: unit.currency,
      Method: describePaymentMethod(payment),
      Note: payment.note,
    };
  });
}

function listExpenseRows({ unit, expenses }: PacketUnit, region: Region): CsvRow[] {
  return expenses.map((expense) => ({
    Date: expense.date,
    Unit: unit.name,
    Tenant: null,
    Type: 'Expense',
    Category: EXPENSE_CATEGORY_LABELS[expense.category],
    Amount: formatPlainAmount(expense.amountMinor, region),
    Currency: unit.currency,
    Method: null,
    Note: expense.note,
  }));
}

function getCategory({ charge }: PacketPayment): string {
  return charge.label === null ? 'Rent' : `Not rent: ${charge.label}`;
}
