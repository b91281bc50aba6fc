import { drawCanvas, drawText } from './canvas.ts';

export function drawCan(brand: string, volume: string): string {
  return drawCanvas(
    '#F3E8C4',
    `<linearGradient id="sheen">
      <stop offset="0" stop-opacity="0.3"/><stop offset="0.25" stop-color="#fff" stop-opacity="0.3"/>
      <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.4"/>
    </linearGradient>
    <ellipse cx="20" cy="365" rx="210" ry="26" opacity="0.35" filter="url(#shadow)"/>
    <rect x="-166" y="-366" width="332" height="732" rx="16" fill="#C3C8D1"/>
    <rect x="-196" y="-338" width="392" height="682" rx="52" fill="#B3372B"/>
    <path d="M-196 110Q-90 40 0 100T196 70V120Q100 200 0 140T-196 150Z" fill="#FCFAF0"/>
    ${drawText(brand, -30, 124, '#FCFAF0')}${drawText(volume, 270, 44, '#FCFAF0')}
    <rect x="-196" y="-338" width="392" height="682" rx="52" fill="url(#sheen)"/>`,
  );
}
