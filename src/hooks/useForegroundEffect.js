import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs the memoized `effect` on mount and whenever the app returns to the foreground. */
export function useForegroundEffect(effect) {
  useEffect(() => {
    effect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') effect();
    });
    return () => subscription.remove();
  }, [effect]);
}
