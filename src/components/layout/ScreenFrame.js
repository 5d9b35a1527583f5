import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PALETTE } from '../../theme/colors';
import { SCROLL_CLEARANCE, SPACING } from '../../theme/metrics';
import { ToastClearance } from './ToastHost';

/** Lays out a `header`, the content and a `footer` inside the safe area. The tab bar ends a tab. */
export function ScreenFrame({ header, footer, isTab = false, children }) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  // Edge-to-edge Android does not resize for the keyboard, so both platforms use padding.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={!isTab}
      style={[styles.screen, { paddingLeft: left, paddingRight: right }]}
    >
      <View style={[header && styles.header, { paddingTop: top }]}>{header}</View>
      <View style={styles.fill}>{children}</View>
      {!isTab && (
        <ToastClearance>
          {footer && (
            <View style={[styles.footer, { paddingBottom: bottom + SPACING.gap }]}>{footer}</View>
          )}
        </ToastClearance>
      )}
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({ children }) {
  return (
    <ScrollView contentContainerStyle={styles.scrollContent} keyboardShouldPersistTaps="handled">
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: PALETTE.page, flex: 1 },
  fill: { flex: 1 },
  header: {
    backgroundColor: PALETTE.surface,
    borderBottomColor: PALETTE.border,
    borderBottomWidth: 1,
  },
  footer: {
    backgroundColor: PALETTE.surface,
    borderTopColor: PALETTE.border,
    borderTopWidth: 1,
    gap: SPACING.tight,
    paddingHorizontal: SPACING.edge,
    paddingTop: SPACING.gap,
  },
  scrollContent: { gap: SPACING.gap, padding: SPACING.edge, paddingBottom: SCROLL_CLEARANCE },
});
