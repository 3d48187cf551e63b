import { getEqualShare } from '../../ledger/expenses/expense-rules';
import type { MinorUnits } from '../../ledger/money/money';
import type { Expense } from '../../ledger/records';
import { UserError } from '../../ledger/user-error';
import { listBillParts, listExpensePhotos } from '../queries/expenses';
import type { CommandContext } from '../run-command';
import { expensePhotos, expenses, units } from '../schema';
import { getRow } from '../table-statements';

export interface BillFields extends Pick<Expense, 'date' | 'category' | 'amountMinor' | 'note'> {
  /** With several units, `amountMinor` is split equally over them. */
  unitIds: readonly string[];
  photoFileNames: readonly string[];
}

export type UnitShare = Pick<Expense, 'unitId' | 'amountMinor'>;

/** Records an expense for one unit or shared by several. Returns the `billId`. */
export function createBill(context: CommandContext, fields: BillFields): string {
  const billId = context.createId();
  saveBill(context, billId, fields);
  return billId;
}

/** Makes the stored parts of a bill match `fields`. */
export function saveBill(context: CommandContext, billId: string, fields: BillFields): void {
  const { date, category, note, unitIds } = fields;
  const storedParts = listBillParts(context, billId);
  const bankLineKey = storedParts[0]?.bankLineKey ?? null;

  for (const part of storedParts.filter(({ unitId }) => !unitIds.includes(unitId))) {
    deleteExpense(context, part.id);
  }
  for (const share of splitOverUnits(context, fields.amountMinor, unitIds)) {
    const storedPart = storedParts.find((part) => part.unitId === share.unitId);
    const id = storedPart?.id ?? context.createId();
    const values = { ...share, date, category, note };
    if (storedPart === undefined) {
      context.rows.insert(expenses, {
        ...values,
        id,
        billId,
        repeatingExpenseId: null,
        bankLineKey,
      });
    } else {
      context.rows.update(expenses, id, values);
    }
    setExpensePhotos(context, id, fields.photoFileNames);
  }
}

export function deleteBill(context: CommandContext, billId: string): void {
  for (const part of listBillParts(context, billId)) deleteExpense(context, part.id);
}

/** The first of `unitIds` takes the odd minor units. */
export function splitOverUnits(
  context: CommandContext,
  amountMinor: MinorUnits,
  unitIds: readonly string[],
): UnitShare[] {
  const sharingUnits = unitIds.map((unitId) => getRow(context.store, units, unitId));
  if (sharingUnits.length === 0) throw new UserError('Choose a unit.');
  if (new Set(sharingUnits.map((unit) => unit.currency)).size > 1) {
    throw new UserError('Only units with the same currency can share an expense.');
  }
  if (amountMinor < sharingUnits.length) {
    throw new UserError(`The amount is too small to split over ${sharingUnits.length} units.`);
  }
  return sharingUnits.map((unit, index) => ({
    unitId: unit.id,
    amountMinor: getEqualShare(amountMinor, sharingUnits.length, index),
  }));
}

function deleteExpense(context: CommandContext, expenseId: string): void {
  setExpensePhotos(context, expenseId, []);
  context.rows.delete(expenses, expenseId);
}

function setExpensePhotos(
  context: CommandContext,
  expenseId: string,
  fileNames: readonly string[],
): void {
  const { rows, createId, now } = context;
  const storedPhotos = listExpensePhotos(context, expenseId);
  for (const photo of storedPhotos) {
    if (!fileNames.includes(photo.fileName)) rows.delete(expensePhotos, photo.id);
  }
  for (const fileName of fileNames) {
    const isStored = storedPhotos.some((photo) => photo.fileName === fileName);
    if (!isStored) {
      rows.insert(expensePhotos, { id: createId(), expenseId, fileName, createdAt: now });
    }
  }
}
