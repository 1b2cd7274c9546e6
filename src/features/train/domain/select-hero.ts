import { DISCIPLINE_LABELS } from '@core/training';
import type { Workout } from '@features/workouts/domain';
import { joinMetadata } from '@shared/format';

interface HeroCandidates {
  starter: Workout;
  isStarterUsed: boolean;
  lastWorkout: Workout | null;
  nextCampSession: { order: number; workout: Workout } | null;
}

interface Hero {
  eyebrow: string;
  workout: Workout;
}

/** Continues what the athlete did last: the Starter leads to the camp, and a workout to itself. */
export function selectHero({
  starter,
  isStarterUsed,
  lastWorkout,
  nextCampSession,
}: HeroCandidates): Hero {
  const lastKind = lastWorkout?.kind ?? 'starter';
  if (lastKind === 'starter' && !isStarterUsed) {
    return {
      eyebrow: joinMetadata('Free', DISCIPLINE_LABELS[starter.discipline]),
      workout: starter,
    };
  }
  if (nextCampSession && (lastKind === 'starter' || lastKind === 'camp')) {
    return {
      eyebrow: joinMetadata('Camp', `Session ${nextCampSession.order}`),
      workout: nextCampSession.workout,
    };
  }
  return { eyebrow: 'Go again', workout: lastWorkout ?? starter };
}
