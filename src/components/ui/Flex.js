import { View } from 'react-native';

import { SPACING } from '../../theme/metrics';

export function FlexColumn({ gap = SPACING.gap, style, ...props }) {
  return <View style={[{ gap }, style]} {...props} />;
}

/** With `isSpread`, children move to both ends and wrap when enlarged text needs the room. */
export function FlexRow({
  gap = SPACING.tight,
  isSpread = false,
  isWrapping = isSpread,
  style,
  ...props
}) {
  const layout = {
    alignItems: 'center',
    columnGap: gap,
    flexDirection: 'row',
    flexWrap: isWrapping ? 'wrap' : 'nowrap',
    justifyContent: isSpread ? 'space-between' : 'flex-start',
    rowGap: 4,
  };
  return <View style={[layout, style]} {...props} />;
}
