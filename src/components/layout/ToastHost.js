import { useIsFocused } from 'expo-router';
import { createContext, use, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { PALETTE, TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

const UNDO_TONE = { accent: PALETTE.inverseLink };

/** `toastTop` is the distance from the window's bottom to the top of the visible toast, or 0. */
const ToastLayoutContext = createContext({ toastTop: 0, setBarHeight() {} });

function ToastMessage({ type, text1, isVisible, hide, props, bottomOffset, onLayout }) {
  if (!isVisible) return null;
  const isError = type === 'error';

  function handleUndo() {
    hide();
    props.onUndo();
  }

  return (
    <View
      onLayout={onLayout}
      style={[styles.toast, isError && styles.error, { marginBottom: bottomOffset }]}
    >
      <Icon color={PALETTE.inverseText} name={isError ? 'alert-circle' : 'checkmark-circle'} />
      <AppText color={PALETTE.inverseText} role="alert" style={styles.message}>
        {text1}
      </AppText>
      {props.onUndo && (
        <AppButton label="Undo" onPress={handleUndo} tone={UNDO_TONE} variant="text" />
      )}
    </View>
  );
}

export function ToastHost({ children }) {
  const [isVisible, setIsVisible] = useState(false);
  const [height, setHeight] = useState(0);
  const [barHeight, setBarHeight] = useState(0);
  const bottomOffset = Math.max(barHeight, useSafeAreaInsets().bottom) + SPACING.tight;
  const toastTop = isVisible ? bottomOffset + height + SPACING.tight : 0;
  const layout = useMemo(() => ({ toastTop, setBarHeight }), [toastTop]);

  // The library fixes its own offset when a toast is shown, but the screen below may then change.
  function renderToast(toast) {
    return (
      <ToastMessage
        {...toast}
        bottomOffset={bottomOffset}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      />
    );
  }

  return (
    <ToastLayoutContext value={layout}>
      {children}
      <Toast
        avoidKeyboard={false}
        bottomOffset={0}
        config={{ success: renderToast, error: renderToast }}
        onHide={() => setIsVisible(false)}
        onShow={() => setIsVisible(true)}
        position="bottom"
      />
    </ToastLayoutContext>
  );
}

/** Wraps a screen's bottom bar and reserves the toast's space above it, so a toast covers nothing. */
export function ToastClearance({ children }) {
  const { toastTop, setBarHeight } = use(ToastLayoutContext);
  const [height, setHeight] = useState(0);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) setBarHeight(height);
  }, [isFocused, height, setBarHeight]);

  return (
    <View style={[styles.clearance, { minHeight: toastTop }]}>
      <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    backgroundColor: TONES.neutral.figure,
    borderRadius: RADII.control,
    flexDirection: 'row',
    gap: SPACING.tight,
    marginHorizontal: SPACING.edge,
    paddingLeft: SPACING.card,
    paddingRight: 4,
  },
  error: { backgroundColor: TONES.danger.figure },
  message: { flex: 1, paddingVertical: SPACING.gap },
  clearance: { backgroundColor: PALETTE.page, justifyContent: 'flex-end' },
});
