export interface PickedFile {
  name: string | null;
  size: number | null;
  /** Space already taken by a copy that the system made while picking. */
  stagedBytes: number;
  /** Puts the app's own copy at `path`. The original is never touched. */
  copyTo(path: string, onProgress: (bytes: number) => void): Promise<void>;
  /** Drops whatever is still staged. Called once, after `copyTo` or instead. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Empty if the reader cancels. */
  pick(): Promise<PickedFile[]>;
  /** Removes the copies that an interrupted batch left staged. */
  sweep(): Promise<void>;
}
