import type { Database } from './database';
import { MIGRATIONS } from './migrations';

export class NewerSchemaError extends Error {
  override name = 'NewerSchemaError';
}

/** Applies all pending migrations in one transaction, so a failure leaves the file unchanged. */
export function migrateDatabase(
  database: Database,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  return database.runTransaction(async (executor) => {
    const row = await executor.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion === migrations.length) return;
    if (storedVersion > migrations.length) {
      throw new NewerSchemaError(
        `user_version ${storedVersion} exceeds the supported version ${migrations.length}`,
      );
    }
    for (const migration of migrations.slice(storedVersion)) {
      await executor.execAsync(migration);
    }
    await executor.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
