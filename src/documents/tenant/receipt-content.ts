import { formatChargeName } from '../../ledger/charges/charge-name';
import { formatDate } from '../../ledger/dates/date-format';
import type { IsoDate } from '../../ledger/dates/dates';
import { groupBy } from '../../ledger/group-by';
import { sumAmounts } from '../../ledger/money/money';
import { formatAmount } from '../../ledger/money/money-format';
import { getSignedAmount, type Receipt } from '../../ledger/payments/receipt';
import type { Region } from '../../ledger/settings/region';
import type { Lease } from '../../ledger/tenancies/lease';
import { createAmountColumns, type DocumentContent, type Row, type Table } from '../layout/content';
import { describeCurrency, describePaymentMethod } from '../wording';
import { createTenancyDetails } from './tenancy-details';

/** The payment's note is omitted: it is the landlord's own. */
export function createReceiptContent(
  lease: Lease,
  receipt: Receipt,
  today: IsoDate,
  region: Region,
): DocumentContent {
  const isRefund = receipt.kind === 'refund';
  const amount = `${formatAmount(receipt.amountMinor, region)} ${lease.unit.currency}`;
  const details = createTenancyDetails(lease, [
    ['Method', describePaymentMethod(receipt)],
    ['Issued', formatDate(today)],
  ]);
  return {
    title: isRefund ? 'Refund receipt' : 'Payment receipt',
    subtitle: `${amount} ${isRefund ? 'refunded' : 'received'} on ${formatDate(receipt.paidOn)}`,
    sections: [{ elements: [details, createPartsTable(lease, receipt, today)] }],
  };
}

function createPartsTable(
  { unit, tenancy, charges }: Lease,
  receipt: Receipt,
  today: IsoDate,
): Table {
  const partsByCharge = groupBy(receipt.parts, (part) => part.chargeId);
  const rows = charges.flatMap((charge): Row[] => {
    const parts = partsByCharge.get(charge.id);
    if (parts === undefined) return [];
    const name = formatChargeName(charge, tenancy.frequency);
    const amounts = [
      charge.amountDueMinor,
      sumAmounts(parts, getSignedAmount),
      charge.balanceMinor,
    ];
    return [{ cells: [name, formatDate(charge.dueDate), ...amounts] }];
  });
  return {
    type: 'table',
    title: 'What it was for',
    caption: `${describeCurrency(unit.currency)} · Left to pay as of ${formatDate(today)}`,
    columns: [
      { heading: 'Charge', type: 'text' },
      { heading: 'Due date', type: 'date' },
      ...createAmountColumns('Due', 'This receipt', 'Left to pay'),
    ],
    rows: [...rows, { variant: 'total', cells: ['Total', '', '', getSignedAmount(receipt)] }],
  };
}
