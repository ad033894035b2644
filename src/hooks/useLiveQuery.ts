import { useNavigation } from '@react-navigation/native';
import isEqual from 'fast-deep-equal';
import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { useLaunched } from '../contexts/launched';
import type { Database } from '../services/database/database';
import { coalesce } from '../services/tasks';
import { useAppState } from './useAppState';

/** Must keep its identity for as long as it asks the same question. */
type Read<T> = (db: Database, now: number) => Promise<T>;

/**
 * Reads from the database, and again after each write, on focus and on
 * returning to the foreground. A covered screen reads nothing. The last answer
 * stays until the next arrives, so nothing flashes; before the first it is
 * undefined. A failure goes to the screen's crash guard.
 */
export function useLiveQuery<T>(read: Read<T>): T | undefined {
  return useReloadableQuery(read)[0];
}

export function useReloadableQuery<T>(read: Read<T>) {
  const { db, platform } = useLaunched().services;
  const navigation = useNavigation();
  const [result, setResult] = useState<{
    data?: T;
    failure?: { error: unknown };
  }>({});
  const latest = useRef({ read, result });

  const reload = useMemo(
    () =>
      coalesce(async () => {
        const asked = latest.current.read;
        const answer = await asked(db, platform.now()).then(
          data => ({ data }),
          error => ({ failure: { error } }),
        );
        if (!isEqual(answer, latest.current.result)) {
          latest.current.result = answer;
          setResult(answer);
        }
      }),
    [db, platform],
  );
  const reloadIfShown = useCallback(
    (isActive = true) => {
      if (isActive && navigation.isFocused()) {
        reload();
      }
    },
    [navigation, reload],
  );

  useLayoutEffect(() => {
    latest.current.read = read;
    reload();
  }, [read, reload]);
  useLayoutEffect(() => db.onWrite(reloadIfShown), [db, reloadIfShown]);
  useEffect(
    () => navigation.addListener('focus', reload),
    [navigation, reload],
  );
  useAppState(reloadIfShown);

  if (result.failure) {
    throw result.failure.error;
  }
  return [result.data, reload] as const;
}
