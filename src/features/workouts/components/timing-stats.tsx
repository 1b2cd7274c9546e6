import { getTotalDurationSec } from '@features/playback/domain';
import { StatRow, StatTile } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';

import type { WorkoutTiming } from '../domain';

interface TimingStatsProps {
  timing: WorkoutTiming;
  hasTotal: boolean;
}

export function TimingStats({ timing, hasTotal }: TimingStatsProps): ReactNode {
  const total = formatDuration(getTotalDurationSec(timing));

  return (
    <StatRow>
      <StatTile label="Rounds" value={String(timing.rounds)} className="basis-[64px]" />
      <StatTile label="Work" value={formatDuration(timing.workSec)} />
      <StatTile label="Rest" value={formatDuration(timing.restSec)} />
      {hasTotal && <StatTile label="Total" value={total} className="basis-[78px]" />}
    </StatRow>
  );
}
