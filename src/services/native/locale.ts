import { getLocales } from 'expo-localization';

import { getDateLayout } from '@domain/dates';
import { DEFAULT_SEPARATORS } from '@domain/numbers';

import type { DeviceLocale } from '../core_services';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, digitGroupingSeparator, currencyCode }] = getLocales();
  return {
    languageTag,
    decimalSeparator: decimalSeparator ?? DEFAULT_SEPARATORS.decimal,
    groupingSeparator: digitGroupingSeparator ?? DEFAULT_SEPARATORS.grouping,
    currencyCode: currencyCode ?? undefined,
    dateOrder: getDateLayout(languageTag).order,
  };
}
