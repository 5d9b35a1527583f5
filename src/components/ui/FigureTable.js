import { StyleSheet, View } from 'react-native';

import { PALETTE } from '../../theme/colors';
import { AppText } from './AppText';

/** Each of `rows` is [label, ...figures], under `headings` of the same length. */
export function FigureTable({ headings, rows }) {
  const [labelHeading, ...figureHeadings] = headings;
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText style={styles.label} variant="small">
          {labelHeading}
        </AppText>
        {figureHeadings.map((heading) => (
          <AppText key={heading} style={styles.figure} variant="small">
            {heading}
          </AppText>
        ))}
      </View>
      {rows.map(([label, ...figures]) => (
        <View
          accessible
          aria-label={`${label}: ${figures.map((figure, index) => `${figureHeadings[index]} ${figure}`).join(', ')}`}
          key={label}
          role="summary"
          style={[styles.row, styles.bodyRow]}
        >
          <AppText color={PALETTE.text} style={styles.label} variant="caption">
            {label}
          </AppText>
          {figures.map((figure, index) => (
            <AppText
              color={PALETTE.text}
              key={figureHeadings[index]}
              style={styles.figure}
              variant="caption"
            >
              {figure}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: 4, paddingVertical: 6 },
  bodyRow: { borderTopColor: PALETTE.border, borderTopWidth: 1 },
  label: { flex: 2 },
  figure: { flex: 1.1, fontVariant: ['tabular-nums'], textAlign: 'right' },
});
