import type { Readable } from 'node:stream';

export type DriveFailure =
  'access_denied' | 'access_revoked' | 'full' | 'not_found' | 'unavailable';

export class DriveError extends Error {
  readonly failure: DriveFailure;

  constructor(failure: DriveFailure, message: string) {
    super(message);
    this.failure = failure;
  }
}

export interface DriveFile {
  id: string;
  name: string;
  folderId: string | null;
  byteCount: number;
  createdAt: string;
}

export interface DriveUpload {
  folderId: string;
  name: string;
  mimeType: string;
  byteCount: number;
  /** Returns the bytes from `start` up to, but not including, `end`. */
  readRange: (start: number, end: number) => Promise<Uint8Array<ArrayBuffer>>;
}

/** One user's Drive. It shows only the files that this app created. */
export interface DriveClient {
  /** Resolves to `null` when the file or folder is deleted or in the trash. */
  getFile(fileId: string): Promise<DriveFile | null>;
  /** Newest first. */
  listFiles(filter: { folderId: string } | { mimeType: string }): AsyncIterable<DriveFile>;
  /** Returns the folder's id. */
  createFolder(name: string): Promise<string>;
  uploadFile(upload: DriveUpload): Promise<void>;
  downloadFile(fileId: string): Promise<Readable>;
}

export interface Drive {
  buildAuthorizationUrl(request: {
    redirectUri: string;
    state: string;
    codeChallenge: string;
  }): string;
  /** Returns the refresh token, or `null` when Google repeats an earlier grant without one. */
  exchangeCode(grant: {
    redirectUri: string;
    code: string;
    codeVerifier: string;
  }): Promise<string | null>;
  revokeToken(refreshToken: string): Promise<void>;
  createClient(refreshToken: string): DriveClient;
}
