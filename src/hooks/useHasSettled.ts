import { useEffect, useState } from 'react';

/** Whether `value` is the last to have held still for `delay` milliseconds. */
export function useHasSettled<T>(value: T, delay: number): boolean {
  const [settled, setSettled] = useState<T>();
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delay);
    return () => clearTimeout(timer);
  }, [delay, value]);
  return settled === value;
}

/** False while `subject` is new, so that what is off screen can wait its turn. */
export const useIsDrawn = <T>(subject: T) => useHasSettled(subject, 100);
