import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import {
  createStoredLedger,
  interruptAfter,
  tryOpenLedger,
} from '../../../test/support/stored-ledger';
import { ALL_DATES } from '../../ledger/dates/dates';
import { updateSettings } from '../../store/commands/settings';
import { shareBackup } from '../backup/export-backup';
import { createPacketPdf, sharePacketCsv } from '../documents/export-packet';
import { shareStatement } from '../documents/share-tenant-documents';
import { requestDeletion } from './delete-all-data';
import { closeStore } from './ledger-database';
import { maintainStorage } from './maintain-storage';
import { recoverFromSafetyCopy } from './recover-ledger';
import { listCopies } from './safety-copy-files';

const PRIVATE_TEXT = 'Zebedee';

/** Returns services whose data directory has `PRIVATE_TEXT` in every kind of file. */
async function createFilledDirectory() {
  const ledger = await createStoredLedger();
  const { services } = ledger;
  const unitId = ledger.addUnit({ name: PRIVATE_TEXT });
  ledger.addTenancy({ unitId, tenantName: PRIVATE_TEXT });
  ledger.run(updateSettings, { graceDays: 5 });
  await ledger.addExpenseWithPhoto(unitId, `${PRIVATE_TEXT}.jpg`);
  await createPacketPdf(ledger, 2025);
  await sharePacketCsv(ledger, 2025);
  await maintainStorage(ledger);
  ledger.close();
  await recoverFromSafetyCopy(services, (await ledger.listCopies())[0]);
  await services.files.writeFile('ledger.db-journal', [Buffer.from(PRIVATE_TEXT)]);
  return services;
}

function listFilesContaining({ dataDirectory }, text) {
  return readdirSync(dataDirectory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name))
    .filter((path) => readFileSync(path).includes(text))
    .map((path) => relative(dataDirectory, path));
}

test('no byte of the records is left in any file', async () => {
  const services = await createFilledDirectory();
  // Database, journal, PDF, CSV, photo, and a daily and a quarantined copy with their manifests.
  expect(listFilesContaining(services, PRIVATE_TEXT)).toHaveLength(9);

  await requestDeletion(services);
  await tryOpenLedger(services);

  expect(listFilesContaining(services, PRIVATE_TEXT)).toEqual([]);
  expect(readdirSync(services.dataDirectory)).toEqual(['ledger.db']);
});

test('the ledger opens as on a first launch', async () => {
  const services = await createFilledDirectory();

  await requestDeletion(services);

  const { tables } = await tryOpenLedger(services);
  expect(tables).toMatchObject({ units: [], packet_exports: [], settings: [{ grace_days: 0 }] });
});

test("the system's cache is cleared", async () => {
  const services = await createFilledDirectory();
  jest.spyOn(services.files, 'clearCache');

  await requestDeletion(services);
  await tryOpenLedger(services);

  expect(services.files.clearCache).toHaveBeenCalled();
});

test('a notifier failure does not stop the deletion', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createFilledDirectory();
  jest.spyOn(services.notifier, 'removeAll').mockRejectedValue(new Error('Unavailable'));

  await requestDeletion(services);
  await tryOpenLedger(services);

  expect(listFilesContaining(services, PRIVATE_TEXT)).toEqual([]);
});

test('the next launch completes a deletion that was interrupted at any storage call', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  for (let callCount = 0, isComplete = false; !isComplete; callCount += 1) {
    const services = await createFilledDirectory();
    await requestDeletion(services);
    isComplete = 'tables' in (await tryOpenLedger(interruptAfter(services, callCount)));

    await tryOpenLedger(services);

    expect(listFilesContaining(services, PRIVATE_TEXT)).toEqual([]);
  }
});

test.each([
  ['packet', (ledger) => createPacketPdf(ledger, 2025)],
  ['statement', (ledger, tenancyId) => shareStatement(ledger, tenancyId, ALL_DATES)],
  ['backup', (ledger) => shareBackup(ledger)],
])('a %s that is still being written is deleted too', async (_name, writeDocument) => {
  const ledger = await createStoredLedger();
  const { services } = ledger;
  const tenancyId = ledger.addTenancy({ tenantName: PRIVATE_TEXT });
  await requestDeletion(services);
  const { writeFile } = services.files;
  const writeStart = Promise.withResolvers();
  services.files.writeFile = async (...args) => {
    writeStart.resolve();
    await setTimeout(200);
    await writeFile(...args);
  };
  const pendingWrite = writeDocument(ledger, tenancyId);
  await writeStart.promise;

  await closeStore(ledger.store);
  await Promise.allSettled([tryOpenLedger(services), pendingWrite]);

  expect(listFilesContaining(services, PRIVATE_TEXT)).toEqual([]);
});

test('a disk that the safety copies have filled does not prevent the deletion', async () => {
  const services = await createFilledDirectory();
  const { writeFile } = services.files;
  services.files.writeFile = async (...args) => {
    if ((await listCopies(services.files)).length > 0) throw new Error('ENOSPC');
    await writeFile(...args);
  };

  await requestDeletion(services);
  await tryOpenLedger(services);

  expect(listFilesContaining(services, PRIVATE_TEXT)).toEqual([]);
});
