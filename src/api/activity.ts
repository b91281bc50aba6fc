import type { Activity } from '@domain/activity';

import type { ApiClient } from './api_client';

/** Newest first. `cursor` is `null` on the last page. */
export interface ActivityPage {
  activities: Activity[];
  cursor: string | null;
}

export function fetchActivityPage(
  api: ApiClient,
  collectionId: string,
  query: { itemId?: string; cursor?: string },
): Promise<ActivityPage> {
  return api.request('get', '/collections/{id}/activity', { path: { id: collectionId }, query });
}
