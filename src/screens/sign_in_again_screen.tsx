import { type ReactElement, useState } from 'react';

import { CodeStep } from '@/components/sign_in/code_step';
import { EmailStep } from '@/components/sign_in/email_step';
import { SignInFrame } from '@/components/sign_in/sign_in_frame';
import { Header } from '@/components/ui/header';
import { useSession } from '@/hooks/use_session';
import type { ScreenProps } from '@/navigation/screen_props';

/** Renews an expired session, and keeps the device's database and queue. */
export function SignInAgainScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { email } = useSession().user;
  const [isCodeSent, setIsCodeSent] = useState(false);
  return (
    <SignInFrame
      header={<Header leading="close" />}
      title="Sign in again"
      message="Your changes are safe on this phone. They will sync once you have signed in."
    >
      {isCodeSent ? (
        <CodeStep email={email} onSignedIn={() => navigation.goBack()} />
      ) : (
        <EmailStep initialEmail={email} isEmailFixed onCodeSent={() => setIsCodeSent(true)} />
      )}
    </SignInFrame>
  );
}
