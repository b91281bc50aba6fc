import { drawArcText, drawCanvas, drawText, repeatShape } from './canvas.ts';

const METALS = {
  gold: { highlight: '#FBEDB0', base: '#DDB64C', shade: '#9C7518', relief: '#83600F' },
  silver: { highlight: '#F8F9FB', base: '#C3C8D1', shade: '#838A98', relief: '#666E7D' },
  copper: { highlight: '#F2C3A0', base: '#C27A4C', shade: '#7F4321', relief: '#693417' },
};
const BACKGROUND_COLORS = { gold: '#2F4A3C', silver: '#22314D', copper: '#3D2C3F' };

export interface CoinPicture {
  denomination: string;
  unit: string;
  year: string;
  metal: keyof typeof METALS;
}

function drawBlank(coin: CoinPicture, drawRelief: (fill: string) => string): string {
  const { highlight, base, shade, relief } = METALS[coin.metal];
  const beads = repeatShape(
    84,
    (index) => `<circle cy="-328" r="5" transform="rotate(${(index * 360) / 84})"/>`,
  );
  return drawCanvas(
    BACKGROUND_COLORS[coin.metal],
    `<linearGradient id="face" x2="1" y2="1">
      <stop offset="0.08" stop-color="${highlight}"/><stop offset="0.52" stop-color="${base}"/>
      <stop offset="1" stop-color="${shade}"/>
    </linearGradient>
    <linearGradient id="bevel" x2="1" y2="1">
      <stop offset="0.1" stop-color="${shade}"/><stop offset="0.9" stop-color="${highlight}"/>
    </linearGradient>
    <circle cx="16" cy="26" r="382" opacity="0.45" filter="url(#shadow)"/>
    <circle cx="4" cy="7" r="382" fill="${relief}"/>
    <circle r="382" fill="url(#face)"/>
    <circle r="358" fill="url(#bevel)"/>
    <circle r="351" fill="url(#face)"/>
    <g fill="${relief}" opacity="0.8">${beads}</g>
    <g transform="translate(3 4)" opacity="0.75">${drawRelief(highlight)}</g>
    ${drawRelief(relief)}`,
  );
}

export function drawCoinFront(coin: CoinPicture): string {
  return drawBlank(
    coin,
    (fill) =>
      drawArcText(coin.unit.toUpperCase(), 236, 74, fill) +
      drawText(coin.denomination, 88, coin.denomination.length > 2 ? 210 : 270, fill) +
      drawText(coin.year, 232, 80, fill),
  );
}

/** A laurel wreath around a star. */
export function drawCoinBack(coin: CoinPicture): string {
  const leaf = 'M0 0Q-34 -26 -84 0Q-34 22 0 0';
  const branch = repeatShape(
    10,
    (index) => `<g transform="rotate(${8 + index * 15}) translate(0 228)">
      <path d="${leaf}" transform="rotate(40)"/><path d="${leaf}" transform="rotate(-22)"/></g>`,
  );
  const starPoints = repeatShape(10, (index) => {
    const radius = index % 2 === 0 ? 122 : 50;
    const angle = (index * Math.PI) / 5;
    return `${radius * Math.sin(angle)},${-radius * Math.cos(angle)} `;
  });
  return drawBlank(
    coin,
    (fill) => `<g fill="${fill}">${branch}<g transform="scale(-1 1)">${branch}</g>
      <circle cy="228" r="13"/><polygon points="${starPoints}"/></g>`,
  );
}
