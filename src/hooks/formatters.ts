import { differenceInCalendarDays, differenceInMinutes, format, isSameYear } from 'date-fns';

import { formatCount as formatInteger } from '@domain/formats';

import type { DeviceLocale } from '@/services/core_services';

export interface Formatters {
  /** Groups the digits of an integer: `1,284`. */
  formatNumber(value: number): string;
  /** `1 item`, `1,284 items`. */
  formatCount(count: number, singular: string, plural?: string): string;
  /** `just now`, `2 min ago`, `yesterday`, `3 Jan`. */
  formatRelativeTime(timestamp: string | number, now?: Date): string;
}

export function createFormatters(locale: DeviceLocale): Formatters {
  const separators = { decimal: locale.decimalSeparator, grouping: locale.groupingSeparator };

  function formatNumber(value: number): string {
    return formatInteger(value, separators);
  }

  function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
  }

  function formatRelativeTime(timestamp: string | number, now = new Date()): string {
    const date = new Date(timestamp);
    const minuteCount = differenceInMinutes(now, date);
    const dayCount = differenceInCalendarDays(now, date);
    if (minuteCount < 1) return 'just now';
    if (minuteCount < 60) return `${minuteCount} min ago`;
    if (dayCount === 0) return `${Math.floor(minuteCount / 60)} h ago`;
    if (dayCount === 1) return 'yesterday';
    if (locale.dateOrder === 'DMY')
      return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
    return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
  }

  return { formatNumber, formatCount, formatRelativeTime };
}
