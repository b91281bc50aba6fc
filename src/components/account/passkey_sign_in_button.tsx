import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { usePasskeySignIn } from '@/hooks/use_passkeys';
import { useServices } from '@/hooks/use_services';

import { showPasskeyError } from './passkey_errors';

export function PasskeySignInButton(): ReactElement | null {
  const { passkeys } = useServices();
  const signIn = usePasskeySignIn();
  if (!passkeys.isSupported()) return null;
  return (
    <Button
      variant="secondary"
      icon="fingerprint"
      label="Sign in with a passkey"
      isLoading={signIn.isPending}
      onPress={() => signIn.mutate(undefined, { onError: showPasskeyError })}
    />
  );
}
