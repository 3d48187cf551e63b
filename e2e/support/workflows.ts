import type { Page } from '@playwright/test';

import { captureDownload, pickFile } from './files';
import { expect } from './fixtures';
import { chooseOption, fillField, tapButton } from './screens';

/** From the Dashboard to the new unit's Unit Detail. */
export async function addUnit(page: Page, { name = 'Flat 1', rent = '1000', currency = '' } = {}) {
  await tapButton(page, 'Add unit');
  await fillField(page, 'Name', name);
  if (currency) await chooseOption(page, currency);
  await fillField(page, 'Monthly rent', rent);
  await tapButton(page, 'Save');
}

/** From Unit Detail to a Tenant Form that is filled in, but not saved. */
export async function fillTenantForm(
  page: Page,
  { name = 'Priya Shah', leaseStart = '2025-01-01' } = {},
) {
  await tapButton(page, 'Add tenant');
  await fillField(page, 'Full name', name);
  await fillField(page, 'Lease start date', leaseStart);
}

/** Starts and ends on Unit Detail. */
export async function addTenant(page: Page, tenant = {}) {
  await fillTenantForm(page, tenant);
  await tapButton(page, 'Save');
}

/** From Unit Detail, saves a payment of `amount` on the charge. */
export async function recordPayment(page: Page, chargeName: RegExp, amount: string) {
  await tapButton(page, chargeName);
  await tapButton(page, 'Record payment');
  await fillField(page, 'Amount', amount);
  await tapButton(page, 'Save');
}

/** On the Expense Form. */
export function choosePhoto(page: Page, buffer: Buffer) {
  const file = { name: 'receipt.jpg', mimeType: 'image/jpeg', buffer };
  return pickFile(page, file, () => tapButton(page, 'Choose photo'));
}

/** On the first step of "Import statement". */
export function chooseStatement(page: Page, text: string) {
  const file = { name: 'statement.csv', buffer: Buffer.from(text) };
  return pickFile(page, file, () => tapButton(page, 'Choose file'));
}

/** In Settings. The file has no extension, so the app must detect its format. */
export function chooseBackup(page: Page, buffer: Buffer) {
  return pickFile(page, { name: 'backup', buffer }, () => tapButton(page, 'Import backup'));
}

/** Follows `chooseBackup`. */
export async function confirmImport(page: Page) {
  await tapButton(page, 'Replace my data');
  await expect(page.getByText('Backup imported')).toBeVisible();
}

/** In Settings. */
export function saveBackup(page: Page) {
  return downloadWithButton(page, 'Save backup to a folder');
}

export function downloadWithButton(page: Page, name: string | RegExp) {
  return captureDownload(page, () => tapButton(page, name));
}
