import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { DocumentService } from '../transfer_services';
import { toSafeFileName } from './file_names';

export const nativeDocuments: DocumentService = {
  async pickFile() {
    // No type filter: Android providers label CSV and JSON files inconsistently, and would hide them.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const { uri, name } = asset;
    const file = new File(uri);
    return {
      name,
      byteCount: file.size,
      appendToForm(form, fieldName) {
        // React Native streams a form part from the `uri` of a plain object.
        form.append(fieldName, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
      },
      release() {
        if (file.exists) file.delete();
      },
    };
  },

  async shareDownload({ url, headers, fileName, mimeType, signal }) {
    // The receiving app may read a file after the sheet closes, so it stays until the next export.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) directory.delete();
    directory.create();
    const destination = new File(directory, toSafeFileName(fileName));
    const file = await File.downloadFileAsync(url, destination, { headers, signal });
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
