import type { ScreenProps } from '@core/routes';
import { useCombinations } from '@features/combinations';
import { QueryView, StackScreen } from '@shared/components';
import type { ReactNode } from 'react';

import { WorkoutEditor } from '../components/editor/workout-editor';
import { WorkoutLoader } from '../components/workout-loader';

function NewWorkoutEditor(): ReactNode {
  const libraryQuery = useCombinations();
  if (libraryQuery.data) return <WorkoutEditor library={libraryQuery.data} />;

  return (
    <StackScreen title="New workout">
      <QueryView query={libraryQuery}>{() => null}</QueryView>
    </StackScreen>
  );
}

export function WorkoutEditorScreen({ route }: ScreenProps<'WorkoutEditor'>): ReactNode {
  if (!route.params) return <NewWorkoutEditor />;

  return (
    <WorkoutLoader workoutId={route.params.workoutId}>
      {(workout, library) => <WorkoutEditor key={workout.id} workout={workout} library={library} />}
    </WorkoutLoader>
  );
}
