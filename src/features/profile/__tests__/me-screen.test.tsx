import { getSettings } from '@features/settings';
import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { pressControl, renderRoute } from '@tests/render-app';

async function renderMe() {
  const services = await createTestServices();
  await renderRoute(services, 'Tabs', { screen: 'Me' });
  return services;
}

it.each([
  ['Southpaw', 'radio', { stance: 'southpaw' }],
  ['Numbers', 'radio', { calloutStyle: 'numbers' }],
  ['Encouragement', 'switch', { encouragement: false }],
])('saves the %s setting', async (name, role, expected) => {
  const { database } = await renderMe();

  await pressControl(new RegExp(`^${name}`), role);

  expect(await getSettings(database)).toMatchObject(expected);
});

it('reverts a setting that cannot be saved, with an error toast', async () => {
  const { database } = await renderMe();
  await database.execAsync('PRAGMA query_only = ON');

  await pressControl('Southpaw', 'radio');

  expect(screen.getByText('That didn’t save')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Orthodox' })).toBeChecked();
});

it('shows the safety notice again', async () => {
  await renderMe();

  await pressControl(/^Safety notice/);

  expect(screen.getByText('Clear your space')).toBeOnTheScreen();
});
