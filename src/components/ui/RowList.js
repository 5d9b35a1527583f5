import { SectionList, StyleSheet, View } from 'react-native';

import { PALETTE } from '../../theme/colors';
import { RADII, SCROLL_CLEARANCE, SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { ContentCard } from './ContentCard';
import { SectionHeading } from './SectionHeading';

export const VIRTUAL_LIST_PROPS = {
  contentContainerStyle: { padding: SPACING.edge, paddingBottom: SCROLL_CLEARANCE },
  initialNumToRender: 10,
  keyboardShouldPersistTaps: 'handled',
  onEndReachedThreshold: 1,
  windowSize: 3,
};

/** Draws one row's share of the card that a virtualized list appears to be. */
export function RowCell({ index, rowCount, children }) {
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.firstCell,
        index === rowCount - 1 && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

export function EmptyCard({ text }) {
  return (
    <ContentCard>
      <AppText color={PALETTE.secondaryText}>{text}</AppText>
    </ContentCard>
  );
}

/**
 * A virtualized list of cards. Each section is { data, renderRow, title?, action?, emptyText? }.
 * An empty section is hidden unless it has `emptyText`.
 */
export function RowList({ sections, header, footer, ...props }) {
  return (
    <SectionList
      {...VIRTUAL_LIST_PROPS}
      keyExtractor={(item) => item.id}
      ListFooterComponent={footer}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      renderItem={({ item, index, section }) => (
        <RowCell index={index} rowCount={section.data.length}>
          {section.renderRow(item)}
        </RowCell>
      )}
      renderSectionFooter={({ section }) => (
        <View style={styles.sectionFooter}>
          {section.data.length === 0 && <EmptyCard text={section.emptyText} />}
          {section.footer}
        </View>
      )}
      renderSectionHeader={({ section }) =>
        section.title && <SectionHeading accessory={section.action} title={section.title} />
      }
      sections={sections.filter((section) => section.data.length > 0 || section.emptyText)}
      stickySectionHeadersEnabled={false}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gap, marginBottom: SPACING.gap },
  sectionFooter: { marginBottom: SPACING.gap },
  cell: {
    backgroundColor: PALETTE.surface,
    borderColor: PALETTE.border,
    borderTopWidth: 0,
    borderWidth: 1,
  },
  firstCell: {
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    borderTopWidth: 1,
  },
  lastCell: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
