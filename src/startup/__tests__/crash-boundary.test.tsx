import { render, screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { flushUpdates, pressControl } from '@tests/render-app';
import { Text } from 'react-native';

import { AppProviders } from '../app-providers';

const RENDER_ERROR = new Error('Render failed');
const TestScreen = jest.fn();

async function renderFailingScreen() {
  const services = await createTestServices();
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  TestScreen.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  render(
    <AppProviders services={services}>
      <TestScreen />
    </AppProviders>,
  );
  await flushUpdates();
  return services;
}

it('reports a render error and shows the recovery screen', async () => {
  const { crashReporter } = await renderFailingScreen();

  expect(crashReporter.recordError).toHaveBeenCalledWith('render', RENDER_ERROR);
  expect(screen.getByRole('heading', { name: 'Roundcall took a hit' })).toBeOnTheScreen();
});

it('mounts the app again from the recovery screen', async () => {
  await renderFailingScreen();
  TestScreen.mockReturnValue(<Text>Recovered</Text>);

  await pressControl('Back to training');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
