import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function SignInScreen(): ReactNode {
  return <StackScreen title="SignIn" />;
}
