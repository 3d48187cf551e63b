import { between, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { MinorUnits } from '../../ledger/money/money';
import { charges, payments, units } from '../schema';

/** Units are listed in the order they were added. */
export const UNIT_ORDER = [units.createdAt, units.name, units.id];

/** Oldest first; a receipt's parts by their charges' due dates. Requires a join with `charges`. */
export const PAYMENT_ORDER = [payments.paidOn, payments.createdAt, charges.dueDate, payments.id];

/** The SQL form of `getSignedAmount`. */
export const signedPaymentAmount = sql`case when ${payments.bounced} then 0 when ${payments.kind} = 'refund' then -${payments.amountMinor} else ${payments.amountMinor} end`;

/** The paid sum of the enclosing query's charge. */
export const chargePaidSum = sql<MinorUnits>`(select ${sumOrZero(signedPaymentAmount)} from ${payments} where ${eq(payments.chargeId, charges.id)})`;

export function sumOrZero(amount: SQLWrapper): SQL<MinorUnits> {
  return sql`coalesce(sum(${amount}), 0)`;
}

/** Takes the `start` and `end` of a `DateRange` as placeholders. */
export function isWithinRange(date: SQLWrapper): SQL {
  return between(date, sql.placeholder('start'), sql.placeholder('end'));
}
