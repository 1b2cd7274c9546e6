/** A relative location: the absolute path of an app's directories changes between updates. */
export interface FileLocation {
  directory: 'cache' | 'document';
  name: string;
}

export interface FileWriter {
  append: (bytes: Uint8Array) => void;
  /** Closes the file and returns its URI. */
  close: () => string;
}

export interface FileStore {
  readAsset: (assetModuleId: number) => Promise<Uint8Array>;
  readFile: (location: FileLocation) => Promise<Uint8Array>;
  /** Creates the file, replacing an existing one. */
  createFile: (location: FileLocation) => FileWriter;
  /** Does nothing if the file does not exist. */
  deleteFile: (location: FileLocation) => void;
  getAvailableBytes: () => number;
}
