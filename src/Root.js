import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from './hooks/useDependencies';

const routeContext = require.context('../app', true, /\.js$/);

export function Root({ adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
