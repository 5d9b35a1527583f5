import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FlexRow } from './Flex';

export function SectionHeading({ title, accessory }) {
  return (
    <FlexRow isSpread style={styles.heading}>
      <AppText role="heading" style={styles.title} variant="heading">
        {title}
      </AppText>
      {accessory}
    </FlexRow>
  );
}

export function TitledSection({ title, accessory, children }) {
  return (
    <View>
      <SectionHeading accessory={accessory} title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: 2 },
  title: { flexShrink: 1, paddingVertical: 8 },
});
