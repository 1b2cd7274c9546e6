import { useAppNavigation } from '@core/routes';
import { usePremiumGate } from '@features/subscription';
import { Button, ConfirmSheet, Notice, useShowToast } from '@shared/components';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useState } from 'react';
import { FlatList } from 'react-native';

import type { Workout } from '../domain';
import { createCopyName } from '../domain/saved-copy';
import { useDeleteWorkout, useSaveWorkout } from '../hooks/use-workout-mutations';
import { SavedWorkoutCard } from './saved-workout-card';
import { type WorkoutAction, WorkoutOptionsSheet } from './workout-options-sheet';

function PremiumEndedNotice(): ReactNode {
  const navigation = useAppNavigation();

  return (
    <Notice
      icon={Lock}
      title="Your workouts are still here"
      message="You need Premium to start or change them."
    >
      <Button
        label="See plans"
        variant="secondary"
        size="small"
        onPress={() => navigation.navigate('Paywall')}
      />
    </Notice>
  );
}

export function SavedWorkoutList({ workouts }: { workouts: readonly Workout[] }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { isPremium, runIfPremium } = usePremiumGate();
  const { mutate: saveWorkout } = useSaveWorkout();
  const { mutate: deleteWorkout } = useDeleteWorkout();
  const [selectedWorkout, setSelectedWorkout] = useState<Workout | null>(null);
  const [workoutToDelete, setWorkoutToDelete] = useState<Workout | null>(null);

  function duplicateWorkout(workout: Workout): void {
    const existingNames = workouts.map(({ name }) => name);
    const name = createCopyName(workout.name, existingNames);
    saveWorkout(
      { draft: { ...workout, name } },
      { onSuccess: () => showToast({ tone: 'success', title: 'Workout duplicated' }) },
    );
  }

  const actionHandlers: Record<WorkoutAction, (workout: Workout) => void> = {
    edit: ({ id }) => runIfPremium(() => navigation.navigate('WorkoutEditor', { workoutId: id })),
    duplicate: duplicateWorkout,
    delete: setWorkoutToDelete,
  };

  return (
    <>
      <FlatList
        data={workouts}
        className="-mx-4"
        contentContainerClassName="gap-3 px-4 pb-4"
        ListHeaderComponent={isPremium ? null : PremiumEndedNotice}
        renderItem={({ item: workout }) => (
          <SavedWorkoutCard
            workout={workout}
            onPress={() => navigation.navigate('PreSession', { workoutId: workout.id })}
            onPressOptions={() => setSelectedWorkout(workout)}
          />
        )}
      />
      {selectedWorkout && (
        <WorkoutOptionsSheet
          workout={selectedWorkout}
          onConfirm={(action) => actionHandlers[action](selectedWorkout)}
          onClose={() => setSelectedWorkout(null)}
        />
      )}
      {workoutToDelete && (
        <ConfirmSheet
          title="Delete this workout?"
          message={`“${workoutToDelete.name}” will be gone for good. Your history and combinations stay.`}
          confirmLabel="Delete workout"
          onConfirm={() => deleteWorkout(workoutToDelete.id)}
          onClose={() => setWorkoutToDelete(null)}
        />
      )}
    </>
  );
}
