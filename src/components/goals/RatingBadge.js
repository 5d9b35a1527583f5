import { RATING_LABELS } from '../../config/labels';
import { TONES } from '../../theme/colors';
import { StatusBadge } from '../ui/Badges';

const RATING_STYLES = {
  regressed: { icon: 'trending-down', tone: TONES.followUps },
  none: { icon: 'remove', tone: TONES.neutral },
  emerging: { icon: 'leaf-outline', tone: TONES.supports },
  progressing: { icon: 'trending-up', tone: TONES.goals },
  met: { icon: 'checkmark-circle', tone: TONES.goals },
};

export function RatingBadge({ rating }) {
  return <StatusBadge label={RATING_LABELS[rating]} {...RATING_STYLES[rating]} />;
}
