import boxing from '../content/boxing.json';
import karate from '../content/karate.json';
import kickboxing from '../content/kickboxing.json';
import muayThai from '../content/muay-thai.json';
import starters from '../content/starters.json';
import type { Workout } from './workout';

export type WorkoutContent = Omit<Workout, 'kind' | 'rounds' | 'premium' | 'updatedAt'>;

export function createBundledWorkout(content: WorkoutContent, kind: Workout['kind']): Workout {
  return {
    ...content,
    kind,
    rounds: content.roundPlans.length,
    premium: kind !== 'starter',
    updatedAt: 0,
  };
}

const STRUCTURED_CONTENT = [...boxing, ...muayThai, ...kickboxing, ...karate];

export const BUNDLED_WORKOUTS = [
  ...(starters as WorkoutContent[]).map((content) => createBundledWorkout(content, 'starter')),
  ...(STRUCTURED_CONTENT as WorkoutContent[]).map((content) =>
    createBundledWorkout(content, 'structured'),
  ),
];
