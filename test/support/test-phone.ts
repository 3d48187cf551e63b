import { createTestServices } from '../../dev/node/test-services';
import { getPhotoPath } from '../../src/ledger/expenses/photo-files';
import { createOneOffCharge } from '../../src/store/commands/charges';
import { saveDeposit, settleDeposit } from '../../src/store/commands/deposits';
import { recordRefund } from '../../src/store/commands/refunds';
import { changeRent } from '../../src/store/commands/rent-change';
import { createRepeatingBill } from '../../src/store/commands/repeating-expenses';
import * as schema from '../../src/store/schema';
import { shareBackup } from '../../src/tasks/backup/export-backup';
import { pickBackup, restoreBackup } from '../../src/tasks/backup/import-backup';
import { createMemoryFile, PHOTO_BYTES, PHOTO_NAME } from './backup-files';
import { createBillFields, createTestLedger } from './test-ledger';

/** A test ledger with services, which is also a `TaskContext`. */
export async function createTestPhone({ today = '2025-03-15', ...serviceOverrides } = {}) {
  const ledger = await createTestLedger({ today });
  const services = createTestServices({ today, ...serviceOverrides });
  const context = { services, store: ledger.store };
  const readFile = async (path) =>
    Buffer.from(await (await services.files.openFile(path)).readBytes());
  const pickBackupFile = (file, onProgress = undefined) =>
    pickBackup({ ...services, filePicker: { pickFile: async () => file } }, onProgress);

  return {
    ...ledger,
    services,
    pickBackupFile,
    readPhoto: (fileName) => readFile(getPhotoPath(fileName)),
    writePhoto: (fileName, bytes) => services.files.writeFile(getPhotoPath(fileName), [bytes]),
    exportBackup: async () => readFile((await shareBackup(context)).path),
    importBackup: async (content) =>
      restoreBackup(context, await pickBackupFile(createMemoryFile(content))),
  };
}

/** A phone with a small ledger that has a record in every list. */
export async function createFilledPhone(options = {}) {
  const phone = await createTestPhone(options);
  const unitIds = [phone.addUnit(), phone.addUnit({ name: 'Flat 2' })];
  const euroUnitId = phone.addUnit({ name: 'Lindenstraße 8', currency: 'EUR' });
  const tenancyId = phone.addTenancy({ unitId: unitIds[0] });
  phone.addTenancy({ unitId: euroUnitId, tenantName: 'Jonas Müller' });

  addPayments(phone, tenancyId);
  phone.run(changeRent, tenancyId, {
    rentMinor: 1050_00,
    fromDate: '2025-12-01',
    selectedPeriodStarts: ['2025-12-01'],
  });
  phone.addExpense({ unitIds, photoFileNames: [PHOTO_NAME] });
  await phone.writePhoto(PHOTO_NAME, PHOTO_BYTES);
  phone.run(createRepeatingBill, createBillFields({ unitIds }), 'yearly');
  phone.run(insertBankRecords, tenancyId, unitIds[0]);
  return phone;
}

/** In order: a payment in two parts, a refund, and two payments from the deposit. */
function addPayments(phone, tenancyId) {
  const [january, february, march] = phone.listCharges(tenancyId);
  phone.addPayment(january, { amountMinor: 2000_00, excess: 'spread' });
  const refund = { amountMinor: 100_00, paidOn: '2025-02-10', method: 'cash', note: null };
  phone.run(recordRefund, february.id, { ...refund, lowerAmountDue: true });

  const damage = { label: 'Damage', amountDueMinor: 300_00, dueDate: '2025-03-10' };
  const damageId = phone.run(createOneOffCharge, tenancyId, damage);
  const deposit = { amountMinor: 1000_00, receivedOn: '2025-01-01', heldAt: 'DPS' };
  phone.run(settleDeposit, phone.run(saveDeposit, tenancyId, deposit), {
    settledOn: '2025-03-12',
    applied: [march.id, damageId].map((chargeId) => ({ chargeId, amountMinor: 300_00 })),
  });
}

function insertBankRecords({ rows, createId }, tenancyId, unitId) {
  const party = { referenceWords: 'ab12', amountMinor: 1000_00, lastSeenOn: '2025-03-01' };
  rows.insert(schema.learnedPayers, { ...party, id: createId(), tenancyId, nameWords: 'r shah' });
  rows.insert(schema.learnedPayees, {
    ...party,
    id: createId(),
    groupId: createId(),
    unitId,
    nameWords: 'aviva',
    category: 'insurance',
    replacesOccurrence: true,
  });
  rows.insert(schema.layoutAnswers, {
    id: createId(),
    layoutSignature: 'csv:date,details,amount',
    topic: 'date-order',
    answer: 'day-first',
    label: 'Day first',
    fileName: 'statement.csv',
  });
}
