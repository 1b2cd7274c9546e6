import { getTotalDurationSec } from '@features/playback/domain';
import { StatTile } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { WorkoutTiming } from '../domain';

interface TimingStatsProps {
  timing: WorkoutTiming;
  hasTotal: boolean;
}

export function TimingStats({ timing, hasTotal }: TimingStatsProps): ReactNode {
  const total = formatDuration(getTotalDurationSec(timing));

  return (
    <View className="flex-row gap-2 max-[359px]:gap-1">
      <StatTile label="Rounds" value={String(timing.rounds)} className="basis-[64px]" />
      <StatTile label="Work" value={formatDuration(timing.workSec)} />
      <StatTile label="Rest" value={formatDuration(timing.restSec)} />
      {hasTotal && <StatTile label="Total" value={total} className="basis-[78px]" />}
    </View>
  );
}
