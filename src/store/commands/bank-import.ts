import type {
  ConfirmedImport,
  ExpenseEntry,
  ImportEntry,
  LedgerRecord,
} from '../../ledger/bank/bank-import';
import { UserError } from '../../ledger/user-error';
import { findBill, listBillParts } from '../queries/expenses';
import { getReceipt } from '../queries/payments';
import { findDeposit } from '../queries/tenancies';
import type { CommandContext } from '../run-command';
import { deposits, expenses, payments, tenancies } from '../schema';
import { getRow } from '../table-statements';
import { saveDeposit } from './deposits';
import { createBill, saveBill } from './expenses';
import { saveLayoutAnswer, savePayeeGroup, savePayer } from './learned';
import { insertReceipt } from './payments';
import { recordNextOccurrence } from './repeating-expenses';

/** Records a reviewed statement, together with what was learned from it. */
export function saveImport(context: CommandContext, confirmed: ConfirmedImport): void {
  for (const entry of confirmed.entries) saveEntry(context, entry);
  for (const payer of confirmed.payers) savePayer(context, payer);
  for (const payee of confirmed.payees) savePayeeGroup(context, payee);
  for (const answer of confirmed.answers) saveLayoutAnswer(context, answer);
}

function saveEntry(context: CommandContext, entry: ImportEntry): void {
  const { bankLineKey, date, amountMinor } = entry;
  switch (entry.type) {
    case 'rent':
      insertReceipt(
        context,
        { kind: 'payment', paidOn: date, method: 'bank_transfer', note: null, bankLineKey },
        entry.allocations,
      );
      break;
    case 'deposit': {
      assertNoDeposit(context, entry.tenancyId);
      const id = saveDeposit(context, entry.tenancyId, {
        amountMinor,
        receivedOn: date,
        heldAt: null,
      });
      linkRecord(context, { type: 'deposit', id }, bankLineKey);
      break;
    }
    case 'expense':
      linkRecord(context, { type: 'expense', id: saveExpense(context, entry) }, bankLineKey);
      break;
    case 'link':
      linkRecord(context, entry.record, bankLineKey);
      break;
  }
}

/** Returns the `billId`. A replaced occurrence keeps its note and its photos. */
function saveExpense(context: CommandContext, entry: ExpenseEntry): string {
  const { unitIds, category, date, amountMinor, note, replacedOccurrence: occurrence } = entry;
  const fields = { unitIds, category, date, amountMinor };
  if (occurrence === null) return createBill(context, { ...fields, note, photoFileNames: [] });

  const billId = occurrence.isGenerated
    ? occurrence.id
    : recordNextOccurrence(context, occurrence.id);
  const bill = findBill(context, billId);
  if (bill === undefined) throw new Error(`No expenses with billId "${billId}"`);
  saveBill(context, billId, {
    ...fields,
    note: bill.parts[0].note ?? note,
    photoFileNames: bill.photoFileNames,
  });
  return billId;
}

function linkRecord(
  context: CommandContext,
  { type, id }: Pick<LedgerRecord, 'type' | 'id'>,
  bankLineKey: string,
): void {
  const { rows } = context;
  switch (type) {
    case 'payment':
    case 'refund':
      for (const part of getReceipt(context, id).parts) {
        rows.update(payments, part.id, { bankLineKey });
      }
      break;
    case 'deposit':
      rows.update(deposits, id, { bankLineKey });
      break;
    case 'expense':
      for (const part of listBillParts(context, id)) {
        rows.update(expenses, part.id, { bankLineKey });
      }
      break;
  }
}

function assertNoDeposit(context: CommandContext, tenancyId: string): void {
  if (findDeposit(context, tenancyId) === undefined) return;
  const { tenantName } = getRow(context.store, tenancies, tenancyId);
  throw new UserError(`${tenantName} can have only one deposit. Change or untick the other line.`);
}
