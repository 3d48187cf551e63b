import { test as base, expect } from '@playwright/test';

import { installMediaQueryHook } from './color-scheme';
import { installWriteFailureHook } from './failures';

export { expect };

/** Playwright's `test`, which also fails on an uncaught exception or rejection in the page. */
export const test = base.extend({
  page: async ({ page }, runTest) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await installWriteFailureHook(page);
    await installMediaQueryHook(page);

    await runTest(page);

    expect(pageErrors, 'uncaught errors in the page').toEqual([]);
  },
});
