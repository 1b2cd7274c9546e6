import { readFileSync } from 'node:fs';

import { createFakeFileStore } from '@dev/file-store-fake';

export function createTestFileStore() {
  return createFakeFileStore({
    // In Jest an asset's module id is its path.
    readAsset: (assetModuleId) =>
      Promise.resolve(new Uint8Array(readFileSync(String(assetModuleId)))),
    // The fake audio player derives the track duration from `size`.
    createUri: (file, path) => `file:///${path}?size=${file.size}`,
  });
}
