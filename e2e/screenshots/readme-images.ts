// Writes the README's images from the demo ledger. Run it with `npm run screenshots`.
import { writeFile } from 'node:fs/promises';

import { openDemo } from '../support/app';
import { setColorScheme } from '../support/color-scheme';
import { test } from '../support/fixtures';
import { getField, goBack, tapButton } from '../support/screens';
import { downloadWithButton } from '../support/workflows';
import { waitForState } from '../tour/tour';
import { drawFirstPdfPage, drawScreenStrip } from './draw-images';

const OUTPUT_DIRECTORY = 'docs/images';

test('the main screens', async ({ page }) => {
  const screenshots: Buffer[] = [];
  async function captureScreen(expectedText: string) {
    await waitForState(page, expectedText);
    screenshots.push(await page.screenshot());
  }

  await openDemo(page);
  await captureScreen('Mark Dec paid');
  await tapButton(page, /^Flat 2, Mill Lane/);
  await captureScreen('December 2026');
  await tapButton(page, /^December 2026/);
  await tapButton(page, 'Record payment');
  await waitForState(page, 'settles this charge');
  await getField(page, 'Amount').press('End');
  await captureScreen('settles this charge');
  await tapButton(page, 'Cancel');
  await goBack(page);
  await goBack(page);
  await tapButton(page, 'Tax Packet');
  await captureScreen('Create PDF');
  await goBack(page);
  await setColorScheme(page, 'dark');
  await captureScreen('Mark Dec paid');

  await writeFile(`${OUTPUT_DIRECTORY}/screens.webp`, await drawScreenStrip(page, screenshots));
});

test("the packet's first page", async ({ page }) => {
  await openDemo(page);
  await tapButton(page, 'Tax Packet');
  const { buffer } = await downloadWithButton(page, 'Create PDF');

  await writeFile(`${OUTPUT_DIRECTORY}/packet.webp`, await drawFirstPdfPage(page, buffer));
});
