import { StyleSheet, View } from 'react-native';

import { PALETTE, SHADOWS, TONES } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** `labels` maps each value to its text. `namePrefix` tells repeated controls apart by name. */
export function Segments({ labels, value, onChange, label, namePrefix }) {
  return (
    <View aria-label={label} role="radiogroup" style={styles.track}>
      {Object.entries(labels).map(([key, text]) => (
        <Touchable
          aria-checked={key === value}
          aria-label={namePrefix && `${namePrefix}: ${text}`}
          key={key}
          onPress={() => onChange(key)}
          role="radio"
          style={styles.target}
        >
          <View style={[styles.segment, key === value && styles.selected]}>
            <AppText
              color={key === value ? TONES.brand.figure : PALETTE.secondaryText}
              variant="label"
            >
              {text}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    backgroundColor: PALETTE.track,
    borderRadius: RADII.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    alignItems: 'center',
    borderRadius: 9,
    flexGrow: 1,
    justifyContent: 'center',
    padding: 2,
  },
  selected: { backgroundColor: PALETTE.surface, boxShadow: SHADOWS.raised },
});
