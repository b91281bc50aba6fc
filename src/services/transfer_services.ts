export interface PickedFile {
  name: string;
  byteCount: number;
  appendToForm(form: FormData, fieldName: string): void;
  /** Deletes the picker's temporary copy. */
  release(): void;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
  signal: AbortSignal;
}

export interface DocumentService {
  /** Resolves to `null` when the user closes the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Downloads a file without holding it in memory, and opens the share sheet for it. */
  shareDownload(download: FileDownload): Promise<void>;
}

export interface AuthorizationBrowser {
  /** Resolves to the address that starts with `returnUrl`, or to `null` if the user closes the page. */
  authorize(url: string, returnUrl: string): Promise<string | null>;
}

export interface TransferServices {
  documents: DocumentService;
  authorizationBrowser: AuthorizationBrowser;
}
