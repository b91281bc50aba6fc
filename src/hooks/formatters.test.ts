import type { DeviceLocale } from '@/services/core_services';

import { createFormatters } from './formatters';

const GERMAN: DeviceLocale = {
  languageTag: 'de-DE',
  decimalSeparator: ',',
  groupingSeparator: '.',
  dateOrder: 'DMY',
};
const { formatCount, formatRelativeTime } = createFormatters(GERMAN);

test.each([
  [0, '0 items'],
  [1, '1 item'],
  [19_798, '19.798 items'],
])('formats a count of %d', (count, expected) => {
  expect(formatCount(count, 'item')).toBe(expected);
});

test.each([
  ['2027-01-11T12:00:30', 'just now'],
  ['2027-01-11T11:58:00', '2 min ago'],
  ['2027-01-11T08:30:00', '3 h ago'],
  ['2027-01-10T23:00:00', 'yesterday'],
  ['2027-01-03T09:00:00', '3 Jan'],
  ['2026-12-24T09:00:00', '24 Dec 2026'],
])('formats the relative time of %s', (timestamp, expected) => {
  expect(formatRelativeTime(timestamp, new Date('2027-01-11T12:00:00'))).toBe(expected);
});
