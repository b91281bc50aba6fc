import { lightColors } from '@/theme/colors';

import { html, type Html } from './html';
import { encodeQrCode } from './qr_code';

/** Bounds the document that the system's print view has to lay out. */
export const MAX_LABELS_PER_PRINT = 210;

/** In millimetres. Each grid is 180 by at most 238, which fits both A4 and US Letter. */
export const LABEL_LAYOUTS = {
  small: { labelsPerSheet: 21, width: 60, height: 34, codeSize: 28, nameFontSize: 3.6 },
  large: { labelsPerSheet: 8, width: 90, height: 59, codeSize: 42, nameFontSize: 5 },
};
export type LabelSize = keyof typeof LABEL_LAYOUTS;

export interface Label {
  name: string;
  /** The collection and the containers above this one. */
  location: string;
  url: string;
}

export function getContainerUrl(
  serverUrl: string,
  collectionId: string,
  containerId: string,
): string {
  return `${serverUrl}/c/${collectionId}/containers/${containerId}`;
}

function buildStyles(size: LabelSize): string {
  const { width, height, codeSize, nameFontSize } = LABEL_LAYOUTS[size];
  return `
    @page { margin: 10mm; }
    body { margin: 0; font-family: system-ui, Helvetica, Arial, sans-serif; color: ${lightColors.text}; }
    section { display: flex; flex-wrap: wrap; width: 181mm; margin: 0 auto; }
    section + section { page-break-before: always; }
    article {
      display: flex; align-items: center; box-sizing: border-box; overflow: hidden;
      width: ${width}mm; height: ${height}mm; padding: 0 2mm 0 1mm;
      border: 0.2mm dashed ${lightColors.track};
    }
    svg { flex: none; width: ${codeSize}mm; height: ${codeSize}mm; }
    div { flex: 1; }
    h2, p {
      display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3;
      margin: 0; overflow: hidden; overflow-wrap: anywhere; line-height: 1.2;
    }
    h2 { font-size: ${nameFontSize}mm; }
    p {
      margin-top: 1.2mm; padding-top: 1.2mm; border-top: 0.3mm solid ${lightColors.accentDecoration};
      font-size: ${nameFontSize * 0.7}mm; color: ${lightColors.textSecondary};
    }`;
}

export function renderLabel({ name, location, url }: Label): Html {
  const { viewBox, path } = encodeQrCode(url);
  return html`<article data-url="${url}">
    <svg viewBox="${viewBox}" shape-rendering="crispEdges"><path d="${path}" /></svg>
    <div>
      <h2>${name}</h2>
      <p>${location}</p>
    </div>
  </article>`;
}

/** `articles` come from `renderLabel`. */
export function buildLabelSheet(articles: Html[], size: LabelSize): string {
  const { labelsPerSheet } = LABEL_LAYOUTS[size];
  const sheets: Html[] = [];
  for (let start = 0; start < articles.length; start += labelsPerSheet) {
    sheets.push(html`<section>${articles.slice(start, start + labelsPerSheet)}</section>`);
  }
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Labels</title>
        <style>
          ${{ markup: buildStyles(size) }}
        </style>
      </head>
      <body>
        ${sheets}
      </body>
    </html>`.markup;
}
