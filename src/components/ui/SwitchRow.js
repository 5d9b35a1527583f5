import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** The whole row is the switch, because the platform's own switch is under the minimum target size. */
export function SwitchRow({
  leading,
  label,
  description,
  value,
  onChange,
  isDisabled = false,
  style,
}) {
  return (
    <Touchable
      accessibilityHint={description}
      aria-checked={value}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      role="switch"
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="strong">{label}</AppText>
        {description && <AppText variant="caption">{description}</AppText>}
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch disabled={isDisabled} value={value} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.gap },
  text: { flex: 1, gap: 1 },
  indicator: { pointerEvents: 'none' },
});
