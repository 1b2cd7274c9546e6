import { resolveObjectURL } from 'node:buffer';

import { createBrowserFileStore } from '../browser-file-store';

jest.mock('expo-asset', () => ({}));

const TRACK_FILE = { directory: 'cache', name: 'track.wav' } as const;

beforeAll(() => {
  Object.assign(globalThis, { caches: { open: () => Promise.resolve({ delete: jest.fn() }) } });
});

it('revokes the object URL of a deleted file', () => {
  const fileStore = createBrowserFileStore();
  const objectUrl = fileStore.createFile(TRACK_FILE).close();

  fileStore.deleteFile(TRACK_FILE);

  expect(resolveObjectURL(objectUrl)).toBeUndefined();
});

it('revokes only the previous object URL of a replaced file', () => {
  const fileStore = createBrowserFileStore();
  const previousUrl = fileStore.createFile(TRACK_FILE).close();

  const currentUrl = fileStore.createFile(TRACK_FILE).close();

  expect(resolveObjectURL(previousUrl)).toBeUndefined();
  expect(resolveObjectURL(currentUrl)).toBeDefined();
});
