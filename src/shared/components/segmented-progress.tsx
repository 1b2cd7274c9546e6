import { type ColorToken, useThemeColors } from '@core/theme';
import clamp from 'lodash/clamp';
import range from 'lodash/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';

interface SegmentedProgressProps {
  /** The accessible name. */
  label: string;
  segmentCount: number;
  /** A fractional part fills the next segment partially. */
  filledCount: number;
  color?: ColorToken;
}

export function SegmentedProgress({
  label,
  segmentCount,
  filledCount,
  color = 'accent',
}: SegmentedProgressProps): ReactNode {
  const colors = useThemeColors();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((filledCount / segmentCount) * 100)}
      className="flex-row gap-1"
    >
      {range(segmentCount).map((segmentIndex) => (
        <View key={segmentIndex} className="h-1.5 flex-1 overflow-hidden rounded-full bg-text/15">
          <View
            className="h-full"
            style={{
              width: `${clamp(filledCount - segmentIndex, 0, 1) * 100}%`,
              backgroundColor: colors[color],
            }}
          />
        </View>
      ))}
    </View>
  );
}
