export { BUNDLED_WORKOUTS, createBundledWorkout, type WorkoutContent } from './bundled-workouts';
export {
  formatWorkoutLength,
  getCombinationsByRound,
  MAX_COMBINATIONS_PER_ROUND,
  needsEdits,
  type RoundPlan,
  type Workout,
} from './workout';
