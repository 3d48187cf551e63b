import { globSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { failNextWrite } from './support/failures';
import { expect, test } from './support/fixtures';
import { fillField, getButton, getField, goBack, selectTab, tapButton } from './support/screens';

const selectExpensesTab = (page: Page) => selectTab(page, 'Expenses');
const selectTenantsTab = (page: Page) => selectTab(page, 'Tenants');

/** A `path` starts where the previous form's save ends. Its steps are button names or functions. */
const FORMS = [
  { screen: 'tax-year-start-form', path: ['Settings', /^Tax year start/], fields: { Day: '2' } },
  {
    screen: 'unit-form',
    path: [goBack, /^Flat 2, Mill Lane/, 'Edit unit'],
    fields: { Name: 'Top flat', 'Monthly rent': '1250' },
  },
  {
    screen: 'payment-entry',
    path: [/^March 2025/, 'Record payment'],
    fields: { Amount: '400', 'Note (optional)': 'First part' },
  },
  { screen: 'refund-form', path: ['Refund'], fields: { Amount: '50' } },
  { screen: 'amount-due-form', path: ['Edit amount due'], fields: { 'Amount due': '1100' } },
  {
    screen: 'expense-form',
    path: [goBack, selectExpensesTab, 'Add expense'],
    fields: { Amount: '75', Date: '2025-03-10', 'Note (optional)': 'New lock' },
  },
  {
    screen: 'repeating-expense-form',
    path: ['2 repeating expenses', /next 10 Apr 2025/],
    fields: { Amount: '290' },
  },
  {
    screen: 'tenant-form',
    path: [selectTenantsTab, /^Priya Shah/, 'Edit tenancy'],
    fields: { 'Full name': 'Priya Reid' },
  },
  { screen: 'rent-change-form', path: ['Change rent'], fields: { 'New rent': '1300' } },
  {
    screen: 'one-off-charge-form',
    path: ['More actions', 'Add one-off charge'],
    fields: { Label: 'Late fee', Amount: '25' },
  },
  { screen: 'deposit-form', path: ['Edit deposit'], fields: { Amount: '1400' } },
  { screen: 'deposit-settlement-form', path: ['Settle deposit'], fields: { 'Late fee': '20' } },
  {
    screen: 'archive-unit-form',
    path: [goBack, 'More actions', 'Archive'],
    fields: { 'End date for Priya Reid': '2025-03-31' },
    submitLabel: 'Archive',
  },
  {
    screen: 'lease-end-form',
    path: [/^Priya Reid/, 'Change end date'],
    fields: { 'End date': '2025-04-30' },
  },
];

/** This form only shares a document. */
const READ_ONLY_FORM = 'tenant-statement-form';

test('the table lists every form', () => {
  const formScreens = globSync('src/screens/**/*.tsx')
    .filter((path) => readFileSync(path, 'utf8').includes('<FormScreen'))
    .map((path) => basename(path, '-screen.tsx'));

  expect([...FORMS.map(({ screen }) => screen), READ_ONLY_FORM].sort()).toEqual(formScreens.sort());
});

test('every form keeps its input after a failed write, and then saves', async ({ page }) => {
  test.slow();
  const failureNotice = page.getByText("Couldn't save. Try again.").first();
  await openApp(page, { today: '2025-03-15', query: 'demo' });

  for (const { screen, path, fields, submitLabel = 'Save' } of FORMS) {
    await test.step(screen, async () => {
      for (const step of path) {
        await (typeof step === 'function' ? step(page) : tapButton(page, step));
      }
      for (const [label, value] of Object.entries(fields)) await fillField(page, label, value);

      await failNextWrite(page);
      await tapButton(page, submitLabel);

      await expect(failureNotice).toBeVisible();
      for (const [label, value] of Object.entries(fields)) {
        await expect(getField(page, label)).toHaveValue(value);
      }
      await tapButton(page, submitLabel);
      await expect(getButton(page, 'Cancel')).toBeHidden();
    });
  }
});
