import { useFormatters } from '@/hooks/use_formatters';
import { usePhotoStore } from '@/hooks/photo_store';
import { useSyncStatus } from '@/hooks/use_sync_status';
import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

interface SyncSummary {
  icon: IconName;
  color: ColorName;
  label: string;
  sentence: string;
}

/** The sync status in the user's words. */
export function useSyncSummary(): SyncSummary {
  const { state, queuedCount, problemCount, errorMessage } = useSyncStatus();
  const { formatCount, formatNumber } = useFormatters();
  const queuedChanges = formatCount(queuedCount, 'change');

  const unsentPhotos = usePhotoStore((photoState) => photoState.unsentPhotos);

  if (state === 'synced' && unsentPhotos.length > 0) {
    const hasFailure = unsentPhotos.some((photo) => photo.errorCode);
    return {
      icon: hasFailure ? 'cloud-alert-outline' : 'cloud-upload-outline',
      color: hasFailure ? 'error' : 'textSecondary',
      label: hasFailure ? 'Needs attention' : 'Uploading',
      sentence: `${formatCount(unsentPhotos.length, 'photo is', 'photos are')} not uploaded yet.`,
    };
  }

  switch (state) {
    case 'synced':
      return {
        icon: 'cloud-check-outline',
        color: 'success',
        label: 'Synced',
        sentence: 'Every change on this phone is saved in your account.',
      };
    case 'sending':
      return {
        icon: 'cloud-upload-outline',
        color: 'accentText',
        label: `Sending ${formatNumber(queuedCount)}`,
        sentence: `Sending ${queuedChanges} to your account.`,
      };
    case 'downloading':
      return {
        icon: 'cloud-download-outline',
        color: 'accentText',
        label: 'Downloading',
        sentence: 'Your collections are downloading. You can use them meanwhile.',
      };
    case 'offline':
      return {
        icon: 'cloud-off-outline',
        color: 'textSecondary',
        label: 'Offline',
        sentence:
          queuedCount > 0
            ? `Offline. ${queuedChanges} will sync later.`
            : 'Offline. Changes will sync later.',
      };
    case 'signInRequired':
      return {
        icon: 'account-alert-outline',
        color: 'error',
        label: 'Sign in to sync',
        sentence:
          queuedCount > 0
            ? `Your sign-in has expired. Sign in again to send ${queuedChanges}.`
            : 'Your sign-in has expired. Sign in again to sync.',
      };
    case 'needsAttention':
      return {
        icon: 'cloud-alert-outline',
        color: 'error',
        label: 'Needs attention',
        sentence:
          problemCount === 0 && errorMessage
            ? errorMessage
            : `${formatCount(problemCount, 'change needs', 'changes need')} your attention.`,
      };
  }
}
