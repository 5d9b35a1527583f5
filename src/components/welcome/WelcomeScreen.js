import { ScrollView, StyleSheet, View } from 'react-native';

import { DISCLAIMER } from '../../config/messages';
import { useDependencies } from '../../hooks/useDependencies';
import { saveSettings } from '../../services/settings.service';
import { PALETTE, TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { attemptWrite } from '../../utils/attemptWrite';
import { ScreenFrame } from '../layout/ScreenFrame';
import { AppButton } from '../ui/AppButton';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/Badges';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { ContentCard } from '../ui/ContentCard';

function Benefit({ icon, tone, title, description }) {
  return (
    <FlexRow gap={SPACING.gap}>
      <IconBadge icon={icon} size={40} tone={tone} />
      <View style={styles.benefitText}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </FlexRow>
  );
}

export function WelcomeScreen() {
  const dependencies = useDependencies();

  function acceptDisclaimer() {
    attemptWrite(() => saveSettings(dependencies, { disclaimerAccepted: true }));
  }

  return (
    <ScreenFrame footer={<AppButton label="I understand" onPress={acceptDisclaimer} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.topSpacer} />
        <FlexColumn gap={18} style={styles.introduction}>
          <AppLogo />
          <AppText role="heading" variant="display">
            Your child’s IEP records, in one private place
          </AppText>
          <View style={styles.headlineSpacer} />
          <Benefit
            description="Compare what was planned with what happened."
            icon="time"
            title="See the minutes add up"
            tone={TONES.services}
          />
          <Benefit
            description="Bring a clear summary to every meeting."
            icon="document-text"
            title="Walk in prepared"
            tone={TONES.meetings}
          />
          <Benefit
            description="No account, no ads, no tracking."
            icon="lock-closed"
            title="Stays on this phone"
            tone={TONES.brand}
          />
        </FlexColumn>
        <ContentCard style={styles.disclaimer}>
          <AppText role="heading" variant="strong">
            Before you start
          </AppText>
          <AppText color={PALETTE.secondaryText}>{DISCLAIMER}</AppText>
        </ContentCard>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.edge },
  topSpacer: { flexGrow: 1, maxHeight: 44 },
  headlineSpacer: { flexGrow: 1, marginVertical: -9, maxHeight: 20 },
  introduction: { flexGrow: 3, paddingBottom: SPACING.edge, paddingHorizontal: SPACING.tight },
  benefitText: { flex: 1 },
  disclaimer: { backgroundColor: TONES.brand.tint, borderColor: TONES.brand.outline, gap: 2 },
});
