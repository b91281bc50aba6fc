import { drawArcText, drawCanvas, drawText, pickOption, repeatShape } from './canvas.ts';

const PALETTES = [
  { background: '#D98E5F', label: '#F5E3B0', ink: '#8A3F24' },
  { background: '#E6D3A0', label: '#B3372B', ink: '#FCFAF0' },
  { background: '#6F8FAA', label: '#FCFAF0', ink: '#2B4C7E' },
  { background: '#8FAE94', label: '#E3C878', ink: '#19283F' },
  { background: '#B48AA6', label: '#1F5C61', ink: '#F3EFDF' },
  { background: '#C8574A', label: '#F3E8C4', ink: '#19283F' },
] as const;

export function drawRecord(title: string, year: string, itemIndex: number): string {
  const { background, label, ink } = pickOption(PALETTES, itemIndex);
  const grooves = repeatShape(
    30,
    (index) =>
      `<circle r="${168 + index * 7}" stroke-width="${index % 6 === 0 ? 3.5 : 1.2}"
        stroke="${index % 6 === 0 ? '#050608' : '#343842'}"/>`,
  );
  const reflections = repeatShape(
    2,
    (index) =>
      `<path d="M0 0L-322 -186A372 372 0 0 1 -186 -322Z" transform="rotate(${index * 180})"/>`,
  );
  return drawCanvas(
    background,
    `<circle cx="12" cy="20" r="386" opacity="0.35" filter="url(#shadow)"/>
    <circle r="388" fill="#16181D"/>
    <g fill="none">${grooves}</g>
    <g fill="#fff" opacity="0.13" filter="url(#shadow)">${reflections}</g>
    <circle r="138" fill="${label}"/>
    <circle r="126" fill="none" stroke="${ink}" stroke-width="2" opacity="0.6"/>
    ${drawArcText(title.toUpperCase(), 92, Math.min(26, 400 / title.length), ink)}
    ${drawText(year, 78, 34, ink)}
    <circle r="11" fill="${background}" stroke="#16181D" stroke-opacity="0.4" stroke-width="3"/>`,
  );
}
