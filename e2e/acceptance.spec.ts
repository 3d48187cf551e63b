import type { Page } from '@playwright/test';

import { openApp, reloadApp } from './support/app';
import { readPdfPages } from './support/files';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  chooseOption,
  fillField,
  getButton,
  getField,
  getFigure,
  goBack,
  selectTab,
  tapButton,
} from './support/screens';
import { importTwentyUnits } from './support/twenty-units';
import {
  addTenant,
  addUnit,
  downloadWithButton,
  recordPayment,
  saveBackup,
} from './support/workflows';

const TODAY = '2025-03-15';
const YESTERDAY = '2025-03-14';

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

/** Starts and ends on the Dashboard. The unit has one charge that was due yesterday. */
async function addOverdueUnit(page: Page, unit = {}) {
  await addUnit(page, unit);
  await addTenant(page, { leaseStart: YESTERDAY });
  await goBack(page);
}

/** From Unit Detail to its Expenses tab. */
async function addRepairsExpense(page: Page, amount: string) {
  await selectTab(page, 'Expenses');
  await tapButton(page, 'Add expense');
  await chooseOption(page, 'Repairs');
  await fillField(page, 'Amount', amount);
  await tapButton(page, 'Save');
}

/** Starts and ends on the Dashboard. The unit has charges of 1,000, a payment of 400 and an expense of 250. */
async function addUnitWithRecords(page: Page) {
  await addUnit(page, { name: 'Flat 1', rent: '1000' });
  await addTenant(page, { leaseStart: YESTERDAY });
  await recordPayment(page, /^March 2025/, '400');
  await goBack(page);
  await addRepairsExpense(page, '250');
  await goBack(page);
}

async function createPacket(page: Page) {
  await tapButton(page, 'Tax Packet');
  return downloadWithButton(page, 'Create PDF');
}

test('1. Empty start', async ({ page }) => {
  await openApp(page, { today: TODAY });

  await expect(page.getByText('No units yet')).toBeVisible();
  await expect(page.getByText(/Arrears|\d/)).toHaveCount(0);
});

test('2. Unit limit', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await importTwentyUnits(page);

  await tapButton(page, 'Add unit');

  await expect(page.getByText('Limit of 20 units reached.')).toBeVisible();
  await expect(getField(page, 'Monthly rent')).toHaveCount(0);
});

test('3. Schedule generation', async ({ page }) => {
  // Tall enough for the list to mount all twelve rows.
  await page.setViewportSize({ width: 390, height: 1400 });
  await openApp(page, { today: TODAY });
  await addUnit(page, { rent: '1200.00' });

  await addTenant(page, { leaseStart: '2025-03-15' });

  await tapButton(page, '10 later charges');
  await expect(getButton(page, /£1,200\.00, due$/)).toHaveCount(12);
  await expect(getButton(page, /^March 2025, Due 15 Mar,/)).toBeVisible();
  await expect(getButton(page, /^February 2026, Due 1 Feb,/)).toBeVisible();
});

test('4. Part-payment', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await addUnit(page, { rent: '1000' });
  await addTenant(page, { leaseStart: '2025-04-01' });

  await recordPayment(page, /^April 2025/, '400');

  await expect(getVisibleText(page, 'part-paid')).toBeVisible();
  await expect(getFigure(page, 'Balance £600.00')).toBeVisible();
});

test('5. Overdue', async ({ page }) => {
  await openApp(page, { today: TODAY });

  await addOverdueUnit(page, { name: 'Flat 1', rent: '1000' });

  await expect(getButton(page, /^Flat 1/).getByText('overdue', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, '£1,000.00')).toBeVisible();
});

test('6. Grace period', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await addOverdueUnit(page, { name: 'Flat 1' });

  await tapButton(page, 'Settings');
  await tapButton(page, /^Overdue grace period/);
  await chooseOption(page, '3 days');
  await goBack(page);

  await expect(getButton(page, /^Flat 1/).getByText('due', { exact: true })).toBeVisible();
});

