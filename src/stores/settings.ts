import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStore } from '../platform';
import { type Choices, type Chosen, parseSettings } from '../rules/settings';
import { coalesce } from '../services/tasks';

export interface SettingsStore<Settings> extends StoreApi<Settings> {
  /** Takes effect at once. Rejects if it could not be stored. */
  change(changes: Partial<Settings>): Promise<void>;
}

export async function loadSettings<C extends Choices>(
  keyValues: KeyValueStore,
  key: string,
  choices: C,
): Promise<SettingsStore<Chosen<C>>> {
  const json = await keyValues.getItem(key).catch(() => null);
  const store = createStore(() => parseSettings(choices, json));
  const save = coalesce(() =>
    keyValues.setItem(key, JSON.stringify(store.getState())),
  );
  return {
    ...store,
    change(changes) {
      store.setState(changes);
      return save();
    },
  };
}
