import { useEffect, useState } from 'react';

/** The last value that held still for `delay` milliseconds, if any has yet. */
export function useSettled<T>(value: T, delay: number): T | undefined {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [delay, value]);
  return settled;
}

/** False while `subject` is new, so that what is off screen can wait its turn. */
export const useIsDrawn = <T>(subject: T) =>
  useSettled(subject, 100) === subject;
