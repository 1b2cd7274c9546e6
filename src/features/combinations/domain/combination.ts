import { type Discipline, type Focus, type Level, type Movement, MOVEMENTS } from '@core/training';
import { getStrike, listDisciplineStrikes, type StrikeCode } from '@features/strikes/domain';
import uniq from 'lodash/uniq';

export interface Combination {
  id: string;
  name: string;
  discipline: Discipline;
  level: Level;
  strikes: StrikeCode[];
  focusTags: Focus[];
  coachingNote: string | null;
  source: 'bundled' | 'user';
  /** Set when the combination is the adaptation of a finish study. */
  finishId: string | null;
  /** Epoch milliseconds; 0 for bundled combinations. */
  createdAt: number;
}

export function getMovements(strikeCodes: readonly StrikeCode[]): Movement[] {
  return uniq(strikeCodes.map((code) => getStrike(code).movement));
}

/** Returns the movements that at least one of `disciplines` has a strike for. */
export function getDisciplineMovements(disciplines: readonly Discipline[]): Movement[] {
  const strikes = disciplines.flatMap(listDisciplineStrikes);
  return MOVEMENTS.filter((movement) => strikes.some((strike) => strike.movement === movement));
}

/** The compatibility rule for finish import, "Add to workout" and the editor's picker. */
export function isCompatible(
  combinationDiscipline: Discipline,
  workoutDiscipline: Discipline,
): boolean {
  return (
    combinationDiscipline === workoutDiscipline ||
    (combinationDiscipline === 'kickboxing' && workoutDiscipline === 'muay_thai')
  );
}
