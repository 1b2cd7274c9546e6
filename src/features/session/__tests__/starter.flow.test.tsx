import { screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { advanceTime, pressControl, renderApp, renderRoute } from '@tests/render-app';
import { completeSession, killApp, seekSession, startSession } from '@tests/session-helpers';

it('takes a new athlete from the safety notice to a record that survives a restart', async () => {
  const services = await createTestServices();
  await renderApp(services);
  await pressControl('I understand');
  await pressControl('Start Starter Workout');
  await startSession();
  expect(screen.getByText('Get ready')).toBeOnTheScreen();

  await seekSession(12);
  await advanceTime(600);
  expect(screen.getByLabelText('Jab, active')).toBeOnTheScreen();

  await completeSession();
  expect(screen.getByRole('heading', { name: 'Workout complete' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Work time: 6:00')).toBeOnTheScreen();

  killApp(services);
  await renderRoute(services, 'History');
  expect(screen.getByText('3/3 rounds · 7:10')).toBeOnTheScreen();
});
