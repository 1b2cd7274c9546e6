import { insertSessionRecord } from '@features/history';
import type { SessionRecord } from '@features/history/domain';
import { createTestDatabase } from '@tests/create-test-database';
import { buildSessionRecord } from '@tests/factories';
import { millisecondsInWeek } from 'date-fns/constants';
import uniqBy from 'lodash/uniqBy';

import { listUnlocks } from '../achievement-repository';
import { awardAchievements } from '../award-achievements';
import { ACHIEVEMENTS } from '../domain';

let database: Awaited<ReturnType<typeof createTestDatabase>>;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Returns the ids of the achievements that the session unlocked. */
async function recordSession(overrides: Partial<SessionRecord>, campOrder: number | null = null) {
  const record = buildSessionRecord({ roundsFinished: 1, ...overrides });
  await insertSessionRecord(database, record);
  await awardAchievements(database, record, campOrder);
  const unlocks = await listUnlocks(database);
  return unlocks
    .filter((unlock) => unlock.sessionId === record.id)
    .map((unlock) => unlock.achievementId);
}

it('gives each achievement its own badge', () => {
  expect(uniqBy(ACHIEVEMENTS, 'badge')).toHaveLength(ACHIEVEMENTS.length);
});

it.each([
  [3, 'camp-karate-foundations'],
  [6, 'camp-karate-build'],
  [9, 'camp-karate-pressure'],
])('awards a phase at camp session %i and not before', async (campOrder, expectedId) => {
  await recordSession({ id: 'previous', discipline: 'karate' }, campOrder - 1);

  expect(await recordSession({ id: 'current', discipline: 'karate' }, campOrder)).toEqual([
    expectedId,
  ]);
});

it('awards no phase for an abandoned camp session', async () => {
  expect(await recordSession({ status: 'abandoned' }, 3)).toEqual([]);
});

it('awards an achievement only once', async () => {
  await recordSession({ id: 'first' }, 3);

  expect(await recordSession({ id: 'second' }, 3)).toEqual([]);
});

it('sums finished rounds over sessions', async () => {
  await recordSession({ id: 'first', roundsFinished: 11 });

  expect(await recordSession({ id: 'second', roundsFinished: 1 })).toEqual(['rounds-12']);
});

it('awards a streak in the second consecutive week', async () => {
  await recordSession({ startedAt: Date.UTC(2027, 0, 6) });

  expect(await recordSession({ startedAt: Date.UTC(2027, 0, 6) + millisecondsInWeek })).toEqual([
    'streak-2',
  ]);
});
