/** A relative location: the absolute path of an app's directories changes between updates. */
export interface FileLocation {
  directory: 'cache' | 'document';
  name: string;
}

interface FileWriter {
  append: (bytes: Uint8Array) => void;
  /** Closes the file and returns its URI. */
  close: () => string;
}

export interface DownloadOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface FileStore {
  readAsset: (assetModuleId: number) => Promise<Uint8Array>;
  readFile: (location: FileLocation) => Promise<Uint8Array>;
  /** Creates the file, replacing an existing one. */
  createFile: (location: FileLocation) => FileWriter;
  /** Replaces an existing file. Rejects on a non-2xx status, and can leave a partial file. */
  downloadFile: (url: string, location: FileLocation, options: DownloadOptions) => Promise<void>;
  /** Replaces an existing file at `destination`. */
  moveFile: (source: FileLocation, destination: FileLocation) => Promise<void>;
  /** Returns the MD5 digest in lowercase hexadecimal, or null if the file is unreadable. */
  getChecksum: (location: FileLocation) => Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile: (location: FileLocation) => void;
  getAvailableBytes: () => number;
}
