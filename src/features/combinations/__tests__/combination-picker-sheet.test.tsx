import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildCombination } from '@tests/factories';
import { enterText, flushUpdates, pressControl } from '@tests/render-app';
import times from 'lodash/times';
import type { ComponentProps } from 'react';

import { AppProviders } from '../../../startup/app-providers';
import { upsertCombinations } from '../combination-repository';
import { CombinationPickerSheet } from '../components/combination-picker-sheet';

async function renderPicker(props: Partial<ComponentProps<typeof CombinationPickerSheet>> = {}) {
  const services = await createTestServices();
  await upsertCombinations(services.database, [
    buildCombination({ id: 'alpha', name: 'Alpha', discipline: 'muay_thai' }),
    buildCombination({ id: 'bravo', name: 'Bravo', discipline: 'kickboxing' }),
    buildCombination({ id: 'charlie', name: 'Charlie', discipline: 'boxing' }),
  ]);
  const onAdd = jest.fn();
  render(
    <AppProviders services={services}>
      <CombinationPickerSheet
        isOpen
        title="Round 1"
        workoutDiscipline="muay_thai"
        addedIds={[]}
        onAdd={onAdd}
        onClose={jest.fn()}
        {...props}
      />
    </AppProviders>,
  );
  await flushUpdates();
  return onAdd;
}

it('lists only compatible combinations', async () => {
  await renderPicker();

  expect(screen.getAllByText(/^(Alpha|Bravo)$/)).toHaveLength(2);
  expect(screen.queryByText('Charlie')).not.toBeOnTheScreen();
});

it('adds combinations from several searches in the order of selection', async () => {
  const onAdd = await renderPicker();

  await pressControl(/Bravo/, 'checkbox');
  await enterText('Search combinations', 'alpha');
  await pressControl(/Alpha/, 'checkbox');
  await pressControl('Add 2 combinations');

  expect(onAdd).toHaveBeenCalledWith(['bravo', 'alpha']);
});

it('disables a combination that the round already holds', async () => {
  await renderPicker({ addedIds: ['alpha'] });

  expect(screen.getByRole('checkbox', { name: /Alpha/ })).toBeDisabled();
});

it('refuses a selection over the limit and names the limit', async () => {
  await renderPicker({ addedIds: times(19, (index) => `added-${index}`) });

  await pressControl(/Alpha/, 'checkbox');
  await pressControl(/Bravo/, 'checkbox');

  expect(screen.getByText('A round holds up to 20 combinations')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Bravo/ })).not.toBeChecked();
});
