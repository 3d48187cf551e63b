import { unzipSync, zipSync } from 'fflate';

import { openApp, reloadApp } from './support/app';
import { failNextWrite } from './support/failures';
import { expect, test } from './support/fixtures';
import { chooseOption, getButton, goBack, tapButton } from './support/screens';
import { chooseBackup, confirmImport, downloadWithButton, saveBackup } from './support/workflows';

const CREATED_AT = '2025-03-01T12:00:00.000Z';

/** Only the required fields. The tenant owes 800.00. */
const MINIMAL_BACKUP = {
  format: 'rent-ledger-backup',
  version: 1,
  createdAt: CREATED_AT,
  settings: { taxYearStartMonth: 4, taxYearStartDay: 6, defaultCurrency: 'GBP', graceDays: 0 },
  units: [
    {
      id: 'unit',
      name: 'Harbour View',
      currency: 'GBP',
      monthlyRentMinor: 800_00,
      dueDay: 1,
      archived: false,
      createdAt: CREATED_AT,
    },
  ],
  tenancies: [
    {
      id: 'tenancy',
      unitId: 'unit',
      tenantName: 'Amara Obi',
      leaseStart: '2025-02-01',
      leaseEnd: '2025-02-28',
      rentMinor: 800_00,
      status: 'ended',
    },
  ],
  charges: [
    {
      id: 'charge',
      tenancyId: 'tenancy',
      unitId: 'unit',
      periodStart: '2025-02-01',
      dueDate: '2025-02-01',
      amountDueMinor: 800_00,
      waived: false,
    },
  ],
  payments: [],
  expenses: [
    { id: 'expense', unitId: 'unit', date: '2025-02-10', category: 'repairs', amountMinor: 95_00 },
  ],
};

const encodeJson = (json) => Buffer.from(JSON.stringify(json));

async function openSettings(page, options = {}) {
  await openApp(page, options);
  await tapButton(page, 'Settings');
}

test('a backup moves the whole ledger to an empty app', async ({ page }) => {
  await openSettings(page, { query: 'demo' });
  const original = await saveBackup(page);

  await openSettings(page);
  await chooseBackup(page, original.buffer);
  await confirmImport(page);
  const restored = await saveBackup(page);

  const { createdAt, settings, ...lists } = JSON.parse(original.buffer);
  expect(JSON.parse(restored.buffer)).toMatchObject({
    ...lists,
    settings: { ...settings, lastBackupAt: createdAt },
  });
});

test('an import shows the file beside the phone, then replaces the figures', async ({ page }) => {
  await openSettings(page);
  await chooseBackup(page, encodeJson(MINIMAL_BACKUP));
  await expect(
    page.getByRole('group', { name: 'Units: 1 in the file, 0 on this phone' }),
  ).toBeVisible();

  await confirmImport(page);
  await goBack(page);
  await expect(getButton(page, /^Harbour View/)).toBeVisible();
  await expect(page.getByText('Owes £800.00')).toBeVisible();
});

test('an imported photo is exported again in a zip', async ({ page }) => {
  const photoBytes = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);
  const photo = { id: 'photo', expenseId: 'expense', fileName: 'a.jpg', createdAt: CREATED_AT };
  const json = encodeJson({ ...MINIMAL_BACKUP, expensePhotos: [photo] });
  await openSettings(page);
  await chooseBackup(
    page,
    Buffer.from(zipSync({ 'backup.json': json, 'photos/a.jpg': photoBytes })),
  );
  await confirmImport(page);

  const { name, buffer } = await saveBackup(page);
  expect(name).toBe('rent-ledger-backup-20250315.zip');
  expect(unzipSync(new Uint8Array(buffer))['photos/a.jpg']).toEqual(photoBytes);
});

test('a bad backup names its fault and offers no replacement', async ({ page }) => {
  const expenses = [{ ...MINIMAL_BACKUP.expenses[0], date: '2025-02-30' }];
  await openSettings(page);
  await chooseBackup(page, encodeJson({ ...MINIMAL_BACKUP, expenses }));

  await expect(page.getByRole('alert')).toContainText('Expense 1 (2025-02-30, Harbour View)');
  await expect(getButton(page, 'Replace my data')).toBeHidden();
});

test('a failed replacement says so and keeps the data', async ({ page }) => {
  const units = [{ ...MINIMAL_BACKUP.units[0], name: 'Other flat' }];
  await openSettings(page);
  await chooseBackup(page, encodeJson(MINIMAL_BACKUP));
  await confirmImport(page);

  await chooseBackup(page, encodeJson({ ...MINIMAL_BACKUP, units }));
  await failNextWrite(page);
  await tapButton(page, 'Replace my data');
  await expect(page.getByRole('alert')).toContainText("Your data hasn't changed");

  await reloadApp(page);
  await expect(getButton(page, /^Harbour View/)).toBeVisible();
});

for (const [answer, expectedStatus] of [
  ['No', 'No backup yet'],
  ['Yes, I saved it', 'Last backup: 15 Mar 2025'],
]) {
  test(`after a share and the answer "${answer}", Settings says "${expectedStatus}"`, async ({
    page,
  }) => {
    await openSettings(page);
    await downloadWithButton(page, 'Export backup');
    await tapButton(page, answer);

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(page.getByText(expectedStatus)).toBeVisible();
  });
}

test('the Dashboard asks for a backup from 30 days after a change until one is made', async ({
  page,
}) => {
  const notice = page.getByText("Changes since 15 Mar 2025 aren't backed up");
  await openSettings(page, { today: '2025-03-15' });
  await chooseBackup(page, encodeJson(MINIMAL_BACKUP));
  await confirmImport(page);
  await tapButton(page, /^Overdue grace period/);
  await chooseOption(page, '3 days');
  await expect(getButton(page, /^Overdue grace period.*3 days/)).toBeVisible();

  await openApp(page, { today: '2025-04-14' });
  await expect(notice).toBeVisible();

  await tapButton(page, 'Back up');
  await saveBackup(page);
  await goBack(page);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(notice).toBeHidden();
});
