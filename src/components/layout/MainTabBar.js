import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AREAS } from '../../config/areas';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useToday';
import { countOpenFollowUps } from '../../services/followUp.service';
import { PALETTE, TONES } from '../../theme/colors';
import { RADII } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ToastClearance } from './ToastHost';

// The width that all seven labels need at the default text size.
const LABELED_WIDTH = 360;

function TabButton({ area, isSelected, hasLabel, overdueCount, onPress }) {
  const color = isSelected ? TONES.brand.accent : PALETTE.secondaryText;
  return (
    <Touchable
      aria-label={overdueCount > 0 ? `${area.title}, ${overdueCount} overdue` : area.title}
      aria-selected={isSelected}
      onPress={onPress}
      role="tab"
      style={styles.tab}
    >
      <View>
        <Icon color={color} name={isSelected ? area.icon : `${area.icon}-outline`} size={23} />
        {overdueCount > 0 && (
          <View style={styles.badge}>
            <AppText
              allowFontScaling={false}
              color={PALETTE.inverseText}
              numberOfLines={1}
              style={styles.label}
              variant="small"
            >
              {overdueCount > 9 ? '9+' : overdueCount}
            </AppText>
          </View>
        )}
      </View>
      {hasLabel && (
        <AppText color={color} style={styles.label} variant="small">
          {area.title}
        </AppText>
      )}
    </Touchable>
  );
}

export function MainTabBar({ state, navigation, childId }) {
  const { overdue } = useQuery(countOpenFollowUps, childId, useToday());
  const { width, fontScale } = useWindowDimensions();
  const { right, bottom, left } = useSafeAreaInsets();
  return (
    <ToastClearance>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        {state.routes.map((route, index) => (
          <TabButton
            area={Object.values(AREAS).find((area) => area.routeName === route.name)}
            hasLabel={width >= LABELED_WIDTH * fontScale}
            isSelected={index === state.index}
            key={route.key}
            onPress={() => navigation.navigate(route.name)}
            overdueCount={route.name === AREAS.followUps.routeName ? overdue : 0}
          />
        ))}
      </View>
    </ToastClearance>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: PALETTE.surface,
    borderTopColor: PALETTE.border,
    borderTopWidth: 1,
    flexDirection: 'row',
  },
  tab: { alignItems: 'center', flexGrow: 1, gap: 2, justifyContent: 'center', minHeight: 56 },
  label: { fontWeight: '600' },
  badge: {
    alignItems: 'center',
    backgroundColor: TONES.danger.accent,
    borderColor: PALETTE.surface,
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    minWidth: 18,
    paddingHorizontal: 2,
    position: 'absolute',
    right: -10,
    top: -5,
  },
});
