import type { UseQueryResult } from '@tanstack/react-query';

import { hasMembershipChanged } from '@/database/queries/change_impact';
import { readValueSuggestions } from '@/database/queries/field_values';
import { readFields } from '@/database/queries/fields';
import type { Field } from '@domain/model';

import { useDatabaseQuery } from './use_database_query';

export function useFields(collectionId: string): UseQueryResult<Field[]> {
  return useDatabaseQuery({
    queryKey: ['fields', collectionId],
    collectionId,
    read: (reader) => readFields(reader, collectionId),
    isAffectedBy: (change) => change.haveFieldsChanged,
  });
}

export function useValueSuggestions(
  collectionId: string,
  fieldId: string,
  text: string,
): UseQueryResult<string[]> {
  return useDatabaseQuery({
    queryKey: ['valueSuggestions', fieldId, text],
    collectionId,
    read: (reader) => readValueSuggestions(reader, fieldId, text),
    isAffectedBy: (change) =>
      hasMembershipChanged(change) || change.valueFieldIds.includes(fieldId),
    keepsPreviousData: true,
  });
}
