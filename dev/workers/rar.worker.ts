import { getUnrar } from 'node-unrar-js/esm/js/unrar.singleton';
import wasmAddress from 'node-unrar-js/esm/js/unrar.wasm?url';
import { UnreadableFile } from '../../src/rules/faults';
import { openForReading } from '../platform/opfs';
import { exposeArchives } from './archiveEngine';
import { startWalk, type Unrar, type Walk } from './rarWalk';

const engine: Promise<Unrar> = fetch(wasmAddress).then(async response =>
  getUnrar({ wasmBinary: await response.arrayBuffer() }),
);

exposeArchives(async path => {
  const unrar = await engine;
  const input = await openForReading(path);
  /** Kept between calls, so that reading on decodes a solid archive only once. */
  let walk: Walk | undefined;

  function endWalk() {
    walk?.end();
    walk = undefined;
  }

  return {
    list() {
      endWalk();
      const { step, isSolid, end } = startWalk(unrar, input, 'list');
      try {
        const entries = [];
        for (let entry = step(); entry; entry = step()) {
          entries.push(entry);
        }
        return { entries, isSolid };
      } finally {
        end();
      }
    },
    extract(index, append) {
      if (walk && walk.nextIndex() > index) {
        endWalk();
      }
      walk ??= startWalk(unrar, input, 'extract');
      try {
        for (let at = walk.nextIndex(); at <= index; at++) {
          if (!walk.step(at === index ? append : undefined)) {
            throw new UnreadableFile('damaged');
          }
        }
      } catch (error) {
        endWalk();
        throw error;
      }
    },
    close() {
      endWalk();
      input.close();
    },
  };
});
