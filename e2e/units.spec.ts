import { openApp, reloadApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  fillField,
  getButton,
  getField,
  getFigure,
  goBack,
  swipeRow,
  tapButton,
} from './support/screens';
import { addTenant, addUnit } from './support/workflows';

test.beforeEach(({ page }) => openApp(page, { today: '2025-03-15' }));

test.describe('the Unit Form', () => {
  test.beforeEach(async ({ page }) => {
    await tapButton(page, 'Add unit');
    await fillField(page, 'Name', 'Flat 1');
  });

  test('checks a field on leaving it', async ({ page }) => {
    await fillField(page, 'Monthly rent', '1.200');
    await getField(page, 'Monthly rent').blur();

    await expect(page.getByRole('alert')).toHaveText('At most two decimals are allowed.');
  });

  test('moves to the first error on Save', async ({ page }) => {
    await fillField(page, 'Rent due day', '31');

    await tapButton(page, 'Save');

    await expect(getField(page, 'Monthly rent')).toBeFocused();
  });

  test('saves once on a double tap', async ({ page }) => {
    await fillField(page, 'Monthly rent', '1000');

    await getButton(page, 'Save').dblclick();

    await page.getByText('No tenant yet').waitFor();
    await reloadApp(page);
    await expect(getButton(page, /^Flat 1/)).toHaveCount(1);
  });

  test('asks before discarding unsaved input', async ({ page }) => {
    await tapButton(page, 'Cancel');

    await tapButton(page, 'Keep editing');

    await expect(getField(page, 'Name')).toHaveValue('Flat 1');
  });
});

test.describe('a unit whose tenant owes March', () => {
  test.beforeEach(async ({ page }) => {
    await addUnit(page, { name: 'Flat 1', rent: '800' });
    await addTenant(page, { leaseStart: '2025-03-01' });
  });

  test('is marked paid in full by a swipe', async ({ page }) => {
    await swipeRow(page, getButton(page, /^March 2025/));
    await tapButton(page, 'Mark paid in full');

    await expect(getButton(page, /^March 2025, Paid 15 Mar.*paid$/)).toBeVisible();
  });

  test('keeps the focus on a tab that was selected', async ({ page }) => {
    const expensesTab = page.getByRole('tab', { name: 'Expenses' });

    await expensesTab.click();

    await page.getByText('No expenses in 2025').waitFor();
    await expect(expensesTab).toBeFocused();
  });

  test('passes an edited rent on to "Change rent"', async ({ page }) => {
    await tapButton(page, 'Edit unit');
    await fillField(page, 'Monthly rent', '900');
    await tapButton(page, 'Save');

    await chooseMenuAction(page, 'Change rent');
    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Due £8,900.00')).toBeVisible();
  });

  test('offers "Add tenant" in its ledger once the tenant has left', async ({ page }) => {
    await chooseMenuAction(page, 'End tenancy');
    await fillField(page, 'End date', '2025-03-14');

    await tapButton(page, 'Save');

    await expect(getButton(page, 'Add tenant')).toBeVisible();
  });

  test('keeps its arrears on the Dashboard once archived', async ({ page }) => {
    await chooseMenuAction(page, 'Archive');
    await expect(page.getByText('Removes 11 later charges.')).toBeVisible();

    await tapButton(page, 'Archive');

    await goBack(page);
    await expect(getButton(page, '1 archived unit')).toBeVisible();
    await expect(page.getByText('£800.00', { exact: true })).toBeVisible();
  });
});
