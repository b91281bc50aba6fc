import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { readCollection } from '@/database/queries/collections';
import { useServices } from '@/hooks/use_services';
import { useSession } from '@/hooks/use_session';
import { hasPermission } from '@domain/roles';

/** Syncs a notification's collection, and opens it on top of the current screen after a tap. */
export function useNotificationNavigation(): void {
  const navigation = useNavigation();
  const { push } = useServices();
  const { database, engine } = useSession();

  useEffect(
    () =>
      push.onNotification(async ({ collectionId, isTapped }) => {
        if (isTapped) navigation.dispatch(StackActions.push('Container', { collectionId }));
        const collection = await readCollection(database.reader, collectionId);
        if (!collection) return;
        if (isTapped && hasPermission(collection.role, 'viewMemberData')) {
          navigation.dispatch(StackActions.push('Activity', { collectionId }));
        }
        await engine.syncCollection(collectionId);
      }),
    [database, engine, navigation, push],
  );
}
