import assert from 'node:assert/strict';
import type { Locator, Page } from 'playwright-core';

import type { Language } from '@/domain/records';
import { createTranslator, type Translate } from '@/locales/translator';

/** Controls are found by the start of their accessible name. */
export type Driver = {
  page: Page;
  t: Translate;
  pressControls(...names: string[]): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  waitForText(text: string): Promise<void>;
  assertInViewport(name: string): Promise<void>;
  chooseFile(filePath: string): Promise<void>;
  /** Presses the control and returns the path of the file that it downloads. */
  downloadFile(name: string): Promise<string>;
  runPanelActions(...labels: string[]): Promise<void>;
};

const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider'] as const;

export function createDriver(page: Page, language: Language): Driver {
  const t = createTranslator(language);

  function findControl(namePrefix: string): Locator {
    const name = new RegExp(`^${namePrefix.replace(/[+?.()/]/g, '\\$&')}`);
    const locators = CONTROL_ROLES.map((role) => page.getByRole(role, { name }));
    return locators.reduce((union, locator) => union.or(locator)).first();
  }

  async function pressControls(...names: string[]): Promise<void> {
    for (const name of names) await findControl(name).click();
  }

  return {
    page,
    t,
    pressControls,
    typeText: (label, text) => page.getByRole('textbox', { name: label }).fill(text),
    waitForText: (text) => page.getByText(text).filter({ visible: true }).first().waitFor(),

    async assertInViewport(name) {
      const isVisible = await findControl(name).evaluate((element) => {
        const { x, width, bottom } = element.getBoundingClientRect();
        return document.elementsFromPoint(x + width / 2, bottom - 1).includes(element);
      });
      assert.ok(isVisible, `The bottom edge of control "${name}" is not visible`);
    },

    async chooseFile(filePath) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressControls(t('files.choose')),
      ]);
      await fileChooser.setFiles(filePath);
    },

    async downloadFile(name) {
      const [download] = await Promise.all([page.waitForEvent('download'), pressControls(name)]);
      return download.path();
    },

    async runPanelActions(...labels) {
      await pressControls('Dev panel');
      for (const label of labels) {
        await pressControls(label);
        await page.getByText(`Done: ${label}`).waitFor();
      }
      await pressControls('Dev panel');
    },
  };
}
