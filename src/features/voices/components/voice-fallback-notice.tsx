import { Notice } from '@shared/components';
import type { ReactNode } from 'react';

import { useActiveVoice } from '../hooks/use-active-voice';

/** Renders only while the bundled voice replaces the selected one. */
export function VoiceFallbackNotice(): ReactNode {
  const { data: activeVoice } = useActiveVoice();
  if (!activeVoice?.isFallback) return null;

  return (
    <Notice
      tone="warning"
      title="Using the default voice"
      message={`The voice you picked isn’t on this phone, so ${activeVoice.pack.name} will call your rounds. Download it again when you’re online.`}
    />
  );
}
