import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { RowGroup } from './ContentCard';

/** A card of [label, text] `entries`. Entries without text are left out. */
export function LabeledTextGroup({ entries }) {
  const filledEntries = entries.filter(([, text]) => text);
  if (filledEntries.length === 0) return null;
  return (
    <RowGroup>
      {filledEntries.map(([label, text]) => (
        <View key={label} style={styles.entry}>
          <AppText role="heading" variant="overline">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 3, paddingHorizontal: SPACING.card, paddingVertical: SPACING.gap },
});
