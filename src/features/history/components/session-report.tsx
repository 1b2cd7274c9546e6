import { SegmentedProgress, StatRow, StatTile } from '@shared/components';
import { formatDuration } from '@shared/format';
import sum from 'lodash/sum';
import type { PropsWithChildren, ReactNode } from 'react';

import type { SessionRecord } from '../domain';
import { MovementBreakdown } from './movement-breakdown';

/** The figures of one session. `children` go between the stat tiles and the movement breakdown. */
export function SessionReport({
  record,
  children,
}: PropsWithChildren<{ record: SessionRecord }>): ReactNode {
  return (
    <>
      <SegmentedProgress
        label="Rounds finished"
        segmentCount={record.roundsPlanned}
        filledCount={record.roundsFinished}
      />
      <StatRow>
        <StatTile label="Rounds" value={`${record.roundsFinished}/${record.roundsPlanned}`} />
        <StatTile label="Work time" value={formatDuration(record.workSecDone)} />
        <StatTile label="Strikes called" value={String(sum(Object.values(record.strikeCounts)))} />
      </StatRow>
      {children}
      <MovementBreakdown strikeCounts={record.strikeCounts} />
    </>
  );
}
