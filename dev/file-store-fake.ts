import type { FileLocation, FileStore } from '@core/files';

interface FakeFileStoreOptions {
  readAsset: FileStore['readAsset'];
  createUri: (file: Blob, path: string) => string;
}

export interface FakeFileStore extends FileStore {
  files: Map<string, Blob>;
  availableBytes: number;
}

function getPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

export function createFakeFileStore({ readAsset, createUri }: FakeFileStoreOptions): FakeFileStore {
  const files = new Map<string, Blob>();
  const fileStore: FakeFileStore = {
    files,
    availableBytes: Number.MAX_SAFE_INTEGER,
    readAsset,
    async readFile(location) {
      const file = files.get(getPath(location));
      if (!file) throw new Error(`File ${getPath(location)} does not exist`);
      return new Uint8Array(await file.arrayBuffer());
    },
    createFile(location) {
      const chunks: Uint8Array[] = [];
      return {
        append: (bytes) => chunks.push(bytes),
        close: () => {
          const file = new Blob(chunks as BlobPart[]);
          files.set(getPath(location), file);
          return createUri(file, getPath(location));
        },
      };
    },
    deleteFile: (location) => files.delete(getPath(location)),
    getAvailableBytes: () => fileStore.availableBytes,
  };
  return fileStore;
}
