import createQrCode from 'qrcode-generator';

/** The blank border that the QR specification requires, in modules. */
const QUIET_ZONE = 4;
const SMALLEST_FITTING_VERSION = 0;

export interface QrCode {
  viewBox: string;
  /** SVG path data of the dark modules. */
  path: string;
}

/** `text` must be ASCII, as a URL is. */
export function encodeQrCode(text: string): QrCode {
  const code = createQrCode(SMALLEST_FITTING_VERSION, 'M');
  code.addData(text);
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (code.isDark(row, column)) path += `M${column} ${row}h1v1h-1z`;
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE;
  return { viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${size} ${size}`, path };
}
