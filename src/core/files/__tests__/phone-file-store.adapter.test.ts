import type { FileLocation } from '..';
import { phoneFileStore } from '../phone-file-store';

const CACHE_FILE: FileLocation = { directory: 'cache', name: 'pack.part' };
const DOCUMENT_FILE: FileLocation = { directory: 'document', name: 'pack.zip' };

function writeFile(location: FileLocation, bytes: number[]) {
  const writer = phoneFileStore.createFile(location);
  writer.append(Uint8Array.from(bytes));
  writer.close();
}

function downloadFile(signal: AbortSignal, onProgress = jest.fn()) {
  return phoneFileStore.downloadFile('http://localhost/pack', CACHE_FILE, { signal, onProgress });
}

beforeEach(() => [CACHE_FILE, DOCUMENT_FILE].forEach(phoneFileStore.deleteFile));

it('moves a file over an existing one', async () => {
  writeFile(CACHE_FILE, [1, 2]);
  writeFile(DOCUMENT_FILE, [9]);

  await phoneFileStore.moveFile(CACHE_FILE, DOCUMENT_FILE);

  expect([...(await phoneFileStore.readFile(DOCUMENT_FILE))]).toEqual([1, 2]);
  await expect(phoneFileStore.readFile(CACHE_FILE)).rejects.toThrow();
});

it('reports the received byte count of a download', async () => {
  const onProgress = jest.fn();

  await downloadFile(new AbortController().signal, onProgress);

  expect(onProgress).toHaveBeenLastCalledWith((await phoneFileStore.readFile(CACHE_FILE)).length);
});

it('rejects an aborted download', async () => {
  const controller = new AbortController();
  controller.abort();

  await expect(downloadFile(controller.signal)).rejects.toMatchObject({ name: 'AbortError' });
});
