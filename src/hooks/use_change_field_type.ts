import type { FieldType } from '@domain/model';

import { ApiError } from '@/api/api_error';
import { describeError } from '@/api/error_messages';
import { countBlockingItems } from '@/database/queries/field_values';

import { useReader } from './use_database_query';
import { useFormatters } from './use_formatters';
import { useSession } from './use_session';

const VALUE_DESCRIPTIONS: Record<FieldType, string> = {
  string: 'text',
  number: 'a number',
  date: 'a date like 2024-03-21',
};

/**
 * Returns the function that converts a field on the server, since the queue cannot hold a type
 * change. It resolves to `null`, or to the sentence that explains a refusal.
 */
export function useChangeFieldType(
  collectionId: string,
): (fieldId: string, type: FieldType) => Promise<string | null> {
  const { api, engine } = useSession();
  const reader = useReader();
  const { formatCount } = useFormatters();

  function describeBlockingItems(itemCount: number, type: FieldType): string {
    const items = formatCount(itemCount, 'item has', 'items have');
    return `${items} a value that isn’t ${VALUE_DESCRIPTIONS[type]}. Correct or clear those values first.`;
  }

  return async (fieldId, type) => {
    try {
      const blockingItemCount = await countBlockingItems(reader, fieldId, type);
      if (blockingItemCount > 0) return describeBlockingItems(blockingItemCount, type);
      // Queued values are of the old type, so they must reach the server before it converts.
      if (!(await engine.syncCollection(collectionId))) {
        return 'Changing the type needs a connection. Try again when this collection has synced.';
      }
      await api.request('patch', '/fields/{id}', { path: { id: fieldId }, body: { type } });
      await engine.syncCollection(collectionId);
      return null;
    } catch (error) {
      return error instanceof ApiError && error.code === 'field_type_blocked'
        ? describeBlockingItems(Number(error.details?.blockingItemCount), type)
        : describeError(error);
    }
  };
}
