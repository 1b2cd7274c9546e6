import type { DownloadOptions, FileLocation, FileStore } from '@core/files';
import SparkMD5 from 'spark-md5';

interface FakeFileStoreOptions {
  readAsset: FileStore['readAsset'];
  createUri: (file: Blob, path: string) => string;
}

export interface FakeFileStore extends FileStore {
  files: Map<string, Blob>;
  availableBytes: number;
}

export function getPath({ directory, name }: FileLocation): string {
  return `${directory}/${name}`;
}

export function createFakeFileStore({ readAsset, createUri }: FakeFileStoreOptions): FakeFileStore {
  const files = new Map<string, Blob>();

  function getFile(location: FileLocation): Promise<Blob> {
    const file = files.get(getPath(location));
    return file
      ? Promise.resolve(file)
      : Promise.reject(new Error(`File ${getPath(location)} does not exist`));
  }

  /** Leaves a partial file on failure, as Android does. */
  async function downloadFile(
    url: string,
    location: FileLocation,
    { signal, onProgress }: DownloadOptions,
  ): Promise<void> {
    const { ok, status, body } = await fetch(new Request(url), { signal });
    if (!ok || !body) throw new Error(`Download of ${url} failed with status ${status}`);
    const reader = body.getReader();
    let file = new Blob([]);
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      file = new Blob([file, chunk.value]);
      files.set(getPath(location), file);
      onProgress(file.size);
    }
  }

  const fileStore: FakeFileStore = {
    files,
    availableBytes: Number.MAX_SAFE_INTEGER,
    readAsset,
    async readFile(location) {
      const file = await getFile(location);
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
    downloadFile,
    async moveFile(source, destination) {
      files.set(getPath(destination), await getFile(source));
      files.delete(getPath(source));
    },
    async getChecksum(location) {
      const file = await getFile(location);
      return SparkMD5.ArrayBuffer.hash(await file.arrayBuffer());
    },
    deleteFile: (location) => files.delete(getPath(location)),
    getAvailableBytes: () => fileStore.availableBytes,
  };
  return fileStore;
}
