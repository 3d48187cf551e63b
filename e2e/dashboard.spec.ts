import { openApp, openDemo, setToday } from './support/app';
import { expect, test } from './support/fixtures';
import { chooseOption, getButton, getFigure, goBack, tapButton } from './support/screens';
import { countTaps } from './support/tap-counter';
import { importTwentyUnits } from './support/twenty-units';
import { addTenant, addUnit } from './support/workflows';

test('twenty full rents take at most 20 taps', async ({ page }) => {
  await openApp(page, { today: '2025-03-02' });
  await importTwentyUnits(page);

  const tapCount = await countTaps(page, async () => {
    for (let unitNumber = 1; unitNumber <= 20; unitNumber += 1) {
      const unitButton = getButton(page, new RegExp(`^Flat 0?${unitNumber},`));
      await unitButton.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      const markPaidButton = getButton(page, 'Mark Mar paid');
      await page
        .locator('div', { has: unitButton })
        .filter({ has: markPaidButton })
        .last()
        .locator(markPaidButton)
        .click();
    }
  });

  expect(tapCount).toBeLessThanOrEqual(20);
  await expect(page.getByText('Everyone is up to date')).toBeAttached();
});

test('a charge turns overdue when the app returns to the foreground a day later', async ({
  page,
}) => {
  await openApp(page, { today: '2025-03-01' });
  await addUnit(page);
  await addTenant(page, { leaseStart: '2025-03-01' });
  await goBack(page);
  await expect(page.getByText('Everyone is up to date')).toBeVisible();

  await setToday(page, '2025-03-02');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getButton(page, '1 overdue charge')).toBeVisible();
});

test.describe('on the demo ledger', () => {
  test.beforeEach(({ page }) => openDemo(page));

  test('a wrong tap is taken back with one tap', async ({ page }) => {
    await tapButton(page, 'Mark Dec paid');
    await expect(getButton(page, '2 overdue charges')).toBeVisible();

    const tapCount = await countTaps(page, () => tapButton(page, 'Undo'));

    expect(tapCount).toBe(1);
    await expect(getButton(page, '3 overdue charges')).toBeVisible();
  });

  test('a double tap does not pay the next charge', async ({ page }) => {
    await getButton(page, 'Mark Dec paid').dblclick();

    await expect(page.getByText('Owes £1,200.00')).toBeVisible();
  });

  test('rows stay in place when a row above them is paid up', async ({ page }) => {
    const lowerRow = getButton(page, /^Garden flat,/);
    await lowerRow.hover();
    const boxBefore = await lowerRow.boundingBox();

    await tapButton(page, 'Mark Jan paid');

    await getButton(page, 'Undo').hover();
    expect(await lowerRow.boundingBox()).toEqual(boxBefore);
  });

  test('the overdue count opens who owes what', async ({ page }) => {
    await tapButton(page, '3 overdue charges');

    await expect(getButton(page, 'Priya Shah, Flat 2, Mill Lane, Owes £1,800.00')).toBeVisible();
    await expect(getButton(page, 'Jonas Müller, Lindenstraße 8, Owes €950.00')).toBeVisible();
  });

  test('"Extend 12 months" adds the next twelve charges', async ({ page }) => {
    await tapButton(page, 'Extend 12 months');

    await tapButton(page, /^Garden flat,/);
    await expect(getButton(page, '12 later charges')).toBeVisible();
  });

  test('Unit Detail shows the year picked on the Dashboard', async ({ page }) => {
    await tapButton(page, /^Tax year/);
    await chooseOption(page, '2025-26');

    await tapButton(page, /^Garden flat,/);
    await expect(getFigure(page, 'Due £1,800.00')).toBeVisible();
  });
});
