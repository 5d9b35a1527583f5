import { Text } from 'react-native';

import { PALETTE } from '../../theme/colors';
import { TEXT_STYLES } from '../../theme/metrics';

export function AppText({ variant = 'body', color, style, ...props }) {
  return (
    <Text
      style={[{ color: PALETTE.text }, TEXT_STYLES[variant], color && { color }, style]}
      {...props}
    />
  );
}
