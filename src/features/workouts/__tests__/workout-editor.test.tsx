import { BUNDLED_COMBINATIONS } from '@features/combinations/domain';
import { FINISH_ADAPTATIONS } from '@features/finishes/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildWorkout, getCombinationIdsByRound } from '@tests/factories';
import { enterText, flushUpdates, pressControl, renderRoute } from '@tests/render-app';
import { createServicesWithWorkouts, submitTiming } from '@tests/workout-helpers';

import type { Workout } from '../domain';
import { findWorkout, listWorkouts } from '../workout-repository';

const ONE_TWO = 'boxing-one-two';
const DOUBLE_JAB = 'boxing-double-jab';
const TWENTY_IDS = BUNDLED_COMBINATIONS.slice(0, 20).map(({ id }) => id);
const TWO_ROUNDS = buildWorkout([[ONE_TWO], [DOUBLE_JAB]]);

async function openEditor(workout?: Workout, options?: { isPremium: boolean }) {
  const services = await createServicesWithWorkouts(workout ? [workout] : [], options);
  await renderRoute(services, 'WorkoutEditor', workout && { workoutId: workout.id });

  /** Presses Save and returns every saved workout. */
  async function saveWorkout() {
    await pressControl('Save workout');
    return listWorkouts(services.database, 'saved');
  }
  return { database: services.database, saveWorkout };
}

