import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, Portal } from 'react-native-paper';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBackBlock } from '../../hooks/useBackBlock';
import { PALETTE } from '../../theme/colors';
import { AppText } from '../ui/AppText';
import { ContentCard } from '../ui/ContentCard';

export function BusyOverlay({ message }) {
  useAnnouncement(message);
  useBackBlock();
  return (
    <Portal>
      <View aria-modal style={[StyleSheet.absoluteFill, styles.backdrop]}>
        <ContentCard style={styles.panel}>
          <ActivityIndicator aria-label={message} size={32} />
          <AppText variant="strong">{message}</AppText>
        </ContentCard>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', backgroundColor: PALETTE.backdrop, justifyContent: 'center' },
  panel: { alignItems: 'center', minWidth: 180, padding: 24 },
});
