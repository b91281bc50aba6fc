import { type ReactElement, useState } from 'react';

import { hasStatus } from '@/api/api_error';
import { describeSharingError } from '@/components/sharing/sharing_errors';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { TextField } from '@/components/ui/text_field';
import { showToast } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use_is_online';
import { useCreateInvite } from '@/hooks/use_members';

function describeInviteError(error: unknown): string {
  return hasStatus(error, 400)
    ? 'Enter an address like name@example.com'
    : describeSharingError(error);
}

export function InviteForm({ collectionId }: { collectionId: string }): ReactElement {
  const isOnline = useIsOnline();
  const invitation = useCreateInvite(collectionId);
  const [email, setEmail] = useState('');

  function sendInvite(): void {
    if (!isOnline || invitation.isPending) return;
    invitation.mutate(email.trim(), {
      onSuccess: (_, invitedEmail) => {
        // The user may already be typing the next address.
        setEmail((text) => (text.trim() === invitedEmail ? '' : text));
        showToast(`Invitation sent to ${invitedEmail}`);
      },
    });
  }

  return (
    <Card isPadded>
      <TextField
        label="Invite by e-mail"
        placeholder="name@example.com"
        hint={isOnline ? 'They start with read access.' : 'Inviting needs a connection.'}
        error={invitation.error ? describeInviteError(invitation.error) : undefined}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={email}
        onSubmitEditing={sendInvite}
        onChangeText={(text) => {
          setEmail(text);
          if (invitation.isError) invitation.reset();
        }}
      />
      <Button
        label="Invite"
        icon="email-outline"
        disabled={!isOnline}
        isLoading={invitation.isPending}
        onPress={sendInvite}
      />
    </Card>
  );
}
