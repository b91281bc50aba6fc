import type { ReactElement } from 'react';

import { showPasskeyError } from '@/components/account/passkey_errors';
import { PasskeyRow } from '@/components/account/passkey_row';
import { ServerQueryState } from '@/components/sharing/server_query_state';
import { Button } from '@/components/ui/button';
import { CardList } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useIsOnline } from '@/hooks/use_is_online';
import { usePasskeys, useRegisterPasskey } from '@/hooks/use_passkeys';
import { useServices } from '@/hooks/use_services';

const EXPLANATION = 'A passkey signs you in with your face, fingerprint or screen lock.';

export function PasskeysScreen(): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const isOnline = useIsOnline();
  const query = usePasskeys();
  const registration = useRegisterPasskey();

  const footer = isSupported ? (
    <Button
      label="Add a passkey"
      icon="fingerprint"
      disabled={!isOnline}
      isLoading={registration.isPending}
      onPress={() =>
        registration.mutate(undefined, {
          onSuccess: () => showToast('Passkey added'),
          onError: showPasskeyError,
        })
      }
    />
  ) : (
    <Notice message="This device cannot create passkeys. You can sign in with a code." />
  );

  return (
    <ScrollScreen header={<Header title="Passkeys" />} footer={footer}>
      <ServerQueryState query={query} offlineMessage="Connect to manage your passkeys.">
        {(passkeys) =>
          passkeys.length === 0 ? (
            <EmptyState illustration="lock" title="Sign in without a code" message={EXPLANATION} />
          ) : (
            <>
              <Text color="textSecondary">{EXPLANATION}</Text>
              <CardList>
                {passkeys.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </CardList>
            </>
          )
        }
      </ServerQueryState>
    </ScrollScreen>
  );
}
