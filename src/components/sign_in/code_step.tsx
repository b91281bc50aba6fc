import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { toLatinDigits } from '@domain/numbers';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text_field';
import { useBackAction } from '@/components/ui/use_back_action';
import { useAuth } from '@/hooks/use_session';
import { fonts } from '@/theme/tokens';

import { describeSignInError, isInputError } from './sign_in_errors';

const CODE_LENGTH = 6;

interface CodeStepProps {
  email: string;
  onChangeEmail?: () => void;
  onSignedIn?: () => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { requestCode, verifyCode } = useAuth();
  const [code, setCode] = useState('');
  const [isCodeIncomplete, setIsCodeIncomplete] = useState(false);
  const verification = useMutation({
    mutationFn: (digits: string) => verifyCode(email, digits),
    onSuccess: () => onSignedIn?.(),
  });
  const resend = useMutation({ mutationFn: () => requestCode(email) });
  useBackAction(onChangeEmail !== undefined, () => onChangeEmail?.());

  function submitCode(digits: string): void {
    if (digits.length < CODE_LENGTH) setIsCodeIncomplete(true);
    else if (!verification.isPending) verification.mutate(digits);
  }

  /** Accepts a pasted code with spaces, and submits it as soon as it is complete. */
  function changeCode(text: string): void {
    const digits = toLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
    setCode(digits);
    setIsCodeIncomplete(false);
    if (verification.isError) verification.reset();
    if (digits.length === CODE_LENGTH && digits !== code) submitCode(digits);
  }

  const isCodeRefused = isInputError(verification.error);
  const refusalMessage = isCodeRefused ? describeSignInError(verification.error) : undefined;
  const requestError = (isCodeRefused ? null : verification.error) ?? resend.error;
  return (
    <>
      <Text color="textSecondary" aria-live="polite">
        We sent {resend.isSuccess ? 'a new' : `a ${CODE_LENGTH}-digit`} code to{' '}
        <Text weight="semibold" color="text">
          {email}
        </Text>
        .
      </Text>
      {requestError && <Notice tone="warning" message={describeSignInError(requestError)} />}
      <TextField
        label="Sign-in code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        error={isCodeIncomplete ? `Enter all ${CODE_LENGTH} digits` : refusalMessage}
        style={styles.code}
        onChangeText={changeCode}
        onSubmitEditing={() => submitCode(code)}
      />
      <Button label="Sign in" isLoading={verification.isPending} onPress={() => submitCode(code)} />
      <View style={styles.alternatives}>
        <Button
          variant="text"
          size="compact"
          label="Send a new code"
          isLoading={resend.isPending}
          onPress={() => {
            changeCode('');
            resend.mutate();
          }}
        />
        {onChangeEmail && (
          <Button variant="text" size="compact" label="Change address" onPress={onChangeEmail} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: fonts.semibold, fontSize: 24, letterSpacing: 8, textAlign: 'center' },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
