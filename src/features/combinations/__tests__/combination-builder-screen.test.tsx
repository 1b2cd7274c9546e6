import { findWorkout, upsertWorkouts } from '@features/workouts/workout-repository';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { buildCombination, buildWorkout } from '@tests/factories';
import { enterText, flushUpdates, pressControl, renderRoute } from '@tests/render-app';

import { listCombinations, upsertCombinations } from '../combination-repository';
import type { Combination } from '../domain';

async function renderBuilder(original?: Combination, { isPremium = true } = {}) {
  const services = await createTestServices({ isPremium });
  if (original) await upsertCombinations(services.database, [original]);
  await renderRoute(services, 'CombinationBuilder', original && { combinationId: original.id });
  return services;
}

async function addStrike(label: string) {
  fireEvent.press(screen.getByLabelText(`Add ${label}`));
  await flushUpdates();
}

async function saveWithName(name: string) {
  await pressControl('Name and save');
  await enterText('Name', name);
  await pressControl('Save combination');
}

async function listUserCombinations({ database }: TestServices) {
  return (await listCombinations(database)).filter(({ source }) => source === 'user');
}

function getSequenceLabels() {
  return screen.getAllByLabelText(/^Strike \d: /).map((chip) => chip.props['aria-label']);
}

describe('sequence', () => {
  it('refuses one strike', async () => {
    await renderBuilder();

    await addStrike('Jab');
    await pressControl('Name and save');

    expect(screen.getByText('A combination needs 2–8 strikes')).toBeOnTheScreen();
    expect(screen.queryByText('Save combination')).not.toBeOnTheScreen();
  });

  it('refuses a ninth strike', async () => {
    await renderBuilder(buildCombination({ strikes: Array(8).fill('jab') }));

    await addStrike('Cross');

    expect(screen.getByText(/A combination needs 2–8 strikes/)).toBeOnTheScreen();
    expect(getSequenceLabels()).toHaveLength(8);
  });

  it('moves a strike without dragging', async () => {
    await renderBuilder(buildCombination());

    await pressControl('Move Cross earlier');

    expect(getSequenceLabels()).toEqual(['Strike 1: Cross', 'Strike 2: Jab']);
  });

  it('removes the strike that a screen reader selected', async () => {
    await renderBuilder(buildCombination({ strikes: ['jab', 'cross', 'jab'] }));

    fireEvent(screen.getByLabelText('Strike 1: Jab'), 'accessibilityAction');
    await pressControl('Remove Jab');

    expect(getSequenceLabels()).toEqual(['Strike 1: Cross', 'Strike 2: Jab']);
  });

  it('offers only the strikes of the chosen discipline', async () => {
    await renderBuilder();

    await pressControl('Karate', 'radio');

    expect(screen.getByLabelText('Add Reverse punch')).toHaveTextContent(/Gyaku-zuki/);
    expect(screen.queryByLabelText('Add Lead hook')).not.toBeOnTheScreen();
  });

  it('requests confirmation before a change of discipline removes strikes', async () => {
    await renderBuilder(buildCombination());

    await pressControl('Karate', 'radio');
    expect(screen.getByText(/will leave your sequence: Cross\./)).toBeOnTheScreen();
    await pressControl('Switch and remove');

    expect(getSequenceLabels()).toEqual(['Strike 1: Jab']);
  });
});

describe('leaving', () => {
  it('requests confirmation before discarding added strikes', async () => {
    await renderBuilder();
    await addStrike('Jab');

    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('requests confirmation before discarding a changed name', async () => {
    await renderBuilder(buildCombination());
    await pressControl('Name and save');
    await enterText('Name', 'Renamed');

    await pressControl('Back');
    await pressControl('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('requests no confirmation when nothing changed', async () => {
    await renderBuilder(buildCombination());

    await pressControl('Back');

    expect(screen.queryByText('Edit combination')).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores the strikes, name, level and focus tags, and opens the combination', async () => {
    const services = await renderBuilder();
    await addStrike('Slip');
    await addStrike('Cross');
    await pressControl('Name and save');

    await enterText('Name', '  Ali’s "100%" 連打 🥊 ');
    await pressControl('Advanced', 'radio');
    await pressControl('Power', 'checkbox');
    await pressControl('Save combination');

    const name = 'Ali’s "100%" 連打 🥊';
    expect(await listUserCombinations(services)).toMatchObject([
      {
        name,
        discipline: 'boxing',
        strikes: ['slip', 'cross'],
        level: 'advanced',
        focusTags: ['power'],
      },
    ]);
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it.each(['   ', 'x'.repeat(41)])('refuses the name %j', async (name) => {
    await renderBuilder(buildCombination());

    await saveWithName(name);

    expect(screen.getByText('A name needs 1–40 characters')).toBeOnTheScreen();
  });

  it('edits the athlete’s combination in place', async () => {
    const services = await renderBuilder(buildCombination());

    await saveWithName('Renamed');

    expect(await listUserCombinations(services)).toEqual([buildCombination({ name: 'Renamed' })]);
  });

  it('copies a bundled combination instead of changing it', async () => {
    const original = buildCombination({ source: 'bundled' });
    const services = await renderBuilder(original);

    await saveWithName('My Version');

    expect(await listCombinations(services.database)).toContainEqual(original);
    expect(await listUserCombinations(services)).toMatchObject([{ name: 'My Version' }]);
  });

  it('requests confirmation before a new discipline removes the combination from a workout', async () => {
    const original = buildCombination();
    const { database } = await renderBuilder(original);
    await upsertWorkouts(database, [buildWorkout([[original.id]])]);
    await pressControl('Kickboxing', 'radio');

    await saveWithName(original.name);
    expect(screen.getByText(/no longer fits 1 workout/)).toBeOnTheScreen();
    await pressControl('Save and remove');

    expect(await findWorkout(database, 'test-workout')).toMatchObject({
      roundPlans: [{ combinationIds: [] }],
    });
  });

  it('keeps the form after a failed write', async () => {
    const { database } = await renderBuilder(buildCombination());
    jest.spyOn(database, 'runTransaction').mockRejectedValue(new Error('SQLITE_FULL'));

    await saveWithName('Renamed');

    expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('opens the Paywall instead of saving for a guest', async () => {
    const services = await renderBuilder(buildCombination(), { isPremium: false });

    await saveWithName('Renamed');

    expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
    expect(await listUserCombinations(services)).toEqual([buildCombination()]);
  });
});
