import assert from 'node:assert/strict';
import type { Page } from 'playwright-core';

import { createDriver, type Driver } from './driver';
import { buildPreview, runWithPreview } from './preview';

const NOTE = 'Rågbröd 🍞 "med" smör';

async function completeOnboarding(driver: Driver): Promise<void> {
  await driver.pressControls('Next', 'Next', 'I understand', 'Continue');
  await driver.waitForText('No entries yet today');
}

async function runFlow(page: Page, origin: string): Promise<void> {
  const driver = createDriver(page, 'en');
  await page.goto(origin);
  await completeOnboarding(driver);

  await driver.pressControls('Log type 4');
  await driver.typeText('Note', NOTE);
  await driver.pressControls('Save');
  await driver.waitForText('Entry saved');
  await page.reload();
  await driver.waitForText(NOTE);

  await driver.pressControls('Log type 6', 'Red blood', 'Save');
  await driver.waitForText('Please have this checked');
  await driver.pressControls('Close');

  // Two taps without scrolling, with the safety banner taking space above the type cells.
  for (const name of ['Log type 7', 'Save']) {
    await driver.assertInViewport(name);
    await driver.pressControls(name);
  }
  await driver.pressControls('Trends');
  await driver.waitForText('Most movements were loose');
  await driver.pressControls('Coach', 'When to see a doctor');
  await driver.waitForText('Key points');

  await driver.pressControls('Back', 'Settings', 'Backup and import');
  const backupPath = await driver.downloadFile('Make a backup');
  await driver.pressControls('Back', 'Delete all data');
  await driver.typeText('to confirm', 'DELETE');
  await driver.pressControls('Delete everything');
  await completeOnboarding(driver);

  await driver.pressControls('Settings', 'Backup and import', 'Restore a backup');
  await driver.chooseFile(backupPath);
  await driver.waitForText('3 new');
  await driver.pressControls('Restore', 'Done', 'Back', 'Today');
  await driver.waitForText(NOTE);
}

buildPreview();
void runWithPreview(async ({ browser, origin }) => {
  const context = await browser.newContext({
    viewport: { width: 375, height: 667 },
    locale: 'en-GB',
  });
  const requestUrls: string[] = [];
  const pageErrors: string[] = [];
  context.on('request', (request) => requestUrls.push(request.url()));
  context.on('weberror', (webError) => pageErrors.push(webError.error().message));

  await runFlow(await context.newPage(), origin);

  assert.ok(
    requestUrls.some((url) => url.endsWith('.wasm')),
    'expo-sqlite was not loaded',
  );
  assert.deepEqual(
    requestUrls.filter((url) => new URL(url).origin !== origin),
    [],
  );
  assert.deepEqual(pageErrors, []);
  console.log(`Smoke flow passed: ${requestUrls.length} requests, all to its own server.`);
});
