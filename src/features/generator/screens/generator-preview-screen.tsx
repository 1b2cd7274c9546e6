import type { ScreenProps } from '@core/routes';
import { WorkoutLoader } from '@features/workouts';
import type { ReactNode } from 'react';

import { GeneratorPreview } from '../components/generator-preview';

export function GeneratorPreviewScreen({
  navigation,
  route,
}: ScreenProps<'GeneratorPreview'>): ReactNode {
  return (
    <WorkoutLoader workoutId={route.params.workoutId}>
      {(workout, library) => (
        <GeneratorPreview
          workout={workout}
          library={library}
          onReplace={({ id }) => navigation.setParams({ workoutId: id })}
        />
      )}
    </WorkoutLoader>
  );
}
