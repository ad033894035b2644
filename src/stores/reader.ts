import { createStore } from 'zustand';
import type { Progress } from '../rules/comic';
import type { Size } from '../rules/geometry';
import type { Mode } from '../rules/pageLayout';
import {
  type Arrival,
  openingProgress,
  progressAfter,
  UNREAD,
} from '../rules/progress';
import {
  lastOf,
  type Pairing,
  type Spread,
  spreadAt,
  spreadBeside,
  standsAlone,
  type Step,
} from '../rules/spreads';
import { layOutStrip } from '../rules/strip';
import type { Services } from '../services';
import type { ReadyComic } from '../services/reading/standby';
import { createPagesStore } from './pages';

/** A spread and its place on the pager's track. Each turn moves one slot. */
export interface Slotted {
  slot: number;
  spread: Spread;
}

export interface ReaderState extends Slotted {
  mode: Mode;
  progress: Progress;
  /** The spread on screen, then those kept ready around it. */
  mounted: Slotted[];
  /** The place that "Back to page X" restores. */
  beforeJump: Progress | null;
  isPastEnd: boolean;
}

/** The reader's place in one open comic. */
export function createReaderStore(
  services: Services,
  opened: ReadyComic,
  startMode: Mode,
) {
  const { comic } = opened;
  const lastPage = comic.pageCount - 1;
  const pages = createPagesStore(services, opened);
  const opening = openingProgress(comic);
  const store = createStore<ReaderState>(() => ({
    mode: startMode,
    progress: opening,
    slot: 0,
    spread: [opening.currentPage],
    mounted: [],
    beforeJump: null,
    isPastEnd: false,
  }));
  const { getState: get, setState: set } = store;
  /** If the spread on screen proves to hold a wide page, this one stays. */
  let entered = { page: opening.currentPage, from: opening };

  const pairing = (mode = get().mode): Pairing => ({
    pageCount: comic.pageCount,
    isDouble: mode === 'double',
    sizes: pages.getState().sizes,
  });

  const after = (from: Progress, arrival: Arrival) =>
    progressAfter(from, arrival, services.platform.now());

  function show(changes: Partial<ReaderState>) {
    const { slot, spread, mode, progress } = { ...get(), ...changes };
    const beside = (from: Slotted | null, step: Step): Slotted | null => {
      const found = from && spreadBeside(from.spread, step, pairing(mode));
      return from && found && { slot: from.slot + step, spread: found };
    };
    const shown = { slot, spread };
    const next = beside(shown, 1);
    const mounted = [shown, next, beside(shown, -1), beside(next, 1)].filter(
      each => each !== null,
    );
    if (progress !== get().progress) {
      services.progress.save(comic.id, progress);
    }
    set({ ...changes, mounted });
    if (mode !== 'vertical') {
      pages.want(mounted.flatMap(each => each.spread));
    }
  }

  /** `page` is stored, unless the spread holds the last page. */
  function progressAt(spread: Spread, page: number, from = get().progress) {
    const atEnd = get().mode !== 'vertical' && lastOf(spread) === lastPage;
    return after(from, { page: atEnd ? lastPage : page, offset: 0, atEnd });
  }

  /** Shows a place exactly as it is, without reading on from it. */
  function restore(progress: Progress, changes: Partial<ReaderState> = {}) {
    entered = { page: progress.currentPage, from: progress };
    show({
      ...changes,
      progress,
      spread: spreadAt(progress.currentPage, pairing(changes.mode)),
    });
  }

  const leap = () => ({
    slot: get().slot + 1,
    beforeJump: null,
    isPastEnd: false,
  });

  pages.subscribe(({ sizes }, before) => {
    if (sizes === before.sizes) {
      return;
    }
    const { spread } = get();
    if (
      spread.length === 1 ||
      !spread.some(page => standsAlone(page, pairing()))
    ) {
      show({});
    } else if (entered.page === entered.from.currentPage) {
      restore(entered.from);
    } else {
      show({
        spread: [entered.page],
        progress: progressAt([entered.page], entered.page, entered.from),
      });
    }
  });
  restore(opening);

  function finish() {
    const { progress } = get();
    const offset = progress.currentPage === lastPage ? progress.pageOffset : 0;
    show({
      progress: after(progress, { page: lastPage, offset, atEnd: true }),
      isPastEnd: true,
    });
  }

  return {
    ...store,
    comic,
    pages,
    /** Turning forward from the end finishes, and shows the end card. */
    finish,
    leaveEnd: () => set({ isPastEnd: false }),
    turn(step: Step) {
      const { slot, spread: shown, progress } = get();
      const spread = spreadBeside(shown, step, pairing());
      if (spread) {
        entered = {
          page: step > 0 ? spread[0] : lastOf(spread),
          from: progress,
        };
        show({
          slot: slot + step,
          spread,
          progress: progressAt(spread, spread[0]),
          beforeJump: null,
          isPastEnd: false,
        });
      } else if (step > 0) {
        finish();
      }
    },
    jump(page: number) {
      const { progress, beforeJump } = get();
      if (page !== progress.currentPage || progress.pageOffset > 0) {
        const spread = spreadAt(page, pairing());
        entered = { page, from: progress };
        show({
          ...leap(),
          spread,
          progress: progressAt(spread, page),
          beforeJump: beforeJump ?? progress,
        });
      }
    },
    undoJump: () => restore(get().beforeJump ?? get().progress, leap()),
    readAgain: () => restore(UNREAD, leap()),
    /** Scrolling on to another page is a turn, unless it only `endsJump`. */
    scrolledTo(arrival: Arrival, endsJump = false) {
      const { progress: before, beforeJump } = get();
      const progress = after(before, arrival);
      if (progress !== before) {
        services.progress.saveSoon(comic.id, progress);
        set({ progress });
      }
      if (arrival.page !== before.currentPage) {
        set({
          spread: [arrival.page],
          beforeJump: endsJump ? beforeJump : null,
        });
      }
    },
    setMode(mode: Mode) {
      if (mode !== get().mode) {
        restore(get().progress, { mode });
      }
    },
    /** A one-page comic finishes here, if all of it has been on `screen`. */
    async close(screen: Size) {
      const { loaded, sizes } = pages.getState();
      const fits =
        get().mode !== 'vertical' ||
        layOutStrip(1, sizes, screen.width).height <= screen.height;
      if (lastPage === 0 && loaded.get(0)?.image && fits) {
        finish();
      }
      await Promise.allSettled([services.progress.flush(), pages.close()]);
    },
  };
}

export type ReaderStore = ReturnType<typeof createReaderStore>;
