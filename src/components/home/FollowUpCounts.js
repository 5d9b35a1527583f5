import { StyleSheet, View } from 'react-native';

import { FOLLOW_UP_STATE_LABELS } from '../../config/labels';
import { TONES } from '../../theme/colors';
import { CARD_STYLE, SPACING } from '../../theme/metrics';
import { openTab } from '../../utils/navigation';
import { formatCount, formatDecimal } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/Badges';
import { getTintStyle } from '../ui/ContentCard';
import { Touchable } from '../ui/Touchable';

function CountTile({ state, count, icon, tone }) {
  return (
    <Touchable
      aria-label={formatCount(count, `${state} follow-up`)}
      onPress={() => openTab('/follow-ups', { state })}
      style={[CARD_STYLE, getTintStyle(tone), styles.tile]}
    >
      <IconBadge icon={icon} tone={tone} />
      <View>
        <AppText color={tone.figure} variant="figure">
          {formatDecimal(count)}
        </AppText>
        <AppText variant="caption">{FOLLOW_UP_STATE_LABELS[state]}</AppText>
      </View>
    </Touchable>
  );
}

export function FollowUpCounts({ counts }) {
  return (
    <View style={styles.tiles}>
      <CountTile
        count={counts.overdue}
        icon="alert-circle"
        state="overdue"
        tone={counts.overdue > 0 ? TONES.danger : TONES.neutral}
      />
      <CountTile count={counts.pending} icon="checkbox" state="pending" tone={TONES.followUps} />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.gap },
  tile: {
    alignItems: 'center',
    flexDirection: 'row',
    flexGrow: 1,
    gap: SPACING.gap,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
});
