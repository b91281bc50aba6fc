import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PrinterService } from '../core_services';
import { toSafeFileName } from './file_names';

/** In points. iOS ignores the page margins of the style sheet; Android ignores these. */
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The code with which iOS rejects when the user closes the print dialog. */
const CANCELLED_CODE = 'ERR_PRINT_INCOMPLETE';

export const nativePrinter: PrinterService = {
  async print(html) {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      if ((error as { code?: string }).code !== CANCELLED_CODE) throw error;
    }
  },

  async saveAsPdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    const namedFile = new File(Paths.cache, toSafeFileName(fileName));
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
