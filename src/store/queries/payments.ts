import { and, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';

import {
  DEFAULT_PAYMENT_METHOD,
  groupIntoReceipts,
  type Receipt,
} from '../../ledger/payments/receipt';
import type { Payment, PaymentMethod } from '../../ledger/records';
import { prepareSelect } from '../prepare-select';
import type { QueryContext } from '../run-query';
import { charges, payments } from '../schema';
import { prepareOnce, type Store } from '../store';
import { PAYMENT_ORDER } from './sql-fragments';

type PaymentQuery = (store: Store, parameters: Record<string, string>) => Payment[];

const selectByTenancy = createPaymentQuery(eq(charges.tenancyId, sql.placeholder('tenancyId')));
const selectByUnit = createPaymentQuery(eq(charges.unitId, sql.placeholder('unitId')));
const selectByCharge = createPaymentQuery(eq(payments.chargeId, sql.placeholder('chargeId')));
const selectByReceipt = createPaymentQuery(eq(payments.receiptId, sql.placeholder('receiptId')));

const selectLastMethod = prepareOnce(({ db }) =>
  db
    .select({ method: payments.method })
    .from(payments)
    .innerJoin(charges, eq(charges.id, payments.chargeId))
    .where(and(eq(charges.tenancyId, sql.placeholder('tenancyId')), eq(payments.kind, 'payment')))
    .orderBy(desc(payments.paidOn), desc(payments.createdAt))
    .limit(1)
    .prepare(),
);

export function listTenancyPayments({ store }: QueryContext, tenancyId: string): Payment[] {
  return selectByTenancy(store, { tenancyId });
}

export function listUnitPayments({ store }: QueryContext, unitId: string): Payment[] {
  return selectByUnit(store, { unitId });
}

export function listChargePayments({ store }: QueryContext, chargeId: string): Payment[] {
  return selectByCharge(store, { chargeId });
}

export function findReceipt({ store }: QueryContext, receiptId: string): Receipt | undefined {
  return groupIntoReceipts(selectByReceipt(store, { receiptId }))[0];
}

export function getReceipt(context: QueryContext, receiptId: string): Receipt {
  const receipt = findReceipt(context, receiptId);
  if (receipt === undefined) throw new Error(`No payments with receiptId "${receiptId}"`);
  return receipt;
}

export function getLastPaymentMethod({ store }: QueryContext, tenancyId: string): PaymentMethod {
  return selectLastMethod(store).get({ tenancyId })?.method ?? DEFAULT_PAYMENT_METHOD;
}

/** The payments that match `condition`, oldest first. */
function createPaymentQuery(condition: SQL): PaymentQuery {
  return prepareSelect(getTableColumns(payments), (select) =>
    select
      .from(payments)
      .innerJoin(charges, eq(charges.id, payments.chargeId))
      .where(condition)
      .orderBy(...PAYMENT_ORDER),
  );
}
