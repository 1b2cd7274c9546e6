import { createTestDatabase } from '@tests/create-test-database';
import { createTestFileStore } from '@tests/create-test-file-store';

import { installVoice, uninstallVoice } from '../install-voice';
import { loadInstalledPack } from '../load-voice-pack';
import { BUNDLED_PACK, createStalledResponse, createTestVoice } from './voice-fixtures';

const FIRST_VERSION = createTestVoice();
const SECOND_VERSION = createTestVoice({ version: 2 });
const INCOMPLETE_VERSION = createTestVoice({ version: 2, omittedEntry: 'strike_teep.wav' });
const fetchMock = jest.spyOn(globalThis, 'fetch');

async function createServices() {
  return {
    apiBaseUrl: 'http://localhost',
    crashReporter: { recordError: jest.fn() },
    database: await createTestDatabase(),
    fileStore: createTestFileStore(),
  };
}

let services: Awaited<ReturnType<typeof createServices>>;

function startInstall({ voice }: typeof FIRST_VERSION, signal = new AbortController().signal) {
  return installVoice(services, voice, BUNDLED_PACK, { signal, onProgress: jest.fn() });
}

function serveBytes(bytes: Uint8Array<ArrayBuffer>) {
  fetchMock.mockImplementation(() => Promise.resolve(new Response(bytes)));
}

function serveStalledDownload() {
  fetchMock.mockImplementation((_request, options) =>
    Promise.resolve(createStalledResponse(SECOND_VERSION.bytes.slice(0, 1000), options!.signal!)),
  );
}

async function getInstalledVersion() {
  return (await loadInstalledPack(services, 'nina', BUNDLED_PACK))?.version;
}

async function expectOnlyVersion(version: number) {
  expect(await getInstalledVersion()).toBe(version);
  expect(services.fileStore.files.size).toBe(1);
}

function replaceInstalledFile(bytes: Uint8Array<ArrayBuffer>) {
  const [path] = services.fileStore.files.keys();
  services.fileStore.files.set(path!, new Blob([bytes]));
}

beforeEach(async () => {
  jest.useRealTimers();
  services = await createServices();
  serveBytes(FIRST_VERSION.bytes);
  await startInstall(FIRST_VERSION);
  serveBytes(SECOND_VERSION.bytes);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

it('installs a voice as one file', async () => {
  await expectOnlyVersion(1);
});

it('deletes the previous version after an update', async () => {
  await startInstall(SECOND_VERSION);

  await expectOnlyVersion(2);
});

it('completes a download that takes longer than 8 s but keeps receiving data', async () => {
  const { bytes } = SECOND_VERSION;
  const body = new ReadableStream({
    start(controller) {
      setTimeout(() => controller.enqueue(bytes.slice(0, 1000)), 7000);
      setTimeout(() => controller.enqueue(bytes.slice(1000)), 14_000);
      setTimeout(() => controller.close(), 15_000);
    },
  });
  fetchMock.mockResolvedValue(new Response(body));

  await Promise.all([startInstall(SECOND_VERSION), jest.advanceTimersByTimeAsync(15_000)]);

  await expectOnlyVersion(2);
});

it('deletes the row and the file on removal', async () => {
  await uninstallVoice(services, 'nina');

  expect(await services.database.getAllAsync('SELECT id FROM voice_packs', [])).toEqual([]);
  expect(services.fileStore.files.size).toBe(0);
});

describe('an update keeps only the previous version', () => {
  async function expectFailure(installation: Promise<void>, failure: string) {
    await expect(installation).rejects.toMatchObject({ failure });
    await expectOnlyVersion(1);
  }

  it('when the download is truncated', async () => {
    serveBytes(SECOND_VERSION.bytes.slice(0, -1));

    await expectFailure(startInstall(SECOND_VERSION), 'corrupt');
  });

  it('when one byte is wrong', async () => {
    serveBytes(SECOND_VERSION.bytes.map((byte, index) => (index === 5000 ? byte ^ 1 : byte)));

    await expectFailure(startInstall(SECOND_VERSION), 'corrupt');
  });

  it('when the pack lacks a clip of the bundled pack', async () => {
    serveBytes(INCOMPLETE_VERSION.bytes);

    await expectFailure(startInstall(INCOMPLETE_VERSION), 'incompatible');
  });

  it('when the server refuses the request', async () => {
    fetchMock.mockResolvedValue(new Response('', { status: 404 }));

    await expectFailure(startInstall(SECOND_VERSION), 'network');
  });

  it('when the download receives nothing for 8 s', async () => {
    serveStalledDownload();

    await Promise.all([
      expectFailure(startInstall(SECOND_VERSION), 'network'),
      jest.advanceTimersByTimeAsync(8000),
    ]);
  });

  it('when the download is cancelled midway', async () => {
    serveStalledDownload();
    const controller = new AbortController();
    const installation = startInstall(SECOND_VERSION, controller.signal);
    await jest.advanceTimersByTimeAsync(100);
    expect(services.fileStore.files.size).toBe(2);

    controller.abort();

    await expectFailure(installation, 'network');
  });

  it('when the disk has too little space', async () => {
    services.fileStore.availableBytes = SECOND_VERSION.voice.size - 1;

    await expectFailure(startInstall(SECOND_VERSION), 'storage');
  });

  it('when the database write fails', async () => {
    await services.database.execAsync('PRAGMA query_only = ON');

    await expect(startInstall(SECOND_VERSION)).rejects.toThrow('readonly');
    await expectOnlyVersion(1);
  });
});

describe('an installed voice counts as not downloaded', () => {
  it('when its file is missing', async () => {
    services.fileStore.files.clear();

    expect(await getInstalledVersion()).toBeUndefined();
  });

  it('when its file lacks a clip of the bundled pack', async () => {
    replaceInstalledFile(INCOMPLETE_VERSION.bytes);

    expect(await getInstalledVersion()).toBeUndefined();
  });

  it('when its file is corrupt, until it is downloaded again', async () => {
    replaceInstalledFile(new Uint8Array(100));
    expect(await getInstalledVersion()).toBeUndefined();

    serveBytes(FIRST_VERSION.bytes);
    await startInstall(FIRST_VERSION);

    await expectOnlyVersion(1);
  });
});
