/** @jest-environment ./tests/time-zone-environment.js */
import { createTestDatabase } from '@tests/create-test-database';
import { buildSessionRecord } from '@tests/factories';

import { countStreakWeeks, listWeekDates, type SessionRecord } from '../domain';
import { insertSessionRecord, listWeeklyTotals } from '../history-repository';

declare function setTimeZone(timeZone: string): void;

let database: Awaited<ReturnType<typeof createTestDatabase>>;

beforeEach(async () => {
  setTimeZone('UTC');
  database = await createTestDatabase();
});

async function recordSession(localDateTime: string, status: SessionRecord['status'] = 'completed') {
  await insertSessionRecord(
    database,
    buildSessionRecord({ startedAt: new Date(localDateTime).getTime(), status }),
  );
}

async function getStreak(today: string) {
  return countStreakWeeks(await listWeeklyTotals(database), today);
}

it('counts consecutive weeks across a year boundary', async () => {
  await recordSession('2026-12-22T10:00');
  await recordSession('2027-01-01T10:00');
  await recordSession('2027-01-04T10:00');

  expect(await getStreak('2027-01-05')).toBe(3);
});

it('keeps the streak until the current week ends', async () => {
  await recordSession('2027-01-04T10:00');

  expect(await getStreak('2027-01-17')).toBe(1);
  expect(await getStreak('2027-01-18')).toBe(0);
});

it('stops at a week that has only an abandoned session', async () => {
  await recordSession('2027-01-04T10:00');
  await recordSession('2027-01-11T10:00', 'abandoned');
  await recordSession('2027-01-18T10:00');

  expect(await getStreak('2027-01-18')).toBe(1);
});

it.each([
  ['America/New_York', '2027-03-14', '2027-03-15'],
  ['Europe/London', '2027-10-31', '2027-11-01'],
  ['Australia/Lord_Howe', '2027-10-03', '2027-10-04'],
])(
  'splits weeks at midnight after a daylight saving change in %s',
  async (timeZone, sunday, monday) => {
    setTimeZone(timeZone);
    await recordSession(`${sunday}T23:55`);
    await recordSession(`${monday}T00:05`);

    expect(await getStreak(monday)).toBe(2);
  },
);

it('keeps the streak after travel to a zone where it is still the previous week', async () => {
  setTimeZone('Pacific/Auckland');
  await recordSession('2027-01-06T07:00');
  await recordSession('2027-01-11T07:00');

  setTimeZone('Pacific/Honolulu');

  expect(await getStreak('2027-01-10')).toBe(2);
});

it('ignores a session that an incorrect clock dated in the future', async () => {
  await recordSession('2028-01-04T10:00');
  await recordSession('2027-01-04T10:00');
  await recordSession('2027-01-11T10:00');

  expect(await getStreak('2027-01-11')).toBe(2);
});

it('lists seven dates for a week in which midnight is skipped', () => {
  setTimeZone('America/Santiago');

  expect(listWeekDates('2027-09-05')).toEqual([
    '2027-08-30',
    '2027-08-31',
    '2027-09-01',
    '2027-09-02',
    '2027-09-03',
    '2027-09-04',
    '2027-09-05',
  ]);
});
