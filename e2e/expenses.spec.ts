import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';

import { openApp, reloadApp } from './support/app';
import { expect, test } from './support/fixtures';
import { createReceiptPhoto, LOCATION_TEXT } from './support/receipt-photo';
import {
  chooseOption,
  fillField,
  getButton,
  getFigure,
  goBack,
  selectTab,
  tapButton,
  toggleCheckbox,
} from './support/screens';
import { addUnit, choosePhoto, downloadWithButton } from './support/workflows';

test.beforeEach(async ({ page }) => {
  await openApp(page, { today: '2025-03-15' });
  await addUnit(page, { name: 'Flat 1' });
});

/** From Unit Detail to an Expense Form that holds `amount`. */
async function startExpense(page: Page, amount: string) {
  await selectTab(page, 'Expenses');
  await tapButton(page, 'Add expense');
  await fillField(page, 'Amount', amount);
}

test("the tab totals the year's expenses by category", async ({ page }) => {
  await startExpense(page, '250');
  await tapButton(page, 'Save');
  await startExpense(page, '80');
  await chooseOption(page, 'Insurance');
  await tapButton(page, 'Save');

  await expect(getFigure(page, 'Total expenses £330.00')).toBeVisible();
  await expect(getFigure(page, 'Repairs £250.00')).toBeVisible();
  await expect(getFigure(page, 'Insurance £80.00')).toBeVisible();
});

test('an expense that moves to another tax year stays in view', async ({ page }) => {
  await startExpense(page, '250');
  await tapButton(page, 'Save');

  await tapButton(page, /^Repairs/);
  await fillField(page, 'Date', '2024-11-02');
  await tapButton(page, 'Save');

  await expect(getButton(page, /^Tax year.*2024/)).toBeVisible();
  await expect(getButton(page, /^Repairs.*2 Nov 2024/)).toBeVisible();
});

test('"Undo" brings back a deleted expense', async ({ page }) => {
  await startExpense(page, '250');
  await tapButton(page, 'Save');
  await tapButton(page, /^Repairs/);
  await tapButton(page, 'Delete expense');
  await expect(page.getByText('No expenses in 2025')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getFigure(page, 'Total expenses £250.00')).toBeVisible();
});

test('a repeating expense is added each month until it is stopped', async ({ page }) => {
  await startExpense(page, '40');
  await tapButton(page, 'More options');
  await chooseOption(page, 'Monthly');
  await tapButton(page, 'Save');

  await openApp(page, { today: '2025-05-15' });
  await tapButton(page, /^Flat 1/);
  await selectTab(page, 'Expenses');
  await tapButton(page, '1 repeating expense');
  await tapButton(page, /next 15 Jun 2025/);
  await tapButton(page, 'Stop repeating');

  await expect(getFigure(page, 'Total expenses £120.00')).toBeVisible();
  await expect(getButton(page, '1 repeating expense')).toBeHidden();
});

test("a shared expense is listed with this unit's share", async ({ page }) => {
  await goBack(page);
  await addUnit(page, { name: 'Flat 2' });
  await startExpense(page, '1000.01');

  await tapButton(page, 'More options');
  await toggleCheckbox(page, 'Flat 1');
  await tapButton(page, 'Save');

  await expect(getButton(page, /shared by 2 units/)).toContainText('£500.01');
});

test.describe('a receipt photo', () => {
  async function addExpenseWithPhoto(page: Page) {
    await startExpense(page, '250');
    await choosePhoto(page, await createReceiptPhoto(page));
    await getButton(page, 'View photo 1').waitFor();
    await tapButton(page, 'Save');
  }

  test("is in the year's zip at about 200 KB, without its location", async ({ page }) => {
    await addExpenseWithPhoto(page);
    await goBack(page);
    await tapButton(page, 'Tax Packet');

    const zip = await downloadWithButton(page, 'Share receipt photos');

    const photo = Buffer.from(unzipSync(zip.buffer)['2025-03-15-flat-1-250.00-GBP.jpg']);
    expect(zip.name).toBe('receipt-photos-2025.zip');
    expect(photo.length).toBeGreaterThan(120_000);
    expect(photo.length).toBeLessThan(250_000);
    expect(photo.includes(LOCATION_TEXT)).toBe(false);
  });

  test('can be viewed and enlarged after a restart', async ({ page }) => {
    await addExpenseWithPhoto(page);
    await reloadApp(page);
    await tapButton(page, /^Flat 1/);
    await selectTab(page, 'Expenses');
    await tapButton(page, /^Repairs.*1 photo/);
    await tapButton(page, 'View photo 1');
    const photo = page.getByRole('img', { name: 'Receipt' });
    const getPhotoWidth = async () => Math.round((await photo.boundingBox()).width);
    await expect.poll(getPhotoWidth).toBe(390);

    await tapButton(page, 'Zoom in');

    await expect.poll(getPhotoWidth).toBe(780);
  });

  test('that cannot be read is reported in the form', async ({ page }) => {
    await startExpense(page, '250');

    await choosePhoto(page, Buffer.from('not an image'));

    await expect(page.getByRole('alert')).toHaveText("Couldn't add the photo. Try again.");
  });
});
