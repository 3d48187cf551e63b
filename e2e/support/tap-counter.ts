import type { Page } from '@playwright/test';

/**
 * Counts the pointer presses that reach the page while `runSteps` runs, which must not reload
 * it. `fill` presses nothing, so typing and date picking are excluded.
 */
export async function countTaps(page: Page, runSteps: () => Promise<unknown>) {
  const counter = await page.evaluateHandle(() => {
    const state = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (state.tapCount += 1), { capture: true });
    return state;
  });
  await runSteps();
  return counter.evaluate((state) => state.tapCount);
}
