import path from 'node:path';

import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

export const DEMO_EMAIL = 'demo@vitrine.test';
export const LONG_NAME =
  'Commemorative and circulating coins of the Latin Monetary Union, 1865 to 1927';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Sheets and toasts animate in JavaScript, which Playwright can neither detect nor skip. */
const ANIMATION_DURATION_MS = 600;

const SMALL_PHONE_WIDTH = 320;

/** Gives the page the insets of a status bar and, except on the small phone, of a home bar. */
async function emulateSafeArea(page: Page): Promise<void> {
  const isSmallPhone = page.viewportSize()?.width === SMALL_PHONE_WIDTH;
  const insets = isSmallPhone ? { top: 20 } : { top: 47, bottom: 34 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/**
 * Writes `screenshots/<colour scheme>-<width>/<name>.png` once the screen has loaded or, with
 * `isLoading`, while it shows a skeleton.
 */
export async function captureScreen(
  { page }: { page: Page },
  name: string,
  { isLoading = false } = {},
): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  const skeleton = page.getByRole('progressbar', { name: 'Loading', exact: true }).first();
  await emulateSafeArea(page);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await expect(skeleton).toBeVisible({ visible: isLoading });
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}

export async function scrollDown({ page }: { page: Page }): Promise<void> {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, 2000);
}
