import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const OUTPUT_DIRECTORY = join(__dirname, '../../screenshots');

const LAYOUT_DELAY_MS = 250;

/** Ends on the size and scheme that `openApp` starts with. */
const VARIANTS = [
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'dark', width: 360, height: 640 },
  { colorScheme: 'light', width: 360, height: 640 },
  { colorScheme: 'light', width: 390, height: 844 },
] as const;

/** Saves the page in both schemes and sizes, and fails the run on a serious accessibility violation. */
export async function captureScreen(page: Page, screenName: string) {
  for (const { colorScheme, width, height } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.screenshot({
      path: join(OUTPUT_DIRECTORY, `${screenName}.${colorScheme}-${width}.png`),
    });
  }
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`));
  expect.soft(seriousViolations, `axe violations on ${screenName}`).toEqual([]);
}
