import type { Locator, Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A labelled value, such as "Balance £600.00". */
export const getFigure = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name, exact: true });

export const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const fillField = (page: Page, label: string, value: string) =>
  getField(page, label).fill(value);

export const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const goBack = (page: Page) => page.getByRole('link', { name: /back$/ }).click();

export async function swipeRow(page: Page, row: Locator) {
  await row.hover();
  const { left, top, height } = await row.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(left + 20, top + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** From the Dashboard to the new unit's Unit Detail. */
export async function addUnit(page: Page, { name = 'Flat 1', rent = '1000', currency = '' } = {}) {
  await tapButton(page, 'Add unit');
  await fillField(page, 'Name', name);
  if (currency) await chooseOption(page, currency);
  await fillField(page, 'Monthly rent', rent);
  await tapButton(page, 'Save');
}

/** Starts and ends on Unit Detail. */
export async function addTenant(
  page: Page,
  { name = 'Priya Shah', leaseStart = '2025-01-01' } = {},
) {
  await tapButton(page, 'Add tenant');
  await fillField(page, 'Full name', name);
  await fillField(page, 'Lease start date', leaseStart);
  await tapButton(page, 'Save');
}
