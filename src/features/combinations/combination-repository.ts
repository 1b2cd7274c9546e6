import type { SqlExecutor } from '@core/database';

import type { Combination } from './domain';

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
