import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useAndroidBack } from '../../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

export function SignInScreen() {
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: '',
  });
  const isFocused = useIsFocused();
  const showEmailStep = () => setProgress({ step: 'email', email });
  useAndroidBack(isFocused && step === 'code' ? showEmailStep : undefined);

  return (
    <SignInLayout hasIntroduction={step === 'email'}>
      {step === 'email' ? (
        <EmailStep initialEmail={email} onCodeSent={sentEmail => setProgress({ step: 'code', email: sentEmail })} />
      ) : (
        <CodeStep email={email} onChangeEmail={showEmailStep} />
      )}
    </SignInLayout>
  );
}
