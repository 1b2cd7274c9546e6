import { useAppNavigation } from '@core/routes';
import { useCombinations } from '@features/combinations';
import type { Combination } from '@features/combinations/domain';
import { Button, EmptyState, QueryView, StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

import type { Workout } from '../domain';
import { useWorkout } from '../hooks/use-workouts';

interface WorkoutLoaderProps {
  workoutId: string;
  /** Renders the whole screen. */
  children: (workout: Workout, library: Combination[]) => ReactNode;
}

/** Renders the loading, error and not-found screens of a route that shows one workout. */
export function WorkoutLoader({ workoutId, children }: WorkoutLoaderProps): ReactNode {
  const navigation = useAppNavigation();
  const workoutQuery = useWorkout(workoutId);
  const libraryQuery = useCombinations();
  if (workoutQuery.data && libraryQuery.data) return children(workoutQuery.data, libraryQuery.data);

  return (
    <StackScreen>
      <QueryView<unknown> query={workoutQuery.data ? libraryQuery : workoutQuery}>
        {() => (
          <EmptyState
            pose="cover_up"
            title="This workout is gone"
            message="It was deleted or never saved. Your history is kept."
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
