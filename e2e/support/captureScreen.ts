import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { scaleFonts } from './scaleFonts';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const LARGE_FONT_SCALE = 2;
/** Longer than the app's longest animation. */
const SETTLE_TIME_MS = 400;

/** Writes NAME-dark.png and NAME-light.png, and fails on serious accessibility violations. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // The dark scheme is last because it is the project's default.
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await writeScreenshot(page, `${name}-${colorScheme}`);
    expect
      .soft(await findSeriousViolations(page), `axe violations in ${name}-${colorScheme}`)
      .toEqual([]);
  }
}

/** Does what `captureScreen` does, then writes NAME-narrow.png and NAME-large-text.png. */
export async function captureScreenVariants(page: Page, name: string): Promise<void> {
  await captureScreen(page, name);

  const viewport = page.viewportSize() ?? NARROW_VIEWPORT;
  await page.setViewportSize(NARROW_VIEWPORT);
  await writeScreenshot(page, `${name}-narrow`);
  await page.setViewportSize(viewport);
  await page.waitForTimeout(SETTLE_TIME_MS);

  const styleElement = await page.evaluateHandle(scaleFonts, LARGE_FONT_SCALE);
  await writeScreenshot(page, `${name}-large-text`);
  await styleElement.evaluate(element => element.remove());
}

async function writeScreenshot(page: Page, fileStem: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', `${fileStem}.png`) });
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    // A frame stands in for the phone's WebView, and axe's request to it can time out.
    .options({ iframes: false })
    // A phone scrolls by touch, so its lists need no keyboard focus.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary ?? ''}`)
    );
}
