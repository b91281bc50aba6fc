const SERIF_FONT = "'Noto Serif', Georgia, 'DejaVu Serif', serif";

function escapeXml(text: string): string {
  return text.replace(/[<>&"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Cycles through `options`, so that neighbouring items differ. */
export function pickOption<Options extends readonly [unknown, ...unknown[]]>(
  options: Options,
  index: number,
): Options[number] {
  return options[index % options.length];
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Centred bold serif text; `y` is the baseline. */
export function drawText(text: string, y: number, fontSize: number, fill: string): string {
  return `<text y="${y}" font-size="${fontSize}" fill="${fill}" font-family="${SERIF_FONT}"
    font-weight="700" text-anchor="middle">${escapeXml(text)}</text>`;
}

/** Text along the top of a circle, placed by character because librsvg has no `textPath`. */
export function drawArcText(text: string, radius: number, fontSize: number, fill: string): string {
  const degreesPerCharacter = ((fontSize * 0.86) / radius) * (180 / Math.PI);
  return [...text]
    .map((character, index) => {
      const angle = (index - (text.length - 1) / 2) * degreesPerCharacter;
      return `<g transform="rotate(${angle})">${drawText(character, -radius, fontSize, fill)}</g>`;
    })
    .join('');
}

/** A softly lit ground with its origin at the centre. Thumbnails show its central square. */
export function drawCanvas(backgroundColor: string, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1000" viewBox="-600 -500 1200 1000">
    <radialGradient id="light" cx="0.35" cy="0.25" r="0.95">
      <stop offset="0" stop-color="#fff" stop-opacity="0.1"/>
      <stop offset="1" stop-color="#000" stop-opacity="0.12"/>
    </radialGradient>
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="13"/></filter>
    <rect x="-600" y="-500" width="1200" height="1000" fill="${backgroundColor}"/>
    <rect x="-600" y="-500" width="1200" height="1000" fill="url(#light)"/>
    ${content}
  </svg>`;
}
