import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { buildSessionRecord } from '@tests/factories';
import { flushUpdates, pressControl, renderRoute } from '@tests/render-app';
import range from 'lodash/range';

import type { SessionRecord } from '../domain';
import { HISTORY_PAGE_SIZE, insertSessionRecord } from '../history-repository';

async function renderHistory(records: Partial<SessionRecord>[]) {
  const services = await createTestServices();
  for (const record of records)
    await insertSessionRecord(services.database, buildSessionRecord(record));
  await renderRoute(services, 'History');
}

it('shows the empty state without sessions', async () => {
  await renderHistory([]);

  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
});

it('shows the rounds, duration and status of a session', async () => {
  await renderHistory([{ roundsFinished: 1, durationSec: 145, status: 'abandoned' }]);

  expect(screen.getByRole('button', { name: /Starter Workout/ })).toHaveTextContent(
    /1\/3 rounds · 2:25.*Abandoned/,
  );
});

it('loads the next page at the end of the list', async () => {
  await renderHistory(range(HISTORY_PAGE_SIZE + 1).map((startedAt) => ({ startedAt })));
  expect(screen.getByLabelText('Sessions').props.data).toHaveLength(HISTORY_PAGE_SIZE);

  fireEvent(screen.getByLabelText('Sessions'), 'endReached');
  await flushUpdates();

  expect(screen.getByLabelText('Sessions').props.data).toHaveLength(HISTORY_PAGE_SIZE + 1);
});

it('charts the work time of the current week last', async () => {
  await renderHistory([
    { id: 'first', workSecDone: 360 },
    { id: 'second', workSecDone: 240 },
  ]);

  expect(
    screen.getByRole('img', { name: /0 minutes\. Week of [^.]+: 10 minutes$/ }),
  ).toBeOnTheScreen();
});

it('opens the same workout from "Do it again"', async () => {
  await renderHistory([{ workoutId: 'starter', workoutName: 'Earlier Name' }]);

  await pressControl(/Earlier Name/);
  await pressControl('Do it again');

  expect(screen.getByRole('heading', { name: 'Starter Workout' })).toBeOnTheScreen();
});
