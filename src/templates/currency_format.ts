import type { DeviceLocale } from '@/services/core_services';

const AMOUNT_PATTERN = '#,##0.00';

/** The number format of a price in the device's region, such as `$#,##0.00` or `#,##0.00 €`. */
export function getCurrencyFormat({
  languageTag,
  currencyCode,
}: Pick<DeviceLocale, 'languageTag' | 'currencyCode'>): string {
  if (!currencyCode) return AMOUNT_PATTERN;
  const sample = new Intl.NumberFormat(`${languageTag.split('-u-')[0]}-u-nu-latn`, {
    style: 'currency',
    currency: currencyCode,
  }).format(1);
  return sample
    .replace(/1([.,]0+)?/, (_, decimals?: string) => (decimals ? AMOUNT_PATTERN : '#,##0'))
    .replace(/\s/g, ' ');
}
