import { openApp } from './support/app';
import { expect, test } from './support/fixtures';

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1024, height: 768 } });

  test('the app shows at phone width', async ({ page }) => {
    await openApp(page);

    await expect(page.locator('#root')).toHaveCSS('width', '390px');
  });

  test('?width=full fills the window', async ({ page }) => {
    await openApp(page, { query: 'width=full' });

    await expect(page.locator('#root')).toHaveCSS('width', '1024px');
  });
});
