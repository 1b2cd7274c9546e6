import { getSettings, saveSettings } from '@features/settings';
import { screen, waitFor } from '@testing-library/react-native';
import { createTestServices, type TestServices } from '@tests/create-test-services';
import { fakeDevice, getFakePlayer } from '@tests/expo-audio-fake';
import { advanceTime, flushUpdates, pressControl, renderRoute } from '@tests/render-app';

import { createSilentWav, createStalledResponse, createTestVoice } from './voice-fixtures';

const SAMPLE_DURATION_MS = 1000;
const NINA = createTestVoice();

let services: TestServices;
let handlersByPath: Record<string, (signal: AbortSignal) => Response | Promise<Response>>;

function publishVoice({ voice, bytes }: typeof NINA) {
  handlersByPath = {
    '/voices': () => new Response(JSON.stringify([voice])),
    '/voices/nina/pack': () => new Response(bytes),
    '/voices/nina/sample': () => new Response(createSilentWav(SAMPLE_DURATION_MS)),
  };
}

function delayPack(delayMs: number) {
  handlersByPath['/voices/nina/pack'] = () =>
    new Promise((resolve) => setTimeout(() => resolve(new Response(NINA.bytes)), delayMs));
}

function disconnectNetwork() {
  handlersByPath = {};
}

const renderPicker = () => renderRoute(services, 'VoicePicker');
const getVoiceOption = (name: string) =>
  screen.getByRole('radio', { name: new RegExp(`^${name}`) });

async function downloadNina() {
  await pressControl('Download Nina');
  await screen.findByText('On this phone');
  await flushUpdates();
}

beforeEach(async () => {
  services = await createTestServices();
  publishVoice(NINA);
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request, options) => {
    const handler = handlersByPath[new URL((request as Request).url).pathname];
    if (!handler) throw new TypeError('Network request failed');
    return handler(options!.signal!);
  });
});

it('selects a voice when its download ends', async () => {
  await renderPicker();

  await downloadNina();

  expect(getVoiceOption('Nina')).toBeChecked();
  expect(await getSettings(services.database)).toMatchObject({ voiceId: 'nina' });
});

it('finishes a download after the picker is closed', async () => {
  delayPack(5000);
  await renderPicker();
  await pressControl('Download Nina');
  await pressControl('Back');

  await advanceTime(5000);

  expect(await screen.findByText('Nina')).toBeVisible();
});

describe('a download that is half complete', () => {
  beforeEach(async () => {
    handlersByPath['/voices/nina/pack'] = (signal) =>
      createStalledResponse(NINA.bytes.slice(0, NINA.bytes.length / 2), signal);
    await renderPicker();
    await pressControl('Download Nina');
  });

  it('shows its progress', () => {
    expect(screen.getByLabelText('Downloading Nina')).toHaveAccessibilityValue({ now: 50 });
  });

  it('shows no error after a cancellation', async () => {
    await pressControl('Cancel downloading Nina');

    expect(screen.getByText('Not downloaded')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

it('does not select a voice whose download is cancelled during verification', async () => {
  jest
    .spyOn(services.fileStore, 'getChecksum')
    .mockImplementation(
      () => new Promise((resolve) => setTimeout(() => resolve(NINA.voice.checksum), 5000)),
    );
  await renderPicker();
  await pressControl('Download Nina');
  await waitFor(() => expect(services.fileStore.getChecksum).toHaveBeenCalled());

  await pressControl('Cancel downloading Nina');
  await advanceTime(5000);
  await screen.findByText('Not downloaded');

  expect(await getSettings(services.database)).toMatchObject({ voiceId: 'default' });
});

it('keeps the default voice, with an error message, when a download fails', async () => {
  await renderPicker();
  disconnectNetwork();

  await pressControl(/^Nina/, 'radio');

  expect(screen.getByText(/Until then, Marcus calls your rounds/)).toBeVisible();
  expect(getVoiceOption('Marcus')).toBeChecked();
});

it('updates a voice without selecting it', async () => {
  await renderPicker();
  await downloadNina();
  await pressControl(/^Marcus/, 'radio');
  screen.unmount();
  publishVoice(createTestVoice({ version: 2 }));
  await renderPicker();

  await pressControl('Update Nina');

  expect(await screen.findByText('On this phone')).toBeVisible();
  expect(getVoiceOption('Marcus')).toBeChecked();
});

it('selects the default voice when the selected one is removed', async () => {
  await renderPicker();
  await downloadNina();

  await pressControl('Remove Nina');
  await pressControl('Remove voice');

  expect(screen.getByText('Not downloaded')).toBeVisible();
  expect(await getSettings(services.database)).toMatchObject({ voiceId: 'default' });
});

it('falls back to the default voice with a notice when offline without the pack', async () => {
  await saveSettings(services.database, { voiceId: 'nina' });
  disconnectNetwork();

  await renderPicker();

  expect(screen.getByText('Using the default voice')).toBeVisible();
  expect(getVoiceOption('Marcus')).toBeChecked();
});

it('lists more voices on a retry after the server returns', async () => {
  disconnectNetwork();
  await renderPicker();
  publishVoice(NINA);

  await pressControl('Try again');

  expect(getVoiceOption('Nina')).toBeVisible();
});

describe('a sample', () => {
  beforeEach(renderPicker);

  it('plays offline for a voice on the phone', async () => {
    disconnectNetwork();

    await pressControl('Play sample of Marcus');

    expect(getFakePlayer().isAudible).toBe(true);
  });

  it('shows an error when it cannot be downloaded', async () => {
    disconnectNetwork();

    await pressControl('Play sample of Nina');

    expect(screen.getByText('Couldn’t play the sample')).toBeOnTheScreen();
  });

  it('reports a player error', async () => {
    await pressControl('Play sample of Marcus');

    getFakePlayer().emitStatus('Decoder failed');
    await flushUpdates();

    expect(services.crashReporter.recordError.mock.calls).toEqual([['audio', expect.any(Error)]]);
  });

  it('stops the previous sample', async () => {
    await pressControl('Play sample of Marcus');

    await pressControl('Play sample of Nina');

    expect(fakeDevice.players.map((player) => player.isAudible)).toEqual([false, true]);
  });

  it('releases its player when it ends', async () => {
    await pressControl('Play sample of Nina');

    await advanceTime(SAMPLE_DURATION_MS + 250);

    expect(getFakePlayer().isReleased).toBe(true);
  });

  it('stops when the picker is closed', async () => {
    await pressControl('Play sample of Marcus');

    await pressControl('Back');

    expect(getFakePlayer().isReleased).toBe(true);
  });
});
