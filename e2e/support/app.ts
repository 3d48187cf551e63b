import type { Page } from '@playwright/test';
import { DateTime } from 'luxon';

const DEFAULT_TODAY = '2025-03-15';
const DEMO_TODAY = '2027-01-07';
// The dev server bundles the SQLite worker on first use.
const STARTUP_TIMEOUT_MS = 45_000;

declare global {
  var RealDate: DateConstructor | undefined;
}

interface OpenAppOptions {
  /** The page's local date, as `YYYY-MM-DD`. */
  today?: string;
  /** Options of the dev entry, such as "demo" or "ads=visible&width=full". */
  query?: string;
}

/** Loads the app. Calling it again restarts the app on the same data, as of another date. */
export async function openApp(
  page: Page,
  { today = DEFAULT_TODAY, query = '' }: OpenAppOptions = {},
) {
  await setToday(page, today);
  await page.goto(`/app?${query}`);
  await waitForFirstScreen(page);
}

export function openDemo(page: Page, extraQuery = '') {
  return openApp(page, { today: DEMO_TODAY, query: `demo&${extraQuery}` });
}

export async function reloadApp(page: Page) {
  await page.reload();
  await waitForFirstScreen(page);
}

/** Moves the page's clock to local noon of `today`. It keeps running, also across reloads. */
export async function setToday(page: Page, today: string) {
  const zone = await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone);
  const offsetMs = DateTime.fromISO(`${today}T12:00`, { zone }).toMillis() - Date.now();
  await page.addInitScript(shiftClock, offsetMs);
  await page.evaluate(shiftClock, offsetMs);
}

// Playwright's own clock also replaces timers and animation frames; this replaces only Date.
function shiftClock(offsetMs: number) {
  const RealDate = (globalThis.RealDate ??= Date);
  const getNow = () => RealDate.now() + offsetMs;
  globalThis.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length === 0 ? [getNow()] : args, newTarget),
    get: (target, key) => (key === 'now' ? getNow : Reflect.get(target, key)),
  });
}

async function waitForFirstScreen(page: Page) {
  await page.getByRole('heading').first().waitFor({ timeout: STARTUP_TIMEOUT_MS });
}
