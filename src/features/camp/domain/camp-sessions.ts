import type { Discipline } from '@core/training';
import { createBundledWorkout, type Workout, type WorkoutContent } from '@features/workouts/domain';

import boxing from '../content/boxing.json';
import karate from '../content/karate.json';
import kickboxing from '../content/kickboxing.json';
import muayThai from '../content/muay-thai.json';

export const CAMP_PHASES = ['foundations', 'build', 'pressure'] as const;
export type CampPhase = (typeof CAMP_PHASES)[number];
export const CAMP_PHASE_LABELS: Record<CampPhase, string> = {
  foundations: 'Foundations',
  build: 'Build',
  pressure: 'Pressure',
};

export interface CampSession {
  /** Equals `workout.id`. */
  id: string;
  phase: CampPhase;
  /** 1 to 9, within the camp of `workout.discipline`. */
  order: number;
  workout: Workout;
}

type CampSessionContent = WorkoutContent & { phase: CampPhase };

function createCampSession({ phase, ...content }: CampSessionContent, index: number): CampSession {
  return {
    id: content.id,
    phase,
    order: index + 1,
    workout: createBundledWorkout(content, 'camp'),
  };
}

const CAMP_SESSIONS = [boxing, muayThai, kickboxing, karate].flatMap((contents) =>
  (contents as CampSessionContent[]).map(createCampSession),
);

export const CAMP_WORKOUTS = CAMP_SESSIONS.map((session) => session.workout);

export function listCampSessions(discipline: Discipline): CampSession[] {
  return CAMP_SESSIONS.filter((session) => session.workout.discipline === discipline);
}

export function findCampSession(workoutId: string): CampSession | undefined {
  return CAMP_SESSIONS.find((session) => session.id === workoutId);
}
