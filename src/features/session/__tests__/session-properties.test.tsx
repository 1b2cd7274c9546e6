import { listSessionRecords } from '@features/history/history-repository';
import { QueryClient } from '@tanstack/react-query';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { fakeDevice } from '@tests/expo-audio-fake';
import { stallJs } from '@tests/stall-js';
import fc from 'fast-check';

import { listCheckpoints } from '../checkpoint-repository';
import type { LiveSession, LiveSessionState } from '../live-session-store';
import { recoverSession } from '../recover-session';
import { buildSnapshot, createTestSession } from './session-fixtures';

const ACTIONS = [
  'wait',
  'pause',
  'resume',
  'skipRest',
  'call',
  'missedCall',
  'stall',
  'kill',
] as const;
const RUN_OPTIONS = { seed: 20270109, numRuns: 40 };
const SESSION_DURATION_MS = 85_000;

const scenarioArbitrary = fc.record({
  steps: fc.array(
    fc.record({
      // Resume is weighted, so that most other actions meet a running session.
      action: fc.oneof(fc.constant('resume' as const), fc.constantFrom(...ACTIONS)),
      durationMs: fc.oneof(fc.nat(100), fc.nat(15_000)),
    }),
    { maxLength: 24, size: 'max' },
  ),
  shouldComplete: fc.boolean(),
});
type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];

const advanceTime = jest.advanceTimersByTimeAsync;
const queryClient = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
let services: TestServices;

beforeAll(async () => {
  services = await createTestServices();
});

async function killAndRecover(session: LiveSession) {
  const runAsync = jest.spyOn(services.database, 'runAsync').mockResolvedValue({ changes: 0 });
  session.release();
  runAsync.mockRestore();
  return recoverSession(services, queryClient);
}

async function applyStep(session: LiveSession, { action, durationMs }: Step) {
  const player = fakeDevice.players.find(({ isReleased }) => !isReleased);
  if (action === 'pause') session.pause();
  if (action === 'resume') session.play();
  if (action === 'skipRest') session.skipRest();
  if (action === 'call') player?.startCall();
  if (action === 'missedCall') player?.startCall({ shouldEmit: false });

  if (action === 'stall' || action === 'missedCall') stallJs(durationMs);
  else await advanceTime(durationMs);
  if (fakeDevice.isInCall) player?.endCall();
}

/** Runs the steps, then ends the session. Returns every state change and each kill's lost time. */
async function runScenario({ steps, shouldComplete }: Scenario) {
  await services.database.execAsync('DELETE FROM unlocked_achievements; DELETE FROM sessions');
  const changes: Record<'previous' | 'next', LiveSessionState['playback']>[] = [];
  const killLossesMs: number[] = [];
  const getElapsedMs = ({ store }: LiveSession) => store.getState().playback.elapsedMs;
  const observeSession = ({ store }: LiveSession) =>
    store.subscribe((next, previous) =>
      changes.push({ previous: previous.playback, next: next.playback }),
    );

  let session = createTestSession(services, buildSnapshot({ rounds: 2, workSec: 30, restSec: 15 }));
  observeSession(session);
  session.play();
  for (const step of steps) {
    await applyStep(session, step);
    const displayedMs = getElapsedMs(session);
    const recoveredSession = step.action === 'kill' && (await killAndRecover(session));
    if (!recoveredSession) continue;
    killLossesMs.push(displayedMs - getElapsedMs(recoveredSession));
    session = recoveredSession;
    observeSession(session);
  }

  // Lets a missed call be detected, which would otherwise pause the last resume.
  await advanceTime(1000);
  if (shouldComplete) session.play();
  else session.end();
  await advanceTime(1000);
  stallJs(SESSION_DURATION_MS + 5000);
  await advanceTime(1000);
  session.end();
  await killAndRecover(session);
  return { changes, killLossesMs };
}

function checkEveryScenario(
  assertResult: (result: Awaited<ReturnType<typeof runScenario>>) => void | Promise<void>,
) {
  return fc.assert(
    fc.asyncProperty(scenarioArbitrary, async (scenario) =>
      assertResult(await runScenario(scenario)),
    ),
    RUN_OPTIONS,
  );
}

describe('over any sequence of pauses, interruptions, stalls and kills', () => {
  it('never runs time backwards', () =>
    checkEveryScenario(({ changes }) => {
      expect(changes.filter(({ previous, next }) => next.elapsedMs < previous.elapsedMs)).toEqual(
        [],
      );
    }));

  it('never advances time while paused', () =>
    checkEveryScenario(({ changes }) => {
      const pausedAdvances = changes.filter(
        ({ previous, next }) =>
          previous.status === 'paused' &&
          next.status === 'paused' &&
          next.elapsedMs !== previous.elapsedMs,
      );

      expect(pausedAdvances).toEqual([]);
    }));

  it('loses at most 5 s of displayed time to a kill, and gains nothing', () =>
    checkEveryScenario(({ killLossesMs }) => {
      expect(killLossesMs.filter((lossMs) => lossMs < 0 || lossMs > 5000)).toEqual([]);
    }));

  it('records the session exactly once', () =>
    checkEveryScenario(async () => {
      expect(await listSessionRecords(services.database)).toHaveLength(1);
      expect(await listCheckpoints(services.database)).toEqual([]);
    }));
});
