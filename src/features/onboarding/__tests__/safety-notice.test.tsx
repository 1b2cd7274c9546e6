import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { pressControl, renderApp } from '@tests/render-app';

it('shows the safety notice instead of the tabs on first launch', async () => {
  await renderApp(await createTestServices());

  expect(screen.getByText('Not medical advice')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Train' })).not.toBeOnTheScreen();
});

it('opens Train directly after a restart once the notice is accepted', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await pressControl('I understand');

  screen.unmount();
  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Train' })).toBeOnTheScreen();
});
