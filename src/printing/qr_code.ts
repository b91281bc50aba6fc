import createQrCode from 'qrcode-generator';

/** The blank border that the QR specification requires, in modules. */
const QUIET_ZONE = 4;
const SMALLEST_FITTING_VERSION = 0;
/** The lowest level gives the largest modules, which matters most on a small label. */
const ERROR_CORRECTION_LEVEL = 'L';

export interface QrCode {
  viewBox: string;
  /** SVG path data of the dark modules, one rectangle per horizontal run. */
  path: string;
}

/** `text` must be ASCII, as a URL is. */
export function encodeQrCode(text: string): QrCode {
  const code = createQrCode(SMALLEST_FITTING_VERSION, ERROR_CORRECTION_LEVEL);
  code.addData(text);
  code.make();

  const moduleCount = code.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    let runLength = 0;
    for (let column = 0; column <= moduleCount; column += 1) {
      if (column < moduleCount && code.isDark(row, column)) {
        runLength += 1;
      } else if (runLength > 0) {
        path += `M${column} ${row}h-${runLength}v1h${runLength}z`;
        runLength = 0;
      }
    }
  }
  const size = moduleCount + 2 * QUIET_ZONE;
  return { viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${size} ${size}`, path };
}
