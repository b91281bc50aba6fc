import { Readable } from 'node:stream';
import { z } from 'zod';
import { DriveError, type DriveClient, type DriveFile, type DriveUpload } from './drive.ts';
import {
  parseBody,
  requireSuccess,
  retryWhileUnavailable,
  sendRequest,
  type GoogleDriveSettings,
} from './google_requests.ts';

export const FOLDER_MIME_TYPE = 'application/vnd.google-apps.folder';

/** Google requires a multiple of 262,144 bytes for every chunk but the last. */
export const UPLOAD_CHUNK_BYTES = 16 * 262_144;

const RESUME_INCOMPLETE = 308;
const FILE_PROPERTIES = 'id,name,parents,size,createdTime,trashed';

const fileSchema = z.object({
  id: z.string(),
  name: z.string(),
  parents: z.array(z.string()).default([]),
  size: z.coerce.number().default(0),
  createdTime: z.string(),
  trashed: z.boolean(),
});
const fileListSchema = z.object({
  files: z.array(fileSchema),
  nextPageToken: z.string().optional(),
});

interface DriveRequest {
  method?: 'POST' | 'PUT';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
}

export class GoogleDriveClient implements DriveClient {
  private readonly settings: GoogleDriveSettings;
  private readonly fetchAccessToken: () => Promise<string>;
  private accessToken: string | null = null;

  constructor(settings: GoogleDriveSettings, fetchAccessToken: () => Promise<string>) {
    this.settings = settings;
    this.fetchAccessToken = fetchAccessToken;
  }

  async getFile(fileId: string): Promise<DriveFile | null> {
    try {
      const response = await this.call(getFilePath(fileId), { fields: FILE_PROPERTIES });
      const file = await parseBody(response, fileSchema);
      return file.trashed ? null : toDriveFile(file);
    } catch (error) {
      if (error instanceof DriveError && error.failure === 'not_found') return null;
      throw error;
    }
  }

  async *listFiles(filter: { folderId: string } | { mimeType: string }): AsyncGenerator<DriveFile> {
    const condition =
      'folderId' in filter ? `'${filter.folderId}' in parents` : `mimeType = '${filter.mimeType}'`;
    let pageToken: string | undefined;
    do {
      const response = await this.call('/drive/v3/files', {
        q: `${condition} and trashed = false`,
        fields: `nextPageToken,files(${FILE_PROPERTIES})`,
        orderBy: 'createdTime desc',
        pageSize: '1000',
        ...(pageToken && { pageToken }),
      });
      const page = await parseBody(response, fileListSchema);
      yield* page.files.map(toDriveFile);
      pageToken = page.nextPageToken;
    } while (pageToken);
  }

  async createFolder(name: string): Promise<string> {
    const request = buildJsonRequest({ name, mimeType: FOLDER_MIME_TYPE });
    const response = await this.call('/drive/v3/files', { fields: 'id' }, request);
    return (await parseBody(response, fileSchema.pick({ id: true }))).id;
  }

  async uploadFile(upload: DriveUpload): Promise<void> {
    const { name, folderId, mimeType, byteCount } = upload;
    const response = await this.call(
      '/upload/drive/v3/files',
      { uploadType: 'resumable' },
      buildJsonRequest(
        { name, mimeType, parents: [folderId] },
        { 'x-upload-content-type': mimeType, 'x-upload-content-length': String(byteCount) },
      ),
    );
    const sessionUrl = response.headers.get('location');
    if (!sessionUrl) throw new DriveError('unavailable', 'Google sent no upload session.');
    for (let offset = 0; offset < byteCount;) {
      offset = await this.uploadChunk(sessionUrl, upload, offset);
    }
  }

  async downloadFile(fileId: string): Promise<Readable> {
    const { body } = await this.call(getFilePath(fileId), { alt: 'media' });
    return Readable.from(body ?? []);
  }

  /** Returns the offset of the first byte that Google has not stored. */
  private uploadChunk(sessionUrl: string, upload: DriveUpload, offset: number): Promise<number> {
    const { byteCount } = upload;
    const put = async (range: string, body?: Uint8Array<ArrayBuffer>): Promise<number> => {
      const headers = { 'content-range': `bytes ${range}/${byteCount}` };
      const response = await this.sendAuthorized(sessionUrl, { method: 'PUT', headers, body });
      if (response.status !== RESUME_INCOMPLETE) await requireSuccess(response);
      await response.body?.cancel();
      if (response.ok) return byteCount;
      return Number(response.headers.get('range')?.split('-')[1] ?? -1) + 1;
    };
    return retryWhileUnavailable(this.settings, async (attemptNumber) => {
      // A failed chunk may have been stored in part, so a retry first asks where to resume.
      const start = attemptNumber === 1 ? offset : await put('*');
      if (start === byteCount) return byteCount;
      const end = Math.min(start + UPLOAD_CHUNK_BYTES, byteCount);
      const nextOffset = await put(`${start}-${end - 1}`, await upload.readRange(start, end));
      if (nextOffset <= offset) throw new DriveError('unavailable', 'Google stored no bytes.');
      return nextOffset;
    });
  }

  private call(
    path: string,
    query: Record<string, string>,
    request: DriveRequest = {},
  ): Promise<Response> {
    const url = `${this.settings.apiUrl}${path}?${new URLSearchParams(query)}`;
    return retryWhileUnavailable(this.settings, async () =>
      requireSuccess(await this.sendAuthorized(url, request)),
    );
  }

  /** An expired access token gets 401; it is then refreshed and the request is sent once more. */
  private async sendAuthorized(url: string, request: DriveRequest): Promise<Response> {
    const send = (accessToken: string): Promise<Response> =>
      sendRequest(url, {
        ...request,
        headers: { ...request.headers, authorization: `Bearer ${accessToken}` },
      });
    const response = await send((this.accessToken ??= await this.fetchAccessToken()));
    if (response.status !== 401) return response;
    await response.body?.cancel();
    this.accessToken = await this.fetchAccessToken();
    return send(this.accessToken);
  }
}

function getFilePath(fileId: string): string {
  return `/drive/v3/files/${encodeURIComponent(fileId)}`;
}

function buildJsonRequest(body: object, headers: Record<string, string> = {}): DriveRequest {
  return {
    method: 'POST',
    headers: { 'content-type': 'application/json; charset=UTF-8', ...headers },
    body: JSON.stringify(body),
  };
}

function toDriveFile({
  id,
  name,
  parents,
  size,
  createdTime,
}: z.infer<typeof fileSchema>): DriveFile {
  return { id, name, folderId: parents[0] ?? null, byteCount: size, createdAt: createdTime };
}
