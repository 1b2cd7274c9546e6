import type { SqlExecutor } from '@core/database';

import type { RoundPlan, Workout } from './domain';

type WorkoutRow = Omit<Workout, 'premium' | 'roundPlans'> & {
  premium: number;
  roundPlansJson: string;
};

const SELECT_WORKOUTS = `
  SELECT id, name, kind, discipline, level, focus, pace, rounds, work_sec AS workSec,
    rest_sec AS restSec, tempo, premium, purpose, updated_at AS updatedAt,
    (
      SELECT json_group_array(json_object('theme', theme.value, 'combinationIds', json((
        SELECT json_group_array(combination_id ORDER BY position) FROM round_combinations
        WHERE workout_id = workouts.id AND round_index = theme.key
      ))))
      FROM json_each(round_themes_json) AS theme
    ) AS roundPlansJson
  FROM workouts`;

function parseWorkoutRow({ premium, roundPlansJson, ...columns }: WorkoutRow): Workout {
  return {
    ...columns,
    premium: premium === 1,
    roundPlans: JSON.parse(roundPlansJson) as RoundPlan[],
  };
}

/** Returns the workouts of one kind, most recently updated first. */
export async function listWorkouts(
  executor: SqlExecutor,
  kind: Workout['kind'],
): Promise<Workout[]> {
  const rows = await executor.getAllAsync<WorkoutRow>(
    `${SELECT_WORKOUTS} WHERE kind = ? ORDER BY updated_at DESC, rowid`,
    [kind],
  );
  return rows.map(parseWorkoutRow);
}

export async function findWorkout(
  executor: SqlExecutor,
  workoutId: string,
): Promise<Workout | null> {
  const row = await executor.getFirstAsync<WorkoutRow>(`${SELECT_WORKOUTS} WHERE id = ?`, [
    workoutId,
  ]);
  return row && parseWorkoutRow(row);
}

/** Runs several statements, so `executor` must belong to a transaction. */
export async function upsertWorkouts(
  executor: SqlExecutor,
  workouts: readonly Workout[],
): Promise<void> {
  const workoutsJson = JSON.stringify(workouts);
  await executor.runAsync(
    `INSERT INTO workouts (
       id, name, kind, discipline, level, focus, pace, rounds, work_sec, rest_sec, tempo, premium,
       purpose, updated_at, round_themes_json
     )
     SELECT value ->> 'id', value ->> 'name', value ->> 'kind', value ->> 'discipline',
       value ->> 'level', value ->> 'focus', value ->> 'pace', value ->> 'rounds',
       value ->> 'workSec', value ->> 'restSec', value ->> 'tempo', value ->> 'premium',
       value ->> 'purpose', value ->> 'updatedAt',
       (
         SELECT json_group_array(round.value ->> 'theme')
         FROM json_each(workout.value, '$.roundPlans') AS round
       )
     FROM json_each(?) AS workout ORDER BY key
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, kind = excluded.kind, discipline = excluded.discipline,
       level = excluded.level, focus = excluded.focus, pace = excluded.pace,
       rounds = excluded.rounds, work_sec = excluded.work_sec, rest_sec = excluded.rest_sec,
       tempo = excluded.tempo, premium = excluded.premium, purpose = excluded.purpose,
       updated_at = excluded.updated_at, round_themes_json = excluded.round_themes_json`,
    [workoutsJson],
  );
  await executor.runAsync(
    `DELETE FROM round_combinations WHERE workout_id IN (SELECT value ->> 'id' FROM json_each(?))`,
    [workoutsJson],
  );
  await executor.runAsync(
    `INSERT INTO round_combinations (workout_id, round_index, position, combination_id)
     SELECT workout.value ->> 'id', round.key, combination.key, combination.value
     FROM json_each(?) AS workout,
       json_each(workout.value, '$.roundPlans') AS round,
       json_each(round.value, '$.combinationIds') AS combination`,
    [workoutsJson],
  );
}

/** Bundled workouts are read-only. Session records have no foreign key, so history is kept. */
export async function deleteSavedWorkout(executor: SqlExecutor, workoutId: string): Promise<void> {
  await executor.runAsync(`DELETE FROM workouts WHERE id = ? AND kind = 'saved'`, [workoutId]);
}
