import type { Clock } from '@core/clock';
import type { Database } from '@core/database';
import { awardAchievements } from '@features/achievements';
import { CAMP_WORKOUTS, findCampSession } from '@features/camp/domain';
import { insertSessionRecord } from '@features/history';
import type { SessionRecord } from '@features/history/domain';
import { getTotalDurationSec } from '@features/playback/domain';
import { saveSettings } from '@features/settings';
import { upsertWorkouts } from '@features/workouts';
import { BUNDLED_WORKOUTS, createSavedCopy, type Workout } from '@features/workouts/domain';
import { subDays } from 'date-fns/subDays';
import uniqBy from 'lodash/uniqBy';

const SAVED_WORKOUT_NAMES = [
  'Tuesday Bag Work',
  'Sunday Morning Garage Conditioning Block',
  'Lunch Break',
];
const DAYS_BETWEEN_SESSIONS = 2.6;
const ABANDONED_SESSION_INTERVAL = 7;

function buildSampleRecord(
  workout: Workout,
  sessionIndex: number,
  startedAt: number,
): SessionRecord {
  const isAbandoned =
    workout.kind === 'structured' && sessionIndex % ABANDONED_SESSION_INTERVAL === 0;
  const rounds = isAbandoned ? 1 : workout.rounds;
  const durationSec = getTotalDurationSec({ ...workout, rounds });

  return {
    id: `sample-session-${sessionIndex}`,
    workoutId: workout.id,
    workoutName: workout.name,
    discipline: workout.discipline,
    startedAt,
    endedAt: startedAt + durationSec * 1000,
    durationSec,
    roundsPlanned: workout.rounds,
    roundsFinished: rounds,
    workSecDone: rounds * workout.workSec,
    strikeCounts: {
      punch: rounds * 42,
      kick: workout.discipline === 'boxing' ? 0 : rounds * 17,
      defense: rounds * 9,
    },
    status: isAbandoned ? 'abandoned' : 'completed',
    campSessionId: findCampSession(workout.id)?.id ?? null,
  };
}

/** Stores the saved workouts and history of an athlete in their third month. */
export function loadSampleData(database: Database, clock: Clock): Promise<void> {
  const structuredWorkouts = BUNDLED_WORKOUTS.filter(
    ({ kind, discipline }) => kind === 'structured' && discipline !== 'karate',
  );
  const savedWorkouts = uniqBy(structuredWorkouts, 'discipline').map((workout, index) =>
    createSavedCopy(workout, {
      id: `sample-workout-${index}`,
      name: SAVED_WORKOUT_NAMES[index],
      updatedAt: clock.getEpochMs(),
    }),
  );
  const trainedWorkouts = [
    ...CAMP_WORKOUTS.slice(0, 4),
    ...structuredWorkouts.slice(0, 18),
    ...savedWorkouts,
  ];

  return database.runTransaction(async (executor) => {
    await saveSettings(executor, { starterUsed: true });
    await upsertWorkouts(executor, savedWorkouts);
    for (const [sessionIndex, workout] of trainedWorkouts.entries()) {
      const daysAgo = Math.round(
        (trainedWorkouts.length - 1 - sessionIndex) * DAYS_BETWEEN_SESSIONS,
      );
      const record = buildSampleRecord(
        workout,
        sessionIndex,
        subDays(clock.getEpochMs(), daysAgo).getTime(),
      );
      await insertSessionRecord(executor, record);
      await awardAchievements(executor, record, findCampSession(workout.id)?.order ?? null);
    }
  });
}
