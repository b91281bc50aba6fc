import type {
  AuthorizationBrowser,
  DocumentService,
  TransferServices,
} from '@/services/transfer_services';

/** The browser's file dialog for the picker, and a download for the share sheet. */
const documents: DocumentService = {
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        if (!file) return resolve(null);
        resolve({
          name: file.name,
          byteCount: file.size,
          appendToForm: (form, fieldName) => form.append(fieldName, file),
          async upload({ url, headers, fieldName, signal }) {
            const form = new FormData();
            form.append(fieldName, file);
            const response = await fetch(url, { method: 'POST', headers, body: form, signal });
            return { status: response.status, body: await response.text() };
          },
          release() {},
        });
      };
      input.click();
    }),

  async shareDownload({ url, headers, fileName, signal }) {
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`${url} returned ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};

/** Grants access at once, through the development server's consent page. */
const authorizationBrowser: AuthorizationBrowser = {
  async authorize(url, returnUrl) {
    const response = await fetch(url, { headers: { accept: 'application/json' } });
    const { redirectUrl } = (await response.json()) as { redirectUrl: string };
    return returnUrl + new URL(redirectUrl).search;
  },
};

export function createFakeTransferServices(): TransferServices {
  return { documents, authorizationBrowser };
}
