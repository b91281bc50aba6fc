import { useServices } from '@/hooks/use_services';

import { showSharingError } from './sharing_errors';

/** A collection's web address, which opens the app where it is installed. */
export function useShareAddress(collectionId: string): { address: string; share: () => void } {
  const { serverUrl, system } = useServices();
  const address = `${serverUrl}/c/${collectionId}`;
  return { address, share: () => void system.shareText(address).catch(showSharingError) };
}
