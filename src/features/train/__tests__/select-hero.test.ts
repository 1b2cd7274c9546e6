import { buildWorkout } from '@tests/factories';

import { selectHero } from '../domain/select-hero';

const starter = buildWorkout([], { id: 'starter', kind: 'starter' });
const savedWorkout = buildWorkout([], { id: 'saved', kind: 'saved' });
const lastCampWorkout = buildWorkout([], { id: 'last-camp', kind: 'camp' });
const nextCampSession = { order: 2, workout: buildWorkout([], { id: 'next-camp', kind: 'camp' }) };
const candidates = { starter, isStarterUsed: true, lastWorkout: starter, nextCampSession };

it('offers the Starter again after it was abandoned', () => {
  expect(selectHero({ ...candidates, isStarterUsed: false }).workout).toBe(starter);
});

it('offers the camp once the Starter is used', () => {
  expect(selectHero(candidates)).toEqual({
    eyebrow: 'Camp · Session 2',
    workout: nextCampSession.workout,
  });
});

it('offers the last workout when it was not part of a camp', () => {
  expect(selectHero({ ...candidates, lastWorkout: savedWorkout }).workout).toBe(savedWorkout);
});

it('offers the camp when the last workout was deleted', () => {
  expect(selectHero({ ...candidates, lastWorkout: null }).workout).toBe(nextCampSession.workout);
});

it('offers the last camp session when the camp is finished', () => {
  expect(
    selectHero({ ...candidates, lastWorkout: lastCampWorkout, nextCampSession: null }).workout,
  ).toBe(lastCampWorkout);
});
