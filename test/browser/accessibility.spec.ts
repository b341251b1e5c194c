import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { TRANSLATORS } from '@presentation/i18n/translator';

import { expect, test } from './support/fixtures';
import { tourCapture, tourHousehold, tourOnboarding } from './support/screen-tour';

const SMALL_PHONE = { viewport: { width: 320, height: 640 }, locale: 'de-DE' };

async function listSeriousViolations(page: Page) {
  // Contrast is tested on the palettes, because here it would be measured in the middle of a fade.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().disableRules('color-contrast').analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

for (const [areaName, runTour] of Object.entries({
  onboarding: tourOnboarding,
  capture: tourCapture,
  household: tourHousehold,
})) {
  test(`axe finds nothing serious on the ${areaName} screens`, async ({ openPhone }) => {
    const page = await openPhone(null, SMALL_PHONE);
    await runTour({
      page,
      translate: TRANSLATORS.de.translate,
      inspectScreen: (screenName) => expect.poll(() => listSeriousViolations(page), screenName).toEqual([]),
    });
  });
}
