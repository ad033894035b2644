import { createContext, useContext } from 'react';
import type { Launched } from '../stores';

export const LaunchedContext = createContext<Launched | null>(null);

/** The services and the stores built from them. */
export function useLaunched(): Launched {
  const launched = useContext(LaunchedContext);
  if (!launched) {
    throw new Error('The library has not been opened.');
  }
  return launched;
}
