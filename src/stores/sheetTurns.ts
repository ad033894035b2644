import { createSerial } from '../services/tasks';

/**
 * iOS presents one modal at a time, and drops any that is asked for while
 * another is leaving. So sheets, dialogs and the file picker take turns.
 */
export function createSheetTurns() {
  const inTurn = createSerial();
  return {
    /** Calls back when the screen is free. Returns the function that frees it. */
    take(onTurn: () => void): () => void {
      let release = () => {};
      const released = new Promise<void>(resolve => {
        release = resolve;
      });
      inTurn(() => {
        onTurn();
        return released;
      });
      return release;
    },
    /** Resolves once every sheet that is open or waiting has left. */
    whenFree: () => inTurn(async () => {}),
  };
}
