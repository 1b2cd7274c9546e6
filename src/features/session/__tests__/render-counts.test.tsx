import { act, render } from '@testing-library/react-native';
import { createTestServices } from '@tests/create-test-services';
import { advanceTime, flushUpdates } from '@tests/render-app';
import { seekSession } from '@tests/session-helpers';
import { Profiler, type ReactNode } from 'react';

import { AppProviders } from '../../../startup/app-providers';
import { Countdown } from '../components/live/countdown';
import { SessionBody } from '../components/live/session-body';
import type { LiveSession } from '../live-session-store';
import { createTestSession } from './session-fixtures';

/** `act` batches renders, so time advances in steps shorter than any strike. */
const STEP_MS = 50;

async function countRenders(
  Component: (props: { session: LiveSession }) => ReactNode,
  { startSec, durationMs }: { startSec: number; durationMs: number },
) {
  const services = await createTestServices();
  const session = createTestSession(services);
  const onRender = jest.fn();
  session.play();
  render(
    <AppProviders services={services}>
      <Profiler id={Component.name} onRender={onRender}>
        <Component session={session} />
      </Profiler>
    </AppProviders>,
  );
  await flushUpdates();
  await seekSession(startSec);
  onRender.mockClear();

  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) await advanceTime(STEP_MS);
  const renderCount = onRender.mock.calls.length;
  act(session.release);
  return renderCount;
}

it('renders the countdown once a second', async () => {
  expect(await countRenders(Countdown, { startSec: 11, durationMs: 10_000 })).toBe(10);
});

it('renders the chips once for each of two strikes, and once when the callout ends', async () => {
  expect(await countRenders(SessionBody, { startSec: 11, durationMs: 4000 })).toBe(3);
});
