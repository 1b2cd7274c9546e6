import { useAppNavigation } from '@core/routes';
import { useSettings } from '@features/settings';
import { usePremiumGate } from '@features/subscription';
import type { Workout } from '@features/workouts/domain';

import { requiresPremium } from '../domain/start-rules';

interface WorkoutAccess {
  isLocked: (workout: Workout) => boolean;
  /** Opens Pre-session, or the Paywall if the workout is locked. */
  openWorkout: (workout: Workout) => void;
}

export function useWorkoutAccess(): WorkoutAccess {
  const navigation = useAppNavigation();
  const { starterUsed } = useSettings();
  const { isPremium } = usePremiumGate();

  function isLocked(workout: Workout): boolean {
    return !isPremium && requiresPremium(workout, starterUsed);
  }

  function openWorkout(workout: Workout): void {
    if (isLocked(workout)) navigation.navigate('Paywall');
    else navigation.navigate('PreSession', { workoutId: workout.id });
  }

  return { isLocked, openWorkout };
}
