export interface EntryRef {
  /** The entry's place in the archive, counting every entry. */
  index: number;
  /** Exactly as listed. */
  name: string;
}

export interface ArchiveEntry extends EntryRef {
  /** Unpacked, as the archive declares it. */
  size: number;
  isFolder: boolean;
  isEncrypted: boolean;
}

export interface ArchiveListing {
  /** In archive order. */
  entries: ArchiveEntry[];
  /** In a solid archive, a step back decodes again from the first entry. */
  isSolid: boolean;
}

/** A fault in the archive itself rejects with `UnreadableFile`. */
export interface ArchiveReader {
  list(archive: string): Promise<ArchiveListing>;
  /**
   * The target's folder must exist, and the target must not. A failure may
   * leave part of it behind.
   */
  extract(
    archive: string,
    entry: EntryRef,
    target: string,
    maxBytes: number,
  ): Promise<void>;
  /** Frees what is held for this archive. A later call opens it again. */
  close(archive: string): Promise<void>;
}
