export { PaceField } from './components/pace-field';
export { RoundCard } from './components/round-card';
export { TimingFields } from './components/timing-fields';
export { WorkoutCard } from './components/workout-card';
export { useWorkout, useWorkouts } from './hooks/use-workouts';
export { AddToWorkoutScreen } from './screens/add-to-workout-screen';
export { MyWorkoutsScreen } from './screens/my-workouts-screen';
export { WorkoutEditorScreen } from './screens/workout-editor-screen';
export { findWorkout, listWorkouts, upsertWorkouts } from './workout-repository';
