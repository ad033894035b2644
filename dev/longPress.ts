import { LONG_PRESS_MS } from '../src/components/card/ComicTouchable';

// Emulated touch ends even a long press with a click, on whatever has appeared
// under the finger. A tablet does not.
let pressedAt = 0;
addEventListener('touchstart', event => (pressedAt = event.timeStamp), true);
addEventListener(
  'touchend',
  event => {
    if (event.cancelable && event.timeStamp - pressedAt >= LONG_PRESS_MS) {
      event.preventDefault();
    }
  },
  true,
);
