import { useThemeColors } from '@core/theme';
import { IconCircle, Pressable } from '@shared/components';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { SampleState } from '../hooks/use-voice-sample';
import { SampleWaveform } from './sample-waveform';

interface SamplePlayerProps {
  voiceName: string;
  state: SampleState;
  onToggle: () => void;
}

export function SamplePlayer({ voiceName, state, onToggle }: SamplePlayerProps): ReactNode {
  const colors = useThemeColors();
  const isIdle = state.status === 'idle';

  return (
    <Pressable
      aria-label={`${isIdle ? 'Play' : 'Stop'} sample of ${voiceName}`}
      aria-busy={state.status === 'loading'}
      className="flex-row items-center gap-3"
      onPress={onToggle}
    >
      {state.status === 'loading' ? (
        <View className="h-11 w-11 items-center justify-center rounded-full bg-text">
          <ActivityIndicator aria-hidden color={colors.background} />
        </View>
      ) : (
        <IconCircle icon={isIdle ? Play : Square} color="background" backgroundColor="text" />
      )}
      <SampleWaveform seed={voiceName} state={state} />
    </Pressable>
  );
}
