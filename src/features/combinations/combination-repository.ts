import type { SqlExecutor } from '@core/database';
import { DISCIPLINES } from '@core/training';

import { type Combination, type CombinationUsage, isCompatible } from './domain';

type UsageRow = Omit<CombinationUsage, 'isAloneInRound'> & { minOtherCombinationCount: number };

/** Returns the athlete's combinations, newest first, then the bundled ones. */
export async function listCombinations(executor: SqlExecutor): Promise<Combination[]> {
  const rows = await executor.getAllAsync<{ json: string }>(
    `SELECT json_object(
       'id', id, 'name', name, 'discipline', discipline, 'level', level,
       'strikes', json(strikes_json), 'focusTags', json(focus_tags_json),
       'coachingNote', coaching_note, 'source', source, 'finishId', finish_id,
       'createdAt', created_at
     ) AS json
     FROM combinations ORDER BY created_at DESC, rowid`,
    [],
  );
  return rows.map((row) => JSON.parse(row.json) as Combination);
}

/** Updates in place: `INSERT OR REPLACE` would cascade to the rounds that use a combination. */
export async function upsertCombinations(
  executor: SqlExecutor,
  combinations: readonly Combination[],
): Promise<void> {
  await executor.runAsync(
    `INSERT INTO combinations (
       id, name, discipline, level, strikes_json, focus_tags_json, coaching_note, source,
       finish_id, created_at
     )
     SELECT value ->> 'id', value ->> 'name', value ->> 'discipline', value ->> 'level',
       value -> 'strikes', value -> 'focusTags', value ->> 'coachingNote', value ->> 'source',
       value ->> 'finishId', value ->> 'createdAt'
     FROM json_each(?) ORDER BY key
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, discipline = excluded.discipline, level = excluded.level,
       strikes_json = excluded.strikes_json, focus_tags_json = excluded.focus_tags_json,
       coaching_note = excluded.coaching_note, finish_id = excluded.finish_id`,
    [JSON.stringify(combinations)],
  );
}

/**
 * Saves a combination and removes it from the workouts that its discipline no longer fits.
 * `executor` must belong to a transaction.
 */
export async function saveCombination(
  executor: SqlExecutor,
  combination: Combination,
): Promise<void> {
  const incompatibleDisciplines = DISCIPLINES.filter(
    (workoutDiscipline) => !isCompatible(combination.discipline, workoutDiscipline),
  );
  await upsertCombinations(executor, [combination]);
  await executor.runAsync(
    `DELETE FROM round_combinations
     WHERE combination_id = ? AND workout_id IN (
       SELECT id FROM workouts WHERE discipline IN (SELECT value FROM json_each(?))
     )`,
    [combination.id, JSON.stringify(incompatibleDisciplines)],
  );
}

/** Cascades to the rounds that use the combination. A bundled combination is never deleted. */
export async function deleteCombination(
  executor: SqlExecutor,
  combinationId: string,
): Promise<void> {
  await executor.runAsync(`DELETE FROM combinations WHERE id = ? AND source = 'user'`, [
    combinationId,
  ]);
}

export async function listCombinationUsages(
  executor: SqlExecutor,
  combinationId: string,
): Promise<CombinationUsage[]> {
  const rows = await executor.getAllAsync<UsageRow>(
    `SELECT name AS workoutName, discipline AS workoutDiscipline,
       min((
         SELECT count(*) FROM round_combinations AS other
         WHERE other.workout_id = entry.workout_id AND other.round_index = entry.round_index
           AND other.combination_id <> entry.combination_id
       )) AS minOtherCombinationCount
     FROM round_combinations AS entry JOIN workouts ON workouts.id = entry.workout_id
     WHERE entry.combination_id = ? AND kind = 'saved'
     GROUP BY workouts.id ORDER BY name`,
    [combinationId],
  );
  return rows.map(({ minOtherCombinationCount, ...columns }) => ({
    ...columns,
    isAloneInRound: minOtherCombinationCount === 0,
  }));
}
