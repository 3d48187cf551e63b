import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import {
  chooseMenuAction,
  chooseOption,
  fillField,
  getButton,
  getFigure,
  getHeading,
  selectTab,
  tapButton,
  toggleCheckbox,
  toggleSwitch,
} from './support/screens';
import { countTaps } from './support/tap-counter';
import { addUnit, fillTenantForm } from './support/workflows';

/** Adds a unit and leaves its Tenant Form filled in, but not saved. */
async function startTenant(page: Page, { rent = '1000', leaseStart = '2025-01-01' } = {}) {
  await addUnit(page, { rent });
  await fillTenantForm(page, { leaseStart });
}

async function saveAndOpenTenancy(page: Page) {
  await tapButton(page, 'Save');
  await selectTab(page, 'Tenants');
  await tapButton(page, /^Priya Shah/);
}

test('a unit and its paid-up tenant of five years take at most 8 taps', async ({ page }) => {
  await openApp(page, { today: '2026-07-07' });

  const tapCount = await countTaps(page, async () => {
    await startTenant(page, { rent: '1200', leaseStart: '2021-03-15' });
    await toggleSwitch(page, 'Rent has been paid so far');
    await tapButton(page, 'Save');
  });

  expect(tapCount).toBeLessThanOrEqual(8);
  await expect(getFigure(page, 'Due £14,400.00')).toBeVisible();
  await expect(getFigure(page, 'Collected £8,400.00')).toBeVisible();
  await expect(getFigure(page, 'Arrears £0.00')).toBeVisible();
  await expect(getButton(page, /^July 2026.*paid$/)).toBeVisible();
});

test("choosing the country's tax year in the Tenant Form records all of that year", async ({
  page,
}) => {
  await openApp(page, { today: '2027-01-07' });
  await startTenant(page, { rent: '1200', leaseStart: '2021-03-15' });
  await toggleSwitch(page, 'Rent has been paid so far');

  await tapButton(page, 'Use 6 April');
  await tapButton(page, 'Save');

  await expect(getFigure(page, 'Collected £10,800.00')).toBeVisible();
});

test.describe('the Tenant Form', () => {
  test.beforeEach(({ page }) => openApp(page, { today: '2025-03-15' }));

  test('says when the schedule would begin in arrears', async ({ page }) => {
    await startTenant(page);

    await expect(page.getByText('This would begin £3,000.00 in arrears')).toBeVisible();
  });

  test('requires a new rent after the frequency changes', async ({ page }) => {
    await startTenant(page, { leaseStart: '2026-07-01' });
    await fillField(page, 'Rent override (optional)', '950');
    await tapButton(page, 'More options');
    await chooseOption(page, 'Weekly');

    await tapButton(page, 'Save');
    await expect(page.getByRole('alert')).toHaveText('Enter an amount.');

    await fillField(page, 'Weekly rent', '500');
    await expect(page.getByText('53 charges, £500.00 a week')).toBeVisible();
  });

  test('warns before saving an overlapping tenancy', async ({ page }) => {
    await startTenant(page);
    await tapButton(page, 'Save');
    await selectTab(page, 'Tenants');
    await tapButton(page, 'Add tenant');
    await fillField(page, 'Full name', 'Tom Okafor');
    await fillField(page, 'Lease start date', '2025-06-01');

    await tapButton(page, 'Save');
    await expect(page.getByRole('dialog')).toContainText('Priya Shah: From 1 Jan 2025');

    await tapButton(page, 'Save anyway');
    await expect(getButton(page, /^Tom Okafor/)).toBeVisible();
  });

  test('asks before a mistyped year adds hundreds of charges', async ({ page }) => {
    await startTenant(page, { leaseStart: '2005-01-01' });
    await tapButton(page, 'More options');
    await toggleSwitch(page, 'Keep extending');

    await tapButton(page, 'Save');

    await expect(page.getByRole('dialog')).toContainText('This adds 252 charges');
  });

  test('reduces the first charge, so that ending offers a closing charge', async ({ page }) => {
    await startTenant(page, { rent: '2590', leaseStart: '2025-03-14' });
    await tapButton(page, 'More options');
    await tapButton(page, 'Work out a part period');
    await tapButton(page, 'Use £1,503.87');
    await saveAndOpenTenancy(page);
    await expect(getButton(page, /^March 2025.*£1,503.87/)).toBeVisible();

    await tapButton(page, 'End tenancy');
    await fillField(page, 'End date', '2025-06-10');
    await toggleSwitch(page, 'Add a closing rent charge');
    await tapButton(page, 'Save');

    await tapButton(page, '3 upcoming');
    await expect(getButton(page, /^Closing rent.*£863.33/)).toBeVisible();
  });
});

