import { formatChargeName, formatShortChargeName } from '../../ledger/charge-name';
import {
  type AssessedCharge,
  type ChargeStatus,
  isOverdue,
  sumArrears,
} from '../../ledger/charge-status';
import { addDays, ALL_DATES, getLaterDate, getMonthRange, type IsoDate } from '../../ledger/dates';
import { groupBy } from '../../ledger/group-by';
import { isScheduledRent } from '../../ledger/lease';
import { type MinorUnits, type Money, sumByCurrency } from '../../ledger/money';
import { describeOccupancy, isCurrentTenancy } from '../../ledger/occupancy';
import type { Tenancy, Unit } from '../../ledger/records';
import {
  isPayableNow,
  listMonthStatuses,
  MAX_EARLY_PAYMENT_DAYS,
  selectMonthCharge,
} from '../../ledger/rent-day';
import { getTaxYear, listTaxMonths } from '../../ledger/tax-year';
import { ZERO_TOTALS } from '../../ledger/totals';
import type { QueryContext } from '../run-query';
import { getDueDatesByUnit, listChargesDueIn, listUnderpaidCharges } from './charges';
import { listUnexpiredTenancies } from './tenancies';
import { getRentTotalsByUnit } from './totals';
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
  const underpaid = listUnderpaidCharges(context, {
    start: ALL_DATES.start,
    end: getLaterDate(taxYear.end, addDays(today, MAX_EARLY_PAYMENT_DAYS)),
  });

  const totalsByUnit = getRentTotalsByUnit(context, taxYear);
  const dueDatesByUnit = getDueDatesByUnit(context, taxYear);
  const getTenancies = indexByUnit(listUnexpiredTenancies(context));
  const getUnderpaid = indexByUnit(underpaid);
  const getMonthRent = indexByUnit(
    listChargesDueIn(context, getMonthRange(today)).filter(isScheduledRent),
  );

  const rows = listUnits(context).map((unit): DashboardRow => {
    const { dueMinor, collectedMinor } = totalsByUnit.get(unit.id) ?? ZERO_TOTALS;
    return {
      unit,
      occupancy: describeOccupancy(getTenancies(unit), today),
      thisMonthCharge: selectMonthCharge(getMonthRent(unit)),
      payableCharge: findPayableCharge(getUnderpaid(unit), getTenancies(unit), today),
      arrearsMinor: sumArrears(getUnderpaid(unit)),
      dueMinor,
      collectedMinor,
      monthStatuses: listMonthStatuses(
        months,
        dueDatesByUnit.get(unit.id) ?? [],
        getUnderpaid(unit),
      ),
    };
  });

  const owedAmounts = rows
    .filter((row) => row.arrearsMinor > 0)
    .map((row) => ({ currency: row.unit.currency, amountMinor: row.arrearsMinor }));
  return {
    arrears: sumByCurrency(owedAmounts),
    overdueCount: underpaid.filter(isOverdue).length,
    rows,
  };
}

function findPayableCharge(
  charges: readonly AssessedCharge[],
  tenancies: readonly Tenancy[],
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
