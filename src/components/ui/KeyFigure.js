import { View } from 'react-native';

import { formatDecimal } from '../../utils/text';
import { AppText } from './AppText';

/** A large number above its label. A null `value` shows a dash. */
export function KeyFigure({ value, label, tone, style }) {
  const text = value === null ? '–' : formatDecimal(value);
  return (
    <View
      accessible
      aria-label={`${label}: ${value === null ? 'none' : text}`}
      role="summary"
      style={style}
    >
      <AppText color={tone.figure} variant="figure">
        {text}
      </AppText>
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}
