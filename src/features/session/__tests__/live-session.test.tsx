import { listSessionRecords } from '@features/history/history-repository';
import { getSettings } from '@features/settings';
import { QueryClient } from '@tanstack/react-query';
import { createTestServices } from '@tests/create-test-services';
import { getFakePlayer } from '@tests/expo-audio-fake';
import { stallJs } from '@tests/stall-js';
import { impactAsync, notificationAsync } from 'expo-haptics';

import { listCheckpoints } from '../checkpoint-repository';
import { INITIAL_PROGRESS } from '../domain/session-progress';
import { recordSession } from '../record-session';
import { buildSnapshot, createTestSession } from './session-fixtures';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

const advanceTime = jest.advanceTimersByTimeAsync;

async function startSession(snapshot = buildSnapshot()) {
  const services = await createTestServices();
  const session = createTestSession(services, snapshot);
  session.play();
  await advanceTime(1000);
  jest.clearAllMocks();
  return { ...services, session, player: getFakePlayer() };
}

describe('without JS timers', () => {
  it('records a 5 × 3:00 session as completed, once, from status events alone', async () => {
    const { database, player } = await startSession(buildSnapshot({ rounds: 5, workSec: 180 }));

    while (!player.isReleased) {
      stallJs(player.updateIntervalMs);
      player.emitStatus();
      await Promise.resolve();
    }

    expect(await listSessionRecords(database)).toMatchObject([
      { status: 'completed', roundsFinished: 5, workSecDone: 900 },
    ]);
  });

  it('shows the right round, phase and time at once after two missed phase changes', async () => {
    const { session, player } = await startSession();
    await advanceTime(59_000);

    stallJs(50_500);
    player.emitStatus();
    await Promise.resolve();

    expect(session.store.getState().display).toMatchObject({
      phase: { kind: 'work', roundIndex: 1 },
      phaseRemainingSec: 50,
    });
  });

  it('ends 15 × 300 s within 50 ms of the formula despite late and missing ticks', async () => {
    const { session, player, database } = await startSession(
      buildSnapshot({ rounds: 15, workSec: 300 }),
    );
    const formulaMs = (10 + 15 * 300 + 14 * 30) * 1000;
    const expectedEndedAt = Date.now() - player.currentTime * 1000 + formulaMs;

    while (session.store.getState().display.totalRemainingSec > 30) {
      stallJs(17_345);
      await advanceTime(300);
    }
    await advanceTime(31_000);

    const [record] = await listSessionRecords(database);
    expect(Math.abs(record!.endedAt - expectedEndedAt)).toBeLessThanOrEqual(50);
  });
});

describe('haptics', () => {
  it('marks the start and the end of each round', async () => {
    await startSession(buildSnapshot({ rounds: 2 }));

    await advanceTime(170_000);

    expect(impactAsync).toHaveBeenCalledTimes(2);
    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  it('drops the haptics that fell due while JS was suspended', async () => {
    await startSession();

    stallJs(110_000);
    await advanceTime(1000);

    expect(impactAsync).not.toHaveBeenCalled();
    expect(notificationAsync).not.toHaveBeenCalled();
  });

  it('marks each strike when there is no audio', async () => {
    const { session } = await startSession();

    session.playWithoutAudio();
    await advanceTime(14_000);

    expect(jest.mocked(impactAsync).mock.calls).toEqual([['heavy'], ['medium'], ['medium']]);
  });
});

describe('records', () => {
  it('keeps the checkpoint at most 5 s old', async () => {
    const { database, player } = await startSession();

    for (let stepIndex = 0; stepIndex < 40; stepIndex++) {
      await advanceTime(700);
      const [checkpoint] = await listCheckpoints(database);
      expect(player.currentTime * 1000 - checkpoint!.progress.elapsedMs).toBeLessThanOrEqual(5000);
    }
  });

  it('excludes skipped rest from the duration', async () => {
    const { database, session } = await startSession(buildSnapshot({ rounds: 2 }));
    await advanceTime(76_500);

    session.skipRest();
    await advanceTime(70_000);

    expect(await listSessionRecords(database)).toMatchObject([{ durationSec: 140 }]);
  });

  it.each([
    ['sets', 3, true],
    ['does not set', 2, false],
  ])('%s starterUsed after %d of 3 rounds', async (_description, roundsFinished, expected) => {
    const { database } = await createTestServices();

    await recordSession(database, new QueryClient(), {
      snapshot: buildSnapshot({ kind: 'starter' }),
      progress: { ...INITIAL_PROGRESS, roundsFinished },
      savedAt: Date.now(),
    });

    expect((await getSettings(database)).starterUsed).toBe(expected);
  });

  it('saves nothing and keeps the checkpoint if any part of ending fails', async () => {
    const { database } = await startSession(buildSnapshot({ rounds: 1, kind: 'starter' }));
    await database.execAsync('DROP TABLE settings');

    await advanceTime(80_000);

    expect(await listSessionRecords(database)).toEqual([]);
    expect(await listCheckpoints(database)).toMatchObject([{ progress: { roundsFinished: 1 } }]);
  });
});
