import { GATE_UNIT_PAGE_PATH } from '@homeward/contracts/gate-units';
import { expect, type Page } from '@playwright/test';
import { requestGateUnitKey } from '../../test/server/credential-factories';
import type { Backend } from './backend';

export async function openUnpairedGateUnit(page: Page, backend: Backend) {
  await page.goto(backend.apiUrl + GATE_UNIT_PAGE_PATH);

  /** `label` is the English half of a button's name. */
  function tapButton(label: string) {
    return page.getByRole('button', { name: new RegExp(`(^| )${label}$`) }).click();
  }

  async function tapKeys(characters: string) {
    for (const character of characters) await tapButton(character);
  }

  return {
    page,
    verdict: page.getByRole('alert'),
    tapButton,
    tapKeys,
    /** Selects the home of the demo owner. */
    async selectResidence() {
      await tapButton('Building 6');
      await tapButton('Unit 2');
      await tapKeys('1203');
      await tapButton('OK');
    },
    /** Types in one burst, as a USB card reader or QR scanner does. */
    typeFromReader: (text: string) =>
      page.evaluate(
        (keys) =>
          keys.forEach((key) => window.dispatchEvent(new KeyboardEvent('keydown', { key }))),
        [...text, 'Enter'],
      ),
  };
}

/** Opens the production gate unit, paired with the first compound's south gate. */
export async function openGateUnit(page: Page, backend: Backend) {
  const admin = await backend.connectAs('admin');
  const gateUnitKey = await requestGateUnitKey(
    admin,
    admin.compoundPath,
    backend.getDoor('南门').id,
  );
  await page.addInitScript((key) => localStorage.setItem('gateUnitKey', key), gateUnitKey);

  const gateUnit = await openUnpairedGateUnit(page, backend);
  await expect(page.getByRole('heading', { name: '南门' })).toBeVisible();
  return gateUnit;
}
