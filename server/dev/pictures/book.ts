import { drawCanvas, drawText, pickOption } from './canvas.ts';

const GILT_COLOR = '#E3C878';
const PALETTES = [
  { background: '#E6D3A0', cloth: '#2F5D46' },
  { background: '#DCE5F2', cloth: '#8A3F24' },
  { background: '#F4DFD3', cloth: '#22314D' },
  { background: '#D6E9E8', cloth: '#663A66' },
] as const;

export function drawBook(title: string, itemIndex: number): string {
  const { background, cloth } = pickOption(PALETTES, itemIndex);
  const lines = title.match(/\S.{0,11}(?=\s|$)|\S+/g) ?? [];
  const titleLines = lines.map((line, index) =>
    drawText(line, -70 + (index - (lines.length - 1) / 2) * 62, 45, GILT_COLOR),
  );
  return drawCanvas(
    background,
    `<rect x="-250" y="-345" width="540" height="740" opacity="0.35" filter="url(#shadow)"/>
    <rect x="-250" y="-358" width="526" height="722" rx="8" fill="#FBF7E9"/>
    <rect x="-270" y="-370" width="532" height="740" rx="14" fill="${cloth}"/>
    <rect x="-228" y="-370" width="9" height="740" opacity="0.25"/>
    <g transform="translate(20 0)">
      <g fill="none" stroke="${GILT_COLOR}">
        <rect x="-205" y="-330" width="410" height="660" stroke-width="5"/>
        <path d="M-110 190H-40M40 190H110" stroke-width="3"/>
      </g>
      ${titleLines.join('')}
      <path d="M0 156L24 190L0 224L-24 190Z" fill="${GILT_COLOR}"/>
    </g>`,
  );
}
