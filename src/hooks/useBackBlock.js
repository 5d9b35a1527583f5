import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Consumes Android's back button while the calling component is mounted. */
export function useBackBlock() {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);
}
