import type { ReactElement } from 'react';

import type { ImportReport } from '@/api/imports';
import { SummaryStrip } from '@/components/ui/summary_strip';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use_formatters';

interface ReportTotalsProps {
  report: ImportReport;
  /** Whether the rows go into a collection that already exists. */
  isMerge: boolean;
}

export function ReportTotals({ report, isMerge }: ReportTotalsProps): ReactElement {
  const { formatNumber, formatCount } = useFormatters();
  const quantities = [
    { value: formatNumber(report.qtyHeld), label: 'held' },
    { value: formatNumber(report.qtyWanted), label: 'wanted' },
  ];
  const entries = isMerge
    ? [
        { value: formatNumber(report.newCount), label: 'new' },
        { value: formatNumber(report.changedCount), label: 'changed' },
        { value: formatNumber(report.unchangedCount), label: 'unchanged' },
      ]
    : [
        { value: formatNumber(report.newCount), label: report.newCount === 1 ? 'item' : 'items' },
        ...quantities,
      ];
  const adjective = isMerge ? 'new ' : '';
  const details = [
    ...(isMerge ? quantities.map(({ value, label }) => `${value} ${label}`) : []),
    report.containerCount > 0 && formatCount(report.containerCount, `${adjective}container`),
    report.fieldCount > 0 && formatCount(report.fieldCount, `${adjective}field`),
    report.photoCount > 0 && formatCount(report.photoCount, `${adjective}picture`),
  ].filter(Boolean);
  return (
    <>
      <SummaryStrip entries={entries} />
      {details.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {details.join(' · ')}
        </Text>
      )}
    </>
  );
}
