import Ionicons from '@expo/vector-icons/Ionicons';

import { PALETTE } from '../../theme/colors';

/** Decorative: the control around an icon carries the accessible name. */
export function Icon({ name, size = 20, color = PALETTE.secondaryText }) {
  return <Ionicons aria-hidden color={color} name={name} size={size} />;
}
