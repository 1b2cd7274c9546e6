import { useThemeColors } from '@core/theme';
import { IconCircle, Pressable } from '@shared/components';
import range from 'lodash/range';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { type ReactNode, useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import type { SampleState } from '../hooks/use-voice-sample';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 28;

/** A decorative speech-like pattern that differs for each `seed`. */
function getBarHeight(seed: string, barIndex: number): number {
  const envelope = Math.abs(Math.sin(barIndex / 3.5 + seed.charCodeAt(0)));
  const jitter = Math.abs(Math.sin(barIndex * seed.charCodeAt(barIndex % seed.length)));
  return Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * envelope * (1 + jitter)) / 2);
}

function Bars({ seed, width, color }: { seed: string; width: number; color: string }): ReactNode {
  return (
    <View className="absolute inset-y-0 flex-row items-center justify-between" style={{ width }}>
      {range(Math.floor(width / BAR_PITCH)).map((barIndex) => (
        <View
          key={barIndex}
          style={{
            width: BAR_WIDTH,
            height: getBarHeight(seed, barIndex),
            borderRadius: BAR_WIDTH,
            backgroundColor: color,
          }}
        />
      ))}
    </View>
  );
}

/** Reveals `children` from left to right over `durationMs`. */
function TimedReveal({
  durationMs,
  children,
}: {
  durationMs: number;
  children: ReactNode;
}): ReactNode {
  const percentage = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: `${percentage.get()}%` }));

  useEffect(() => {
    percentage.set(withTiming(100, { duration: durationMs, easing: Easing.linear }));
  }, [durationMs, percentage]);

  return (
    <Animated.View style={[{ height: '100%', overflow: 'hidden' }, widthStyle]}>
      {children}
    </Animated.View>
  );
}

interface SamplePlayerProps {
  voiceName: string;
  state: SampleState;
  onToggle: () => void;
}

export function SamplePlayer({ voiceName, state, onToggle }: SamplePlayerProps): ReactNode {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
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
      <View
        className="flex-1"
        style={{ height: MAX_BAR_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        <Bars seed={voiceName} width={width} color={colors.figureFar} />
        {state.status === 'playing' && (
          <TimedReveal durationMs={state.durationMs}>
            <Bars seed={voiceName} width={width} color={colors.accent} />
          </TimedReveal>
        )}
      </View>
    </Pressable>
  );
}
