import { useMemo } from 'react';

import { getDateLayout } from '@domain/dates';
import type { InputLocale } from '@domain/field_input';

import { useServices } from './use_services';

/** How the device's locale writes numbers and dates. */
export function useInputLocale(): InputLocale {
  const { locale } = useServices();
  return useMemo(
    () => ({
      separators: { decimal: locale.decimalSeparator, grouping: locale.groupingSeparator },
      dateLayout: getDateLayout(locale.languageTag),
    }),
    [locale],
  );
}
