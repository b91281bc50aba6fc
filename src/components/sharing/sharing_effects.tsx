import { useNotificationNavigation } from '@/components/notifications/use_notification_navigation';
import { useExpiredCopySync } from '@/hooks/use_expired_copy_sync';
import { usePushRegistration } from '@/hooks/use_push_registration';

/** Mounted once while a user is signed in. */
export function SharingEffects(): null {
  usePushRegistration();
  useNotificationNavigation();
  useExpiredCopySync();
  return null;
}
