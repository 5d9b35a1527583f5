import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconBadge } from './Badges';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_TARGET_WIDTH = 190;

/**
 * `status` is a badge beside the text and `children` go below it. `accessory` is a separate control
 * outside the row's own target, because a screen reader cannot reach nested controls.
 */
export function ListRow({
  leading,
  overline,
  title,
  isTitleWhole = false,
  subtitle,
  status,
  accessory,
  hasChevron,
  onPress,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  // A wide accessory wraps below the text instead of squeezing it.
  const flexBasis = MIN_TARGET_WIDTH * Math.min(useWindowDimensions().fontScale, 1.3);
  return (
    <View style={styles.row}>
      <Container onPress={onPress} style={[styles.target, { flexBasis }]} {...props}>
        {leading}
        <View style={styles.content}>
          <View style={styles.summary}>
            <View style={styles.text}>
              {overline}
              <AppText numberOfLines={isTitleWhole ? undefined : 3} variant="strong">
                {title}
              </AppText>
              {subtitle ? (
                <AppText numberOfLines={4} variant="caption">
                  {subtitle}
                </AppText>
              ) : null}
            </View>
            {status}
          </View>
          {children}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </Container>
      {accessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

export function NavigationRow({ icon, tone = TONES.neutral, ...props }) {
  return <ListRow hasChevron leading={<IconBadge icon={icon} tone={tone} />} {...props} />;
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  target: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.gap,
  },
  content: { flex: 1, gap: 4 },
  summary: {
    alignItems: 'center',
    columnGap: SPACING.tight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: 4,
  },
  text: { flexBasis: 110, flexGrow: 1, flexShrink: 1, gap: 1 },
  accessory: { paddingRight: SPACING.card, paddingVertical: SPACING.tight },
});
