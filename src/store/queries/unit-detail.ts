import { formatChargeName } from '../../ledger/charges/charge-name';
import { sumArrears } from '../../ledger/charges/charge-status';
import type { SummarizedCharge } from '../../ledger/charges/charge-summary';
import { type FoldedLedger, foldLaterCharges } from '../../ledger/charges/fold-charges';
import { getTaxYear } from '../../ledger/dates/tax-year';
import { groupBy } from '../../ledger/group-by';
import { type MinorUnits, subtractAmounts } from '../../ledger/money/money';
import { getSignedAmount } from '../../ledger/payments/receipt';
import type { Tenancy, Unit } from '../../ledger/records';
import { type Totals, ZERO_TOTALS } from '../../ledger/reports/totals';
import { isAfterLeaseEnd } from '../../ledger/tenancies/lease';
import { describeOccupancy, listOccupants } from '../../ledger/tenancies/occupancy';
import { getCurrentRent } from '../../ledger/tenancies/regular-rent';
import type { QueryContext } from '../run-query';
import { listUnitCharges } from './charges';
import { listUnitPayments } from './payments';
import { listUnitTenancies } from './tenancies';
import { getTotalsByUnit } from './totals';
import { findUnit } from './units';

export interface LedgerRow extends SummarizedCharge {
  name: string;
  tenantName: string;
}

export interface UnitTenancy extends Tenancy {
  /** Differs from `rentMinor` while a rent change is still to come. */
  currentRentMinor: MinorUnits;
}

export interface UnitDetail {
  unit: Unit;
  occupancy: string;
  /** Ordered by lease start. */
  tenancies: UnitTenancy[];
  /** The tenancies that `occupancy` names. */
  occupants: UnitTenancy[];
  totals: Totals;
  /** Arrears on charges due outside the selected tax year. */
  otherYearsArrearsMinor: MinorUnits;
  /** The charges of every year. */
  ledger: FoldedLedger<LedgerRow>;
}

export function findUnitDetail(
  context: QueryContext,
  unitId: string,
  startYear: number,
): UnitDetail | undefined {
  const unit = findUnit(context, unitId);
  if (unit === undefined) return undefined;

  const tenancies = listUnitTenancies(context, unitId);
  const rows = listLedgerRows(context, unitId, tenancies);
  const totals =
    getTotalsByUnit(context, getTaxYear(startYear, context.settings)).get(unitId) ?? ZERO_TOTALS;
  const unitTenancies = tenancies.map((tenancy) => {
    const charges = rows.filter((row) => row.tenancyId === tenancy.id);
    return { ...tenancy, currentRentMinor: getCurrentRent({ tenancy, charges }, context.today) };
  });

  return {
    unit,
    occupancy: describeOccupancy(tenancies, context.today),
    tenancies: unitTenancies,
    occupants: listOccupants(unitTenancies, context.today),
    totals,
    otherYearsArrearsMinor: subtractAmounts(sumArrears(rows), totals.arrearsMinor),
    ledger: foldLaterCharges(rows, context.today),
  };
}

function listLedgerRows(
  context: QueryContext,
  unitId: string,
  tenancies: readonly Tenancy[],
): LedgerRow[] {
  const tenanciesById = new Map(tenancies.map((tenancy) => [tenancy.id, tenancy]));
  const paymentsByCharge = groupBy(
    listUnitPayments(context, unitId).filter((payment) => getSignedAmount(payment) > 0),
    (payment) => payment.chargeId,
  );

  return listUnitCharges(context, unitId).map((charge) => {
    const tenancy = tenanciesById.get(charge.tenancyId);
    if (tenancy === undefined) {
      throw new Error(`Tenancy "${charge.tenancyId}" is not in unit "${unitId}"`);
    }
    return {
      ...charge,
      name: formatChargeName(charge, tenancy.frequency),
      tenantName: tenancy.tenantName,
      isFlagged: isAfterLeaseEnd(charge, tenancy),
      lastPayment: paymentsByCharge.get(charge.id)?.at(-1),
    };
  });
}
