export {
  addToRounds,
  findRoundIndexes,
  formatCompatibleDisciplines,
  formatRoundList,
  getRoundStatus,
  type RoundStatus,
} from './add-to-workout';
export { BUNDLED_WORKOUTS, createBundledWorkout, type WorkoutContent } from './bundled-workouts';
export { createDrillWorkout } from './drill-workout';
export { createSavedCopy } from './saved-copy';
export {
  TIMING_FIELD_NAMES,
  TIMING_FIELDS,
  type TimingFieldName,
  timingSchema,
  type WorkoutTiming,
} from './timing';
export {
  formatWorkoutLength,
  getCombinationsByRound,
  needsEdits,
  type RoundPlan,
  type Workout,
} from './workout';
export { type WorkoutDraft, workoutDraftSchema } from './workout-draft';
