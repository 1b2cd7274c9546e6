import { useSettings, useUpdateSettings } from '@features/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isBundledVoice, type VoiceOption } from '../domain/voice-options';
import { useVoiceSample } from '../hooks/use-voice-sample';
import { VoiceCard } from './voice-card';

export function VoiceList({ voices }: { voices: VoiceOption[] }): ReactNode {
  const { voiceId } = useSettings();
  const updateSettings = useUpdateSettings();
  const { getSampleState, toggleSample } = useVoiceSample();
  const activeVoice =
    voices.find(({ id, pack }) => id === voiceId && pack) ?? voices.find(isBundledVoice);
  if (!activeVoice) throw new Error('voices must include the bundled voice');

  return (
    <View role="radiogroup" aria-label="Trainer voice" className="gap-3">
      {voices.map((voice) => (
        <VoiceCard
          key={voice.id}
          voice={voice}
          activeVoice={activeVoice}
          sampleState={getSampleState(voice)}
          onSelect={() => updateSettings({ voiceId: voice.id })}
          onToggleSample={() => toggleSample(voice)}
        />
      ))}
    </View>
  );
}
