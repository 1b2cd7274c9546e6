import { listSessionRecords } from '@features/history/history-repository';
import { saveSettings } from '@features/settings';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { getFakePlayer } from '@tests/expo-audio-fake';
import { advanceTime, flushUpdates, pressControl, renderRoute } from '@tests/render-app';
import {
  abandonSession,
  completeSession,
  pressSessionControl,
  seekSession,
  startSession,
} from '@tests/session-helpers';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler } from 'react-native';

import { createSessionServices } from './session-fixtures';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

/** Starts three 60 s rounds: work at 10 s, 100 s and 190 s, and rest at 70 s and 160 s. */
async function openSession(services?: TestServices, workoutId = 'test-workout') {
  services ??= await createSessionServices();
  await renderRoute(services, 'PreSession', { workoutId });
  await startSession();
  return services;
}

const getCountdown = () => screen.getByRole('timer');
const listChipLabels = () =>
  screen.getAllByRole('listitem').map((chip) => chip.props['aria-label']);

describe('a round', () => {
  it('moves each chip from upcoming through active to done', async () => {
    await openSession();

    await seekSession(12.6);
    expect(listChipLabels()).toEqual(['Jab, active', 'Cross, upcoming']);
    await advanceTime(500);
    expect(listChipLabels()).toEqual(['Jab, done', 'Cross, active']);
  });

  it('shows numbers when the voice calls by number', async () => {
    const services = await createSessionServices();
    await saveSettings(services.database, { calloutStyle: 'numbers' });
    await openSession(services);

    await seekSession(11);

    expect(listChipLabels()).toEqual(['1, upcoming', '2, upcoming']);
    expect(screen.getByText('Next · 1, 2')).toBeOnTheScreen();
  });

  it('keeps the screen awake', async () => {
    jest.mocked(useKeepAwake).mockClear();

    await openSession();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('skips rest to the three-second countdown', async () => {
    await openSession();
    await seekSession(75);

    await pressControl('Skip rest');

    expect(getCountdown()).toHaveTextContent('0:03');
    expect(getFakePlayer().currentTime).toBeCloseTo(97, 1);
  });
});

describe('pausing', () => {
  it('continues from the same second after a 20 s pause', async () => {
    await openSession();
    await seekSession(35);

    await pressSessionControl('Pause');
    await advanceTime(20_000);
    await pressSessionControl('Resume');

    expect(getCountdown()).toHaveTextContent('0:35');
    await advanceTime(1000);
    expect(getCountdown()).toHaveTextContent('0:34');
  });

  it('pauses on a tap on the countdown', async () => {
    await openSession();

    fireEvent.press(getCountdown());

    expect(screen.getByText('You paused the clock')).toBeOnTheScreen();
  });

  it('stays paused after a double tap', async () => {
    await openSession();

    await pressControl('Pause');
    await pressControl('Resume');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  it('shows an interruption as the pause reason', async () => {
    await openSession();

    getFakePlayer().startCall();
    await flushUpdates();

    expect(screen.getByText('Another sound interrupted us')).toBeOnTheScreen();
  });

  it('runs the session without audio after a storage error', async () => {
    const services = await createSessionServices();
    services.fileStore.availableBytes = 0;
    await openSession(services);
    expect(screen.getByText('No room for the voice')).toBeOnTheScreen();

    await pressControl('Train without sound');
    await advanceTime(15_000);

    expect(screen.getByText('No sound')).toBeOnTheScreen();
    expect(getCountdown()).toHaveTextContent('0:55');
  });
});

describe('ending', () => {
  it('pauses for confirmation on Back instead of ending', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    const { database } = await openSession();
    await seekSession(35);

    act(() => void (addBackListener.mock.calls[0]![1] as () => boolean)());
    await advanceTime(5000);
    await pressControl('Not yet');

    expect(getCountdown()).toHaveTextContent('0:35');
    expect(await listSessionRecords(database)).toEqual([]);
  });

  it('shows 1/3, abandoned, in history after an end in round 2', async () => {
    await openSession();
    await seekSession(110);

    await abandonSession();
    expect(screen.getByRole('heading', { name: 'Session ended' })).toBeOnTheScreen();
    await pressControl('Done');

    expect(screen.getByText('1/3 rounds · 1:50')).toBeOnTheScreen();
    expect(screen.getByText('Abandoned')).toBeOnTheScreen();
  });

  it('says when a session ended before its first round', async () => {
    await openSession();

    await abandonSession();

    expect(screen.getByRole('heading', { name: 'Stopped before the bell' })).toBeOnTheScreen();
  });

  it('leaves only the tabs under History', async () => {
    await openSession();
    await completeSession();

    await pressControl('Done');
    await pressControl('Back');

    expect(screen.getByRole('heading', { name: 'Me' })).toBeOnTheScreen();
  });

  describe('a completed camp session', () => {
    let services: TestServices;

    beforeEach(async () => {
      services = await openSession(await createTestServices({ isPremium: true }), 'camp-boxing-1');
      await completeSession();
    });

    it('is named on the Summary', () => {
      expect(screen.getByText('Camp · Session 1')).toBeOnTheScreen();
    });

    it('shows the achievement that it unlocked', () => {
      expect(screen.getByText('Achievement unlocked')).toBeOnTheScreen();
    });

    it('is recorded with its camp session id', async () => {
      expect(await listSessionRecords(services.database)).toMatchObject([
        { campSessionId: 'camp-boxing-1' },
      ]);
    });
  });

  it('offers a retry when the record cannot be saved', async () => {
    const { database } = await openSession();
    await database.execAsync('PRAGMA query_only = ON');
    await completeSession();
    await database.execAsync('PRAGMA query_only = OFF');

    await pressControl('Try again');

    expect(screen.getByRole('heading', { name: 'Workout complete' })).toBeOnTheScreen();
  });
});
