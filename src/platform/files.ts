export interface FolderItem {
  name: string;
  isFolder: boolean;
  /** Meaningless for a folder. */
  size: number;
  modifiedAt: number;
}

export interface ByteReader {
  /**
   * The next `length` bytes, or as many as are left. `spent` is an earlier
   * result that is no longer needed, and may be overwritten.
   */
  read(length: number, spent?: Uint8Array): Promise<Uint8Array>;
  close(): void;
}

/** Every path is plain and absolute, never a URI. */
export interface FileStore {
  readonly documentsFolder: string;
  /** The system may empty this folder at any time. */
  readonly cacheFolder: string;
  /** Asked only of files, never of folders. */
  exists(path: string): Promise<boolean>;
  size(path: string): Promise<number>;
  /** Makes the parents too, and accepts a folder that exists. */
  makeFolder(path: string): Promise<void>;
  /** One level. Rejects if the folder is missing. */
  list(folder: string): Promise<FolderItem[]>;
  /** The target's folder must exist, and the target must not. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file or a whole folder, and accepts a missing one. */
  remove(path: string): Promise<void>;
  open(path: string): Promise<ByteReader>;
  freeSpace(): Promise<number>;
  /** The address that an image view loads this file from. */
  uri(path: string): string;
}
