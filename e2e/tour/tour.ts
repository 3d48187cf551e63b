import type { Page } from '@playwright/test';

import type { RouteParams } from '../../src/screens/routes';
import { expect } from '../support/fixtures';
import { tapDialogButton } from '../support/screens';

/** Called for each state of the app that a tour reaches. */
type Inspect = (stateName: string, expectedText: string | RegExp) => Promise<void>;

/** One launch of the app, driven through a series of screens, dialogs, sheets and toasts. */
export interface Tour {
  name: string;
  /** For each of these, `run` must inspect a state of the same name. */
  routeNames: (keyof RouteParams)[];
  run: (page: Page, inspect: Inspect) => Promise<void>;
}

/** Presses `label` in the open dialog or sheet, and waits until that one has closed. */
export async function closeDialog(page: Page, label = 'Cancel') {
  const dialog = await page.getByRole('dialog').elementHandle();
  await tapDialogButton(page, label);
  await dialog.waitForElementState('hidden');
}

/** Waits for `expectedText` and the next paint. With reduced motion, the page has then settled. */
export async function waitForState(page: Page, expectedText: string | RegExp) {
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
