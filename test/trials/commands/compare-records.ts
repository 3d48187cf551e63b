import assert from 'node:assert/strict';

import { listCharges, listDeposits, listReceipts } from '../model/state';

const describeParts = (parts, getOwnerId) =>
  parts.map((part) => `${getOwnerId(part)}:${part.amountMinor}`).sort();

const SHARE_LINKS = {
  getModelLinks: ({ shares }) => describeParts(shares, ({ unit }) => unit.id),
  getStoredLinks: ({ parts }) => describeParts(parts, ({ unitId }) => unitId),
};
const TENANCY_LINK = {
  getModelLinks: ({ tenancy }) => [tenancy.id],
  getStoredLinks: ({ tenancyId }) => [tenancyId],
};

/** Each kind follows the kinds that it links to. */
const RECORD_KINDS = [
  {
    keys: ['name', 'currency', 'monthlyRentMinor', 'dueDay', 'archived'],
    listModel: (model) => model.units,
    listStored: (snapshot) => snapshot.units,
    getModelLinks: () => [],
    getStoredLinks: () => [],
  },
  {
    keys: [
      'tenantName',
      'leaseStart',
      'leaseEnd',
      'rentMinor',
      'frequency',
      'dueDay',
      'rolling',
      'recordsFrom',
    ],
    listModel: (model) => model.tenancies,
    listStored: (snapshot) => snapshot.tenancies,
    getModelLinks: ({ unit }) => [unit.id],
    getStoredLinks: ({ unitId }) => [unitId],
  },
  {
    keys: ['kind', 'periodStart', 'dueDate', 'amountDueMinor', 'waived'],
    listModel: listCharges,
    listStored: (snapshot) => snapshot.charges,
    ...TENANCY_LINK,
  },
  {
    keys: ['kind', 'paidOn', 'bounced'],
    listModel: listReceipts,
    listStored: (snapshot) => mergeParts(snapshot.payments, 'receiptId'),
    getModelLinks: ({ parts }) => describeParts(parts, ({ charge }) => charge.id),
    getStoredLinks: ({ parts }) => describeParts(parts, ({ chargeId }) => chargeId),
  },
  {
    keys: ['amountMinor', 'receivedOn', 'settledOn'],
    listModel: listDeposits,
    listStored: (snapshot) => snapshot.deposits,
    ...TENANCY_LINK,
  },
  {
    keys: ['date', 'category'],
    listModel: (model) => model.bills,
    listStored: (snapshot) => mergeParts(snapshot.expenses, 'billId'),
    ...SHARE_LINKS,
  },
  {
    keys: ['category', 'interval', 'occurrenceCount'],
    listModel: (model) => model.series,
    listStored: ({ repeatingExpenses }) =>
      mergeParts(
        repeatingExpenses.filter(({ stopped }) => !stopped),
        'seriesId',
      ),
    ...SHARE_LINKS,
  },
];

/** Asserts that both hold the same records, and gives each new model record its stored id. */
export function assertSameRecords(model, snapshot) {
  for (const { keys, listModel, listStored, getModelLinks, getStoredLinks } of RECORD_KINDS) {
    const describeRecord = (record, links) =>
      [...keys.map((key) => `${key}=${record[key]}`), ...links].join(' ');
    const stored = new Map(
      listStored(snapshot).map((record) => [
        record.id,
        describeRecord(record, getStoredLinks(record)),
      ]),
    );
    const records = listModel(model);
    const onlyInModel = [];
    for (const record of [...records.filter(({ id }) => id), ...records.filter(({ id }) => !id)]) {
      const description = describeRecord(record, getModelLinks(record));
      record.id ??= stored.keys().find((id) => stored.get(id) === description);
      if (stored.get(record.id) === description) stored.delete(record.id);
      else onlyInModel.push(description);
    }
    assert.deepEqual(
      { onlyStored: [...stored.values()], onlyInModel },
      { onlyStored: [], onlyInModel: [] },
    );
  }
  // The creation time orders the receipts of one day.
  for (const receipt of listReceipts(model)) {
    receipt.createdAt ??= snapshot.payments.find((row) => row.receiptId === receipt.id).createdAt;
  }
}

/** Turns the rows of each receipt, bill or series into one record with `parts`. */
function mergeParts(rows, idKey) {
  return [...Map.groupBy(rows, (row) => row[idKey])].map(([id, parts]) => ({
    ...parts[0],
    id,
    parts,
  }));
}
