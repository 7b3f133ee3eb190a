import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignInLayout } from './SignInLayout';

export function SignInScreen() {
  const [{ step, email }, setProgress] = useState<{ step: 'email' | 'code'; email: string }>({
    step: 'email',
    email: '',
  });
  const showEmailStep = useCallback(() => setProgress(progress => ({ ...progress, step: 'email' })), []);

  // Without this, Android's back button would leave the app from the code step.
  useFocusEffect(
    useCallback(() => {
      if (step !== 'code' || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showEmailStep();
        return true;
      });
      return () => subscription.remove();
    }, [showEmailStep, step]),
  );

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
