import { ScrollView, StyleSheet, View } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';
import { RADII, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `role` is 'radio', 'checkbox' or 'button'. */
export function OptionChip({ label, isSelected = false, role = 'radio', ...props }) {
  const color = isSelected ? TONES.brand.figure : PALETTE.text;
  return (
    <Touchable
      aria-checked={role === 'button' ? undefined : isSelected}
      role={role}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {role === 'checkbox' && isSelected && <Icon color={color} name="checkmark" size={16} />}
        <AppText color={color} style={styles.label} variant="label">
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

/** Wraps its chips, or with `isScrollable` keeps them on one line. */
export function ChipGroup({ isScrollable = false, children }) {
  if (!isScrollable) return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  return (
    <ScrollView
      contentContainerStyle={[styles.row, styles.scrollContent]}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 3 },
  chip: {
    alignItems: 'center',
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.chipBorder,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 4,
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: SPACING.card,
    paddingVertical: 4,
  },
  selected: { backgroundColor: TONES.brand.tint, borderColor: TONES.brand.accent },
  label: { flexShrink: 1, fontWeight: '500' },
  row: { columnGap: SPACING.tight, flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  scroll: { flexGrow: 0, marginHorizontal: -SPACING.edge },
  scrollContent: { paddingHorizontal: SPACING.edge },
});
