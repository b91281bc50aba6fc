import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { buildExportName } from '@domain/export_names';
import type { Collection } from '@domain/model';

import { getExportUrl, type ExportFormat } from '@/api/backups';

import { useServices } from './use_services';
import { useSession } from './use_session';

const MIME_TYPES = { csv: 'text/csv', zip: 'application/zip' };

interface FileExport {
  exportFile: (format: ExportFormat) => void;
  cancel: () => void;
  runningFormat: ExportFormat | null;
  hasFailed: boolean;
}

/** Sends the queued edits, then downloads the export and opens the share sheet. */
export function useFileExport(collection: Pick<Collection, 'id' | 'name'>): FileExport {
  const { api, engine } = useSession();
  const { documents } = useServices();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, isError, variables } = useMutation({
    async mutationFn(format: ExportFormat) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      await engine.syncCollection(collection.id);
      try {
        await documents.shareDownload({
          url: getExportUrl(api, collection.id, format),
          headers: api.getAuthorizationHeaders(),
          fileName: `${buildExportName(collection.name, new Date())}.${format}`,
          mimeType: MIME_TYPES[format],
          signal,
        });
      } catch (error) {
        if (!signal.aborted) throw error;
      }
    },
  });
  return {
    exportFile: mutate,
    cancel: () => controllerRef.current?.abort(),
    runningFormat: isPending ? variables : null,
    hasFailed: isError,
  };
}