test('7. No mixed currencies', async ({ page }) => {
  await openApp(page, { today: TODAY });

  await addOverdueUnit(page, { name: 'Brooklyn', rent: '1000', currency: 'USD' });
  await addOverdueUnit(page, { name: 'Berlin', rent: '700', currency: 'EUR' });

  await expect(getVisibleText(page, 'US$1,000.00')).toBeVisible();
  await expect(getVisibleText(page, '€700.00')).toBeVisible();
  await expect(page.getByText('1,700')).toHaveCount(0);
});

test('8. Expense totals', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await addUnit(page);

  await addRepairsExpense(page, '250');

  await expect(getButton(page, /^Repairs.*£250\.00/)).toBeVisible();
  await expect(getFigure(page, 'Total expenses £250.00')).toBeVisible();
});

test('9. Packet export', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await addUnitWithRecords(page);
  await addOverdueUnit(page, { name: 'Garden flat', rent: '700' });

  const pdf = await createPacket(page);

  const text = (await readPdfPages(pdf.buffer)).join(' ').replace(/\s+/g, ' ');
  expect(pdf.name).toBe('tax-packet-2025-20250315.pdf');
  // Totals are due, collected, arrears, expenses and net.
  expect(text).toContain('Grand total GBP 17,000.00 400.00 1,300.00 250.00 150.00');
  expect(text).toContain('Flat 1 GBP 10,000.00 400.00 600.00 250.00 150.00');
  expect(text).toContain('Garden flat GBP 7,000.00 0.00 700.00 0.00 0.00');
  expect(text).toContain('March 2025 14 Mar 2025 1,000.00 400.00 600.00 overdue (part-paid)');
  expect(text).toContain('March 2025 14 Mar 2025 700.00 0.00 700.00 overdue');
  expect(text).toContain('15 Mar 2025 Repairs 250.00');
});

test('10. No ads on payment entry', async ({ page }) => {
  await openApp(page, { today: TODAY, query: 'ads=visible' });
  await addOverdueUnit(page, { name: 'Flat 1' });
  await expect(getButton(page, 'Add unit')).toBeVisible();
  await expect(page.getByText('Test ad')).toBeVisible();

  await tapButton(page, /^Flat 1/);
  await tapButton(page, /^March 2025/);
  await tapButton(page, 'Record payment');

  await expect(getField(page, 'Amount')).toBeVisible();
  await expect(page.getByText('Test ad')).toHaveCount(0);
});

test('11. Offline use', async ({ page, context, baseURL }) => {
  const requests = [];
  context.on('request', (request) =>
    requests.push(`${request.method()} ${request.url().replace(baseURL, '')}`),
  );
  await openApp(page, { today: TODAY });

  await addUnitWithRecords(page);
  const pdf = await createPacket(page);

  const ownFileOrPrintJob = /^GET (blob:|\/app\?|\/.*\.(js|bundle|wasm|png|ico)\b)|^POST \/print$/;
  expect(await readPdfPages(pdf.buffer)).toContainEqual(expect.stringContaining('400.00'));
  expect(requests.filter((request) => !ownFileOrPrintJob.test(request))).toEqual([]);
});

test('12. Cascading delete', async ({ page }) => {
  await openApp(page, { today: TODAY });
  await addUnitWithRecords(page);
  await addOverdueUnit(page, { name: 'Garden flat', rent: '700' });
  await expect(getVisibleText(page, '£1,300.00')).toBeVisible();

  await tapButton(page, /^Flat 1/);
  await chooseMenuAction(page, 'Delete');
  await expect(page.getByText('1 tenant, 12 charges, 1 payment and 1 expense')).toBeVisible();
  await tapButton(page, 'Delete unit');

  await expect(getVisibleText(page, '£700.00')).toBeVisible();
  await reloadApp(page);
  await tapButton(page, 'Settings');
  const { buffer } = await saveBackup(page);
  const { units, tenancies, charges, payments, expenses } = JSON.parse(buffer);
  expect([units, tenancies, charges, payments, expenses].map((rows) => rows.length)).toEqual([
    1, 1, 12, 0, 0,
  ]);
});
