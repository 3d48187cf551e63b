import { expect, type Page } from '@playwright/test';

const BACKGROUND_COLORS = { light: 'rgb(246, 245, 241)', dark: 'rgb(17, 20, 19)' };

/** Switches the theme of the running app, and waits until it has rendered. */
export async function setColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({ colorScheme });
  await expect(page.locator('#root > *')).toHaveCSS(
    'background-color',
    BACKGROUND_COLORS[colorScheme],
  );
}

/**
 * Chromium drops a media query's change event if `matches` is read first, as any render does.
 * This reads it from a separate query. Must run before the app loads.
 */
export async function installMediaQueryHook(page: Page) {
  await page.addInitScript(() => {
    const createQuery = window.matchMedia.bind(window);
    window.matchMedia = (media) =>
      Object.defineProperty(createQuery(media), 'matches', {
        get: () => createQuery(media).matches,
      });
  });
}
