import { useThemeColors } from '@core/theme';
import range from 'lodash/range';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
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

interface SampleWaveformProps {
  /** Selects the pattern of the bars. */
  seed: string;
  state: SampleState;
}

export function SampleWaveform({ seed, state }: SampleWaveformProps): ReactNode {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);

  return (
    <View
      className="flex-1"
      style={{ height: MAX_BAR_HEIGHT }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Bars seed={seed} width={width} color={colors.figureFar} />
      {state.status === 'playing' && (
        <TimedReveal durationMs={state.durationMs}>
          <Bars seed={seed} width={width} color={colors.accent} />
        </TimedReveal>
      )}
    </View>
  );
}
