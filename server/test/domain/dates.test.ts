import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  fromLocalDate,
  getDateInputPattern,
  getDateLayout,
  isCalendarDate,
  parseDate,
  toLocalDate,
} from '../../src/domain/dates.ts';
import { formatFieldInput, parseFieldInput } from '../../src/domain/field_input.ts';
import { DEFAULT_SEPARATORS } from '../../src/domain/numbers.ts';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('isCalendarDate', () => {
  it.each(['2024-02-29', '2000-02-29', '0014-08-19'])('accepts %s', (text) => {
    expect(isCalendarDate(text)).toBe(true);
  });

  it.each(['2025-02-29', '1900-02-29', '2025-04-31', '2025-13-01', '0000-01-01', '2025-1-2'])(
    'refuses %s',
    (text) => {
      expect(isCalendarDate(text)).toBe(false);
    },
  );
});

describe('typed dates', () => {
  it.each([
    ['en-US', 'MM/DD/YYYY'],
    ['de-DE', 'DD.MM.YYYY'],
    ['ja-JP', 'YYYY/MM/DD'],
    ['th-TH', 'DD/MM/YYYY'],
  ])('uses the layout of %s', (languageTag, expected) => {
    expect(getDateInputPattern(getDateLayout(languageTag))).toBe(expected);
  });

  it.each([
    ['en-US', '1/2/1850'],
    ['en-US', '1850-01-02'],
    ['de-DE', '2.1.1850'],
    ['de-DE', '02011850'],
    ['hu-HU', '1850. 01. 02.'],
  ])('reads %s %s as 1850-01-02', (languageTag, text) => {
    expect(parseDate(text, getDateLayout(languageTag))).toBe('1850-01-02');
  });

  it.each(['1/2/50', '13/1/1850', '1850', 'yesterday'])('refuses %s in en-US', (text) => {
    expect(parseDate(text, getDateLayout('en-US'))).toBeNull();
  });
});

describe.each(['America/Los_Angeles', 'Australia/Sydney'])('in %s', (timeZone) => {
  it('keeps a date that passes through the picker', () => {
    vi.stubEnv('TZ', timeZone);

    expect(fromLocalDate(toLocalDate('2025-01-02'))).toBe('2025-01-02');
  });

  it('keeps a date that passes through the input', () => {
    vi.stubEnv('TZ', timeZone);
    const locale = { separators: DEFAULT_SEPARATORS, dateLayout: getDateLayout('en-AU') };

    const text = formatFieldInput('date', '2025-01-02', locale);

    expect(parseFieldInput('date', text, locale)).toBe('2025-01-02');
  });
});
