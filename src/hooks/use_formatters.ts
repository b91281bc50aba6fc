import { useMemo } from 'react';

import { createFormatters, type Formatters } from './formatters';
import { useServices } from './use_services';

export function useFormatters(): Formatters {
  const { locale } = useServices();
  return useMemo(() => createFormatters(locale), [locale]);
}
