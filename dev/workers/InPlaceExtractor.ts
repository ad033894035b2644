import { Extractor } from 'node-unrar-js/esm/js/Extractor';

interface Engine {
  HEAPU8: Uint8Array;
  extractor: Extractor;
}

const INPUT = 1;
const OUTPUT = 2;

/** UnRAR's file calls over a stored file, so the archive is never in memory. */
export class InPlaceExtractor extends Extractor {
  append?: (bytes: Uint8Array) => void;
  protected _filePath = 'comic.rar';
  private readonly engine: Engine;
  private readonly input: FileSystemSyncAccessHandle;
  private position = 0;
  private hasEnded = false;

  constructor(engine: Engine, input: FileSystemSyncAccessHandle) {
    super(engine);
    this.engine = engine;
    this.input = input;
    engine.extractor = this;
  }

  skipToEnd() {
    this.hasEnded = true;
  }

  rewind() {
    this.hasEnded = false;
    this.position = 0;
  }

  protected open(name: string) {
    return name === this._filePath ? INPUT : 0;
  }

  protected create() {
    return OUTPUT;
  }

  protected read(_file: number, address: number, length: number) {
    const target = this.engine.HEAPU8.subarray(address, address + length);
    const count = this.hasEnded
      ? 0
      : this.input.read(target, { at: this.position });
    this.position += count;
    return count;
  }

  protected write(_file: number, address: number, length: number) {
    try {
      this.append?.(this.engine.HEAPU8.subarray(address, address + length));
      return true;
    } catch {
      return false;
    }
  }

  protected tell() {
    return this.position;
  }

  protected seek(file: number, offset: number, from: 'SET' | 'CUR' | 'END') {
    if (file === INPUT) {
      this.position =
        offset +
        { SET: 0, CUR: this.position, END: this.input.getSize() }[from];
    }
    return true;
  }

  protected closeFile() {}
}
