import type { PropsWithChildren, ReactNode } from 'react';

import { useSafetyAcknowledgement } from '../hooks/use-safety-acknowledgement';
import { WelcomeScreen } from '../screens/welcome-screen';

export function SafetyNoticeGate({ children }: PropsWithChildren): ReactNode {
  const { isLoading, isAccepted, acceptNotice } = useSafetyAcknowledgement();

  if (isLoading) return null;
  return isAccepted ? children : <WelcomeScreen onAccept={acceptNotice} />;
}
