import { Stack } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';

import { LockContext, useAppLock } from '../../hooks/useAppLock';
import { useReminders } from '../../hooks/useReminders';
import { PALETTE } from '../../theme/colors';
import { PAPER_THEME } from '../../theme/paperTheme';
import { LockOverlay } from '../lock/LockOverlay';
import { ToastHost } from './ToastHost';

const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: PALETTE.page } };

// One element for every render, so that a change of settings or lock state skips the navigator.
const CONTENT = (
  <PaperProvider theme={PAPER_THEME}>
    <ToastHost>
      <Stack screenOptions={STACK_OPTIONS} />
    </ToastHost>
  </PaperProvider>
);

/**
 * The lock is an overlay and not a route: no link can skip it, it draws above Paper's dialogs and
 * the toast, and the navigator stays mounted with any half-typed form.
 */
export function AppShell() {
  const lock = useAppLock();
  useReminders(lock.isLocked);
  return (
    <LockContext value={lock}>
      <GestureHandlerRootView style={styles.fill}>
        <View aria-hidden={lock.isLocked} collapsable={false} style={styles.fill}>
          {CONTENT}
        </View>
        {lock.isLocked && <LockOverlay />}
      </GestureHandlerRootView>
    </LockContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
