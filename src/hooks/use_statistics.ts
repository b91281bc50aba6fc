import type { UseQueryResult } from '@tanstack/react-query';

import type { DataChange } from '@/database/data_change';
import { affectsTotals, hasPropertyChanged } from '@/database/queries/change_impact';
import type { ItemScope } from '@/database/queries/conditions';
import {
  type FieldTotal,
  type PeriodCount,
  readAdditionsByPeriod,
  readFieldTotal,
  readValueDistribution,
  type ValueDistribution,
} from '@/database/queries/statistics';
import type { Field } from '@domain/model';

import { useDatabaseQuery } from './use_database_query';

function affectsField(change: DataChange, fieldId: string): boolean {
  return (
    affectsTotals(change) || change.haveFieldsChanged || change.valueFieldIds.includes(fieldId)
  );
}

export function useFieldTotal(scope: ItemScope, fieldId: string): UseQueryResult<FieldTotal> {
  return useDatabaseQuery({
    queryKey: ['fieldTotal', scope, fieldId],
    collectionId: scope.collectionId,
    read: (reader) => readFieldTotal(reader, scope, fieldId),
    isAffectedBy: (change) => affectsField(change, fieldId),
  });
}

export function useValueDistribution(
  scope: ItemScope,
  field: Field,
): UseQueryResult<ValueDistribution> {
  return useDatabaseQuery({
    queryKey: ['valueDistribution', scope, field.id, field.type],
    collectionId: scope.collectionId,
    read: (reader) => readValueDistribution(reader, scope, field),
    isAffectedBy: (change) => affectsField(change, field.id),
  });
}

export function useAdditionsByPeriod(scope: ItemScope): UseQueryResult<PeriodCount[]> {
  return useDatabaseQuery({
    queryKey: ['additionsByPeriod', scope],
    collectionId: scope.collectionId,
    read: (reader) => readAdditionsByPeriod(reader, scope),
    isAffectedBy: (change) => affectsTotals(change) || hasPropertyChanged(change, 'createdAt'),
  });
}
