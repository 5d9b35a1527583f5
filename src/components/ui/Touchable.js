import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../theme/metrics';

/** The base of every control: it sets the role, the minimum target size and the pressed state. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
  pressed: { opacity: 0.6 },
});
