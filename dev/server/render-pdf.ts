import { chromium } from '@playwright/test';

import { findChromium } from './find-chromium.ts';
import type { PrintRequest } from './print-protocol.ts';

const POINTS_PER_INCH = 72;

/** Prints `html` in the local Chromium, with scripts and network access disabled. */
export async function renderPdf({ html, page: pageSetup }: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.route('**/*', (route) => route.abort());
    await page.setContent(html);
    const margin = formatInches(pageSetup.margin);
    return await page.pdf({
      width: formatInches(pageSetup.width),
      height: formatInches(pageSetup.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
    });
  } finally {
    await browser.close();
  }
}

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}
