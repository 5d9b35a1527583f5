import { StyleSheet, useWindowDimensions } from 'react-native';

import { PALETTE } from '../../theme/colors';
import { HEADER_HEIGHT, RADII, SPACING } from '../../theme/metrics';
import { openScreen } from '../../utils/navigation';
import { AppText } from '../ui/AppText';
import { IconBadge, InitialBadge } from '../ui/Badges';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { ScreenFrame } from './ScreenFrame';

export function ChildSwitchButton({ child, ...props }) {
  return (
    <Touchable
      aria-label={`${child.name}, switch child`}
      onPress={() => openScreen('/child/switcher')}
      {...props}
    />
  );
}

/** A tab with its `area` ({ title, icon, tone }) and the child switcher in the header. */
export function TabFrame({ area, child, toolbar, children }) {
  const { width, fontScale } = useWindowDimensions();
  const maxNameWidth = (width / 5) * fontScale;
  const header = (
    <FlexRow isSpread style={styles.header}>
      <FlexRow gap={SPACING.gap}>
        <IconBadge icon={area.icon} tone={area.tone} />
        <AppText role="heading" variant="title">
          {area.title}
        </AppText>
      </FlexRow>
      <ChildSwitchButton child={child} style={styles.childButton}>
        <InitialBadge name={child.name} size={32} />
        <AppText numberOfLines={1} style={{ maxWidth: maxNameWidth }} variant="label">
          {child.name}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </ChildSwitchButton>
    </FlexRow>
  );
  return (
    <ScreenFrame header={header} isTab>
      {toolbar && <FlexColumn style={styles.toolbar}>{toolbar}</FlexColumn>}
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: SPACING.edge, paddingTop: SPACING.edge },
  header: {
    alignContent: 'center',
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SPACING.edge,
    paddingVertical: 6,
  },
  childButton: {
    alignItems: 'center',
    borderColor: PALETTE.border,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    paddingLeft: 5,
    paddingRight: 10,
  },
});
