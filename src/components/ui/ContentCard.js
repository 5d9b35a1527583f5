import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { CARD_STYLE, SPACING } from '../../theme/metrics';

export function getTintStyle(tone) {
  return { backgroundColor: tone.tint, borderTopColor: tone.accent, borderTopWidth: 3 };
}

/** A padded card. With a `tone` it is a summary tile, with that tint and a top edge. */
export function ContentCard({ tone, style, ...props }) {
  return <View style={[CARD_STYLE, styles.padded, tone && getTintStyle(tone), style]} {...props} />;
}

/** A card of rows separated by dividers. Long lists use RowList. */
export function RowGroup({ tone, style, children }) {
  return (
    <View style={[CARD_STYLE, tone && getTintStyle(tone), style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  padded: { gap: SPACING.gap, padding: SPACING.card },
});
