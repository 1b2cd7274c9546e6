import { Badge, Card, InlineAlert, Pressable, RadioMark, Text } from '@shared/components';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { isBundledVoice, type VoiceOption } from '../domain/voice-options';
import { useVoiceDownload } from '../hooks/use-voice-download';
import type { SampleState } from '../hooks/use-voice-sample';
import type { InstallFailure } from '../install-voice';
import { SamplePlayer } from './sample-player';
import { DownloadProgressRow, VoiceStorageRow } from './voice-storage-row';

const FAILURE_MESSAGES: Record<InstallFailure, string> = {
  network: 'The download didn’t finish. Check your connection and try again.',
  corrupt: 'The download arrived damaged. Try again.',
  incompatible: 'This voice isn’t ready for your version of Roundcall. Try again later.',
  storage: 'Your phone couldn’t store this voice. Free up some space and try again.',
};

interface VoiceCardProps {
  voice: VoiceOption;
  /** The voice that a session would use now. */
  activeVoice: VoiceOption;
  sampleState: SampleState;
  onSelect: () => void;
  onToggleSample: () => void;
}

export function VoiceCard({
  voice,
  activeVoice,
  sampleState,
  onSelect,
  onToggleSample,
}: VoiceCardProps): ReactNode {
  const { task, failure, startDownload } = useVoiceDownload(voice);
  const isActive = voice.id === activeVoice.id;

  return (
    <Card className={isActive ? 'border-accent' : ''}>
      <Pressable
        role="radio"
        aria-checked={isActive}
        aria-label={`${voice.name}, ${voice.description}`}
        className="min-h-11 flex-row items-center gap-3"
        onPress={voice.pack ? onSelect : startDownload}
      >
        <View className="flex-1 gap-0.5">
          <View className="flex-row items-center gap-2">
            <Text variant="heading" className="shrink">
              {voice.name}
            </Text>
            {isBundledVoice(voice) && <Badge label="Built in" />}
          </View>
          <Text variant="secondary">{voice.description}</Text>
        </View>
        <RadioMark isSelected={isActive} />
      </Pressable>
      <SamplePlayer voiceName={voice.name} state={sampleState} onToggle={onToggleSample} />
      {task ? (
        <DownloadProgressRow task={task} />
      ) : (
        <VoiceStorageRow voice={voice} onDownload={startDownload} />
      )}
      {failure && (
        <InlineAlert
          message={`${FAILURE_MESSAGES[failure]} Until then, ${activeVoice.name} calls your rounds.`}
        />
      )}
    </Card>
  );
}
