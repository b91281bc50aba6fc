import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { Upload } from '@/api/imports';

import { useServices } from './use_services';

export interface UploadStatus {
  fileName: string;
  /** From 0 to 1; at 1 the server is reading the file. */
  progress: number;
}

export interface FileUpload {
  pickAndUpload: () => void;
  cancel: () => void;
  status: UploadStatus | null;
  error: Error | null;
}

/** Lets the user pick a file and sends it. Closing the picker or cancelling is not an error. */
export function useFileUpload<Result>(
  send: (upload: Upload) => Promise<Result>,
  onUploaded: (result: Result) => void,
): FileUpload {
  const { documents } = useServices();
  const [status, setStatus] = useState<UploadStatus | null>(null);
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const file = await documents.pickFile();
      if (!file) return;
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (progress: number): void =>
        setStatus((current) => current && { ...current, progress });
      setStatus({ fileName: file.name, progress: 0 });
      try {
        onUploaded(await send({ file, signal, onProgress }));
      } catch (failure) {
        if (!signal.aborted) throw failure;
      } finally {
        setStatus(null);
        file.release();
      }
    },
  });
  return {
    pickAndUpload: () => !isPending && mutate(),
    cancel: () => controllerRef.current?.abort(),
    status,
    error,
  };
}
