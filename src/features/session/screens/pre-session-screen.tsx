import type { ScreenProps } from '@core/routes';
import { WorkoutLoader } from '@features/workouts';
import { getCombinationsByRound } from '@features/workouts/domain';
import type { ReactNode } from 'react';

import { SessionSetup } from '../components/setup/session-setup';

export function PreSessionScreen({ route }: ScreenProps<'PreSession'>): ReactNode {
  return (
    <WorkoutLoader workoutId={route.params.workoutId}>
      {(workout, library) => (
        <SessionSetup
          // An edit discards the overrides, which would otherwise hide the saved values.
          key={workout.updatedAt}
          workout={workout}
          combinationsByRound={getCombinationsByRound(workout.roundPlans, library)}
        />
      )}
    </WorkoutLoader>
  );
}
