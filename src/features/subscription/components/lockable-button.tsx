import { Button, type ButtonProps } from '@shared/components';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

interface LockableButtonProps extends ButtonProps {
  isLocked: boolean;
}

/** Shows the Premium lock while `isLocked`. The caller gates `onPress`. */
export function LockableButton({ isLocked, ...props }: LockableButtonProps): ReactNode {
  if (!isLocked) return <Button {...props} />;
  return <Button {...props} icon={Lock} accessibilityHint="Needs Premium" />;
}
