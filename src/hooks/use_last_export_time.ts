import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useBackupState } from './use_drive';
import { useServices } from './use_services';
import { useSession } from './use_session';

/** The time of the user's last export to Drive, remembered on the device for offline use. */
export function useLastExportTime(collectionId: string): string | null {
  const { settingsStorage } = useServices();
  const storageKey = `lastExport.${useSession().user.id}.${collectionId}`;
  const serverTime = useBackupState(collectionId).data?.lastExportedAt;
  const { data: storedTime } = useQuery({
    queryKey: [storageKey],
    queryFn: () => settingsStorage.getItem(storageKey),
  });
  useEffect(() => {
    if (serverTime) void settingsStorage.setItem(storageKey, serverTime);
  }, [serverTime, settingsStorage, storageKey]);
  return serverTime ?? storedTime ?? null;
}
