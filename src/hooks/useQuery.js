import { useIsFocused } from 'expo-router';
import { useMemo, useState, useSyncExternalStore } from 'react';

import { getDataVersion, subscribeToDataVersion } from '../db/transactions';
import { useDependencies } from './useDependencies';

function skipSubscription() {
  return () => {};
}

/** Follows the data version while the screen is focused, and holds its last value otherwise. */
function useFocusedDataVersion() {
  const isFocused = useIsFocused();
  const latestVersion = useSyncExternalStore(
    isFocused ? subscribeToDataVersion : skipSubscription,
    getDataVersion,
  );
  const [focusedVersion, setFocusedVersion] = useState(latestVersion);
  if (isFocused && focusedVersion !== latestVersion) setFocusedVersion(latestVersion);
  return isFocused ? latestVersion : focusedVersion;
}

/** Returns `queryFunction(database, ...args)`, current after every write. `args` must be JSON values. */
export function useQuery(queryFunction, ...args) {
  const { database } = useDependencies();
  const cacheKey = JSON.stringify([useFocusedDataVersion(), args]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- cacheKey compares args by value.
  return useMemo(() => queryFunction(database, ...args), [database, queryFunction, cacheKey]);
}

/** Runs the query on the first render only, so that a form's initial values never change. */
export function useInitialQuery(queryFunction, ...args) {
  const { database } = useDependencies();
  const [value] = useState(() => queryFunction(database, ...args));
  return value;
}
