import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text_field';
import { useAuth } from '@/hooks/use_session';

import { describeSignInError, isInputError } from './sign_in_errors';

interface EmailStepProps {
  initialEmail: string;
  /** Signing in again after an expiry must use the same account. */
  isEmailFixed?: boolean;
  onCodeSent: (email: string) => void;
}

export function EmailStep({
  initialEmail,
  isEmailFixed,
  onCodeSent,
}: EmailStepProps): ReactElement {
  const { requestCode } = useAuth();
  const [email, setEmail] = useState(initialEmail);
  const [isEmailMissing, setIsEmailMissing] = useState(false);
  const request = useMutation({
    mutationFn: (address: string) => requestCode(address),
    onSuccess: (_, address) => onCodeSent(address),
  });

  function sendCode(): void {
    if (email.trim() === '') setIsEmailMissing(true);
    else if (!request.isPending) request.mutate(email.trim());
  }

  const isEmailInvalid = isEmailMissing || isInputError(request.error);
  const hasRequestFailed = request.isError && !isEmailInvalid;
  return (
    <>
      {hasRequestFailed && <Notice tone="warning" message={describeSignInError(request.error)} />}
      {isEmailFixed ? (
        <Text color="textSecondary" align="center">
          We will send a code to{' '}
          <Text weight="semibold" color="text">
            {email}
          </Text>
          .
        </Text>
      ) : (
        <TextField
          label="E-mail address"
          placeholder="you@example.com"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          value={email}
          error={isEmailInvalid ? 'Enter an address like you@example.com' : undefined}
          onSubmitEditing={sendCode}
          onChangeText={(text) => {
            setEmail(text);
            setIsEmailMissing(false);
            if (request.isError) request.reset();
          }}
        />
      )}
      <Button
        label={hasRequestFailed ? 'Try again' : 'Send me a code'}
        isLoading={request.isPending}
        onPress={sendCode}
      />
    </>
  );
}
