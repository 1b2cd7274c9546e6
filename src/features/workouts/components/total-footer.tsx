import { getTotalDurationSec } from '@features/playback/domain';
import { Text } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { WorkoutTiming } from '../domain';

/** The live total duration beside a form's primary action, which is `children`. */
export function TotalFooter({
  timing,
  children,
}: PropsWithChildren<{ timing: WorkoutTiming }>): ReactNode {
  const total = formatDuration(getTotalDurationSec(timing));

  return (
    <View className="flex-row items-center gap-4">
      <View accessible role="group" aria-label={`Total: ${total}`} className="min-w-[76px]">
        <Text variant="stat">{total}</Text>
        <Text variant="secondary">Total</Text>
      </View>
      <View className="flex-1">{children}</View>
    </View>
  );
}
