import { PremiumButton } from '@features/subscription';
import { useSaveWorkout } from '@features/workouts';
import type { Workout } from '@features/workouts/domain';
import { Icon, Text, useShowToast } from '@shared/components';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { WorkoutNameSheet } from './workout-name-sheet';

interface SaveWorkoutButtonProps {
  workout: Workout;
  onSaved: (savedWorkout: Workout) => void;
}

export function SaveWorkoutButton({ workout, onSaved }: SaveWorkoutButtonProps): ReactNode {
  const showToast = useShowToast();
  const { mutate: saveWorkout, isPending } = useSaveWorkout();
  const [isNaming, setIsNaming] = useState(false);
  // Held here so that a failed save keeps what was typed.
  const [enteredName, setEnteredName] = useState(workout.name);

  function handleSaved(savedWorkout: Workout): void {
    showToast({ tone: 'success', title: 'Saved to My Workouts' });
    onSaved(savedWorkout);
  }

  function saveWithName(name: string): void {
    setEnteredName(name);
    saveWorkout({ draft: { ...workout, name } }, { onSuccess: handleSaved });
  }

  if (workout.kind === 'saved') {
    return (
      <View className="w-[38%] flex-row items-center justify-center gap-2">
        <Icon icon={Check} color="phaseRest" />
        <Text variant="strong" color="phaseRest">
          Saved
        </Text>
      </View>
    );
  }

  return (
    <View className="w-[38%]">
      <PremiumButton
        label="Save"
        icon={Bookmark}
        variant="secondary"
        isBusy={isPending}
        onPress={() => setIsNaming(true)}
      />
      {isNaming && (
        <WorkoutNameSheet
          initialName={enteredName}
          onConfirm={saveWithName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}
