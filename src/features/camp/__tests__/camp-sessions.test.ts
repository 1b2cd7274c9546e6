import { DISCIPLINES } from '@core/training';
import { ACHIEVEMENTS } from '@features/achievements/domain';
import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { getCombinationsByRound } from '@features/workouts/domain';
import filter from 'lodash/filter';
import findLast from 'lodash/findLast';
import kebabCase from 'lodash/kebabCase';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';

import { CAMP_PHASES, findCampSession, listCampSessions } from '../domain';

describe.each(DISCIPLINES)('%s camp', (discipline) => {
  const sessions = listCampSessions(discipline);
  const workouts = sessions.map(({ workout }) => workout);

  it('has three sessions in each phase, in phase order', () => {
    const expectedPhases = CAMP_PHASES.flatMap((phase) => [phase, phase, phase]);

    expect(sessions.map(({ phase }) => phase)).toEqual(expectedPhases);
  });

  it('keeps the ids that session records refer to', () => {
    expect(sessions).toMatchObject(
      range(1, 10).map((order) => ({ id: `camp-${kebabCase(discipline)}-${order}`, order })),
    );
  });

  it('grows from 3 × 2:00 to 6 × 3:00', () => {
    expect([workouts[0], workouts.at(-1)]).toMatchObject([
      { rounds: 3, workSec: 120 },
      { rounds: 6, workSec: 180 },
    ]);
  });

  it('never reduces the total work time from one session to the next', () => {
    const workTimesSec = workouts.map(({ rounds, workSec }) => rounds * workSec);

    expect(workTimesSec).toEqual(sortBy(workTimesSec));
  });

  it('needs Premium for every session', () => {
    expect(filter(workouts, { premium: false })).toEqual([]);
  });

  it('features a strike that the session calls', () => {
    const violations = sessions.filter(({ workout, featuredStrike }) =>
      getCombinationsByRound(workout.roundPlans, BUNDLED_COMBINATIONS)
        .flat()
        .every(({ strikes }) => !strikes.includes(featuredStrike)),
    );

    expect(violations).toEqual([]);
  });

  it('has an achievement for the last session of each phase', () => {
    const lastOrders = CAMP_PHASES.map((phase) => findLast(sessions, { phase })?.order);

    expect(filter(ACHIEVEMENTS, { discipline }).map(({ threshold }) => threshold)).toEqual(
      lastOrders,
    );
  });
});

describe('findCampSession', () => {
  it('returns the order and phase of a camp workout', () => {
    expect(findCampSession('camp-karate-4')).toMatchObject({ order: 4, phase: 'build' });
  });

  it('returns undefined for any other workout', () => {
    expect(findCampSession('starter')).toBeUndefined();
  });
});
