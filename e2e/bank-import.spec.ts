import { openApp } from './support/app';
import { failNextWrite } from './support/failures';
import { expect, test } from './support/fixtures';
import {
  chooseOption,
  fillField,
  getButton,
  getFigure,
  goBack,
  tapButton,
  toggleCheckbox,
} from './support/screens';
import { countTaps } from './support/tap-counter';
import { importTwentyUnits } from './support/twenty-units';
import { addTenant, addUnit, chooseStatement } from './support/workflows';

/** Choosing the file in the system's picker is a tap that the page does not see. */
const FILE_PICKER_TAP_COUNT = 1;

async function openStatement(page, rows) {
  await tapButton(page, 'Import statement');
  await chooseStatement(page, ['Date,Description,Amount', ...rows, ''].join('\n'));
}

test('20 rents are recorded from a file in at most 5 taps', async ({ page }) => {
  const tenantNames = ['Anna', 'Ben', 'Chloé', 'Dev', 'Eleni'].flatMap((givenName) =>
    ['Smith', 'Müller', 'Okafor', 'Shah'].map((surname) => `${givenName} ${surname}`),
  );
  await openApp(page);
  await importTwentyUnits(page, (index) => tenantNames[index]);
  const rents = tenantNames.map((name) => `2025-03-03,FPI ${name.toUpperCase()} RENT,1000.00`);

  const tapCount = await countTaps(page, async () => {
    await openStatement(page, [...rents, '2025-03-04,TESCO,-12.50']);
    await tapButton(page, 'Save 20 payments');
  });

  expect(tapCount + FILE_PICKER_TAP_COUNT).toBeLessThanOrEqual(5);
  await expect(page.getByRole('status')).toContainText('20 payments recorded');
  await expect(getButton(page, /overdue charges?$/)).toBeHidden();
});

test.describe('with one tenant', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await addUnit(page);
    await addTenant(page, { name: 'Priya Shah', leaseStart: '2025-02-01' });
    await goBack(page);
  });

  test('a confirmed payer is ticked next month, and can be removed in Settings', async ({
    page,
  }) => {
    const february = ['2025-02-01,HELEN CARTER FEB,1000.00', '2025-02-04,TESCO,-12.50'];
    await openStatement(page, february);
    await toggleCheckbox(page, /HELEN CARTER/);
    await expect(getFigure(page, 'Priya Shah, Flat 1, Owes £1,000.00')).toBeVisible();
    await tapButton(page, 'Save 1 payment');

    await openStatement(page, [...february, '2025-03-01,HELEN CARTER MAR,1000.00']);
    await expect(getButton(page, '1 line already imported')).toBeVisible();
    await tapButton(page, 'Save 1 payment');

    await tapButton(page, 'Settings');
    await tapButton(page, /^Learned from statements/);
    await tapButton(page, 'Remove HELEN CARTER');
    await expect(page.getByText('Nothing learned yet')).toBeVisible();
  });

  test('a left-out line is assigned by hand, survives a failed save, and is undone', async ({
    page,
  }) => {
    await openStatement(page, ['2025-02-01,P SHAH,1000.00', '2025-02-10,HALIFAX,-700.00']);
    await tapButton(page, '1 line left out');
    await tapButton(page, /^HALIFAX/);
    await tapButton(page, /^Category/);
    await chooseOption(page, 'Mortgage interest');
    await fillField(page, 'Interest part', '280');
    await tapButton(page, 'Tick this line');
    await expect(getFigure(page, 'Expenses £280.00')).toBeVisible();

    await failNextWrite(page);
    await tapButton(page, 'Save 1 payment, 1 expense');
    await expect(page.getByRole('alert')).toContainText("Couldn't save. Try again.");
    await tapButton(page, 'Save 1 payment, 1 expense');
    await expect(getButton(page, '1 overdue charge')).toBeVisible();

    await tapButton(page, 'Undo');
    await expect(getButton(page, '2 overdue charges')).toBeVisible();
  });

  test('going back from a question returns to the choice of a file', async ({ page }) => {
    await openStatement(page, ['01/02/2025,P SHAH,1000.00', '02/02/2025,TESCO,-12.50']);
    await getButton(page, /^Day first/).waitFor();

    await goBack(page);

    await expect(getButton(page, 'Choose file')).toBeVisible();
  });

  test('a PDF is refused, unclear dates are asked about, and an unreadable row is reported', async ({
    page,
  }) => {
    await tapButton(page, 'Import statement');
    await chooseStatement(page, '%PDF-1.7');
    await expect(page.getByRole('alert')).toContainText('This file is a PDF');
    await goBack(page);

    await openStatement(page, [
      '01/02/2025,P SHAH,1000.00',
      '02/02/2025,TESCO,-12.50',
      '02/02/2025,SHELL,-40.00',
      '03/02/2025,BOOTS,-4.20',
      '03/02/2025,CAFE,1x.50',
      '03/02/2025,ALDI,-9.10',
    ]);
    await tapButton(page, /^Day first/);
    await expect(getButton(page, /1 Feb 2025, P SHAH/)).toBeVisible();
    await expect(page.getByText(/1 row could not be read/)).toContainText('Line 6');
  });
});
