import path from 'node:path';

import type { Page } from '@playwright/test';

import { test } from './fixtures';

export const DEMO_EMAIL = 'demo@vitrine.test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');

/** Sheets and toasts animate in JavaScript, which Playwright can neither detect nor skip. */
const ANIMATION_DURATION_MS = 600;

/** Writes `screenshots/<colour scheme>-<width>/<name>.png`. */
export async function captureScreen({ page }: { page: Page }, name: string): Promise<void> {
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
}
