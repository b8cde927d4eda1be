import type { Language } from '@homeward/contracts/common';
import { expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { saveScreenshot } from './screenshots';

// Playwright compiles the app as CommonJS, which cannot require the contracts' ES modules.
const { CATALOG } = requireTypeScript('../../apps/mobile/src/i18n/catalog', import.meta.url);
const { selectLanguage } = requireTypeScript(
  '../../apps/mobile/src/i18n/messages',
  import.meta.url,
);

/** Drives the app by role and label. A `text` is a message key, or literal text that is no key. */
export async function createPhone(page: Page, language: Language) {
  const t = await createInstance().init({
    lng: language,
    resources: { [language]: { translation: selectLanguage(CATALOG, language) } },
    interpolation: { escapeValue: false },
    nsSeparator: false,
  });

  /** Matches a control's whole name, or the title with which a row's name starts. */
  function getControl(role, text: string, values?: object) {
    const escapedText = t(text, values).replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
    return page.getByRole(role, { name: new RegExp(`^${escapedText}($|[ ,])`) });
  }

  function getText(text: string, values?: object) {
    return page.getByText(t(text, values)).filter({ visible: true }).first();
  }

  return {
    page,
    t,
    getControl,
    getText,
    /** Taps the last match, which is the one in an open sheet. */
    tapButton: (text: string, values?: object) => getControl('button', text, values).last().click(),
    fillField: (label: string, value: string) =>
      page.getByLabel(t(label), { exact: true }).filter({ visible: true }).fill(value),
    waitForText: (text: string, values?: object) => expect(getText(text, values)).toBeVisible(),
    openPath: (appPath: string) => page.goto(`${process.env.PREVIEW_URL}${appPath}`),
    setOffline: (isOffline: boolean) => page.context().setOffline(isOffline),

    /** Makes matching API requests hang, fail or return `json`, for states that need it. */
    async overrideApi(pathPattern: string, response: 'pending' | 'failing' | object) {
      await page.route(new RegExp(`/api/v1/.*${pathPattern}(\\?|$)`), async (route) => {
        if (response === 'failing') await route.abort();
        else if (response !== 'pending') await route.fulfill({ json: response });
      });
    },

    /** Waits for `text`, then saves a screenshot. */
    async captureScreen(name: string, text?: string, values?: object) {
      if (text) await expect(getText(text, values)).toBeVisible();
      await saveScreenshot(page, name);
    },
  };
}
