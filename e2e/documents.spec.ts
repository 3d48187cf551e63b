import { PRINT_PATH } from '../dev/server/print-protocol.ts';
import { openApp, openDemo } from './support/app';
import { failNextPrint } from './support/failures';
import { captureDownload, readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fillField,
  getButton,
  goBack,
  selectTab,
  tapButton,
} from './support/screens';
import { deleteDemoPackets } from './support/stored-files';
import { downloadWithButton } from './support/workflows';

const PACKET_FILE_NAME = 'tax-packet-2026-27-20270107.pdf';

async function openTaxPacket(page, extraQuery = '') {
  await openDemo(page, extraQuery);
  await tapButton(page, 'Tax Packet');
}

async function openDemoUnit(page) {
  await openDemo(page);
  await tapButton(page, /^Flat 2, Mill Lane/);
}

test('a ledger without data has nothing to export', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Tax Packet');

  await expect(page.getByText('Nothing to export yet')).toBeVisible();
  await expect(getButton(page, 'Create PDF')).toHaveCount(0);
});

test("the PDF's first page has the totals that the screen shows", async ({ page }) => {
  await openTaxPacket(page);
  await expect(page.getByText('£14,295.40')).toBeVisible();

  const { name, buffer } = await downloadWithButton(page, 'Create PDF');

  expect(name).toBe(PACKET_FILE_NAME);
  const [firstPage] = await readPdfPages(buffer);
  expect(firstPage).toContain('Grand total GBP 27,855.00 19,575.00 1,800.00 5,279.60 14,295.40');
});

test('an earlier export opens again after a restart', async ({ page }) => {
  await openTaxPacket(page);
  const created = await downloadWithButton(page, 'Create PDF');
  await openTaxPacket(page);

  expect(await downloadWithButton(page, '2026-27, Created 7 Jan 2027')).toEqual(created);
});

test('an export whose file is missing is explained and can be removed', async ({ page }) => {
  await openTaxPacket(page);
  await downloadWithButton(page, 'Create PDF');
  await deleteDemoPackets(page);

  await tapButton(page, '2026-27, Created 7 Jan 2027');
  await expect(page.getByText('This PDF is no longer on this phone')).toBeVisible();
  await tapButton(page, 'Remove from list');

  await expect(page.getByText('Earlier exports')).toHaveCount(0);
});

test('a failed PDF can be retried', async ({ page }) => {
  await openTaxPacket(page);
  await failNextPrint(page);
  await tapButton(page, 'Create PDF');
  await expect(page.getByText("Couldn't create the PDF. Try again.")).toBeVisible();

  expect((await downloadWithButton(page, 'Retry')).name).toBe(PACKET_FILE_NAME);
});

test('no ad is shown until the PDF is finished', async ({ page }) => {
  const printRoute = Promise.withResolvers();
  await page.route(`**${PRINT_PATH}`, printRoute.resolve);
  await openTaxPacket(page, 'ads=visible');
  await tapButton(page, 'Create PDF');
  const pendingPrint = await printRoute.promise;

  await goBack(page);
  await expect(getButton(page, 'Settings')).toBeVisible();
  await expect(page.getByText('Test ad')).toHaveCount(0);

  await captureDownload(page, () => pendingPrint.continue());
  await expect(page.getByText('Test ad')).toBeVisible();
});

test('the CSV covers the selected year', async ({ page }) => {
  await openTaxPacket(page);
  await tapButton(page, 'Tax year, 2026-27');
  await chooseOption(page, '2025-26');
  await expect(page.getByText('6 Apr 2025 to 5 Apr 2026')).toBeVisible();

  const { name, buffer } = await downloadWithButton(page, 'Export CSV');

  expect(name).toBe('tax-packet-2025-26-20270107.csv');
  expect(buffer.toString()).toContain(
    '2025-05-01,Lindenstraße 8,Jonas Müller,Payment,Rent,950.00,EUR',
  );
});

test('a statement covers the chosen dates', async ({ page }) => {
  await openDemoUnit(page);
  await selectTab(page, 'Tenants');
  await tapButton(page, /^Priya Shah/);
  await tapButton(page, 'Statement');
  await fillField(page, 'From', '2026-12-02');

  const { name, buffer } = await downloadWithButton(page, 'Share');

  expect(name).toBe('statement-priya-shah-20261202-20270107.pdf');
  expect((await readPdfPages(buffer))[0]).toContain('Balance at end 1,200.00 0.00 1,800.00');
});

test('a payment has a receipt', async ({ page }) => {
  await openDemoUnit(page);
  await tapButton(page, /^December 2026/);
  await tapButton(page, /^1 Dec 2026/);

  const { buffer } = await downloadWithButton(page, 'Share receipt');

  expect((await readPdfPages(buffer))[0]).toContain('600.00 GBP received on 1 Dec 2026');
});

test('an overdue charge has a reminder', async ({ page }) => {
  await openDemoUnit(page);
  await tapButton(page, /^December 2026/);

  const { buffer } = await downloadWithButton(page, 'Share reminder');

  expect(buffer.toString()).toContain('£600.00 left of £1,200.00, due 1 Dec 2026');
});
