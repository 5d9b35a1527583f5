import { StyleSheet, View } from 'react-native';

import { describeSchool } from '../../domain/schoolYears';
import { HEADER_HEIGHT, SPACING } from '../../theme/metrics';
import { openScreen } from '../../utils/navigation';
import { ChildSwitchButton } from '../layout/TabFrame';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { InitialBadge } from '../ui/Badges';
import { FlexRow } from '../ui/Flex';
import { Icon } from '../ui/Icon';

export function HomeHeader({ child }) {
  const school = describeSchool(child);
  return (
    <FlexRow style={styles.header}>
      <ChildSwitchButton child={child} style={styles.childButton}>
        <InitialBadge name={child.name} />
        <View style={styles.shrinking}>
          <FlexRow gap={4}>
            <AppText numberOfLines={1} style={styles.shrinking} variant="title">
              {child.name}
            </AppText>
            <Icon name="chevron-down" size={16} />
          </FlexRow>
          {school ? (
            <AppText numberOfLines={1} variant="caption">
              {school}
            </AppText>
          ) : null}
        </View>
      </ChildSwitchButton>
      <IconButton
        icon="search"
        label="Search"
        onPress={() => openScreen('/search', { childId: child.id })}
      />
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, padding: 6, paddingLeft: SPACING.edge },
  childButton: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.gap },
  shrinking: { flexShrink: 1 },
});
