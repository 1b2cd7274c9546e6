import type { FileLocation, FileStore } from '@core/files';
import { Asset } from 'expo-asset';

import { createFakeFileStore, type FakeFileStore, getPath } from './file-store-fake';

function openCache(): Promise<Cache> {
  return caches.open('dev.files');
}

/** Files live in memory. A moved file, such as a voice pack, also survives a reload. */
export function createBrowserFileStore(): FakeFileStore {
  const objectUrlsByPath = new Map<string, string>();

  /** An object URL keeps its blob in memory, and a long track is hundreds of megabytes. */
  function revokeObjectUrl(path: string): void {
    const objectUrl = objectUrlsByPath.get(path);
    if (objectUrl) URL.revokeObjectURL(objectUrl);
    objectUrlsByPath.delete(path);
  }

  const fileStore = createFakeFileStore({
    async readAsset(assetModuleId) {
      const response = await fetch(Asset.fromModule(assetModuleId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    createUri(file, path) {
      revokeObjectUrl(path);
      const objectUrl = URL.createObjectURL(file);
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
  });
  const memoryStore = { ...fileStore };
  const getCacheKey = (location: FileLocation): string => `/${getPath(location)}`;

  return Object.assign(fileStore, {
    async readFile(location) {
      const response = await caches.match(getCacheKey(location));
      return response
        ? new Uint8Array(await response.arrayBuffer())
        : memoryStore.readFile(location);
    },
    async moveFile(source, destination) {
      await memoryStore.moveFile(source, destination);
      const cache = await openCache();
      await cache.put(
        getCacheKey(destination),
        new Response(fileStore.files.get(getPath(destination))),
      );
    },
    deleteFile(location) {
      memoryStore.deleteFile(location);
      revokeObjectUrl(getPath(location));
      void openCache().then((cache) => cache.delete(getCacheKey(location)));
    },
  } satisfies Partial<FileStore>);
}
