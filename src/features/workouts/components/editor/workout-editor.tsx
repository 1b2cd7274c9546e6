import { useAppNavigation } from '@core/routes';
import { CombinationPickerSheet } from '@features/combinations';
import type { Combination } from '@features/combinations/domain';
import { getTotalDurationSec } from '@features/playback/domain';
import { PremiumButton } from '@features/subscription';
import {
  Badge,
  ConfirmSheet,
  NameField,
  StackScreen,
  Text,
  UnsavedChangesGuard,
} from '@shared/components';
import { randomUUID } from 'expo-crypto';
import clamp from 'lodash/clamp';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useEffect, useState } from 'react';
import { type FieldErrors, FormProvider } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import type { Workout, WorkoutDraft } from '../../domain';
import { setRoundCombinations } from '../../domain/round-plan-edits';
import { findInvalidRoundIndex } from '../../domain/workout-draft';
import { useBulkEdits } from '../../hooks/use-bulk-edits';
import { useWorkoutForm } from '../../hooks/use-workout-form';
import { useSaveWorkout } from '../../hooks/use-workout-mutations';
import { DisciplineField } from '../fields/discipline-field';
import { TimingFields } from '../fields/timing-fields';
import { TrainingFields } from '../fields/training-fields';
import { TotalFooter } from '../total-footer';
import { RoundsField } from './rounds-field';

interface WorkoutEditorProps {
  /** Omitted for a new workout. Any kind other than `saved` is saved as a copy. */
  workout?: Workout;
  library: readonly Combination[];
}

export function WorkoutEditor({ workout, library }: WorkoutEditorProps): ReactNode {
  const navigation = useAppNavigation();
  const { form, draft, updateDraft } = useWorkoutForm(workout);
  const bulkEdits = useBulkEdits(draft, updateDraft, library);
  const { mutate: saveWorkout, isPending: isSaving, isSuccess: isSaved } = useSaveWorkout();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [roundsOffsetY, setRoundsOffsetY] = useState(0);
  const [requestedRoundIndex, selectRound] = useState(() =>
    findInvalidRoundIndex(draft.roundPlans),
  );
  const roundIndex = clamp(requestedRoundIndex, 0, draft.rounds - 1);
  const roundCombinationIds = draft.roundPlans[roundIndex]?.combinationIds ?? [];
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  // One id per draft, so that a double tap on Save cannot create two workouts.
  const [workoutId] = useState(() => (workout?.kind === 'saved' ? workout.id : randomUUID()));
  const isCopy = workout !== undefined && workout.id !== workoutId;

  // Leaves after a render, so that the unsaved-changes guard is already off.
  useEffect(() => {
    if (isSaved) navigation.popTo('MyWorkouts');
  }, [isSaved, navigation]);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function addCombinations(addedIds: string[]): void {
    const combinationIds = [...roundCombinationIds, ...addedIds];
    updateDraft({ roundPlans: setRoundCombinations(draft.roundPlans, roundIndex, combinationIds) });
  }

  function revealFirstError(errors: FieldErrors<WorkoutDraft>): void {
    if (errors.name) return scrollViewRef.current?.scrollTo({ y: 0 });

    Keyboard.dismiss();
    selectRound(findInvalidRoundIndex(draft.roundPlans));
    scrollViewRef.current?.scrollTo({ y: roundsOffsetY });
  }

  function submitDraft(): void {
    void form.handleSubmit(
      (validDraft) => saveWorkout({ draft: validDraft, workoutId }),
      revealFirstError,
    )();
  }

  return (
    <FormProvider {...form}>
      <StackScreen
        isScrollable={false}
        accessory={isCopy && <Badge label="Saves as your own copy" icon={Copy} />}
        footer={
          <TotalFooter totalSec={getTotalDurationSec(draft)}>
            <PremiumButton label="Save workout" isBusy={isSaving} onPress={submitDraft} />
          </TotalFooter>
        }
      >
        <View className="-mx-4 flex-1 border-b border-border">
          <Animated.ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
            <View className="gap-3 px-4 pb-4">
              <Text variant="title" role="heading">
                {workout ? 'Edit workout' : 'New workout'}
              </Text>
              <NameField />
              <DisciplineField
                discipline={draft.discipline}
                onChange={bulkEdits.changeDiscipline}
              />
              <TimingFields timing={draft} confirmLabel="Save" onChange={bulkEdits.changeTiming} />
              <View onLayout={({ nativeEvent }) => setRoundsOffsetY(nativeEvent.layout.y)}>
                <RoundsField
                  draft={draft}
                  library={library}
                  selectedIndex={roundIndex}
                  scrollViewRef={scrollViewRef}
                  onSelect={selectRound}
                  onChange={(roundPlans) => updateDraft({ roundPlans })}
                  onAdd={openPicker}
                  onCopy={() => bulkEdits.copyRound(roundIndex)}
                />
              </View>
              <TrainingFields values={draft} onChange={updateDraft} />
            </View>
          </Animated.ScrollView>
        </View>
      </StackScreen>
      {/* Outside the ScrollView, which must not contain the picker's virtualized list. */}
      <CombinationPickerSheet
        isOpen={isPickerOpen}
        title={`Add to round ${roundIndex + 1}`}
        workoutDiscipline={draft.discipline}
        addedIds={roundCombinationIds}

        onAdd={addCombinations}
        onClose={() => setIsPickerOpen(false)}
      />
      {bulkEdits.confirmation && <ConfirmSheet {...bulkEdits.confirmation} />}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isSaved}
        message="Your changes to this workout haven’t been saved."
      />
    </FormProvider>
  );
}
