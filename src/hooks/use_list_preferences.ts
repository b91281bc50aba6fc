import { useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import type { Field, ItemSort } from '@domain/model';

import { useServices } from './use_services';

export type ListLayout = 'list' | 'grid';

export interface ListPreferences {
  sort: ItemSort;
  layout: ListLayout;
}

const DEFAULT_SORT: ItemSort = { key: 'name', direction: 'ascending' };

const directionSchema = z.enum(['ascending', 'descending']);

/** A stored value that this release does not know falls back to the default. */
const preferencesSchema = z.object({
  sort: z
    .union([
      z.object({ key: z.enum(['name', 'createdAt', 'updatedAt']), direction: directionSchema }),
      z.object({ key: z.literal('field'), fieldId: z.string(), direction: directionSchema }),
      z.object({ key: z.literal('position') }),
    ])
    .catch(DEFAULT_SORT),
  layout: z.enum(['list', 'grid']).catch('list'),
});

/** Replaces a sort by a field that has since been deleted. */
export function resolveSort(sort: ItemSort, fields: Field[]): ItemSort {
  const isFieldMissing = sort.key === 'field' && !fields.some(({ id }) => id === sort.fieldId);
  return isFieldMissing ? DEFAULT_SORT : sort;
}

interface ListPreferencesState {
  /** `undefined` while loading, so that a list never shows in the default order first. */
  preferences: ListPreferences | undefined;
  updatePreferences: (changes: Partial<ListPreferences>) => void;
}

/** The sort and layout of a collection's containers on this device. */
export function useListPreferences(collectionId: string): ListPreferencesState {
  const { settingsStorage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `listPreferences.${collectionId}`;
  const queryKey = ['listPreferences', collectionId];

  const { data, isError } = useQuery({
    queryKey,
    queryFn: async () =>
      preferencesSchema.parse(JSON.parse((await settingsStorage.getItem(storageKey)) ?? '{}')),
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  const preferences = data ?? (isError ? preferencesSchema.parse({}) : undefined);

  function updatePreferences(changes: Partial<ListPreferences>): void {
    const updated = { ...preferences, ...changes };
    queryClient.setQueryData(queryKey, updated);
    // On a full disk the choice still applies until the app restarts.
    settingsStorage
      .setItem(storageKey, JSON.stringify(updated))
      .catch((error) => console.warn(`${storageKey} could not be stored.`, error));
  }

  return { preferences, updatePreferences };
}
