import { Image } from 'expo-image';
import { useEffect } from 'react';

import { startPhotoSync } from '@/sync/photos/photo_sync';
import { getDatabaseFileName } from '@/sync/session_storage';

import { usePhotoStore } from './photo_store';
import { useServices } from './use_services';
import { useSession } from './use_session';

function incrementAvailabilityVersion(): void {
  usePhotoStore.setState((state) => ({ availabilityVersion: state.availabilityVersion + 1 }));
}

function closePhotoAccess(): void {
  usePhotoStore.getState().access?.sync.stop();
  usePhotoStore.setState({ access: null, unsentPhotos: [] });
}

/** Fills the photo store and runs photo sync for as long as the account is signed in. */
export function usePhotoSync(): void {
  const services = useServices();
  const { user, database, api, engine, onSignOut } = useSession();

  useEffect(() => {
    const { photoFiles, network } = services;
    const accountKey = getDatabaseFileName(services, user.email);
    let isCancelled = false;

    async function openPhotoAccess(): Promise<void> {
      const directories = await photoFiles.openDirectories(await accountKey);
      if (isCancelled) return;
      const sync = startPhotoSync({
        database,
        api,
        engine,
        directories,
        network,
        onUnsentPhotos: (unsentPhotos) => usePhotoStore.setState({ unsentPhotos }),
        onAvailabilityChange: incrementAvailabilityVersion,
      });
      usePhotoStore.setState({
        access: {
          directories,
          sync,
          getServerSource: (path) => ({
            uri: api.serverUrl + path,
            headers: api.getAuthorizationHeaders(),
          }),
        },
      });
    }

    openPhotoAccess().catch((error) => console.error('Photo files could not be opened.', error));
    const unsubscribe = onSignOut(async () => {
      closePhotoAccess();
      await photoFiles.deleteDirectories(await accountKey);
      await Image.clearDiskCache();
    });
    return () => {
      isCancelled = true;
      unsubscribe();
      closePhotoAccess();
    };
  }, [services, user.email, database, api, engine, onSignOut]);
}
