import { and, eq, sql } from 'drizzle-orm';

import { sumNotYetDue } from '../../ledger/charges/charge-status';
import { addDays, ALL_DATES, type DateRange } from '../../ledger/dates/dates';
import type { TaxYear } from '../../ledger/dates/tax-year';
import { addAmounts } from '../../ledger/money/money';
import { isDepositHeld } from '../../ledger/payments/deposit';
import type { Tenancy } from '../../ledger/records';
import type { Packet, PacketUnit } from '../../ledger/reports/packet';
import { getBalanceChange, ZERO_TOTALS } from '../../ledger/reports/totals';
import { doLeasesOverlap } from '../../ledger/tenancies/occupancy';
import type { QueryContext } from '../run-query';
import { charges, payments, tenancies } from '../schema';
import { prepareOnce } from '../store';
import { listUnitChargesDueIn } from './charges';
import { listUnitExpenses } from './expenses';
import { isWithinRange, PAYMENT_ORDER } from './sql-fragments';
import { findDeposit, listUnitTenancies } from './tenancies';
import { getTotalsByUnit } from './totals';
import { getYearSummary } from './year-summary';

type UnitRecords = Pick<PacketUnit, 'tenancies' | 'charges' | 'payments' | 'expenses' | 'deposits'>;

const selectUnitPayments = prepareOnce(({ db }) =>
  db
    .select({ payment: payments, charge: charges, tenancy: tenancies })
    .from(payments)
    .innerJoin(charges, eq(charges.id, payments.chargeId))
    .innerJoin(tenancies, eq(tenancies.id, charges.tenancyId))
    .where(
      and(
        eq(charges.unitId, sql.placeholder('unitId')),
        isWithinRange(payments.paidOn),
        eq(payments.bounced, false),
      ),
    )
    .orderBy(...PAYMENT_ORDER)
    .prepare(),
);

/** Everything that the PDF and the CSV of one tax year contain. Rows are read unit by unit. */
export function getPacket(context: QueryContext, startYear: number): Packet {
  const { today } = context;
  const summary = getYearSummary(context, startYear);
  const { start, end } = summary.taxYear;
  const earlierByUnit = getTotalsByUnit(context, { ...ALL_DATES, end: addDays(start, -1) });
  const laterByUnit = getTotalsByUnit(context, { ...ALL_DATES, start: addDays(end, 1) });

  const units = summary.units.map(({ unit, totals }): PacketUnit => {
    const earlierTotals = earlierByUnit.get(unit.id) ?? ZERO_TOTALS;
    const laterTotals = laterByUnit.get(unit.id) ?? ZERO_TOTALS;
    const openingBalanceMinor = getBalanceChange(earlierTotals);
    const upcomingCharges = listUnitChargesDueIn(context, unit.id, { start: today, end });
    return {
      unit,
      totals,
      ...getUnitRecords(context, unit.id, summary.taxYear),
      openingBalanceMinor,
      closingBalanceMinor: addAmounts(openingBalanceMinor, getBalanceChange(totals)),
      notYetDueMinor: sumNotYetDue(upcomingCharges, today),
      otherYearsArrearsMinor: addAmounts(earlierTotals.arrearsMinor, laterTotals.arrearsMinor),
    };
  });
  return { ...summary, createdOn: today, units };
}

function getUnitRecords(context: QueryContext, unitId: string, taxYear: TaxYear): UnitRecords {
  const { start, end, startYear } = taxYear;
  const unitTenancies = listUnitTenancies(context, unitId);
  const yearCharges = listUnitChargesDueIn(context, unitId, taxYear);
  const yearPayments = selectUnitPayments(context.store)
    .all({ unitId, start, end })
    .map(({ payment, charge, tenancy }) => ({ ...payment, charge, tenancy }));
  const tenancyIdsWithRecords = new Set([
    ...yearCharges.map((charge) => charge.tenancyId),
    ...yearPayments.map((payment) => payment.tenancy.id),
  ]);

  return {
    tenancies: unitTenancies.filter(
      (tenancy) =>
        tenancyIdsWithRecords.has(tenancy.id) ||
        doLeasesOverlap(tenancy, { leaseStart: start, leaseEnd: end }),
    ),
    charges: yearCharges,
    payments: yearPayments,
    expenses: listUnitExpenses(context, unitId, startYear).reverse(),
    deposits: listHeldDeposits(context, unitTenancies, taxYear),
  };
}

function listHeldDeposits(
  context: QueryContext,
  unitTenancies: readonly Tenancy[],
  { end }: DateRange,
): PacketUnit['deposits'] {
  return unitTenancies.flatMap(({ id, tenantName }) => {
    const deposit = findDeposit(context, id);
    return deposit !== undefined && isDepositHeld(deposit, end) ? [{ ...deposit, tenantName }] : [];
  });
}
