import { createStore } from 'zustand';

const PAUSE_MS = 250;

/** What a search field holds. It is searched for when typing pauses. */
export function createTyping(onPause: (search: string) => void) {
  const store = createStore(() => '');
  let timer: ReturnType<typeof setTimeout> | undefined;
  return {
    ...store,
    type(text: string) {
      store.setState(text);
      clearTimeout(timer);
      if (text) {
        timer = setTimeout(() => onPause(text), PAUSE_MS);
      } else {
        onPause(text);
      }
    },
  };
}

export type Typing = ReturnType<typeof createTyping>;
