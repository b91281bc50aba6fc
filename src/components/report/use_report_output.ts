import { format } from 'date-fns/format';
import { useEffect, useRef, useState } from 'react';

import type { LoadedScope } from '@/components/scope/scope_loader';
import { showErrorToast } from '@/components/ui/toast';
import { useReader } from '@/hooks/use_database_query';
import { useFormatters } from '@/hooks/use_formatters';
import { useInputLocale } from '@/hooks/use_input_locale';
import { usePrintableCover } from '@/hooks/use_printable_cover';
import { useServices } from '@/hooks/use_services';
import { buildPrintSheet } from '@/printing/print_sheet';
import { readReportTable, type ReportOptions } from '@/printing/report_sheet';
import type { Item } from '@domain/model';

const PROGRESS_STEP_COUNT = 100;

export type ReportTarget = 'printer' | 'pdf';

interface ReportOutput {
  /** From 0 to 1 while a report is being prepared, and otherwise `null`. */
  progress: number | null;
  createReport: (options: ReportOptions, target: ReportTarget) => Promise<void>;
  cancel: () => void;
}

export function useReportOutput({
  collection,
  container,
  fields,
  name,
}: LoadedScope): ReportOutput {
  const reader = useReader();
  const { printer } = useServices();
  const { formatCount } = useFormatters();
  const { separators } = useInputLocale();
  const loadCover = usePrintableCover();
  const [progress, setProgress] = useState<number | null>(null);
  const abortController = useRef<AbortController>(null);
  useEffect(() => () => abortController.current?.abort(), []);

  async function buildHtml(options: ReportOptions, signal: AbortSignal): Promise<string> {
    const itemsPerStep = Math.ceil(container.itemCount / PROGRESS_STEP_COUNT);
    let doneCount = 0;
    let missingPhotoCount = 0;

    function reportProgress(): void {
      if (signal.aborted) throw new Error('The report was cancelled.');
      doneCount += 1;
      if (doneCount % itemsPerStep === 0) setProgress(doneCount / container.itemCount);
    }

    async function loadThumbnail(item: Item): Promise<string | null> {
      const url = await loadCover(item);
      if (url === null && item.photos.length > 0) missingPhotoCount += 1;
      return url;
    }

    const collectionName = collection.name;
    const request = { collectionName, container, fields, options, separators };
    const table = await readReportTable(reader, {
      ...request,
      loadThumbnail,
      onItem: reportProgress,
    });
    const counts = `${formatCount(doneCount, 'item')} · ${formatCount(container.pieceCount, 'piece')} held`;
    return buildPrintSheet({
      ...table,
      collectionName,
      title: `Inventory of ${name}`,
      summary: `${counts} · Owner: ${collection.ownerName}`,
      date: format(new Date(), 'd MMMM yyyy'),
      note:
        missingPhotoCount > 0
          ? `${formatCount(missingPhotoCount, 'photo')} could not be loaded.`
          : undefined,
    });
  }

  async function createReport(options: ReportOptions, target: ReportTarget): Promise<void> {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    try {
      const html = await buildHtml(options, signal);
      if (signal.aborted) return;
      if (target === 'printer') await printer.print(html);
      else
        await printer.saveAsPdf(html, `${name} inventory ${format(new Date(), 'yyyy-MM-dd')}.pdf`);
    } catch {
      if (!signal.aborted) showErrorToast('The report could not be created. Try again.');
    } finally {
      setProgress(null);
    }
  }

  return { progress, createReport, cancel: () => abortController.current?.abort() };
}
