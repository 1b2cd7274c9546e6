import { findFinish } from '@features/finishes/domain';
import { expect, type Page, test } from '@playwright/test';
import { buildCombination, buildWorkout } from '@tests/factories';

import { expectHeading, getVisibleText, openApp, pressButton } from '../support/app';
import { openStudy, toggleRound } from '../support/finishes';
import { seekSession, startSession } from '../support/session';
import { seedWorkouts } from '../support/workouts';

const KICKBOXING_FINISH = findFinish('aerts-hug-1998')!;
const ADAPTATION_LABELS = ['Rear roundhouse', 'Jab', 'Cross', 'Switch kick'];
const COMBINATION = buildCombination({ discipline: 'muay_thai', strikes: ['teep', 'rear_elbow'] });
const COMBINATION_LABELS = ['Teep', 'Rear elbow'];
const WORKOUT = buildWorkout([[COMBINATION.id], [COMBINATION.id], [COMBINATION.id]], {
  discipline: 'muay_thai',
  pace: 'slow',
  tempo: 0.5,
});
const GET_READY_SEC = 10;

async function seekToRound(page: Page, roundNumber: number) {
  await seekSession(page, GET_READY_SEC + (roundNumber - 1) * (WORKOUT.workSec + WORKOUT.restSec));
  await expectHeading(page, `Round ${roundNumber}/3`);
}

/** No round has more than two combinations, so the current and the next are its whole cycle. */
async function expectCallouts(page: Page, currentLabels: string[], nextLabels: string[]) {
  const chips = page.getByRole('list', { name: 'Current combination' }).getByRole('listitem');
  await expect(chips).toHaveText(currentLabels);
  await expect(getVisibleText(page, `Next · ${nextLabels.join(', ')}`)).toBeVisible();
}

test('a guest who imports a finish gets the Paywall', async ({ page }) => {
  await openApp(page);
  await openStudy(page, KICKBOXING_FINISH);

  await pressButton(page, 'Import to workout');

  await expectHeading(page, 'Roundcall Premium');
});

test('a kickboxing finish imported into round 2 of a Muay Thai workout is called there only', async ({
  page,
}) => {
  await openApp(page, { isPremium: true });
  await seedWorkouts(page, [WORKOUT], [COMBINATION]);
  await openStudy(page, KICKBOXING_FINISH);
  await pressButton(page, 'Import to workout');
  await toggleRound(page, 2);
  await pressButton(page, 'Add to 1 round');
  await pressButton(page, 'Open workout');
  await startSession(page);

  await seekToRound(page, 1);
  await expectCallouts(page, COMBINATION_LABELS, COMBINATION_LABELS);

  await seekToRound(page, 2);
  await expectCallouts(page, ADAPTATION_LABELS, COMBINATION_LABELS);
  await expect(page.getByLabel(/^Switch kick, (active|done)$/)).toBeVisible();

  await seekToRound(page, 3);
  await expectCallouts(page, COMBINATION_LABELS, COMBINATION_LABELS);
});
