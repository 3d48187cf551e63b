import { randomUUID } from 'node:crypto';

import { getTableName, is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { openNodeConnection } from '../../dev/node/sqlite-connection';
import { getDefaultSettings } from '../../src/ledger/settings/default-settings';
import { createBill } from '../../src/store/commands/expenses';
import { recordPayment } from '../../src/store/commands/payments';
import { createTenancy } from '../../src/store/commands/tenancies';
import { revertChanges } from '../../src/store/commands/undo';
import { createUnit } from '../../src/store/commands/units';
import { migrateStore } from '../../src/store/migrate';
import { listTenancyCharges } from '../../src/store/queries/charges';
import { findUnit } from '../../src/store/queries/units';
import { getYearReport } from '../../src/store/queries/year-report';
import { runCommand } from '../../src/store/run-command';
import { runQuery } from '../../src/store/run-query';
import * as schema from '../../src/store/schema';
import { createStore } from '../../src/store/store';
import { UK_REGION } from './regions';

export const UK_TAX_YEAR = { taxYearStartMonth: 4, taxYearStartDay: 6 };

/** A ledger on real in-memory SQLite, with a settable clock and defaults for each record. */
export async function createTestLedger({
  today = '2025-01-01',
  settings = {},
  connection = openNodeConnection(),
  createId = randomUUID,
} = {}) {
  let time = Date.parse(`${today}T12:00`);
  // Each reading advances the clock, so that records have distinct creation times.
  const getCurrentTime = () => new Date((time += 1));
  const store = createStore(connection, { getCurrentTime, createId });
  await migrateStore(store, { ...getDefaultSettings(UK_REGION), ...settings });

  let lastChanges = [];
  const query = (queryFunction, ...args) => runQuery(store, queryFunction, ...args);
  const run = (command, ...args) => {
    const { result, changes } = runCommand(store, command, ...args);
    lastChanges = changes;
    return result;
  };

  const addUnit = (fields = {}) =>
    run(createUnit, {
      name: 'Flat 1',
      addressLabel: null,
      currency: 'GBP',
      monthlyRentMinor: 1000_00,
      dueDay: 1,
      ...fields,
    });

  const addTenancy = ({ unitId = addUnit(), ...fields } = {}) =>
    run(createTenancy, unitId, {
      tenantName: 'Priya Shah',
      contactNote: null,
      leaseStart: '2025-01-01',
      rentMinor: query(findUnit, unitId).monthlyRentMinor,
      frequency: 'monthly',
      dueDay: null,
      rolling: false,
      firstChargeMinor: null,
      history: null,
      ...fields,
    });

  return {
    store,
    query,
    run,
    addUnit,
    addTenancy,
    /** Pays the amount due on the due date, unless `fields` say otherwise. */
    addPayment: (charge, fields = {}) =>
      run(recordPayment, charge.id, {
        amountMinor: charge.amountDueMinor,
        paidOn: charge.dueDate,
        method: 'bank_transfer',
        note: null,
        excess: 'credit',
        ...fields,
      }),
    addExpense: (fields) => run(createBill, createBillFields(fields)),
    undoLastCommand: () => run(revertChanges, lastChanges),
    setToday: (date) => {
      time = Date.parse(`${date}T12:00`);
    },
    listCharges: (tenancyId) => query(listTenancyCharges, tenancyId),
    /** The first currency's totals for one tax year. */
    getYearTotals: (startYear) => query(getYearReport, startYear).currencies[0].totals,
    dumpTables: () => dumpTables(store),
  };
}

export function createBillFields(fields) {
  return {
    date: '2025-01-15',
    category: 'repairs',
    amountMinor: 250_00,
    note: null,
    photoFileNames: [],
    ...fields,
  };
}

/** Every row in primary key order, without the change dates, which an Undo does not revert. */
export function dumpTables({ connection }) {
  const tableNames = Object.values(schema)
    .filter((value) => is(value, SQLiteTable) && value !== schema.changeDates)
    .map(getTableName);
  return Object.fromEntries(
    tableNames.map((name) => [name, connection.getAllSync(`SELECT * FROM ${name} ORDER BY 1`)]),
  );
}
