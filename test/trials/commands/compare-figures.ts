import assert from 'node:assert/strict';

import { getRunningBalance } from '../../../src/ledger/reports/running-balance';
import { getDashboard } from '../../../src/store/queries/dashboard';
import { getPacket } from '../../../src/store/queries/packet';
import { listRenewals } from '../../../src/store/queries/renewals';
import { getLease } from '../../../src/store/queries/tenancies';
import { findUnitDetail } from '../../../src/store/queries/unit-detail';
import { getYearReport } from '../../../src/store/queries/year-report';
import { addDays, addMonths } from '../model/calendar';
import {
  getBalanceOn,
  getStatus,
  getTaxYearRange,
  getTotals,
  listReportedUnits,
  listUnitCharges,
} from '../model/figures';
import { isRenewalDue } from '../model/schedule';
import { ALL_TIME, findById, getBalance, listCharges } from '../model/state';

const listIds = (records) => records.map(({ id }) => id).sort();
const groupByCurrency = (units) => [...Map.groupBy(units, (unit) => unit.currency)];

export function assertSameDashboard(context, model, startYear) {
  const { arrears, overdueCount, rows } = getDashboard(context, startYear);
  const expectedArrears = groupByCurrency(model.units)
    .map(([currency, units]) => [currency, getTotals(model, units, ALL_TIME).arrearsMinor])
    .filter(([, amountMinor]) => amountMinor > 0);
  assert.deepEqual(
    arrears.map(({ currency, amountMinor }) => [currency, amountMinor]).sort(),
    expectedArrears.sort(),
  );
  assert.deepEqual(
    overdueCount,
    listCharges(model).filter((charge) => getStatus(model, charge) === 'overdue').length,
  );

  for (const unit of model.units) {
    const row = rows.find((candidate) => candidate.unit.id === unit.id);
    const totals = getTotals(model, [unit], getTaxYearRange(model, startYear));
    assert.deepEqual(row.dueMinor, totals.dueMinor);
    assert.deepEqual(row.collectedMinor, totals.collectedMinor);
    assert.deepEqual(row.arrearsMinor, getTotals(model, [unit], ALL_TIME).arrearsMinor);
  }
  assert.deepEqual(
    listIds(listRenewals(context).map(({ tenancy }) => tenancy)),
    listIds(model.tenancies.filter((tenancy) => isRenewalDue(tenancy, model.today))),
  );
}

export function assertSameYearReport(context, model, startYear) {
  const range = getTaxYearRange(model, startYear);
  const reportedUnits = listReportedUnits(model, range);
  const { units, currencies } = getYearReport(context, startYear);
  assert.deepEqual(
    Object.fromEntries(units.map(({ unit, totals }) => [unit.id, totals])),
    Object.fromEntries(reportedUnits.map((unit) => [unit.id, getTotals(model, [unit], range)])),
  );
  assert.deepEqual(
    Object.fromEntries(currencies.map(({ currency, totals }) => [currency, totals])),
    Object.fromEntries(
      groupByCurrency(reportedUnits).map(([currency, group]) => [
        currency,
        getTotals(model, group, range),
      ]),
    ),
  );
}

export function assertSameUnitDetail(context, model, startYear, unit) {
  const { totals, otherYearsArrearsMinor, ledger } = findUnitDetail(context, unit.id, startYear);
  assert.deepEqual(totals, getTotals(model, [unit], getTaxYearRange(model, startYear)));
  assert.deepEqual(
    totals.arrearsMinor + otherYearsArrearsMinor,
    getTotals(model, [unit], ALL_TIME).arrearsMinor,
  );
  assert.deepEqual(
    [...ledger.later, ...ledger.visible]
      .map((row) => `${row.id} ${row.status} ${row.balanceMinor}`)
      .sort(),
    listUnitCharges(model, unit)
      .map((charge) => `${charge.id} ${getStatus(model, charge)} ${getBalance(charge)}`)
      .sort(),
  );
}

export function assertSameRunningBalance(context, model, startYear, { id, charges }) {
  const range = getTaxYearRange(model, startYear);
  const { openingMinor, closingMinor } = getRunningBalance(getLease(context, id), range);
  assert.deepEqual(openingMinor, getBalanceOn(charges, addDays(range.start, -1)));
  assert.deepEqual(closingMinor, getBalanceOn(charges, range.end));
}

export function assertSamePacket(context, model, startYear) {
  const { start, end } = getTaxYearRange(model, startYear);
  const packet = getPacket(context, startYear);
  for (const { unit, openingBalanceMinor, closingBalanceMinor } of packet.units) {
    const charges = listUnitCharges(model, findById(model.units, unit.id));
    assert.deepEqual(openingBalanceMinor, getBalanceOn(charges, addDays(start, -1)));
    assert.deepEqual(closingBalanceMinor, getBalanceOn(charges, end));
  }
  const quarterRanges = [0, 3, 6, 9].map((monthCount) => ({
    start: addMonths(start, monthCount),
    end: addDays(addMonths(start, monthCount + 3), -1),
  }));
  for (const { currency, quarters } of packet.currencies) {
    const units = model.units.filter((unit) => unit.currency === currency);
    assert.deepEqual(
      quarters,
      quarterRanges.map((range) => ({ ...range, ...getTotals(model, units, range) })),
    );
  }
}
