import type { Database } from '@/database/database';

import { useSession } from './use_session';

export function useDatabase(): Database {
  return useSession().database;
}
