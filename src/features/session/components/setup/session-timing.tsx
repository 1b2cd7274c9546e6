import { PaceField, TimingFields } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Section, StatTile } from '@shared/components';
import { formatDuration } from '@shared/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { hasFixedTiming, type TimingOverrides } from '../../domain/start-rules';

const ADJUSTABLE_FIELD_NAMES = ['workSec', 'restSec', 'tempo'] as const;

interface SessionTimingProps {
  workout: Workout;
  onChange: (changes: TimingOverrides) => void;
}

export function SessionTiming({ workout, onChange }: SessionTimingProps): ReactNode {
  if (hasFixedTiming(workout)) {
    return (
      <View className="flex-row gap-2">
        <StatTile label="Rounds" value={String(workout.rounds)} />
        <StatTile label="Work" value={formatDuration(workout.workSec)} />
        <StatTile label="Rest" value={formatDuration(workout.restSec)} />
      </View>
    );
  }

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
