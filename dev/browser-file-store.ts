import { Asset } from 'expo-asset';

import { createFakeFileStore, type FakeFileStore } from './file-store-fake';

export function createBrowserFileStore(): FakeFileStore {
  return createFakeFileStore({
    async readAsset(assetModuleId) {
      const response = await fetch(Asset.fromModule(assetModuleId).uri);
      return new Uint8Array(await response.arrayBuffer());
    },
    createUri: (file) => URL.createObjectURL(file),
  });
}
