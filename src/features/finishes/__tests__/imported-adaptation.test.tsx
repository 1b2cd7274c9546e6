import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildWorkout } from '@tests/factories';
import { addToRound, listSavedRounds, openImportSheet } from '@tests/finish-helpers';
import { advanceTime, enterText, pressControl, renderRoute } from '@tests/render-app';
import { completeSession, seekSession, startSession } from '@tests/session-helpers';
import { createServicesWithWorkouts } from '@tests/workout-helpers';

import { findFinish } from '../domain';

const FINISH = findFinish('ali-foreman-1974')!;
const ADAPTATION_ID = FINISH.adaptation.id;
const ONE_TWO_ID = 'boxing-one-two';
const IMPORTED_ROUNDS = [[ONE_TWO_ID], [ADAPTATION_ID, ONE_TWO_ID]];
const STUDY_LINK_NAME = 'Open the finish study';
const ROUND_1_START_SEC = 10;
const REST_START_SEC = 70;
const ROUND_2_START_SEC = 100;
const SAMPLE_INTERVAL_MS = 200;

async function openImportedWorkout(routeName: 'PreSession' | 'WorkoutEditor') {
  const services = await createServicesWithWorkouts([buildWorkout(IMPORTED_ROUNDS)]);
  await renderRoute(services, routeName, { workoutId: 'test-workout' });
  return services;
}

async function listHighlightedStrikes(durationMs: number) {
  const labels = new Set<string>();
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
    await advanceTime(SAMPLE_INTERVAL_MS);
    const chip = screen.queryByLabelText(/, active$/);
    if (chip) labels.add(String(chip.props['aria-label']).replace(', active', ''));
  }
  return [...labels];
}

it('is called in a slow 30 s round that already had 19 combinations', async () => {
  const combinationIds = BUNDLED_COMBINATIONS.slice(0, 19).map(({ id }) => id);
  const workout = buildWorkout([combinationIds], { workSec: 30, pace: 'slow', tempo: 0.5 });
  await openImportSheet(await createServicesWithWorkouts([workout]), FINISH.id);
  await addToRound(1);
  await pressControl('Open workout');

  await startSession();
  await seekSession(ROUND_1_START_SEC);

  expect(await listHighlightedStrikes(8000)).toEqual(['Cover up', 'Pivot', 'Lead hook', 'Cross']);
});

it('makes a workout with an emptied round ready to start', async () => {
  await openImportSheet(
    await createServicesWithWorkouts([buildWorkout([[ONE_TWO_ID], []])]),
    FINISH.id,
  );

  await addToRound(2);
  await pressControl('Open workout');

  expect(screen.queryByText(/needs edits/i)).toBeNull();
  expect(screen.getByRole('button', { name: 'Start' })).toBeEnabled();
});

describe('in the Library', () => {
  beforeEach(async () => {
    await renderRoute(await createTestServices(), 'Tabs', { screen: 'Library' });
    await enterText('Search combinations', FINISH.title);
  });

  it('is marked as a finish', () => {
    const row = screen.getByRole('button', { name: new RegExp(FINISH.title) });

    expect(within(row).getByText('Finish')).toBeOnTheScreen();
  });

  it('links to its study', async () => {
    await pressControl(new RegExp(FINISH.title));
    await pressControl(STUDY_LINK_NAME, 'link');

    expect(screen.getByText(FINISH.observedText)).toBeOnTheScreen();
  });
});

describe('in the editor', () => {
  it('links to its study', async () => {
    await openImportedWorkout('WorkoutEditor');

    await pressControl(/^Round 2/, 'radio');
    await pressControl(STUDY_LINK_NAME, 'link');

    expect(screen.getByText(FINISH.observedText)).toBeOnTheScreen();
  });

  it('leaves the Summary of a session that its study started over unsaved changes', async () => {
    await openImportedWorkout('WorkoutEditor');
    await enterText('Name', 'Renamed');
    await pressControl(/^Round 2/, 'radio');
    await pressControl(STUDY_LINK_NAME, 'link');
    await pressControl(/^Test Workout/);
    await startSession();
    await completeSession();

    await pressControl('Done');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: FINISH.title })).toBeOnTheScreen();
  });

  it('survives an edit', async () => {
    const services = await openImportedWorkout('WorkoutEditor');

    await enterText('Name', 'Renamed');
    await pressControl('Save workout');

    expect(screen.getByText('Renamed')).toBeOnTheScreen();
    expect(await listSavedRounds(services)).toEqual([IMPORTED_ROUNDS]);
  });

  it('survives the save of an editor that was open during the import', async () => {
    const services = await openImportedWorkout('WorkoutEditor');
    await pressControl(/^Round 2/, 'radio');
    await pressControl(STUDY_LINK_NAME, 'link');
    await pressControl('Import to workout');
    await addToRound(1);
    await pressControl('Close');
    await pressControl('Back');

    await pressControl('Save workout');

    expect(await listSavedRounds(services)).toEqual([[IMPORTED_ROUNDS[1], IMPORTED_ROUNDS[1]]]);
  });
});

it('links to its study from Pre-session', async () => {
  await openImportedWorkout('PreSession');

  await pressControl(STUDY_LINK_NAME, 'link');

  expect(screen.getByText(FINISH.observedText)).toBeOnTheScreen();
});

it.each([
  { phase: 'a round without it', positionSec: ROUND_1_START_SEC + 3, markCount: 0 },
  { phase: 'the rest before its round', positionSec: REST_START_SEC + 3, markCount: 1 },
  { phase: 'its callout', positionSec: ROUND_2_START_SEC + 3, markCount: 1 },
])('has $markCount finish marks and no link during $phase', async ({ positionSec, markCount }) => {
  await openImportedWorkout('PreSession');
  await startSession();

  await seekSession(positionSec);

  expect(screen.queryAllByText('Finish')).toHaveLength(markCount);
  expect(screen.queryByLabelText(STUDY_LINK_NAME)).toBeNull();
});
