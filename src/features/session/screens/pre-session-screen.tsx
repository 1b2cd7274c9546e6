import type { ScreenProps } from '@core/routes';
import { useCombinations } from '@features/combinations';
import { useWorkout } from '@features/workouts';
import { getCombinationsByRound } from '@features/workouts/domain';
import { Button, EmptyState, QueryView, StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

import { SessionSetup } from '../components/session-setup';

export function PreSessionScreen({ route, navigation }: ScreenProps<'PreSession'>): ReactNode {
  const workoutQuery = useWorkout(route.params.workoutId);
  const combinationsQuery = useCombinations();

  if (workoutQuery.data && combinationsQuery.data) {
    const workout = workoutQuery.data;
    return (
      <SessionSetup
        // An edit discards the overrides, which would otherwise hide the saved values.
        key={workout.updatedAt}
        workout={workout}
        combinationsByRound={getCombinationsByRound(workout.roundPlans, combinationsQuery.data)}
      />
    );
  }

  return (
    <StackScreen>
      <QueryView<unknown> query={workoutQuery.data ? combinationsQuery : workoutQuery}>
        {() => (
          <EmptyState
            pose="roll"
            title="This workout is gone"
            message="It was deleted or never saved. Your history still has every session you did with it."
          >
            <Button
              label="Find a workout"
              onPress={() => navigation.popTo('Tabs', { screen: 'Train' })}
            />
          </EmptyState>
        )}
      </QueryView>
    </StackScreen>
  );
}
