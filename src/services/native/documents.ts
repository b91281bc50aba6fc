import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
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
        // React Native reads a form part from the `uri` of a plain object.
        form.append(fieldName, { uri, name, type: 'application/octet-stream' } as unknown as Blob);
      },
      async upload({ url, onProgress, ...options }) {
        // The part is named after the file, and the picker gives its copy a random name.
        await file.move(new File(Paths.cache, toSafeFileName(name)), { overwrite: true });
        return file.upload(url, {
          ...options,
          uploadType: UploadType.MULTIPART,
          onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
        });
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
    // `downloadFileAsync` fails on Android after 10 s without data; a task allows 60 s.
    await File.createDownloadTask(url, destination, { headers, signal }).downloadAsync();
    await shareAsync(destination.uri, { mimeType, dialogTitle: fileName });
  },
};
