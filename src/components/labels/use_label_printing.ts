import { useEffect, useRef, useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import type { LabelContainer } from '@/database/queries/label_containers';
import { useReader } from '@/hooks/use_database_query';
import { readLabels } from '@/hooks/use_labels';
import { useServices } from '@/hooks/use_services';
import type { Html } from '@/printing/html';
import { buildLabelSheet, renderLabel, type LabelSize } from '@/printing/label_sheet';
import type { Collection } from '@domain/model';

interface LabelPrinting {
  /** From 0 to 1 while labels are being prepared, and otherwise `null`. */
  progress: number | null;
  print(containers: LabelContainer[], size: LabelSize): Promise<void>;
  cancel(): void;
}

export function useLabelPrinting(collection: Collection): LabelPrinting {
  const reader = useReader();
  const { printer, serverUrl } = useServices();
  const [progress, setProgress] = useState<number | null>(null);
  const jobRef = useRef<AbortController>(null);
  useEffect(() => () => jobRef.current?.abort(), []);

  async function print(containers: LabelContainer[], size: LabelSize): Promise<void> {
    const { signal } = (jobRef.current = new AbortController());
    setProgress(0);
    try {
      const renderedLabels: Html[] = [];
      for (const label of await readLabels(reader, serverUrl, collection, containers)) {
        // Encoding a QR code takes tens of milliseconds without a JIT compiler.
        await new Promise((resolve) => setTimeout(resolve));
        if (signal.aborted) return;
        renderedLabels.push(renderLabel(label));
        setProgress(renderedLabels.length / containers.length);
      }
      await printer.print(buildLabelSheet(renderedLabels, size));
    } catch {
      showErrorToast('The labels could not be printed. Try again.');
    } finally {
      setProgress(null);
    }
  }

  return { progress, print, cancel: () => jobRef.current?.abort() };
}
