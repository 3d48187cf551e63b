import type { Page } from '@playwright/test';

import { openApp, reloadApp } from './support/app';
import { pickFile } from './support/files';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  fillField,
  getButton,
  getHeading,
  tapButton,
  tapDialogButton,
} from './support/screens';
import { damageDatabase, listFilesContaining } from './support/stored-files';
import { addUnit, downloadWithButton } from './support/workflows';

const UNIT_NAME = 'Harbour Flat';
const UNIT_ROW = new RegExp(`^${UNIT_NAME},`);
const HEADER_OFFSET = 0;
/** A page that neither start-up nor the Dashboard reads. */
const UNREAD_PAGE_OFFSET = 2 * 4096;

async function openSafetyCopies(page: Page) {
  await tapButton(page, 'Settings');
  await tapButton(page, /^Safety copies/);
}

async function waitForDailyCopy(page: Page) {
  await reloadApp(page);
  await openSafetyCopies(page);
  await getButton(page, /Daily copy/).waitFor();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await addUnit(page, { name: UNIT_NAME });
  await getHeading(page, UNIT_NAME).waitFor();
});

test('a deleted unit comes back from its safety copy', async ({ page }) => {
  await chooseMenuAction(page, 'Delete');
  await expect(page.getByText('A safety copy is kept for 30 days')).toBeVisible();
  await tapDialogButton(page, 'Delete unit');
  await expect(page.getByText('No units yet')).toBeVisible();

  await openSafetyCopies(page);
  await tapButton(page, /Before deleting a unit/);
  await tapDialogButton(page, 'Restore');

  await expect(getButton(page, UNIT_ROW)).toBeVisible();
});

test('a unit is not deleted when its safety copy cannot be written', async ({ page }) => {
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () => Promise.reject(new Error('Disk full'));
  });

  await chooseMenuAction(page, 'Delete');
  await tapDialogButton(page, 'Delete unit');

  await expect(page.getByRole('alert')).toContainText("Couldn't make a safety copy");
  await expect(getHeading(page, UNIT_NAME)).toBeVisible();
});

test('leaving the app brings the daily copy up to date', async ({ page }) => {
  await waitForDailyCopy(page);
  await reloadApp(page);
  await tapButton(page, UNIT_ROW);
  await chooseMenuAction(page, 'Delete');
  await tapDialogButton(page, 'Delete unit');
  await openSafetyCopies(page);
  await expect(getButton(page, /Daily copy/)).toContainText('1 unit');

  await page.evaluate(() => {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });

  await expect(getButton(page, /Daily copy/)).toContainText('0 units');
});

test('a damaged ledger is recovered from the daily copy, and its file is kept', async ({
  page,
}) => {
  await waitForDailyCopy(page);
  await damageDatabase(page, UNREAD_PAGE_OFFSET);
  await openApp(page);
  await expect(getHeading(page, 'Your ledger is damaged')).toBeVisible();

  await tapButton(page, /Daily copy/);
  await tapDialogButton(page, 'Restore');

  await expect(getButton(page, UNIT_ROW)).toBeVisible();
  expect(await listFilesContaining(page, 'DAMAGED!')).toEqual([
    expect.stringContaining('quarantine'),
  ]);
});

test('a damaged ledger is recovered from a backup file', async ({ page }) => {
  await reloadApp(page);
  await tapButton(page, 'Settings');
  const backupFile = await downloadWithButton(page, 'Export backup');
  await damageDatabase(page, HEADER_OFFSET);
  await openApp(page);

  await pickFile(page, backupFile, () => tapButton(page, 'Import a backup file'));
  await tapDialogButton(page, 'Replace my data');

  await expect(getButton(page, UNIT_ROW)).toBeVisible();
});

test('a damaged file is shared as it is', async ({ page }) => {
  await damageDatabase(page, HEADER_OFFSET);
  await openApp(page);

  const { buffer } = await downloadWithButton(page, /^Share the file/);

  expect(buffer.indexOf('DAMAGED!')).toBe(HEADER_OFFSET);
  expect(buffer.includes(UNIT_NAME)).toBe(true);
});

test('a second tab can try again once the first is closed', async ({ page, context }) => {
  const secondPage = await context.newPage();
  await openApp(secondPage);
  await expect(getHeading(secondPage, "Couldn't open your ledger")).toBeVisible();

  await page.close();
  await tapButton(secondPage, 'Try again');

  await expect(getButton(secondPage, UNIT_ROW)).toBeVisible();
});

test('a crash in a screen offers a way back', async ({ page }) => {
  await waitForDailyCopy(page);
  await reloadApp(page);
  // Only the list of safety copies formats a time of day.
  await page.evaluate(() => delete Date.prototype.toTimeString);
  await openSafetyCopies(page);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();

  await tapButton(page, 'Back to Dashboard');

  await expect(getButton(page, UNIT_ROW)).toBeVisible();
});

test('"Delete all data" needs the typed word, and leaves no byte of the records', async ({
  page,
}) => {
  await waitForDailyCopy(page);
  expect(await listFilesContaining(page, UNIT_NAME)).toHaveLength(2);
  await reloadApp(page);
  await tapButton(page, 'Settings');
  await tapButton(page, 'Delete all data');
  await expect(getButton(page, 'Delete everything')).toBeDisabled();

  await fillField(page, 'Type DELETE to confirm', 'DELETE');
  await tapDialogButton(page, 'Delete everything');

  await expect(page.getByText('No units yet')).toBeVisible();
  expect(await listFilesContaining(page, UNIT_NAME)).toEqual([]);
});
