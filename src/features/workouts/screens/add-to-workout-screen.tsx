import type { ScreenProps } from '@core/routes';
import { useIsFocused } from '@react-navigation/native';
import { EmptyState, QueryView, Sheet } from '@shared/components';
import { type ReactNode, useState } from 'react';

import { AddToWorkoutSheet } from '../components/add-to-workout-sheet';
import { useAdditionOptions } from '../hooks/use-addition-options';

/** A transparent route that holds the sheet for "Import to workout" and "Add to workout". */
export function AddToWorkoutScreen({ navigation, route }: ScreenProps<'AddToWorkout'>): ReactNode {
  const optionsQuery = useAdditionOptions(route.params.combinationId);
  const isFocused = useIsFocused();
  const [exit, setExit] = useState<{ workoutId: string | null } | null>(null);

  const sheetProps = {
    // A native sheet would cover the Paywall, so it closes while that route is on top.
    isOpen: isFocused && exit === null,
    onClose: () => setExit({ workoutId: null }),
    onDismissed: () => {
      if (exit?.workoutId) navigation.replace('PreSession', { workoutId: exit.workoutId });
      else if (exit) navigation.goBack();
    },
  };

  if (optionsQuery.isPending) return null;
  if (!optionsQuery.data) {
    return (
      <Sheet {...sheetProps} title="Add to workout">
        <QueryView query={optionsQuery}>
          {() => <EmptyState title="Nothing to add" message="This combination has been deleted." />}
        </QueryView>
      </Sheet>
    );
  }

  return (
    <AddToWorkoutSheet
      {...sheetProps}
      options={optionsQuery.data}
      onOpenWorkout={(workoutId) => setExit({ workoutId })}
    />
  );
}
