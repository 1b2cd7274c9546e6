import { screen, within } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildCombination } from '@tests/factories';
import { enterText, pressControl, renderRoute } from '@tests/render-app';

import { upsertCombinations } from '../combination-repository';
import type { Combination } from '../domain';

async function renderLibrary(combinations: Combination[] = []) {
  const services = await createTestServices();
  await upsertCombinations(services.database, combinations);
  await renderRoute(services, 'Tabs', { screen: 'Library' });
}

function getRows() {
  return screen.getAllByRole('button', { name: /· (Beginner|Intermediate|Advanced)/ });
}

it('lists only Muay Thai combinations with a teep for "teep" and the Muay Thai filter', async () => {
  await renderLibrary([buildCombination({ name: 'Teep Killer', discipline: 'muay_thai' })]);

  await enterText('Search combinations', 'teep');
  await pressControl('Muay Thai', 'radio');

  for (const row of getRows()) {
    expect(within(row).getByText(/^Muay Thai ·/)).toBeOnTheScreen();
    expect(within(row).queryAllByText(/^(Teep|Rear teep)$/)).not.toHaveLength(0);
  }
});

it('combines the Mine and movement filters', async () => {
  await renderLibrary([
    buildCombination({ id: 'punches', name: 'Hands Only' }),
    buildCombination({ id: 'defense', name: 'Slip First', strikes: ['slip', 'cross'] }),
  ]);

  await pressControl('Mine', 'checkbox');
  await pressControl('Defense', 'checkbox');

  expect(getRows()).toHaveLength(1);
  expect(screen.getByText('Slip First')).toBeOnTheScreen();
});

it('offers to show everything when nothing matches', async () => {
  await renderLibrary([buildCombination()]);
  await enterText('Search combinations', 'zzz');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await pressControl('Show all');

  expect(screen.getByText('Test Combination')).toBeOnTheScreen();
});

it('offers to create a combination when the Mine filter has no results', async () => {
  await renderLibrary();

  await pressControl('Mine', 'checkbox');

  expect(screen.getByRole('button', { name: 'Create a combination' })).toBeOnTheScreen();
});

it('opens a combination for a guest', async () => {
  await renderLibrary([buildCombination()]);

  await pressControl(/Test Combination/);

  expect(screen.getByRole('heading', { name: 'Test Combination' })).toBeOnTheScreen();
});

it('opens the Paywall when a guest presses Create', async () => {
  await renderLibrary();

  await pressControl('Create');

  expect(screen.getByRole('heading', { name: 'Roundcall Premium' })).toBeOnTheScreen();
});
