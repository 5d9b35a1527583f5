import { createContext, use } from 'react';

/** The device adapters, or their stand-ins, as given to Root. */
export const AdaptersContext = createContext(null);

/** The adapters plus the open `database` and the `reminderSync`. */
export const DependenciesContext = createContext(null);

export function useDependencies() {
  return use(DependenciesContext);
}
