import type { Discipline } from '@core/training';
import type { StrikeCode } from '@features/strikes/domain';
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
  /** The strike that illustrates the session. */
  featuredStrike: StrikeCode;
  workout: Workout;
}

type CampSessionContent = WorkoutContent & Pick<CampSession, 'phase' | 'featuredStrike'>;

function createCampSession(content: CampSessionContent, index: number): CampSession {
  const { phase, featuredStrike, ...workoutContent } = content;
  const workout = createBundledWorkout(workoutContent, 'camp');
  return { id: workout.id, phase, order: index + 1, featuredStrike, workout };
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
