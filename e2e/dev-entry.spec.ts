import { DEMO_UNITS } from '../dev/sample-data/demo-units';
import { openApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getButton } from './support/screens';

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

test('/?demo opens the demo ledger and leaves the real ledger empty', async ({ page }) => {
  const demoUnit = page.getByText(DEMO_UNITS[0].name, { exact: true });
  await page.goto('/?demo');
  await expect(demoUnit).toBeVisible({ timeout: 60_000 });

  await openApp(page);

  await expect(getButton(page, 'Add unit')).toBeVisible();
  await expect(demoUnit).toBeHidden();
});
