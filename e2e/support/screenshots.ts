import { appendFile } from 'node:fs/promises';
import path from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';
import { SCREENSHOT_DIRECTORY } from './screenshot-index';

const ANIMATION_DURATION_MS = 350;

/** The file lists the URL path of each screenshot of this run. */
export function getCapturedPathsFile() {
  return path.join(test.info().project.outputDir, 'captured-paths.txt');
}

async function findAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false, resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Writes `artifacts/screenshots/<name>.<variant>.png`, and checks the page with axe. */
export async function saveScreenshot(page: Page, name: string) {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${name}.${variant}.png`) });
  await appendFile(getCapturedPathsFile(), `${new URL(page.url()).pathname}\n`);
  expect.soft(await findAccessibilityViolations(page), `axe violations in ${name}`).toEqual([]);
}
