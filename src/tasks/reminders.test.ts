import { readBackupJson } from '../../test/support/backup-files';
import { createTestPhone } from '../../test/support/test-phone';
import { areRemindersEnabled, disableReminders, enableReminders, syncReminders } from './reminders';

async function createPhone() {
  const phone = await createTestPhone();
  phone.addTenancy();
  return phone;
}

test('a sync schedules nothing while reminders are off', async () => {
  const phone = await createPhone();

  expect(await syncReminders(phone)).toBe('off');
  expect(phone.services.notifier.pending).toEqual([]);
});

test('a refused permission does not store the setting', async () => {
  const { services } = await createPhone();
  services.notifier.isPermitted = false;

  await enableReminders(services);

  expect(await areRemindersEnabled(services)).toBe(false);
});

test('the setting is not part of a backup', async () => {
  const { services, store } = await createPhone();
  const previousBackup = readBackupJson(store);

  await enableReminders(services);

  expect(readBackupJson(store)).toEqual(previousBackup);
});

test('a sync in progress leaves nothing pending after reminders are switched off', async () => {
  const phone = await createPhone();
  await enableReminders(phone.services);

  const statuses = await Promise.all([syncReminders(phone), disableReminders(phone.services)]);

  expect(statuses).toEqual(['on', 'off']);
  expect(phone.services.notifier.pending).toEqual([]);
});
