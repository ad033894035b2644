import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Tells when the app comes to the foreground or leaves it. */
export function useAppState(onChange: (isActive: boolean) => void): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state =>
      onChange(state === 'active'),
    );
    return () => subscription.remove();
  }, [onChange]);
}
