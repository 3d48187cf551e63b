import type { Locator, Page } from '@playwright/test';

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** A labelled value, such as "Balance £600.00". */
export const getFigure = (page: Page, name: string | RegExp) =>
  page.getByRole('group', { name, exact: true });

export const getField = (page: Page, label: string) => page.getByLabel(label, { exact: true });

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name });

export const getSwitch = (page: Page, name: string) => page.getByRole('switch', { name });

export const tapButton = (page: Page, name: string | RegExp) => getButton(page, name).click();

export const tapDialogButton = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export const toggleSwitch = (page: Page, name: string) => getSwitch(page, name).click();

export const toggleCheckbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name }).click();

export const selectTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

export const fillField = (page: Page, label: string, value: string) =>
  getField(page, label).fill(value);

export const chooseOption = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const goBack = (page: Page) => page.getByRole('link', { name: /back$/ }).click();

export async function chooseMenuAction(page: Page, label: string) {
  await tapButton(page, 'More actions');
  await tapDialogButton(page, label);
}

export async function swipeRow(page: Page, row: Locator) {
  await row.hover();
  const { left, top, height } = await row.evaluate((element) => element.getBoundingClientRect());
  await page.mouse.down();
  await page.mouse.move(left + 20, top + height / 2, { steps: 10 });
  await page.mouse.up();
}
