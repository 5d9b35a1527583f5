import { StyleSheet } from 'react-native';

import { ConfirmationDialog } from '../dialogs/ConfirmationDialog';

/** Frames an inline date or time picker. It spans the screen, because the iOS calendar is 320 wide. */
export function PickerDialog({ label, onConfirm, onDismiss, children }) {
  return (
    <ConfirmationDialog
      confirmLabel="Done"
      onCancel={onDismiss}
      onConfirm={onConfirm}
      style={styles.dialog}
      title={label}
    >
      {children}
    </ConfirmationDialog>
  );
}

const styles = StyleSheet.create({ dialog: { marginHorizontal: 4 } });
