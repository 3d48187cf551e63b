import { groupBy, listGroups } from '../../ledger/group-by';
import { sumAmounts } from '../../ledger/money/money';
import { getSignedAmount } from '../../ledger/payments/receipt';
import type { Payment } from '../../ledger/records';
import type { RecordLists } from '../../ledger/storage/snapshot';
import { type Fault, findDuplicates, hasEqualFields, indexField } from './fault';

type GetTenancyId = (payment: Payment) => string | undefined;

export function* findPaymentFaults(lists: RecordLists): Generator<Fault> {
  const tenancyIdsByCharge = indexField(lists.charges, 'tenancyId');
  const getTenancyId: GetTenancyId = (payment) => tenancyIdsByCharge.get(payment.chargeId);
  yield* findReceiptFaults(lists.payments, getTenancyId);
  yield* findUncoveredRefunds(lists.payments);
  yield* findDepositFaults(lists);
  yield* findSettlementFaults(lists, getTenancyId);
}

function* findReceiptFaults(
  payments: readonly Payment[],
  getTenancyId: GetTenancyId,
): Generator<Fault> {
  for (const payment of payments) {
    if (payment.bounced && payment.kind !== 'payment') {
      yield ['payments', payment, "a refund or a payment from a deposit can't bounce"];
    }
  }
  for (const [part, firstPart] of findDuplicates(payments, (payment) => payment.receiptId)) {
    if (getTenancyId(part) !== getTenancyId(firstPart)) {
      yield ['payments', part, 'it is spread over the charges of different tenancies'];
    }
    if (!hasEqualFields(part, firstPart, ['kind', 'paidOn', 'method', 'note', 'bounced'])) {
      yield ['payments', part, "it doesn't agree with the other parts of the same payment"];
    }
  }
}

function* findUncoveredRefunds(payments: readonly Payment[]): Generator<Fault> {
  for (const chargePayments of listGroups(payments, (payment) => payment.chargeId)) {
    const refund = chargePayments.findLast((payment) => payment.kind === 'refund');
    if (refund !== undefined && sumAmounts(chargePayments, getSignedAmount) < 0) {
      yield ['payments', refund, 'it refunds more than was paid on its charge'];
    }
  }
}

function* findDepositFaults({ deposits }: RecordLists): Generator<Fault> {
  for (const [deposit] of findDuplicates(deposits, ({ tenancyId }) => tenancyId)) {
    yield ['deposits', deposit, 'its tenancy already has a deposit'];
  }
  for (const deposit of deposits) {
    if (deposit.settledOn !== null && deposit.settledOn < deposit.receivedOn) {
      yield ['deposits', deposit, 'it was settled before it was received'];
    }
  }
}

function* findSettlementFaults(
  { deposits, payments }: RecordLists,
  getTenancyId: GetTenancyId,
): Generator<Fault> {
  const depositsByTenancy = groupBy(deposits, ({ tenancyId }): string | undefined => tenancyId);
  const depositPayments = payments.filter((payment) => payment.kind === 'deposit');

  for (const [tenancyId, parts] of groupBy(depositPayments, getTenancyId)) {
    const [firstPart] = parts;
    const deposit = depositsByTenancy.get(tenancyId)?.[0];
    if (deposit?.settledOn !== firstPart.paidOn) {
      yield ['payments', firstPart, 'it was paid from a deposit, but none was settled that day'];
    } else if (parts.some((part) => part.receiptId !== firstPart.receiptId)) {
      yield ['deposits', deposit, 'it was settled more than once'];
    } else if (sumAmounts(parts, (part) => part.amountMinor) > deposit.amountMinor) {
      yield ['deposits', deposit, 'more than its amount was applied to charges'];
    }
  }
}
