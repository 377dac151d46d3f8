export type SqlValue = string | number | Uint8Array | null;

/** A bare connection: unkeyed, foreign keys off. Errors carry SQLite's own text. */
export interface SqlConnection {
  /** Runs one or more statements without parameters. */
  exec(sql: string): Promise<void>;
  /** Runs one statement and gives its rows, if any, as arrays in column order. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface SqlDriver {
  /** Opens a connection of its own, creating the file if the folder lacks it. */
  open(folderUri: string, fileName: string): Promise<SqlConnection>;
}

export interface FolderEntry {
  name: string;
  isFolder: boolean;
}

export interface FileInfo {
  size: number;
  /** Milliseconds since the epoch. */
  modifiedAt: number;
}

/** Works on `file://` URIs. Folder URIs have no trailing slash. */
export interface FileStore {
  /** The folder that system backups leave out. It may not exist yet. */
  privateRoot: string;
  cacheRoot: string;
  read(uri: string): Promise<Uint8Array>;
  /** Creates or replaces a file. Not atomic, and a filling disk can cut it short without an error. */
  write(uri: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  info(uri: string): Promise<FileInfo | null>;
  /** Empty when there is no such folder. */
  list(folderUri: string): Promise<FolderEntry[]>;
  /** Creates missing parents too; an existing folder is fine. */
  makeFolder(uri: string): Promise<void>;
  /** Removes a file, or a folder with all it holds; a missing one is fine. */
  remove(uri: string): Promise<void>;
  /** Renames a file. The target must not exist. */
  move(fromUri: string, toUri: string): Promise<void>;
  /** Copies a file without reading it into memory. The source may lie in a picked folder; the target must not exist. */
  copy(fromUri: string, toUri: string): Promise<void>;
}

export interface Keystore {
  /** Null when the entry is absent. A rejection means "try again", not "absent". */
  get(alias: string): Promise<string | null>;
  /** Can fail silently: read the value back. */
  set(alias: string, value: string): Promise<void>;
  remove(alias: string): Promise<void>;
}

/** AES-256-GCM. Sealed bytes are a 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface CipherKey {
  seal(plain: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  open(sealed: Uint8Array, associatedData: Uint8Array): Promise<Uint8Array>;
  openAsBase64(sealed: Uint8Array, associatedData: Uint8Array): Promise<string>;
}

export interface Cipher {
  /** 64 hex digits. */
  generateKey(): Promise<string>;
  importKey(hex: string): Promise<CipherKey>;
  randomBytes(count: number): Promise<Uint8Array>;
  /** A lower-case UUID. */
  randomId(): string;
}
