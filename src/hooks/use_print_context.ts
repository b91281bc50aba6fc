import type { PrintContext } from '@/printing/item_sheets';
import type { Field } from '@domain/model';

import { useFormatters } from './use_formatters';
import { useInputLocale } from './use_input_locale';

export function usePrintContext(collectionName: string, fields: Field[]): PrintContext {
  const { separators } = useInputLocale();
  const { formatCount, formatNumber } = useFormatters();
  return { collectionName, fields, separators, formatCount, formatNumber };
}
