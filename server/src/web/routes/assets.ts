import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { App } from '../../area.ts';
import { PAGE_CONFIG } from '../session.ts';

const STYLESHEET_NAMES = ['theme', 'layout', 'controls', 'catalogue', 'print'];
const FONT_SUBSETS = ['latin', 'latin-ext'];

function readAsset(fileName: string): string {
  return readFileSync(new URL(`../assets/${fileName}`, import.meta.url), 'utf8');
}

function readFont(subset: string): Buffer {
  const fileName = `instrument-sans-${subset}-wght-normal.woff2`;
  const { resolve } = createRequire(import.meta.url);
  return readFileSync(resolve(`@fontsource-variable/instrument-sans/files/${fileName}`));
}

const stylesheet = STYLESHEET_NAMES.map((name) => readAsset(`${name}.css`)).join('\n');
const stylesheetHash = createHash('sha256').update(stylesheet).digest('hex').slice(0, 12);

/** Changes with the content, so browsers may cache it without revalidating. */
export const STYLESHEET_PATH = `/assets/site.css?version=${stylesheetHash}`;

function registerAsset(app: App, fileName: string, type: string, content: string | Buffer): void {
  app.get(`/assets/${fileName}`, { config: PAGE_CONFIG }, (_request, reply) =>
    reply.type(type).header('cache-control', 'public, max-age=2592000').send(content),
  );
}

export function registerAssets(app: App): void {
  registerAsset(app, 'site.css', 'text/css; charset=utf-8', stylesheet);
  registerAsset(app, 'logo.svg', 'image/svg+xml', readAsset('logo.svg'));
  for (const subset of FONT_SUBSETS) {
    registerAsset(app, `${subset}.woff2`, 'font/woff2', readFont(subset));
  }
}
