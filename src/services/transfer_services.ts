export interface FileUploadRequest {
  url: string;
  headers: Record<string, string>;
  fieldName: string;
  signal: AbortSignal;
  /** From 0 to 1. */
  onProgress(progress: number): void;
}

export interface FileUploadResponse {
  status: number;
  body: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** iOS holds the whole form in memory while it is sent. */
  appendToForm(form: FormData, fieldName: string): void;
  /** Posts the file from disk as the only part of a form. Resolves for every HTTP status. */
  upload(request: FileUploadRequest): Promise<FileUploadResponse>;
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
