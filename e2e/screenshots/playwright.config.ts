import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

export default defineConfig(testConfig, {
  testDir: '.',
  testMatch: 'readme-images.ts',
  use: { viewport: { width: 390, height: 780 }, deviceScaleFactor: 2, reducedMotion: 'reduce' },
});
