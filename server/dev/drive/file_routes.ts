import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { DriveDirectory } from './drive_directory.ts';

type Query = Record<string, string | undefined>;

interface FileMetadata {
  name: string;
  parents?: string[];
}

const CHUNK_UNIT_BYTES = 262_144;

/** Smaller than the requested size, as Google's pages may be. */
const PAGE_SIZE = 100;

export function sendDriveError(reply: FastifyReply, status: number, reason: string): FastifyReply {
  return reply
    .status(status)
    .send({ error: { code: status, message: reason, errors: [{ reason }] } });
}

export function registerFileRoutes(
  app: FastifyInstance,
  directory: DriveDirectory,
  trashedIds: ReadonlySet<string>,
): void {
  const uploads = new Map<string, { name: string; folderId: string; content: Buffer }>();

  app.post<{ Body: FileMetadata }>('/drive/v3/files', ({ body }) =>
    directory.createFolder(body.name),
  );

  app.get<{ Querystring: Query }>('/drive/v3/files', async ({ query }, reply) => {
    const folderId = /^'(.+)' in parents/.exec(query.q ?? '')?.[1];
    const folderPath = folderId === undefined ? undefined : directory.resolveId(folderId);
    if (folderPath === null) return sendDriveError(reply, 404, 'notFound');
    const isJsonQuery = query.q?.startsWith("mimeType = 'application/json'");
    const files = (await directory.list(folderPath)).filter(
      ({ name }) => !isJsonQuery || name.endsWith('.json'),
    );
    const start = Number(query.pageToken ?? 0);
    const end = start + PAGE_SIZE;
    return {
      files: files.slice(start, end),
      nextPageToken: end < files.length ? String(end) : undefined,
    };
  });

  app.get<{ Params: { id: string }; Querystring: Query }>(
    '/drive/v3/files/:id',
    async ({ params, query }, reply) => {
      const path = directory.resolveId(params.id);
      if (path === null) return sendDriveError(reply, 404, 'notFound');
      if (query.alt === 'media') return reply.send(createReadStream(path));
      return { ...(await directory.describe(path)), trashed: trashedIds.has(params.id) };
    },
  );

  app.post<{ Body: FileMetadata }>('/upload/drive/v3/files', async ({ body, host }, reply) => {
    const folderId = body.parents?.[0] ?? '';
    if (directory.resolveId(folderId) === null) return sendDriveError(reply, 404, 'notFound');
    const uploadId = randomUUID();
    uploads.set(uploadId, { name: body.name, folderId, content: Buffer.alloc(0) });
    return reply.header('location', `http://${host}/upload/sessions/${uploadId}`).send();
  });

  app.put<{ Params: { id: string }; Body?: Buffer }>(
    '/upload/sessions/:id',
    async ({ params, headers, body }, reply) => {
      const upload = uploads.get(params.id);
      const folderPath = upload ? directory.resolveId(upload.folderId) : null;
      if (!upload || folderPath === null) return sendDriveError(reply, 404, 'notFound');
      const [, start, total] =
        /^bytes (?:(\d+)-\d+|\*)\/(\d+)$/.exec(headers['content-range'] ?? '') ?? [];
      if (start !== undefined && body) {
        const isLast = Number(start) + body.length === Number(total);
        const isValid =
          Number(start) === upload.content.length &&
          (isLast || body.length % CHUNK_UNIT_BYTES === 0);
        if (!isValid) return sendDriveError(reply, 400, 'badContentRange');
        upload.content = Buffer.concat([upload.content, body]);
      }
      if (upload.content.length === Number(total)) {
        uploads.delete(params.id);
        return directory.createFile(folderPath, upload.name, upload.content);
      }
      if (upload.content.length > 0) reply.header('range', `bytes=0-${upload.content.length - 1}`);
      return reply.status(308).send();
    },
  );
}
