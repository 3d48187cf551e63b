import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { failNextWrite } from './support/failures';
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
  toggleSwitch,
} from './support/screens';
import { countTaps } from './support/tap-counter';
import { addTenant, addUnit, recordPayment } from './support/workflows';

const TODAYS_PAYMENT = /^15 Mar 2025/;

// January, February and March are overdue, at £500 each.
test.beforeEach(async ({ page }) => {
  await openApp(page, { today: '2025-03-15' });
  await addUnit(page, { rent: '500' });
  await addTenant(page, { leaseStart: '2025-01-01' });
  await goBack(page);
});

async function openJanuaryCharge(page: Page) {
  await tapButton(page, /^Flat 1/);
  await tapButton(page, /^January 2025/);
}

async function payJanuaryCharge(page: Page, amount: string) {
  await tapButton(page, /^Flat 1/);
  await recordPayment(page, /^January 2025/, amount);
}

test('a part payment takes at most 4 taps from the Dashboard', async ({ page }) => {
  const tapCount = await countTaps(page, () => payJanuaryCharge(page, '200'));

  expect(tapCount).toBeLessThanOrEqual(4);
  await expect(getFigure(page, 'Balance £300.00')).toBeVisible();
});

test('one payment clears three months in at most 5 taps from the Dashboard', async ({ page }) => {
  const tapCount = await countTaps(page, async () => {
    await payJanuaryCharge(page, '1500');
    await expect(page.getByRole('dialog')).toContainText('March 2025: £500.00');
    await tapButton(page, 'Spread over other charges');
  });

  expect(tapCount).toBeLessThanOrEqual(5);
  await expect(getButton(page, TODAYS_PAYMENT)).toHaveText(/£1,500\.00.*January.*February.*March/);
  await goBack(page);
  await expect(getFigure(page, 'Arrears £0.00')).toBeVisible();
});

test('Payment Entry opens with the balance selected, so typing replaces it', async ({ page }) => {
  await openJanuaryCharge(page);
  await tapButton(page, 'Record payment');
  await expect(page.getByText('£500.00 settles this charge')).toBeVisible();
  await page.waitForFunction(() => String(getSelection()) === '500.00');

  await page.keyboard.type('200');

  await expect(page.getByText('£200.00 leaves £300.00 to pay')).toBeVisible();
});

test('a failed write keeps the input, and saving again records it once', async ({ page }) => {
  await failNextWrite(page);
  await payJanuaryCharge(page, '200');

  await expect(page.getByRole('alert')).toHaveText("Couldn't save. Try again.");
  await expect(getField(page, 'Amount')).toHaveValue('200');

  await tapButton(page, 'Save');
  await expect(getFigure(page, 'Paid £200.00')).toBeVisible();
});

test('an overpayment is kept as credit until it is moved', async ({ page }) => {
  await payJanuaryCharge(page, '600');
  await tapButton(page, 'Keep as credit');
  await expect(getFigure(page, 'Credit £100.00')).toBeVisible();

  await tapButton(page, 'Move credit');

  await expect(getButton(page, TODAYS_PAYMENT)).toContainText(/February 2025\s*£100\.00/);
});

test('an unpaid charge offers the credit that another charge holds', async ({ page }) => {
  await payJanuaryCharge(page, '600');
  await tapButton(page, 'Keep as credit');
  await goBack(page);
  await tapButton(page, /^February 2025/);

  await tapButton(page, 'Move credit');

  await expect(getFigure(page, 'Balance £400.00')).toBeVisible();
});

test('"Edit" corrects the payment that "Mark paid in full" recorded', async ({ page }) => {
  await openJanuaryCharge(page);
  await tapButton(page, 'Mark paid in full');

  await tapButton(page, 'Edit');
  await fillField(page, 'Amount', '450');
  await chooseOption(page, 'Cash');
  await tapButton(page, 'Save');

  await expect(getButton(page, TODAYS_PAYMENT)).toHaveAccessibleName(/Cash/);
  await expect(getFigure(page, 'Balance £50.00')).toBeVisible();
});

test('a bounced payment stays in the history and reopens the charge', async ({ page }) => {
  await payJanuaryCharge(page, '500');

  await tapButton(page, TODAYS_PAYMENT);
  await tapButton(page, 'Mark as bounced');

  await expect(getButton(page, TODAYS_PAYMENT)).toContainText('bounced');
  await expect(getFigure(page, 'Balance £500.00')).toBeVisible();
});

test('"Undo" brings back a deleted payment', async ({ page }) => {
  await payJanuaryCharge(page, '500');
  await tapButton(page, TODAYS_PAYMENT);
  await tapButton(page, 'Delete payment');
  await expect(getFigure(page, 'Paid £0.00')).toBeVisible();

  await tapButton(page, 'Undo');

  await expect(getFigure(page, 'Paid £500.00')).toBeVisible();
});

test('a refund can lower the amount due, so that the charge stays paid', async ({ page }) => {
  await payJanuaryCharge(page, '500');

  await tapButton(page, 'Refund');
  await fillField(page, 'Amount', '120');
  await toggleSwitch(page, 'Lower the amount due too');
  await tapButton(page, 'Save');

  await expect(getButton(page, /−£120\.00/)).toBeVisible();
  await expect(getFigure(page, 'Amount due £380.00')).toBeVisible();
  await expect(getFigure(page, 'Balance £0.00')).toBeVisible();
});

test('a waiver can be taken back', async ({ page }) => {
  await openJanuaryCharge(page);
  await tapButton(page, 'Waive charge');
  await expect(getFigure(page, 'Balance £0.00')).toBeVisible();

  await tapButton(page, 'Take back waiver');

  await expect(getFigure(page, 'Balance £500.00')).toBeVisible();
});

test('the amount due can be set to a part period', async ({ page }) => {
  await openJanuaryCharge(page);
  await tapButton(page, 'Edit amount due');

  await tapButton(page, 'Work out a part period');
  await fillField(page, 'First day', '2025-01-14');
  await tapButton(page, 'Use £290.32');
  await tapButton(page, 'Save');

  await expect(getFigure(page, 'Amount due £290.32')).toBeVisible();
});

test.describe('a one-off charge', () => {
  test.beforeEach(async ({ page }) => {
    await tapButton(page, /^Flat 1/);
    await selectTab(page, 'Tenants');
    await tapButton(page, /^Priya Shah/);
    await chooseMenuAction(page, 'Add one-off charge');
    await fillField(page, 'Label', 'Late fee');
    await fillField(page, 'Amount', '25');
    await tapButton(page, 'Save');
    await tapButton(page, /^Late fee/);
  });

  test('can be edited', async ({ page }) => {
    await tapButton(page, 'Edit charge');
    await fillField(page, 'Amount', '30');
    await tapButton(page, 'Save');

    await expect(getFigure(page, 'Amount due £30.00')).toBeVisible();
  });

  test('can be deleted', async ({ page }) => {
    await tapButton(page, 'Delete charge');

    await expect(getButton(page, 'More actions')).toBeVisible();
    await expect(getButton(page, /^Late fee/)).toBeHidden();
  });
});
