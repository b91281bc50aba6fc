import { drawCanvas, drawText, pickOption, repeatShape } from './canvas.ts';

const PAPER_COLOR = '#FBF7E9';
const BACKGROUND_COLORS = ['#2B4C7E', '#22314D', '#41608F'] as const;
const INK_COLORS = ['#B3372B', '#2F6B4B', '#7D6420', '#663A66', '#1F5C61', '#B5622B'] as const;
const RIDGES = [
  'M-220 170L-90 -60L-10 70L70 -20L220 170Z',
  'M-220 170L-130 20L-70 90L40 -110L110 10L150 -20L220 110V170Z',
  'M-220 170V90L-140 -30L-90 30L-30 -90L90 90L140 40L220 170Z',
] as const;

export function drawStamp(denomination: string, itemIndex: number): string {
  const ink = pickOption(INK_COLORS, itemIndex);
  const ridge = pickOption(RIDGES, itemIndex);
  const perforations =
    repeatShape(13, (index) => {
      const x = -282 + index * 47;
      return `<circle cx="${x}" cy="-352" r="15"/><circle cx="${x}" cy="352" r="15"/>`;
    }) +
    repeatShape(16, (index) => {
      const y = -352 + index * 47;
      return `<circle cx="-282" cy="${y}" r="15"/><circle cx="282" cy="${y}" r="15"/>`;
    });
  const engraving = repeatShape(38, (index) => `<path d="M-220 ${-282 + index * 12}H220"/>`);
  return drawCanvas(
    pickOption(BACKGROUND_COLORS, itemIndex),
    `<mask id="paper"><rect x="-282" y="-352" width="564" height="704" fill="#fff"/>${perforations}</mask>
    <rect x="-262" y="-326" width="550" height="690" opacity="0.35" filter="url(#shadow)"/>
    <rect x="-282" y="-352" width="564" height="704" fill="${PAPER_COLOR}" mask="url(#paper)"/>
    <rect x="-233" y="-303" width="466" height="606" fill="none" stroke="${ink}" stroke-width="4"/>
    <rect x="-220" y="-290" width="440" height="580" fill="${ink}"/>
    <g stroke="${PAPER_COLOR}" stroke-width="2" opacity="0.16">${engraving}</g>
    <circle cx="116" cy="-180" r="52" fill="${PAPER_COLOR}"/>
    <path d="${ridge}" fill="${PAPER_COLOR}" opacity="0.4" transform="scale(-1 1)"/>
    <path d="${ridge}" fill="#F0E6D2"/>
    ${drawText(denomination, 264, 96, PAPER_COLOR)}`,
  );
}
