// What the data layer needs from a device. `lib/` supplies the phone's and the browser's.

export interface Storage {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}

export interface SecureStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface Cipher {
  /** Loads the key. Resolves false when there is none, and rejects when it cannot be told. */
  loadKey(): Promise<boolean>;
  makeKey(): Promise<void>;
  seal(plain: Uint8Array): Promise<Uint8Array>;
  open(sealed: Uint8Array): Promise<Uint8Array>;
}

/** Files that the system never purges and no other app sees. They are given sealed bytes. */
export interface PrivateFiles {
  names(): Promise<string[]>;
  read(name: string): Promise<Uint8Array | null>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

export interface Device {
  storage: Storage;
  secureStore: SecureStore;
  cipher: Cipher;
  privateFiles: PrivateFiles;
  newId(): string;
  now(): number;
}
