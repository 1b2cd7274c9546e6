import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import type { FileLocation, FileStore } from '.';

function getFile({ directory, name }: FileLocation): File {
  return new File(Paths[directory], name);
}

export const phoneFileStore: FileStore = {
  async readAsset(assetModuleId) {
    const asset = await Asset.fromModule(assetModuleId).downloadAsync();
    return new File(asset.localUri ?? asset.uri).bytes();
  },
  readFile: (location) => getFile(location).bytes(),
  createFile(location) {
    const file = getFile(location);
    file.create({ overwrite: true });
    const handle = file.open();
    return {
      append: (bytes) => handle.writeBytes(bytes),
      close: () => {
        handle.close();
        return file.uri;
      },
    };
  },
  async downloadFile(url, location, { signal, onProgress }) {
    await File.downloadFileAsync(url, getFile(location), {
      idempotent: true,
      signal,
      onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
    });
  },
  moveFile: (source, destination) =>
    getFile(source).move(getFile(destination), { overwrite: true }),
  getChecksum: (location) => Promise.resolve(getFile(location).md5),
  deleteFile(location) {
    const file = getFile(location);
    if (file.exists) file.delete();
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
};
