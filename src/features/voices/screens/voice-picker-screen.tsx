import { StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

// SCAFFOLD
export function VoicePickerScreen(): ReactNode {
  return <StackScreen title="VoicePicker" />;
}