describe('saving', () => {
  it('stores every field of a new workout', async () => {
    const { saveWorkout } = await openEditor();
    await enterText('Name', ` 100% "Ali's" 🥊 ムエタイ `);
    await submitTiming('Rounds', '2');
    await submitTiming('Work', '1:30');
    await submitTiming('Rest', '45');
    await submitTiming('Tempo', '1,5');
    for (const option of ['Advanced', 'Footwork', 'Fast']) await pressControl(option, 'radio');
    await pressControl('Add combinations');
    await pressControl('Double Jab', 'checkbox');
    await pressControl('The One-Two', 'checkbox');
    await pressControl('Add 2 combinations');
    await pressControl('Copy to all');

    const roundPlan = { combinationIds: [DOUBLE_JAB, ONE_TWO] };
    expect(await saveWorkout()).toMatchObject([
      {
        name: `100% "Ali's" 🥊 ムエタイ`,
        rounds: 2,
        workSec: 90,
        restSec: 45,
        tempo: 1.5,
        level: 'advanced',
        focus: 'footwork',
        pace: 'fast',
        roundPlans: [roundPlan, roundPlan],
      },
    ]);
  });

  it('returns to My Workouts, which shows the edit', async () => {
    const { saveWorkout } = await openEditor(TWO_ROUNDS);
    await enterText('Name', 'Renamed');

    expect(await saveWorkout()).toHaveLength(1);
    expect(screen.getByRole('heading', { name: 'My Workouts' })).toBeVisible();
    expect(screen.getByText('Renamed')).toBeVisible();
  });

  it('saves an edited structured workout as a copy', async () => {
    const structured: Workout = { ...TWO_ROUNDS, kind: 'structured' };
    const { database, saveWorkout } = await openEditor(structured);
    await enterText('Name', 'My version');

    expect(await saveWorkout()).toMatchObject([{ name: 'My version' }]);
    expect(await findWorkout(database, structured.id)).toEqual(structured);
  });

  it('creates one workout on a double tap', async () => {
    const { database } = await openEditor({ ...TWO_ROUNDS, kind: 'structured' });
    const saveButton = screen.getByRole('button', { name: 'Save workout' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();

    expect(await listWorkouts(database, 'saved')).toHaveLength(1);
  });

  it('keeps the draft when the write fails', async () => {
    const { database, saveWorkout } = await openEditor(TWO_ROUNDS);
    await enterText('Name', 'Renamed');
    jest.spyOn(database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await saveWorkout();

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('opens the Paywall for a guest and writes nothing', async () => {
    const { saveWorkout } = await openEditor(TWO_ROUNDS, { isPremium: false });
    await enterText('Name', 'Renamed');

    expect(await saveWorkout()).toEqual([TWO_ROUNDS]);
    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeVisible();
  });

  it('requests confirmation before leaving with unsaved changes', async () => {
    await openEditor(TWO_ROUNDS);
    await pressControl('Remove The One-Two');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  });
});

describe('validation', () => {
  it('blocks 0 rounds with an error on the field', async () => {
    await openEditor(TWO_ROUNDS);

    await submitTiming('Rounds', '0');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number of rounds from 1 to 15');
    expect(screen.getByLabelText('Rounds: 2')).toBeVisible();
  });

  it('blocks a name of 41 characters', async () => {
    const { saveWorkout } = await openEditor(TWO_ROUNDS);
    await enterText('Name', '🥊'.repeat(41));

    expect(await saveWorkout()).toEqual([TWO_ROUNDS]);
    expect(screen.getByRole('alert')).toHaveTextContent('A name needs 1–40 characters');
  });

  it('blocks an empty round and selects it', async () => {
    const { saveWorkout } = await openEditor(TWO_ROUNDS);
    await submitTiming('Rounds', '3');

    expect(await saveWorkout()).toEqual([TWO_ROUNDS]);
    expect(screen.getByRole('radio', { name: 'Round 3, empty' })).toBeChecked();
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Every round needs at least one combination',
    );
  });

  it('clears the error of an empty round once it is filled', async () => {
    const { saveWorkout } = await openEditor(buildWorkout([[ONE_TWO], []]));
    await saveWorkout();

    await pressControl('Add combinations');
    await pressControl('Double Jab', 'checkbox');
    await pressControl('Add 1 combination');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('names the limit instead of adding to a full round', async () => {
    await openEditor(buildWorkout([TWENTY_IDS]));

    expect(screen.getByText('A round holds up to 20 combinations.')).toBeVisible();
    expect(screen.queryByText('Add combinations')).toBeNull();
  });
});

describe('rounds', () => {
  it('updates the total with the timing', async () => {
    await openEditor(TWO_ROUNDS);

    await submitTiming('Work', '180');

    expect(screen.getByLabelText('Total: 6:40')).toBeVisible();
  });

  it('warns only while the work time is too short to call every combination', async () => {
    // At 12 s between callouts, 30 s has room for two.
    await openEditor(
      buildWorkout([TWENTY_IDS.slice(0, 5)], { workSec: 30, pace: 'slow', tempo: 0.5 }),
    );
    expect(screen.getByText('3 combinations won’t fit')).toBeVisible();

    await submitTiming('Work', '2:00');

    expect(screen.queryByText(/won’t fit/)).toBeNull();
  });

  it.each([
    ['The One-Two', 'moveDown', [DOUBLE_JAB, ONE_TWO]],
    ['Double Jab', 'moveUp', [DOUBLE_JAB, ONE_TWO]],
    ['The One-Two', 'moveUp', [ONE_TWO, DOUBLE_JAB]],
  ])('orders %s by the accessibility action %s', async (name, actionName, expectedIds) => {
    const { saveWorkout } = await openEditor(buildWorkout([[ONE_TWO, DOUBLE_JAB]]));

    fireEvent(screen.getByLabelText(`Reorder ${name}`), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
    await flushUpdates();

    const [savedWorkout] = await saveWorkout();
    expect(getCombinationIdsByRound(savedWorkout!)).toEqual([expectedIds]);
  });

  it('requests no confirmation before removing empty rounds', async () => {
    await openEditor();

    await submitTiming('Rounds', '1');

    expect(screen.getByLabelText('Rounds: 1')).toBeVisible();
  });
});

describe.each([
  ['lowering the round count', () => submitTiming('Rounds', '1'), 'Remove 1 round'],
  ['changing the discipline', () => pressControl('Karate', 'radio'), 'Switch and remove'],
  ['copying a round', () => pressControl('Copy to all'), 'Copy and replace'],
])('%s', (_description, requestEdit, confirmLabel) => {
  beforeEach(async () => {
    await openEditor(buildWorkout([[ONE_TWO], [ONE_TWO, DOUBLE_JAB]]));
    await requestEdit();
  });

  it('keeps the combinations when cancelled', async () => {
    await pressControl('Cancel');

    expect(screen.getByLabelText('Round 2, 2 combinations')).toBeVisible();
  });

  it('removes the combinations when confirmed', async () => {
    await pressControl(confirmLabel);

    expect(screen.queryByLabelText('Round 2, 2 combinations')).toBeNull();
  });
});

describe('a finish adaptation', () => {
  const adaptation = FINISH_ADAPTATIONS.find(({ discipline }) => discipline === 'boxing')!;
  const workout = buildWorkout([[adaptation.id], [ONE_TWO]]);

  it('links to its study without losing the draft', async () => {
    const { saveWorkout } = await openEditor(workout);
    await enterText('Name', 'Renamed');

    await pressControl('Open the finish study', 'link');
    expect(screen.getByRole('heading', { name: adaptation.name })).toBeVisible();
    await pressControl('Back');

    expect(await saveWorkout()).toMatchObject([
      { name: 'Renamed', roundPlans: workout.roundPlans },
    ]);
  });
});
