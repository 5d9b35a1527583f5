import { StyleSheet } from 'react-native';

import { SHADOWS } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppButton } from './AppButton';

/** Floats over the bottom right corner of a tab's list. */
export function AddButton({ label, onPress }) {
  return <AppButton icon="add" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.card,
    bottom: SPACING.edge,
    boxShadow: SHADOWS.floating,
    maxWidth: '90%',
    minHeight: 52,
    paddingHorizontal: 18,
    position: 'absolute',
    right: SPACING.edge,
  },
});
