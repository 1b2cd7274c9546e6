import { useAppNavigation } from '@core/routes';
import { usePreventRemove } from '@react-navigation/native';
import { useShowToast } from '@shared/components';
import { type ReactNode, useEffect, useState } from 'react';

import { CodeStep } from '../components/code-step';
import { EmailStep } from '../components/email-step';
import { useAccount } from '../hooks/use-account';

export function SignInScreen(): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const isSignedIn = Boolean(useAccount().data);
  const [step, setStep] = useState<'email' | 'code'>('email');
  const [email, setEmail] = useState('');

  // Back returns from the code to the email instead of leaving the screen.
  usePreventRemove(step === 'code' && !isSignedIn, () => setStep('email'));
  useEffect(() => {
    if (!isSignedIn) return;
    showToast({ tone: 'success', title: 'You’re signed in' });
    navigation.goBack();
  }, [isSignedIn, navigation, showToast]);

  function handleCodeSent(recipientEmail: string): void {
    setEmail(recipientEmail);
    setStep('code');
  }

  return step === 'email' ? (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  ) : (
    <CodeStep email={email} onChangeEmail={() => setStep('email')} />
  );
}
