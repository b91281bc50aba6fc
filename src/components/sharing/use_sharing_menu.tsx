import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { useLeavePrompt } from '@/components/members/use_leave_prompt';
import { ReportSheet } from '@/components/public_collections/report_sheet';
import { useHideOwnerPrompt } from '@/components/public_collections/use_hide_owner_prompt';
import type { SheetAction } from '@/components/ui/action_sheet';
import type { LocalCollection } from '@/database/schema/catalogue';
import { useIsOnline } from '@/hooks/use_is_online';
import { hasPermission } from '@domain/roles';

import { useShareAddress } from './use_share_address';

interface SharingMenu {
  /** Members, publishing and the link. */
  sharingActions: SheetAction[];
  /** Reporting, hiding and leaving, for the end of the menu. */
  exitActions: SheetAction[];
  /** Render it beside the menu, not inside it. */
  reportSheet: ReactElement;
}

/** The entries of a collection's menu that involve other people. */
export function useSharingMenu(collection: LocalCollection): SharingMenu {
  const { id: collectionId, role, isPublic } = collection;
  const navigation = useNavigation();
  const { share } = useShareAddress(collectionId);
  const promptToLeave = useLeavePrompt(collection);
  const promptToHideOwner = useHideOwnerPrompt(collection);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const onlineOnly = useIsOnline() ? {} : { disabled: true, description: 'Needs a connection' };

  const sharingActions: SheetAction[] = [];
  if (hasPermission(role, 'viewMemberData')) {
    sharingActions.push({
      label: 'Members',
      icon: 'account-multiple-outline',
      onPress: () => navigation.navigate('Members', { collectionId }),
    });
  }
  if (hasPermission(role, 'manageCollection')) {
    sharingActions.push({
      label: isPublic ? 'Publishing' : 'Publish',
      icon: 'earth',
      onPress: () => navigation.navigate('Publish', { collectionId }),
    });
  }
  sharingActions.push({
    label: 'Share link',
    description: isPublic ? undefined : 'Only members can open it',
    icon: 'share-variant-outline',
    onPress: share,
  });

  const exitActions: SheetAction[] = [];
  if (role !== 'OWNER') {
    exitActions.push({
      label: 'Report abuse',
      icon: 'flag-outline',
      onPress: () => setIsReportOpen(true),
      ...onlineOnly,
    });
    const exit: SheetAction =
      role === null
        ? { label: 'Hide this collector', icon: 'eye-off-outline', onPress: promptToHideOwner }
        : { label: 'Leave collection', icon: 'exit-to-app', onPress: promptToLeave };
    exitActions.push({ ...exit, isDestructive: true, ...onlineOnly });
  }

  const reportSheet = (
    <ReportSheet
      collection={collection}
      isOpen={isReportOpen}
      onClose={() => setIsReportOpen(false)}
    />
  );
  return { sharingActions, exitActions, reportSheet };
}
