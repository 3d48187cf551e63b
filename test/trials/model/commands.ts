import * as expenseCommands from './expense-commands';
import * as paymentCommands from './payment-commands';
import { extendRollingSchedules } from './schedule';
import { findById, refuseIf, sumBy } from './state';
import * as tenancyCommands from './tenancy-commands';
import * as unitCommands from './unit-commands';

function catchUpLedger(model) {
  extendRollingSchedules(model);
  for (const series of model.series) expenseCommands.recordOccurrences(model, series);
}

function saveImportedRent(model, { tenancyId, date, amountMinor, allocations }) {
  refuseIf(sumBy(allocations, (part) => part.amountMinor) !== amountMinor, 'money is unallocated');
  const tenancy = findById(model.tenancies, tenancyId);
  paymentCommands.recordAllocations(tenancy, 'payment', date, allocations);
}

function saveImportedDeposit(model, { tenancyId, date, amountMinor }) {
  refuseIf(findById(model.tenancies, tenancyId).deposit, 'the tenancy has a deposit');
  paymentCommands.saveDeposit(model, tenancyId, { amountMinor, receivedOn: date });
}

function saveImportedExpense(model, { replacedOccurrence: occurrence, ...fields }) {
  if (occurrence?.isGenerated) return expenseCommands.saveBill(model, occurrence.id, fields);
  if (occurrence) findById(model.series, occurrence.id).occurrenceCount += 1;
  expenseCommands.createBill(model, fields);
}

/** For a write that must leave every figure as it is. */
function changeNothing() {}

const IMPORT_ENTRY_HANDLERS = {
  rent: saveImportedRent,
  deposit: saveImportedDeposit,
  expense: saveImportedExpense,
  link: changeNothing,
};

/** Keyed by the name of the app's command, whose arguments each takes after the model. */
export const MODEL_COMMANDS = {
  ...unitCommands,
  ...tenancyCommands,
  ...paymentCommands,
  ...expenseCommands,
  catchUpLedger,
  updateSettings: (model, fields) => Object.assign(model.settings, fields),
  saveReview: (model, _statement, { entries }) => {
    for (const entry of entries) IMPORT_ENTRY_HANDLERS[entry.type](model, entry);
  },
  deletePayer: changeNothing,
  deletePayeeGroup: changeNothing,
  deleteLayoutAnswer: changeNothing,
  recordPacketExport: changeNothing,
  deletePacketExport: changeNothing,
};
