import { createTestDatabase } from '@tests/create-test-database';
import { buildSessionRecord } from '@tests/factories';
import range from 'lodash/range';

import { getWeekIndex, type SessionRecord } from '../domain';
import {
  findSessionRecord,
  HISTORY_PAGE_SIZE,
  insertSessionRecord,
  listSessionRecords,
  listTrainedDates,
  listWeeklyTotals,
} from '../history-repository';

const getLocalTime = (dateTime: string) => new Date(dateTime).getTime();

async function createHistory(records: Partial<SessionRecord>[]) {
  const database = await createTestDatabase();
  for (const record of records) await insertSessionRecord(database, buildSessionRecord(record));
  return database;
}

it('reads back every field of a record', async () => {
  const record = buildSessionRecord({
    workoutName: `'; DROP TABLE sessions; -- 🥊`,
    campSessionId: 'camp-boxing-1',
  });
  const database = await createHistory([record]);

  expect(await findSessionRecord(database, record.id)).toMatchObject(record);
});

it('ignores a second record with the same id', async () => {
  const database = await createHistory([{ id: 'session', status: 'completed' }]);

  const isInserted = await insertSessionRecord(
    database,
    buildSessionRecord({ id: 'session', status: 'abandoned' }),
  );

  expect(isInserted).toBe(false);
  expect(await listSessionRecords(database)).toMatchObject([{ status: 'completed' }]);
});

it('returns the oldest records on the last page', async () => {
  const database = await createHistory(
    range(HISTORY_PAGE_SIZE + 2).map((startedAt) => ({ startedAt })),
  );

  expect(await listSessionRecords(database, 1)).toMatchObject([{ startedAt: 1 }, { startedAt: 0 }]);
});

it('splits weeks at local midnight between Sunday and Monday, by start time', async () => {
  const database = await createHistory([
    { startedAt: getLocalTime('2027-01-04T00:00'), workSecDone: 10 },
    { startedAt: getLocalTime('2027-01-10T23:59'), workSecDone: 20 },
    { startedAt: getLocalTime('2027-01-11T00:00'), workSecDone: 40 },
  ]);

  expect(await listWeeklyTotals(database)).toMatchObject([
    { weekIndex: getWeekIndex('2027-01-11'), workSec: 40 },
    { weekIndex: getWeekIndex('2027-01-10'), workSec: 30 },
  ]);
});

it('excludes a day without a finished round from the trained dates', async () => {
  const database = await createHistory([
    { startedAt: getLocalTime('2027-01-04T10:00'), status: 'abandoned', roundsFinished: 0 },
    { startedAt: getLocalTime('2027-01-05T10:00'), status: 'abandoned', roundsFinished: 1 },
  ]);

  expect(await listTrainedDates(database, ['2027-01-04', '2027-01-05'])).toEqual(['2027-01-05']);
});
