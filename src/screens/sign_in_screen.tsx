import { type ReactElement, useState } from 'react';

import { PasskeySignInButton } from '@/components/account/passkey_sign_in_button';
import { CodeStep } from '@/components/sign_in/code_step';
import { EmailStep } from '@/components/sign_in/email_step';
import { SignInFrame } from '@/components/sign_in/sign_in_frame';
import { Notice } from '@/components/ui/notice';

export function SignInScreen({ hasPendingLink }: { hasPendingLink: boolean }): ReactElement {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <SignInFrame
      title="Vitrine"
      message={'Everything you collect,\nin its place and in your pocket.'}
    >
      {isCodeSent ? (
        <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <>
          {hasPendingLink && <Notice icon="link-variant" message="Sign in to open your link." />}
          <EmailStep
            initialEmail={email}
            onCodeSent={(address) => {
              setEmail(address);
              setIsCodeSent(true);
            }}
          />
          <PasskeySignInButton />
        </>
      )}
    </SignInFrame>
  );
}
