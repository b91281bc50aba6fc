/** Renders the logo to the PNG files in assets/. Run it after changing src/theme/logo.ts. */
import path from 'node:path';

import { chromium } from '@playwright/test';
import which from 'which';

import { brandColors } from '@/theme/colors';
import { LOGO } from '@/theme/logo';

interface IconFile {
  fileName: string;
  size: number;
  /** Around the logo's 100-unit canvas. Android masks an adaptive icon to its inner two thirds. */
  margin: number;
  color: string;
  background?: string;
}

const { brass, navy } = brandColors;

const ICON_FILES: IconFile[] = [
  { fileName: 'icon.png', size: 1024, margin: 0, color: brass, background: navy },
  { fileName: 'adaptive_icon.png', size: 1024, margin: 28, color: brass },
  { fileName: 'splash_icon.png', size: 1024, margin: 6, color: brass },
  { fileName: 'notification_icon.png', size: 96, margin: -14, color: '#FFFFFF' },
];

function buildPage({ margin, color, background = 'transparent' }: IconFile): string {
  const extent = 100 + 2 * margin;
  return `<body style="margin: 0; background: ${background}">
    <svg style="display: block" viewBox="${-margin} ${-margin} ${extent} ${extent}">
      <path d="${LOGO.jar}" fill="none" stroke="${color}" stroke-width="${LOGO.jarStrokeWidth}" stroke-linecap="round" />
      <path d="${LOGO.diamond}" fill="${color}" />
    </svg>
  </body>`;
}

async function drawAppIcons(): Promise<void> {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  const browser = await chromium.launch({ executablePath });
  for (const file of ICON_FILES) {
    const page = await browser.newPage({ viewport: { width: file.size, height: file.size } });
    await page.setContent(buildPage(file));
    await page.screenshot({
      path: path.resolve(__dirname, '../assets', file.fileName),
      omitBackground: file.background === undefined,
    });
  }
  await browser.close();
}

void drawAppIcons();
