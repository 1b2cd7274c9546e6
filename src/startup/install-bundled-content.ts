import type { Database } from '@core/database';
import { CAMP_WORKOUTS } from '@features/camp/domain';
import { upsertCombinations } from '@features/combinations';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { upsertWorkouts } from '@features/workouts';
import { BUNDLED_WORKOUTS } from '@features/workouts/domain';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

const BUNDLED_CONTENT = {
  combinations: [...BUNDLED_COMBINATIONS, ...FINISH_ADAPTATIONS],
  workouts: [...BUNDLED_WORKOUTS, ...CAMP_WORKOUTS],
};

/**
 * Upserts `content` unless the identical content is already installed. It deletes no combination
 * or workout, because the athlete's workouts and history may refer to any of them.
 */
export async function installBundledContent(
  database: Database,
  content = BUNDLED_CONTENT,
): Promise<void> {
  const contentHash = await digestStringAsync(
    CryptoDigestAlgorithm.SHA256,
    JSON.stringify(content),
  );

  await database.runTransaction(async (executor) => {
    const installedRow = await executor.getFirstAsync(
      'SELECT 1 FROM installed_content WHERE content_hash = ?',
      [contentHash],
    );
    if (installedRow) return;

    await upsertCombinations(executor, content.combinations);
    await upsertWorkouts(executor, content.workouts);
    await executor.execAsync('DELETE FROM installed_content');
    await executor.runAsync('INSERT INTO installed_content VALUES (?)', [contentHash]);
  });
}
