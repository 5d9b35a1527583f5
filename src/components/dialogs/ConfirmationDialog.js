import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { PALETTE, TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { FlexRow } from '../ui/Flex';

const MAX_HEIGHT_FRACTION = 0.82;

/**
 * Is open while mounted. `onCancel` also handles the backdrop and Android's back button, unless
 * `isDismissable` is false. Without `confirmLabel` it has only the cancel button.
 */
export function ConfirmationDialog({
  title,
  message,
  cancelLabel = 'Cancel',
  confirmLabel,
  isDestructive = false,
  isDismissable = true,
  onCancel,
  onConfirm,
  style,
  children,
}) {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  useAnnouncement(title);
  return (
    <Portal>
      <Dialog
        dismissable={isDismissable}
        onDismiss={onCancel}
        style={[styles.dialog, { maxHeight }, style]}
        visible
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
          style={styles.scroll}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message && <AppText color={PALETTE.secondaryText}>{message}</AppText>}
          {children}
        </ScrollView>
        <FlexRow gap={0} isWrapping style={styles.actions}>
          <AppButton label={cancelLabel} onPress={onCancel} variant="text" />
          {confirmLabel && (
            <AppButton
              label={confirmLabel}
              onPress={onConfirm}
              tone={isDestructive ? TONES.danger : TONES.brand}
              variant="text"
            />
          )}
        </FlexRow>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: 20 },
  scroll: { flexGrow: 0 },
  content: { gap: SPACING.tight, paddingHorizontal: 22 },
  actions: { justifyContent: 'flex-end', padding: SPACING.gap },
});
