import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthorizationBrowser, TransferServices } from '../transfer_services';
import { nativeDocuments } from './documents';

/** The system browser, because Google refuses to sign users in inside a web view. */
const authorizationBrowser: AuthorizationBrowser = {
  async authorize(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};

export function createNativeTransferServices(): TransferServices {
  return { documents: nativeDocuments, authorizationBrowser };
}
