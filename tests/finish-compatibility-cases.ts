import type { Discipline } from '@core/training';

/** Written out, so that the expectation does not come from the rule under test. */
export const FINISH_COMPATIBILITY_CASES: {
  finishDiscipline: Discipline;
  workoutDiscipline: Discipline;
  isCompatible: boolean;
}[] = [
  { finishDiscipline: 'boxing', workoutDiscipline: 'boxing', isCompatible: true },
  { finishDiscipline: 'boxing', workoutDiscipline: 'muay_thai', isCompatible: false },
  { finishDiscipline: 'boxing', workoutDiscipline: 'kickboxing', isCompatible: false },
  { finishDiscipline: 'boxing', workoutDiscipline: 'karate', isCompatible: false },
  { finishDiscipline: 'muay_thai', workoutDiscipline: 'boxing', isCompatible: false },
  { finishDiscipline: 'muay_thai', workoutDiscipline: 'muay_thai', isCompatible: true },
  { finishDiscipline: 'muay_thai', workoutDiscipline: 'kickboxing', isCompatible: false },
  { finishDiscipline: 'muay_thai', workoutDiscipline: 'karate', isCompatible: false },
  { finishDiscipline: 'kickboxing', workoutDiscipline: 'boxing', isCompatible: false },
  { finishDiscipline: 'kickboxing', workoutDiscipline: 'muay_thai', isCompatible: true },
  { finishDiscipline: 'kickboxing', workoutDiscipline: 'kickboxing', isCompatible: true },
  { finishDiscipline: 'kickboxing', workoutDiscipline: 'karate', isCompatible: false },
];
