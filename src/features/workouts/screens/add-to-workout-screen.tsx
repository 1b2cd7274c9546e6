import type { ScreenProps } from '@core/routes';
import { useFocusEffect } from '@react-navigation/native';
import { EmptyState, QueryView, Sheet } from '@shared/components';
import { type ReactNode, useCallback, useState } from 'react';

import { AddToWorkoutSheet } from '../components/add-to-workout/add-to-workout-sheet';
import { useAdditionOptions } from '../hooks/use-addition-options';

type Exit = { to: 'back' | 'paywall' } | { to: 'workout'; workoutId: string };

/** A transparent route that holds the sheet for "Import to workout" and "Add to workout". */
export function AddToWorkoutScreen({ navigation, route }: ScreenProps<'AddToWorkout'>): ReactNode {
  const optionsQuery = useAdditionOptions(route.params.combinationId);
  const [exit, setExit] = useState<Exit | null>(null);

  // Opens the sheet again on return from the Paywall.
  useFocusEffect(useCallback(() => setExit(null), []));

  const sheetProps = {
    isOpen: exit === null,
    onClose: () => setExit({ to: 'back' }),
    // iOS cannot present the Paywall until the sheet has left.
    onDismissed: () => {
      if (exit?.to === 'workout') navigation.replace('PreSession', { workoutId: exit.workoutId });
      else if (exit?.to === 'paywall') navigation.navigate('Paywall');
      else navigation.goBack();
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
      onOpenWorkout={(workoutId) => setExit({ to: 'workout', workoutId })}
      onPremiumRequired={() => setExit({ to: 'paywall' })}
    />
  );
}
