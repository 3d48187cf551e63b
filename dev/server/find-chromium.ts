import { chromium } from '@playwright/test';
import which from 'which';

const EXECUTABLE_CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  '/usr/bin/chromium',
  '/snap/bin/chromium',
  '/opt/google/chrome/chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:/Program Files/Google/Chrome/Application/chrome.exe',
  'C:/Program Files (x86)/Microsoft/Edge/Application/msedge.exe',
];

/** Returns CHROMIUM_PATH if it is set, and otherwise the first installed Chromium or Chrome. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const candidates = configuredPath
    ? [configuredPath]
    : [...EXECUTABLE_CANDIDATES, chromium.executablePath()];

  for (const candidate of candidates) {
    const executablePath = which.sync(candidate, { nothrow: true });
    if (executablePath !== null) return executablePath;
  }
  throw new Error(
    `Chromium not found. Install it or set CHROMIUM_PATH. Tried: ${candidates.join(', ')}`,
  );
}
