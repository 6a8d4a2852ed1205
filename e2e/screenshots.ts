import { parseArgs } from 'node:util';
import type { Page } from 'playwright-core';

import { padTwoDigits } from '@/domain/dates';
import { LANGUAGES } from '@/domain/records';

import { createDriver } from './driver';
import { buildPreview, runWithPreview, type Preview } from './preview';
import { SCENARIOS } from './scenarios';

const OUTPUT_DIRECTORY = 'screenshots';
const DEV_PANEL_HEIGHT = 28;
const MAX_CAPTURE_HEIGHT = 4000;
const ANIMATION_TIMEOUT_MS = 700;
const PHONE_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

const VARIANTS = PHONE_SIZES.flatMap((size) =>
  LANGUAGES.flatMap((language) =>
    (['light', 'dark'] as const).map((colorScheme) => ({
      ...size,
      language,
      colorScheme,
      name: `${size.width}-${language}-${colorScheme}`,
    })),
  ),
);
type Variant = (typeof VARIANTS)[number];

const { values: filters } = parseArgs({
  options: {
    variant: { type: 'string', default: '' },
    scenario: { type: 'string', default: '' },
    'skip-build': { type: 'boolean' },
  },
});

/** Returns the largest number of pixels that a visible scroll view has outside its frame. */
function measureOverflow(page: Page): Promise<number> {
  return page.evaluate(() => {
    const scrollViews = [...document.querySelectorAll('div')].filter(
      (element) =>
        getComputedStyle(element).overflowY === 'auto' &&
        !element.closest('[aria-hidden="true"], [aria-modal]'),
    );
    return Math.max(
      0,
      ...scrollViews.map((element) => element.scrollHeight - element.clientHeight),
    );
  });
}

async function captureScreen(
  page: Page,
  { width, height }: Variant,
  pathPrefix: string,
): Promise<void> {
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({ path: `${pathPrefix}.png`, clip: { x: 0, y: 0, width, height } });

  const fullHeight = Math.min(height + (await measureOverflow(page)), MAX_CAPTURE_HEIGHT);
  if (fullHeight === height) return;
  await page.setViewportSize({ width, height: fullHeight + DEV_PANEL_HEIGHT });
  await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
  await page.screenshot({
    path: `${pathPrefix}-full.png`,
    clip: { x: 0, y: 0, width, height: fullHeight },
  });
  await page.setViewportSize({ width, height: height + DEV_PANEL_HEIGHT });
}

async function captureVariant({ browser, origin }: Preview, variant: Variant): Promise<void> {
  for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
    if (!scenarioName.match(filters.scenario)) continue;
    const page = await browser.newPage({
      viewport: { width: variant.width, height: variant.height + DEV_PANEL_HEIGHT },
      deviceScaleFactor: 2,
      locale: variant.language,
      colorScheme: variant.colorScheme,
      timezoneId: 'Europe/Stockholm',
    });
    await page.clock.setSystemTime('2027-01-08T14:20:00+01:00');
    await page.goto(origin);
    const driver = createDriver(page, variant.language);
    await driver.waitForText(driver.t('onboarding.privacyTitle'));

    let captureCount = 0;
    await runScenario(driver, (stateName) => {
      captureCount += 1;
      const fileName = `${scenarioName}-${padTwoDigits(captureCount)}-${stateName}`;
      return captureScreen(page, variant, `${OUTPUT_DIRECTORY}/${variant.name}/${fileName}`);
    });
    await page.close();
    console.log(`${variant.name} ${scenarioName}: ${captureCount} states`);
  }
}

if (!filters['skip-build']) buildPreview();
void runWithPreview(async (preview) => {
  for (const variant of VARIANTS) {
    if (variant.name.match(filters.variant)) await captureVariant(preview, variant);
  }
});
