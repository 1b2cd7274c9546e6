import { PaceField, TimingFields, TimingStats } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Section } from '@shared/components';
import type { ReactNode } from 'react';

import { hasFixedTiming, type TimingOverrides } from '../../domain/start-rules';

const ADJUSTABLE_FIELD_NAMES = ['workSec', 'restSec', 'tempo'] as const;

interface SessionTimingProps {
  workout: Workout;
  onChange: (changes: TimingOverrides) => void;
}

export function SessionTiming({ workout, onChange }: SessionTimingProps): ReactNode {
  if (hasFixedTiming(workout)) return <TimingStats timing={workout} hasTotal={false} />;

  return (
    <>
      <Section label="Adjust for this session">
        <TimingFields timing={workout} fieldNames={ADJUSTABLE_FIELD_NAMES} onChange={onChange} />
      </Section>
      <PaceField
        pace={workout.pace}
        tempo={workout.tempo}
        onChange={(pace) => onChange({ pace })}
      />
    </>
  );
}
