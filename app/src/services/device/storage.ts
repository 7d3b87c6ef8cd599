/** The parts of a device that hold data. They need no screen, so the sync code runs anywhere. */

/** The part of AsyncStorage that the app uses. `setMany` writes all of its entries or none. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

/** One string, kept as safely as the platform allows. */
export interface Secrets {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** A file from the camera or a picker. The system may purge it at any time. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
}

/** A file in one of the app's own folders. */
export interface KeptFile {
  key: string;
  name: string;
  mime: string;
}

/** A folder in the app's own storage. Keys are plain file names. */
export interface FileFolder {
  keep(key: string, file: PickedFile): Promise<void>;
  /** Keeps the whole file or nothing. */
  download(key: string, url: string): Promise<void>;
  /** An address that an `Image` can show, or null if the folder has no such file. */
  uriOf(key: string): Promise<string | null>;
  /** The file as if it had just been picked, or null if the folder doesn't have it. */
  open(file: KeptFile): Promise<PickedFile | null>;
  appendTo(form: FormData, field: string, file: KeptFile): Promise<void>;
  remove(key: string): Promise<void>;
  clear(): Promise<void>;
}

/** The running copies of the app that share this storage: a browser's tabs, or a phone's one. */
export interface Instances {
  /** Runs `work` while no other work of that name runs, in this copy or another. */
  exclusively<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Tells the other copies, not this one. */
  announce(topic: string): void;
  /** Returns a function that stops listening. */
  listen(topic: string, listener: () => void): () => void;
}

export interface DeviceStorage {
  secrets: Secrets;
  instances: Instances;
  openStore(name: string): KeyValueStore;
  openFolder(name: string): FileFolder;
}
