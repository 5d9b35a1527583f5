import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useLock } from '../../hooks/useAppLock';
import { useDependencies } from '../../hooks/useDependencies';
import { useToday } from '../../hooks/useToday';
import { PALETTE, TONES } from '../../theme/colors';
import { INPUT_STYLE, SPACING } from '../../theme/metrics';
import { formatMediumDate, formatMonthDay, formatTimeOfDay } from '../../utils/dateFormat';
import { parseDate, toDateString, toTimestamp, toTimeString } from '../../utils/dates';
import { IconButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { FieldFrame, INVALID_INPUT_STYLE } from './FieldFrame';

const MODES = {
  date: {
    icon: 'calendar-outline',
    formatValue: (date, today) =>
      date === today ? `Today, ${formatMonthDay(date)}` : formatMediumDate(date),
    toPickerValue: (date, today) => parseDate(date ?? today),
    fromPickerValue: toDateString,
  },
  time: {
    icon: 'time-outline',
    formatValue: formatTimeOfDay,
    toPickerValue: (time, today) => new Date(toTimestamp(today, time)),
    fromPickerValue: toTimeString,
  },
};

/** Shows a date or time `value` and opens the platform's picker. `isClearable` allows null. */
export function PickerButton({
  mode = 'date',
  label,
  value,
  onChange,
  isClearable = false,
  error,
  hint,
}) {
  const { DatePicker } = useDependencies();
  const { isLocked } = useLock();
  const today = useToday();
  const [isOpen, setIsOpen] = useState(false);
  const { icon, formatValue, toPickerValue, fromPickerValue } = MODES[mode];
  const text = value ? formatValue(value, today) : 'Not set';

  // Android's picker is a system dialog, which would draw above the lock.
  if (isLocked && isOpen) setIsOpen(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmValue(pickerValue) {
    setIsOpen(false);
    onChange(fromPickerValue(pickerValue));
  }

  return (
    <FieldFrame error={error} hint={hint} label={label}>
      <View style={[styles.box, error && INVALID_INPUT_STYLE]}>
        <Touchable aria-label={`${label}: ${text}`} onPress={openPicker} style={styles.target}>
          <Icon color={TONES.brand.accent} name={icon} size={18} />
          <AppText color={value ? PALETTE.text : PALETTE.subtleText} style={styles.text}>
            {text}
          </AppText>
        </Touchable>
        {isClearable && value && (
          <IconButton
            color={PALETTE.subtleText}
            icon="close-circle"
            label={`Clear ${label}`}
            onPress={() => onChange(null)}
            size={18}
            style={styles.clearButton}
          />
        )}
      </View>
      {isOpen && (
        <DatePicker
          initialValue={toPickerValue(value, today)}
          label={label}
          mode={mode}
          onConfirm={confirmValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const { backgroundColor, borderColor, borderRadius, borderWidth, minHeight } = INPUT_STYLE;

const styles = StyleSheet.create({
  box: { backgroundColor, borderColor, borderRadius, borderWidth, flexDirection: 'row', minHeight },
  target: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.tight,
    paddingLeft: SPACING.gap,
    paddingVertical: 4,
  },
  text: { flex: 1, fontSize: INPUT_STYLE.fontSize },
  clearButton: { marginLeft: -SPACING.tight },
});
