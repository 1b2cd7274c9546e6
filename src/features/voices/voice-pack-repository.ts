import type { SqlExecutor } from '@core/database';

import type { InstalledVoice } from './domain/voice-options';

const SELECT_VOICES =
  'SELECT id, name, description, version, size, local_path AS localPath FROM voice_packs';

export function listInstalledVoices(executor: SqlExecutor): Promise<InstalledVoice[]> {
  return executor.getAllAsync(`${SELECT_VOICES} ORDER BY name`, []);
}

export function findInstalledVoice(
  executor: SqlExecutor,
  voiceId: string,
): Promise<InstalledVoice | null> {
  return executor.getFirstAsync(`${SELECT_VOICES} WHERE id = ?`, [voiceId]);
}

export async function saveInstalledVoice(
  executor: SqlExecutor,
  voice: InstalledVoice,
): Promise<void> {
  await executor.runAsync(
    `INSERT OR REPLACE INTO voice_packs (id, name, description, version, size, local_path)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [voice.id, voice.name, voice.description, voice.version, voice.size, voice.localPath],
  );
}

export async function deleteInstalledVoice(executor: SqlExecutor, voiceId: string): Promise<void> {
  await executor.runAsync('DELETE FROM voice_packs WHERE id = ?', [voiceId]);
}
