import { createContext, use, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { PALETTE, TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

// A toast sits above the tallest bottom bar: its fixed padding plus one line of scalable text.
const BAR_PADDING_HEIGHT = 58;
const BAR_TEXT_HEIGHT = 22;
const UNDO_TONE = { accent: PALETTE.inverseLink };

/** The distance from the window's bottom to the top of the visible toast, or 0. */
const ToastTopContext = createContext(0);

function ToastMessage({ type, text1, isVisible, hide, props, onLayout }) {
  if (!isVisible) return null;
  const isError = type === 'error';

  function handleUndo() {
    hide();
    props.onUndo();
  }

  return (
    <View onLayout={onLayout} style={[styles.toast, isError && styles.error]}>
      <Icon color={PALETTE.inverseText} name={isError ? 'alert-circle' : 'checkmark-circle'} />
      <AppText color={PALETTE.inverseText} role="alert" style={styles.message}>
        {text1}
      </AppText>
      {props.onUndo && (
        <ActionButton label="Undo" onPress={handleUndo} tone={UNDO_TONE} variant="text" />
      )}
    </View>
  );
}

export function ToastHost({ children }) {
  const [isVisible, setIsVisible] = useState(false);
  const [height, setHeight] = useState(0);
  const { fontScale } = useWindowDimensions();
  const bottomOffset =
    useSafeAreaInsets().bottom + BAR_PADDING_HEIGHT + BAR_TEXT_HEIGHT * fontScale;

  function renderToast(toast) {
    return (
      <ToastMessage {...toast} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />
    );
  }

  return (
    <ToastTopContext value={isVisible ? bottomOffset + height + SPACING.tight : 0}>
      {children}
      <Toast
        avoidKeyboard={false}
        bottomOffset={bottomOffset}
        config={{ success: renderToast, error: renderToast }}
        onHide={() => setIsVisible(false)}
        onShow={() => setIsVisible(true)}
        position="bottom"
      />
    </ToastTopContext>
  );
}

/** Wraps a screen's bottom bar and reserves the toast's space above it, so a toast covers nothing. */
export function ToastClearance({ children }) {
  return <View style={[styles.clearance, { minHeight: use(ToastTopContext) }]}>{children}</View>;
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
