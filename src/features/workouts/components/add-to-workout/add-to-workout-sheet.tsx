import { Button, Notice, SAVE_FAILED_NOTICE, Sheet, SheetFooterSpacer } from '@shared/components';
import { formatCount } from '@shared/format';
import { useDoubleTapGuard } from '@shared/hooks';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { type AdditionSelection, useAddToWorkout } from '../../hooks/use-add-to-workout';
import type { AdditionOptions } from '../../hooks/use-addition-options';
import { AddToWorkoutList } from './add-to-workout-list';
import { AddToWorkoutResult } from './add-to-workout-result';
import { AddToWorkoutWarning } from './add-to-workout-warning';

interface AddToWorkoutSheetProps {
  options: AdditionOptions;
  isOpen: boolean;
  onClose: () => void;
  onDismissed: () => void;
  onOpenWorkout: (workoutId: string) => void;
  onPremiumRequired: () => void;
}

/** Returns `null` while the selection is incomplete. */
function getSubmitLabel(
  { drillWorkout }: AdditionOptions,
  { workout, roundIndexes }: AdditionSelection,
): string | null {
  if (workout.id === drillWorkout.id) return 'Create workout';
  if (roundIndexes.length === 0) return null;
  const action = workout.kind === 'structured' ? 'Copy and add' : 'Add';
  return `${action} to ${formatCount(roundIndexes.length, 'round')}`;
}

export function AddToWorkoutSheet({
  options,
  onOpenWorkout,
  onPremiumRequired,
  ...sheetProps
}: AddToWorkoutSheetProps): ReactNode {
  const { combination, savedWorkouts, drillWorkout } = options;
  const { addMutation, undoMutation } = useAddToWorkout(options, onPremiumRequired);
  const [selection, setSelection] = useState<AdditionSelection>({
    workout: savedWorkouts[0] ?? drillWorkout,
    roundIndexes: [],
  });
  // Undo and the submit button replace each other under the finger.
  const runOnSingleTap = useDoubleTapGuard({ isMountedByTap: false });
  const addition = addMutation.data;
  const isError = addMutation.isError || undoMutation.isError;
  const submitLabel = getSubmitLabel(options, selection);

  // Both steps share one ScrollView, because the native sheet attaches its gestures to it.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [addition]);

  function changeSelection(nextSelection: AdditionSelection): void {
    if (addMutation.isError) addMutation.reset();
    setSelection(nextSelection);
  }

  function submitSelection(): void {
    undoMutation.reset();
    addMutation.mutate(selection);
  }

  const actions = addition ? (
    <View className="flex-row gap-2">
      <Button
        label="Undo"
        icon={Undo2}
        variant="secondary"
        className="grow"
        isBusy={undoMutation.isPending}
        onPress={() => runOnSingleTap(() => undoMutation.mutate(addition))}
      />
      <Button
        label="Open workout"
        className="shrink grow-[3]"
        disabled={undoMutation.isPending}
        onPress={() => onOpenWorkout(addition.workout.id)}
      />
    </View>
  ) : (
    <Button
      label={submitLabel ?? 'Pick a round'}
      disabled={submitLabel === null}
      isBusy={addMutation.isPending}
      onPress={() => runOnSingleTap(submitSelection)}
    />
  );

  return (
    <Sheet
      {...sheetProps}
      isScrollable
      title={combination.finishId ? 'Import to workout' : 'Add to workout'}
      subtitle={combination.name}
      footer={
        <>
          {isError && <Notice {...SAVE_FAILED_NOTICE} />}
          {!isError && !addition && <AddToWorkoutWarning options={options} selection={selection} />}
          {actions}
        </>
      }
    >
      <ScrollView ref={scrollRef} nestedScrollEnabled showsVerticalScrollIndicator={false}>
        {addition ? (
          <AddToWorkoutResult addition={addition} options={options} />
        ) : (
          <AddToWorkoutList
            options={options}
            selection={selection}
            isUndone={undoMutation.isSuccess}
            onChange={changeSelection}
            onScrollRequest={(y) => scrollRef.current?.scrollTo({ y })}
          />
        )}
        <SheetFooterSpacer />
      </ScrollView>
    </Sheet>
  );
}
