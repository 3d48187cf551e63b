import { readFileSync } from 'node:fs';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setColorScheme } from './support/color-scheme';
import { expect, test } from './support/fixtures';
import { listCutText, listSmallTargets } from './support/layout-faults';
import { TOURS } from './tour/all-tours';
import { waitForState } from './tour/tour';

const WCAG_22_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// The narrowest phone, and tall, because axe cannot check content that is scrolled out of view.
test.use({ viewport: { width: 320, height: 1400 }, reducedMotion: 'reduce' });

test('every route is in a tour', () => {
  const source = readFileSync('src/screens/routes.ts', 'utf8');
  const routeNames = source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);

  expect(TOURS.flatMap((tour) => tour.routeNames).sort()).toEqual(routeNames.sort());
});

test('the checks report the faults of a faulty page', async ({ page }) => {
  await page.setContent('<button style="width: 30px; color: #ccc">Overflowing</button>');

  expect(await listSmallTargets(page)).toMatchObject([{ name: 'Overflowing', width: 30 }]);
  expect(await listCutText(page)).toEqual(['Overflowing']);
  expect(await listViolations(page)).not.toEqual([]);
});

for (const { name, routeNames, run } of TOURS) {
  test(`${name}: every state is accessible in both themes and fits 320 points`, async ({
    page,
  }) => {
    test.slow();
    const stateNames = [];

    await run(page, (stateName, expectedText) =>
      test.step(stateName, async () => {
        stateNames.push(stateName);
        await waitForState(page, expectedText);
        expect.soft(await listSmallTargets(page), `${stateName}: small targets`).toEqual([]);
        expect.soft(await listCutText(page), `${stateName}: cut text`).toEqual([]);
        for (const colorScheme of ['dark', 'light']) {
          await setColorScheme(page, colorScheme);
          expect.soft(await listViolations(page), `${stateName}: ${colorScheme}`).toEqual([]);
        }
      }),
    );

    expect(stateNames).toEqual(expect.arrayContaining(routeNames));
  });
}

async function listViolations(page: Page) {
  // AxeBuilder would inject axe for every run; a page that has it gets an empty script instead.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The app has no frames, so axe need not open a second page to merge their results.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_22_AA_TAGS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}
