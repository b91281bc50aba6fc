import { type ReactElement, useState } from 'react';

import type { Member } from '@/api/members';
import { ROLE_LABELS } from '@/components/collections/role_labels';
import { Avatar } from '@/components/sharing/avatar';
import { showSharingError } from '@/components/sharing/sharing_errors';
import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import { Badge } from '@/components/ui/badge';
import { confirm } from '@/components/ui/dialogs';
import { ListRow } from '@/components/ui/list_row';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/hooks/use_is_online';
import { useRemoveMember, useSetMemberRole } from '@/hooks/use_members';
import { useSession } from '@/hooks/use_session';
import type { IconName } from '@/theme/icons';
import { ASSIGNABLE_ROLES, type AssignableRole } from '@domain/sharing';

const ROLE_DETAILS: Record<AssignableRole, { icon: IconName; description: string }> = {
  READ: { icon: 'eye-outline', description: 'Browses, searches, prints and watches' },
  WRITE: { icon: 'pencil-outline', description: 'Also edits items and containers' },
  ADMIN: { icon: 'shield-outline', description: 'Also manages fields, members and publishing' },
};

interface MemberRowProps {
  collectionId: string;
  member: Member;
  canManage: boolean;
}

export function MemberRow({ collectionId, member, canManage }: MemberRowProps): ReactElement {
  const { userId, displayName, email } = member;
  const isSelf = useSession().user.id === userId;
  const isOnline = useIsOnline();
  const roleChange = useSetMemberRole(collectionId);
  const removal = useRemoveMember(collectionId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const role = roleChange.isPending ? roleChange.variables.role : member.role;
  const isEditable = canManage && isOnline && role !== 'OWNER';

  async function changeRole(newRole: AssignableRole): Promise<void> {
    if (newRole === role) return;
    const isConfirmed =
      !isSelf ||
      (await confirm({
        title: 'Give up admin access?',
        message: 'Only another admin or the owner can give it back.',
        confirmLabel: 'Give up access',
        isDestructive: true,
      }));
    if (isConfirmed) await roleChange.mutateAsync({ userId, role: newRole });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Remove ${displayName}?`,
      message: `${email} loses member access at once. Items they added stay.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removal.mutateAsync(userId);
  }

  const actions: SheetAction[] = ASSIGNABLE_ROLES.map((option) => ({
    ...ROLE_DETAILS[option],
    label: ROLE_LABELS[option],
    isSelected: option === role,
    onPress: () => changeRole(option).catch(showSharingError),
  }));
  if (!isSelf) {
    actions.push({
      label: 'Remove from collection',
      icon: 'account-remove-outline',
      isDestructive: true,
      hasDivider: true,
      onPress: () => confirmRemoval().catch(showSharingError),
    });
  }

  return (
    <>
      <ListRow
        leading={<Avatar userId={userId} name={displayName} />}
        title={isSelf ? `${displayName} (you)` : displayName}
        subtitle={email}
        trailing={<Badge label={ROLE_LABELS[role]} />}
        hasChevron={isEditable}
        disabled={removal.isPending}
        onPress={isEditable ? () => setIsMenuOpen(true) : undefined}
      />
      <ActionSheet
        isOpen={isMenuOpen && isEditable}
        title={displayName}
        actions={actions}
        onClose={() => setIsMenuOpen(false)}
      >
        <Text color="textSecondary">{email}</Text>
      </ActionSheet>
    </>
  );
}
