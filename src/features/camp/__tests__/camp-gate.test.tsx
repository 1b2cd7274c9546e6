import { insertSessionRecord } from '@features/history';
import { createTestDatabase } from '@tests/create-test-database';
import { buildSessionRecord } from '@tests/factories';

import { assertCampSessionUnlocked, CampSessionLockedError } from '../camp-gate';

async function createDatabaseAfterFirstSession() {
  const database = await createTestDatabase();
  await insertSessionRecord(database, buildSessionRecord({ campSessionId: 'camp-boxing-1' }));
  return database;
}

it('rejects a locked session', async () => {
  const database = await createDatabaseAfterFirstSession();

  await expect(assertCampSessionUnlocked(database, 'camp-boxing-3')).rejects.toThrow(
    CampSessionLockedError,
  );
});

it.each([
  ['a completed session', 'camp-boxing-1'],
  ['an available session', 'camp-boxing-2'],
  ['a workout outside the camp', 'starter'],
])('accepts %s', async (_description, workoutId) => {
  const database = await createDatabaseAfterFirstSession();

  await expect(assertCampSessionUnlocked(database, workoutId)).resolves.toBeUndefined();
});
