import { StyleSheet } from 'react-native';

import { PALETTE, TONES } from '../../theme/colors';
import { IconButton } from './AppButton';
import { AppText } from './AppText';
import { FlexRow } from './Flex';

function StepButton({ icon, label, onPress }) {
  const color = onPress ? TONES.brand.accent : PALETTE.chipBorder;
  return (
    <IconButton
      color={color}
      disabled={!onPress}
      icon={icon}
      label={label}
      onPress={onPress}
      size={20}
    />
  );
}

/** A direction without a handler is disabled. */
export function Stepper({ label, previousLabel, nextLabel, onPrevious, onNext }) {
  return (
    <FlexRow gap={0} style={styles.stepper}>
      <StepButton icon="chevron-back" label={previousLabel} onPress={onPrevious} />
      <AppText aria-live="polite" style={styles.label} variant="strong">
        {label}
      </AppText>
      <StepButton icon="chevron-forward" label={nextLabel} onPress={onNext} />
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  stepper: { marginVertical: -6 },
  label: { flex: 1, textAlign: 'center' },
});
