import type { Page } from '@playwright/test';

import { openApp, reloadApp } from './support/app';
import { captureDownload, pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import { damageDatabase, listFilesContaining } from './support/stored-files';

const UNIT_NAME = 'Harbour Flat';
const HEADER_OFFSET = 0;
/** A page that neither start-up nor the Dashboard reads. */
const UNREAD_PAGE_OFFSET = 2 * 4096;

const getButton = (page: Page, name: string) => page.getByRole('button', { name });
const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });
const pressInDialog = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

async function openSafetyCopies(page: Page) {
  await getButton(page, 'Settings').click();
  await getButton(page, 'Safety copies').click();
}

async function waitForDailyCopy(page: Page) {
  await reloadApp(page);
  await openSafetyCopies(page);
  await getButton(page, 'Daily copy').waitFor();
}

async function startUnitDeletion(page: Page) {
  await getButton(page, 'More actions').click();
  await pressInDialog(page, 'Delete');
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Add unit').click();
  await page.getByLabel('Name', { exact: true }).fill(UNIT_NAME);
  await page.getByLabel('Monthly rent').fill('1000');
  await getButton(page, 'Save').click();
  await getHeading(page, UNIT_NAME).waitFor();
});

test('a deleted unit comes back from its safety copy', async ({ page }) => {
  await startUnitDeletion(page);
  await expect(page.getByText('A safety copy is kept for 30 days')).toBeVisible();
  await pressInDialog(page, 'Delete unit');
  await expect(page.getByText('No units yet')).toBeVisible();

  await openSafetyCopies(page);
  await getButton(page, 'Before deleting a unit').click();
  await pressInDialog(page, 'Restore');

  await expect(getButton(page, UNIT_NAME)).toBeVisible();
});

test('a unit is not deleted when its safety copy cannot be written', async ({ page }) => {
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('Disk full'));
  });

  await startUnitDeletion(page);
  await pressInDialog(page, 'Delete unit');

  await expect(page.getByRole('alert')).toContainText("Couldn't make a safety copy");
  await expect(getHeading(page, UNIT_NAME)).toBeVisible();
});

test('leaving the app brings the daily copy up to date', async ({ page }) => {
  await waitForDailyCopy(page);
  await reloadApp(page);
  await getButton(page, UNIT_NAME).click();
  await startUnitDeletion(page);
  await pressInDialog(page, 'Delete unit');
  await openSafetyCopies(page);
  await expect(getButton(page, 'Daily copy')).toContainText('1 unit');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(getButton(page, 'Daily copy')).toContainText('0 units');
});

test('a damaged ledger is recovered from the daily copy, and its file is kept', async ({
  page,
}) => {
  await waitForDailyCopy(page);
  await damageDatabase(page, UNREAD_PAGE_OFFSET);
  await openApp(page);
  await expect(getHeading(page, 'Your ledger is damaged')).toBeVisible();

  await getButton(page, 'Daily copy').click();
  await pressInDialog(page, 'Restore');

  await expect(getButton(page, UNIT_NAME)).toBeVisible();
  expect(await listFilesContaining(page, 'DAMAGED!')).toEqual([
    expect.stringContaining('quarantine'),
  ]);
});

test('a damaged ledger is recovered from a backup file', async ({ page }) => {
  await reloadApp(page);
  await getButton(page, 'Settings').click();
  const backupFile = await captureDownload(page, () => getButton(page, 'Export backup').click());
  await damageDatabase(page, HEADER_OFFSET);
  await openApp(page);

  await pickFile(page, backupFile, () => getButton(page, 'Import a backup file').click());
  await pressInDialog(page, 'Replace my data');

  await expect(getButton(page, UNIT_NAME)).toBeVisible();
});

test('a damaged file is shared as it is', async ({ page }) => {
  await damageDatabase(page, HEADER_OFFSET);
  await openApp(page);

  const { buffer } = await captureDownload(page, () => getButton(page, 'Share the file').click());

  expect(buffer.indexOf('DAMAGED!')).toBe(HEADER_OFFSET);
  expect(buffer.includes(UNIT_NAME)).toBe(true);
});

test('a second tab can try again once the first is closed', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await openApp(secondPage);
  await expect(getHeading(secondPage, "Couldn't open your ledger")).toBeVisible();

  await page.close();
  await getButton(secondPage, 'Try again').click();

  await expect(getButton(secondPage, UNIT_NAME)).toBeVisible();
});

test('a crash in a screen offers a way back', async ({ page }) => {
  await waitForDailyCopy(page);
  await reloadApp(page);
  // Only the list of safety copies formats a time of day.
  await page.evaluate(() => delete Date.prototype.toTimeString);
  await openSafetyCopies(page);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();

  await getButton(page, 'Back to Dashboard').click();

  await expect(getButton(page, UNIT_NAME)).toBeVisible();
});

test('"Delete all data" needs the typed word, and leaves no byte of the records', async ({
  page,
}) => {
  await waitForDailyCopy(page);
  expect(await listFilesContaining(page, UNIT_NAME)).toHaveLength(2);
  await reloadApp(page);
  await getButton(page, 'Settings').click();
  await getButton(page, 'Delete all data').click();
  await expect(getButton(page, 'Delete everything')).toBeDisabled();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await pressInDialog(page, 'Delete everything');

  await expect(page.getByText('No units yet')).toBeVisible();
  expect(await listFilesContaining(page, UNIT_NAME)).toEqual([]);
});
