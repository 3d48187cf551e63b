import { formatChargeName, formatShortChargeName } from '../../ledger/charges/charge-name';
import {
  type AssessedCharge,
  type ChargeStatus,
  isOverdue,
  sumArrears,
} from '../../ledger/charges/charge-status';
import {
  isPayableNow,
  listMonthStatuses,
  MAX_EARLY_PAYMENT_DAYS,
  selectMonthCharge,
} from '../../ledger/charges/rent-day';
import {
  addDays,
  getLaterDate,
  getMonthRange,
  isInRange,
  type IsoDate,
} from '../../ledger/dates/dates';
import { getTaxYear, listTaxMonths } from '../../ledger/dates/tax-year';
import { groupBy } from '../../ledger/group-by';
import { type MinorUnits, type Money, sumByCurrency } from '../../ledger/money/money';
import type { Unit } from '../../ledger/records';
import { isScheduledRent } from '../../ledger/tenancies/lease';
import { describeOccupancy, isCurrentTenancy } from '../../ledger/tenancies/occupancy';
import type { QueryContext } from '../run-query';
import { listUnderpaidOrDueIn } from './charges';
import { listUnexpiredTenancies, type TenancySummary } from './tenancies';
import { createRentSummaryLookup } from './totals';
import { listUnits } from './units';

/** The charge that a row's "Mark … paid" button pays. */
export interface PayableCharge {
  id: string;
  name: string;
  shortName: string;
  balanceMinor: MinorUnits;
}

export interface DashboardRow {
  unit: Unit;
  occupancy: string;
  thisMonthCharge: AssessedCharge | null;
  payableCharge: PayableCharge | null;
  /** All-time, past tenants included. */
  arrearsMinor: MinorUnits;
  /** The remaining fields are for the selected tax year. */
  dueMinor: MinorUnits;
  collectedMinor: MinorUnits;
  monthStatuses: (ChargeStatus | null)[];
}

export interface Dashboard {
  /** All-time, one entry for each currency that has arrears. */
  arrears: Money[];
  overdueCount: number;
  /** Archived units included. */
  rows: DashboardRow[];
}

export function getDashboard(context: QueryContext, startYear: number): Dashboard {
  const { today, settings } = context;
  const taxYear = getTaxYear(startYear, settings);
  const months = listTaxMonths(taxYear);
  const thisMonth = getMonthRange(today);
  const maxDueDate = [taxYear.end, thisMonth.end, addDays(today, MAX_EARLY_PAYMENT_DAYS)].reduce(
    getLaterDate,
  );
  const charges = listUnderpaidOrDueIn(context, thisMonth, maxDueDate);

  const getCharges = indexByUnit(charges);
  const getMonthRent = indexByUnit(
    charges.filter((charge) => isScheduledRent(charge) && isInRange(charge.dueDate, thisMonth)),
  );
  const getTenancies = indexByUnit(listUnexpiredTenancies(context));
  const getRentSummary = createRentSummaryLookup(context, taxYear);

  const rows = listUnits(context).map((unit): DashboardRow => {
    const { dueMinor, collectedMinor, dueDates } = getRentSummary(unit.id);
    return {
      unit,
      occupancy: describeOccupancy(getTenancies(unit), today),
      thisMonthCharge: selectMonthCharge(getMonthRent(unit)),
      payableCharge: findPayableCharge(getCharges(unit), getTenancies(unit), today),
      arrearsMinor: sumArrears(getCharges(unit)),
      dueMinor,
      collectedMinor,
      monthStatuses: listMonthStatuses(months, dueDates, getCharges(unit)),
    };
  });

  const owedAmounts = rows
    .filter((row) => row.arrearsMinor > 0)
    .map((row) => ({ currency: row.unit.currency, amountMinor: row.arrearsMinor }));
  return {
    arrears: sumByCurrency(owedAmounts),
    overdueCount: charges.filter(isOverdue).length,
    rows,
  };
}

function findPayableCharge(
  charges: readonly AssessedCharge[],
  tenancies: readonly TenancySummary[],
  today: IsoDate,
): PayableCharge | null {
  const currentTenancies = tenancies.filter((tenancy) => isCurrentTenancy(tenancy, today));
  for (const charge of charges) {
    const frequency = currentTenancies.find(
      (tenancy) => tenancy.id === charge.tenancyId,
    )?.frequency;
    if (frequency !== undefined && isPayableNow(charge, frequency, today)) {
      return {
        id: charge.id,
        name: formatChargeName(charge, frequency),
        shortName: formatShortChargeName(charge, frequency),
        balanceMinor: charge.balanceMinor,
      };
    }
  }
  return null;
}

function indexByUnit<Item extends { unitId: string }>(
  items: readonly Item[],
): (unit: Unit) => Item[] {
  const itemsByUnit = groupBy(items, (item) => item.unitId);
  return (unit) => itemsByUnit.get(unit.id) ?? [];
}
