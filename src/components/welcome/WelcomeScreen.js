import { ScrollView, StyleSheet, View } from 'react-native';

import { DISCLAIMER } from '../../config/messages';
import { useDependencies } from '../../hooks/useDependencies';
import { saveSettings } from '../../services/settings.service';
import { PALETTE, TONES } from '../../theme/colors';
import { SPACING } from '../../theme/metrics';
import { attemptWrite } from '../../utils/attemptWrite';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ActionButton } from '../ui/ActionButton';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/Badges';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';

function Benefit({ icon, tone, title, description }) {
  return (
    <Row gap={SPACING.gap}>
      <IconBadge icon={icon} size={40} tone={tone} />
      <View style={styles.benefitText}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption">{description}</AppText>
      </View>
    </Row>
  );
}

export function WelcomeScreen() {
  const dependencies = useDependencies();

  function acceptDisclaimer() {
    attemptWrite(() => saveSettings(dependencies, { disclaimerAccepted: true }));
  }

  return (
    <ScreenFrame footer={<ActionButton label="I understand" onPress={acceptDisclaimer} />}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.topSpacer} />
        <Column gap={18} style={styles.introduction}>
          <AppLogo />
          <AppText role="heading" variant="display">
            Your child’s IEP records, in one private place
          </AppText>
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
        </Column>
        <Panel style={styles.disclaimer}>
          <AppText role="heading" variant="strong">
            Before you start
          </AppText>
          <AppText color={PALETTE.secondaryText}>{DISCLAIMER}</AppText>
        </Panel>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.edge },
  topSpacer: { flexGrow: 1 },
  introduction: { flexGrow: 3, paddingBottom: SPACING.edge, paddingHorizontal: SPACING.tight },
  benefitText: { flex: 1 },
  disclaimer: { backgroundColor: TONES.brand.tint, borderColor: TONES.brand.outline, gap: 2 },
});
