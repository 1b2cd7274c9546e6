import type { SqlExecutor } from '@core/database';

import { DEFAULT_SETTINGS, type Settings } from './domain';

export async function getSettings(executor: SqlExecutor): Promise<Settings> {
  const rows = await executor.getAllAsync<{ key: string; value_json: string }>(
    'SELECT key, value_json FROM settings',
    [],
  );
  const storedEntries = rows.map((row): [string, unknown] => [row.key, JSON.parse(row.value_json)]);
  return { ...DEFAULT_SETTINGS, ...Object.fromEntries(storedEntries) };
}

export async function saveSettings(
  executor: SqlExecutor,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [key, value] of Object.entries(changes)) {
    await executor.runAsync('INSERT OR REPLACE INTO settings (key, value_json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
