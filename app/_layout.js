import { StatusBar } from 'expo-status-bar';

import { AppShell } from '../src/components/layout/AppShell';
import {
  DatabaseFailureScreen,
  RenderFailureScreen,
} from '../src/components/layout/FailureScreens';
import { DependenciesContext } from '../src/hooks/useDependencies';
import { useOpenDatabase } from '../src/hooks/useOpenDatabase';

export const ErrorBoundary = RenderFailureScreen;

export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  const { dependencies, error, retry } = useOpenDatabase();
  return (
    <DependenciesContext value={dependencies}>
      <StatusBar style="dark" />
      {error ? <DatabaseFailureScreen error={error} onRetry={retry} /> : <AppShell />}
    </DependenciesContext>
  );
}
