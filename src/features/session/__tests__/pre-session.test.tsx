import { getSettings, saveSettings } from '@features/settings';
import { saveInstalledVoice } from '@features/voices/voice-pack-repository';
import { findWorkout } from '@features/workouts';
import { fireEvent, screen } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { fakeDevice, getFakePlayer } from '@tests/expo-audio-fake';
import { buildWorkout } from '@tests/factories';
import { advanceTime, pressControl, renderRoute } from '@tests/render-app';
import { completeSession, startSession } from '@tests/session-helpers';
import { submitTiming } from '@tests/workout-helpers';

import { listCheckpoints } from '../checkpoint-repository';
import { createSessionServices, JAB_CROSS } from './session-fixtures';

function openPreSession(services: TestServices, workoutId = 'test-workout') {
  return renderRoute(services, 'PreSession', { workoutId });
}

const getPaywall = () => screen.getByRole('heading', { name: 'Roundcall Premium' });
const getStartButton = () => screen.getByRole('button', { name: 'Start' });

describe('start conditions', () => {
  it('opens the Paywall when a guest starts the Starter Workout after completing it', async () => {
    const services = await createTestServices();
    await openPreSession(services, 'starter');
    await startSession();
    await completeSession();
    screen.unmount();
    await openPreSession(services, 'starter');

    await startSession();

    expect(getPaywall()).toBeOnTheScreen();
  });

  it('lets a subscriber repeat the Starter Workout', async () => {
    const services = await createTestServices({ isPremium: true });
    await saveSettings(services.database, { starterUsed: true });
    await openPreSession(services, 'starter');

    await startSession();

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
  });

  it('opens the Paywall and plays nothing when a guest starts a Premium workout', async () => {
    await openPreSession(await createTestServices(), 'camp-boxing-1');

    await startSession();

    expect(getPaywall()).toBeOnTheScreen();
    expect(fakeDevice.players).toEqual([]);
  });

  it('disables Start for a locked camp session', async () => {
    await openPreSession(await createTestServices({ isPremium: true }), 'camp-boxing-2');

    expect(screen.getByText('This session is locked')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('disables Start for a workout that needs edits', async () => {
    await openPreSession(await createSessionServices(buildWorkout([[JAB_CROSS.id], []])));

    expect(screen.getByText('Needs edits')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('offers to edit a generated workout that needs edits', async () => {
    await openPreSession(await createSessionServices(buildWorkout([[]], { kind: 'generated' })));

    await pressControl('Edit workout');

    expect(screen.getByText('Saves as your own copy')).toBeOnTheScreen();
  });

  it('shows the not-found state for a deleted workout', async () => {
    await openPreSession(await createTestServices(), 'deleted');

    expect(screen.getByRole('heading', { name: 'This workout is gone' })).toBeOnTheScreen();
  });

  it('starts one session on a double tap', async () => {
    const services = await createTestServices();
    await openPreSession(services, 'starter');
    const startButton = getStartButton();

    fireEvent.press(startButton);
    fireEvent.press(startButton);
    await advanceTime(500);

    expect(await listCheckpoints(services.database)).toHaveLength(1);
  });
});

describe('options', () => {
  it('adds the Get ready time to the total', async () => {
    await openPreSession(await createTestServices(), 'starter');

    await pressControl('60 s', 'radio');

    expect(screen.getByText('8:00')).toBeOnTheScreen();
  });

  it('saves the Get ready time as a setting', async () => {
    const services = await createTestServices();
    await openPreSession(services, 'starter');

    await pressControl('60 s', 'radio');

    expect((await getSettings(services.database)).getReadySec).toBe(60);
  });

  it('changes timing and encouragement for one run only', async () => {
    const services = await createSessionServices();
    await openPreSession(services);

    await submitTiming('Work', '90');
    await pressControl('Fast', 'radio');
    await pressControl(/^Encouragement/, 'switch');
    await startSession();

    expect(await listCheckpoints(services.database)).toMatchObject([
      { snapshot: { encouragement: false, workout: { workSec: 90, pace: 'fast' } } },
    ]);
    expect(await findWorkout(services.database, 'test-workout')).toMatchObject({ workSec: 60 });
    expect(await getSettings(services.database)).toMatchObject({ encouragement: true });
  });

  it.each(['starter', 'camp-boxing-1'])('fixes the timing of %s', async (workoutId) => {
    await openPreSession(await createTestServices({ isPremium: true }), workoutId);

    expect(screen.getByLabelText(/^Work:/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Work:/ })).toBeNull();
  });
});

describe('sound', () => {
  it('plays the volume check to its end and frees the player', async () => {
    await openPreSession(await createTestServices(), 'starter');

    await pressControl(/^Volume check/);
    expect(getFakePlayer().isAudible).toBe(true);
    await advanceTime(6000);

    expect(getFakePlayer().isReleased).toBe(true);
    expect(screen.getByText('A combination and the bell')).toBeOnTheScreen();
  });

  it('only ducks other audio, from the volume check through the session', async () => {
    await openPreSession(await createTestServices(), 'starter');

    await pressControl(/^Volume check/);
    await startSession();

    expect(fakeDevice.players.map((player) => player.isAudible)).toEqual([false, true]);
    expect(fakeDevice.audioModes).toMatchObject([{ interruptionMode: 'duckOthers' }]);
  });

  it.each([
    ['missing', 'other.zip'],
    ['corrupt', 'selected.zip'],
  ])(
    'starts in the default voice, with a notice, if the pack is %s',
    async (_description, fileName) => {
      const services = await createTestServices();
      const voice = { id: 'selected', name: 'Selected', description: '', version: 1, size: 0 };
      await saveInstalledVoice(services.database, { ...voice, localPath: 'selected.zip' });
      await saveSettings(services.database, { voiceId: voice.id });
      services.fileStore.createFile({ directory: 'document', name: fileName }).close();
      await openPreSession(services, 'starter');
      expect(screen.getByText('Using the default voice')).toBeOnTheScreen();

      await startSession();

      expect(getFakePlayer().isAudible).toBe(true);
    },
  );
});
