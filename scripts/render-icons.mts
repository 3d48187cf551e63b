// Renders assets/logo.svg to the PNG files that app.json names.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../dev/server/find-chromium.ts';

interface Icon {
  name: string;
  sizePixels: number;
  /** The logo's width as a fraction of the icon's. */
  logoScale: number;
  color: string;
  background?: string;
}

const ICONS: Icon[] = [
  { name: 'icon', sizePixels: 1024, logoScale: 0.66, color: '#F6F5F1', background: '#14614A' },
  { name: 'icon-dark', sizePixels: 1024, logoScale: 0.66, color: '#6FD3AE' },
  // Android may mask everything outside the central 61%. It is also the monochrome icon.
  { name: 'adaptive-icon', sizePixels: 1024, logoScale: 0.44, color: '#F6F5F1' },
  { name: 'notification-icon', sizePixels: 96, logoScale: 0.92, color: '#FFFFFF' },
  { name: 'splash-icon', sizePixels: 1024, logoScale: 0.66, color: '#14614A' },
];

const assetsDirectory = path.resolve(import.meta.dirname, '../assets');
const logo = await readFile(path.join(assetsDirectory, 'logo.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });

for (const { name, sizePixels, logoScale, color, background = 'none' } of ICONS) {
  const page = await browser.newPage({ viewport: { width: sizePixels, height: sizePixels } });
  await page.setContent(`
    <body style="margin: 0; color: ${color}; background: ${background}">
      <div style="display: flex; scale: ${logoScale}">${logo}</div>
    </body>`);
  await page.screenshot({ path: path.join(assetsDirectory, `${name}.png`), omitBackground: true });
}

await browser.close();
