import { upsertCombinations } from '@features/combinations/combination-repository';
import type { Combination } from '@features/combinations/domain';
import type { Workout } from '@features/workouts/domain';
import { upsertWorkouts } from '@features/workouts/workout-repository';
import { expect, type Page } from '@playwright/test';
import range from 'lodash/range';

import { scrollToHeading } from './app';
import {
  createPageExecutor,
  expectHeading,
  openTab,
  pressButton,
  restartApp,
  selectOption,
} from './app';

type TimingLabel = 'Rounds' | 'Work' | 'Rest' | 'Tempo';

/** Starts on any tab. */
export async function openMyWorkouts(page: Page) {
  await openTab(page, 'Train');
  await pressButton(page, /^My Workouts/);
  await expectHeading(page, 'My Workouts');
}

/** Starts on My Workouts. */
export async function selectWorkoutAction(
  page: Page,
  workoutName: string,
  action: 'Edit' | 'Duplicate' | 'Delete',
) {
  await pressButton(page, `Options for ${workoutName}`);
  await pressButton(page, action);
}

/** Types into the sheet of a timing tile and submits it. */
export async function submitTiming(page: Page, label: TimingLabel, text: string) {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.getByLabel(`${label} value`).fill(text);
  await page.getByLabel(`${label} value`).press('Enter');
}

export async function setTiming(page: Page, label: TimingLabel, text: string) {
  await submitTiming(page, label, text);
  await expect(page.getByLabel(`${label} value`)).toBeHidden();
}

async function selectRound(page: Page, roundNumber: number) {
  await page.getByRole('radio', { name: `Round ${roundNumber},` }).click();
}

/** Adds Library combinations, by name, to the editor's selected round. */
async function addCombinations(page: Page, names: string[]) {
  await pressButton(page, 'Add combinations');
  const picker = page.getByRole('dialog');
  for (const name of names) {
    await picker.getByLabel('Search combinations').fill(name);
    await picker.getByRole('checkbox').getByText(name, { exact: true }).first().click();
  }
  await pressButton(page, /^Add \d+ combination/);
  await expect(picker).toBeHidden();
}

interface SavedWorkoutInput {
  name: string;
  /** A label such as `Muay Thai`. */
  discipline?: string;
  /** As typed: `30` or `0:30`. */
  work?: string;
  combinationNamesByRound: string[][];
}

/** Builds a workout in the editor. Needs Premium, starts on any tab and ends on My Workouts. */
export async function buildSavedWorkout(
  page: Page,
  { name, discipline = 'Boxing', work, combinationNamesByRound }: SavedWorkoutInput,
) {
  await openMyWorkouts(page);
  await pressButton(page, 'Build');
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await selectOption(page, discipline);
  await setTiming(page, 'Rounds', String(combinationNamesByRound.length));
  if (work) await setTiming(page, 'Work', work);
  for (const [roundIndex, combinationNames] of combinationNamesByRound.entries()) {
    await selectRound(page, roundIndex + 1);
    await addCombinations(page, combinationNames);
  }
  await pressButton(page, 'Save workout');
  await expectHeading(page, 'My Workouts');
}

/** Writes to the app's database through its repositories, then restarts the app on Train. */
export async function seedWorkouts(
  page: Page,
  workouts: Workout[],
  combinations: Combination[] = [],
) {
  const executor = createPageExecutor(page);
  await upsertCombinations(executor, combinations);
  await upsertWorkouts(executor, workouts);
  await restartApp(page);
}

/** Scrolls one round at a time, because the list mounts only the rounds near the viewport. */
export async function scrollToRound(page: Page, roundNumber: number) {
  for (const roundIndex of range(roundNumber))
    await scrollToHeading(page, `Round ${roundIndex + 1}`);
}