test.describe('the tenancy screen', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { today: '2025-03-15' });
    await startTenant(page, { rent: '1000', leaseStart: '2025-01-01' });
    await saveAndOpenTenancy(page);
  });

  test('rebuilds the schedule for a corrected lease start', async ({ page }) => {
    await tapButton(page, 'Edit tenancy');
    await fillField(page, 'Lease start date', '2025-03-01');
    await expect(page.getByText('Saving rebuilds the schedule')).toBeVisible();

    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Arrears £1,000.00')).toBeVisible();
  });

  test('records past rent as paid after the tenant was saved', async ({ page }) => {
    await tapButton(page, 'Edit tenancy');
    await toggleSwitch(page, 'Rent has been paid so far');

    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Arrears £0.00')).toBeVisible();
  });

  test('ends a tenancy with a prorated last charge', async ({ page }) => {
    await tapButton(page, 'End tenancy');
    await fillField(page, 'End date', '2025-02-14');
    await expect(page.getByText('10 charges will be removed')).toBeVisible();

    await tapButton(page, 'Work out a part period');
    await tapButton(page, 'Use £500.00');
    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Arrears £1,500.00')).toBeVisible();
  });

  test('undoes an end date', async ({ page }) => {
    await tapButton(page, 'End tenancy');
    await tapButton(page, 'Save');
    await expect(getFigure(page, 'End date 15 Mar 2025')).toBeVisible();

    await tapButton(page, 'Undo');

    await expect(getFigure(page, 'Last charge due 1 Dec 2025')).toBeVisible();
  });

  test('changes the rent of the ticked charges only', async ({ page }) => {
    await tapButton(page, 'Change rent');
    await fillField(page, 'New rent', '1050');
    await fillField(page, 'From date', '2025-07-01');
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6);

    await toggleCheckbox(page, 'July 2025');
    await tapButton(page, 'Save');

    await expect(getFigure(page, 'From 1 Aug 2025 £1,050.00')).toBeVisible();
  });

  test('settles a deposit against a charge, and reopens it', async ({ page }) => {
    await tapButton(page, 'Record deposit');
    await fillField(page, 'Amount', '2000');
    await tapButton(page, 'Save');

    await tapButton(page, 'Settle deposit');
    await fillField(page, 'January 2025', '300');
    await tapButton(page, 'Save');
    await expect(getFigure(page, 'Returned £1,700.00')).toBeVisible();
    await expect(getFigure(page, 'Arrears £2,700.00')).toBeVisible();

    await tapButton(page, 'Reopen deposit');
    await expect(getFigure(page, 'Arrears £3,000.00')).toBeVisible();
  });

  test('keeps part of a deposit for damage', async ({ page }) => {
    await tapButton(page, 'Record deposit');
    await fillField(page, 'Amount', '2000');
    await tapButton(page, 'Save');

    await tapButton(page, 'Settle deposit');
    await tapButton(page, 'Add one-off charge');
    await fillField(page, 'Label', 'Carpet');
    await fillField(page, 'Amount', '300');
    await tapButton(page, 'Save');
    await tapButton(page, 'Settle deposit');
    await fillField(page, 'Carpet', '300');
    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Applied to charges £300.00')).toBeVisible();
  });

  test('records a payment on the oldest overdue charge', async ({ page }) => {
    await tapButton(page, 'Record payment');
    await expect(page.getByText('Priya Shah · January 2025')).toBeVisible();

    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Arrears £2,000.00')).toBeVisible();
  });

  test('counts the records before deleting a tenancy', async ({ page }) => {
    await chooseMenuAction(page, 'Delete');
    await expect(page.getByText('This also deletes 12 charges and 0 payments')).toBeVisible();

    await tapButton(page, 'Delete tenancy');

    await expect(getHeading(page, 'No tenant yet')).toBeVisible();
  });
});
