import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { PickerDialog } from '../components/forms/PickerDialog';
import { MAX_DATE, MIN_DATE } from '../config/limits';
import { TONES } from '../theme/colors';
import { toTimestamp } from '../utils/dates';

const BOUNDS = {
  minimumDate: new Date(toTimestamp(MIN_DATE)),
  maximumDate: new Date(toTimestamp(MAX_DATE, '23:59')),
};

// The library's Android component reopens on every render, so this uses its imperative API.
function AndroidDatePicker({ mode, initialValue, onConfirm, onDismiss }) {
  const handleConfirm = useEffectEvent((event, value) => onConfirm(value));
  const handleDismiss = useEffectEvent(() => onDismiss());
  const [value] = useState(initialValue);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...BOUNDS,
      mode,
      value,
      onValueChange: handleConfirm,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value]);

  return null;
}

// iOS reports only changes, so choosing the initial value needs a Done button.
function IosDatePicker({ label, mode, initialValue, onConfirm, onDismiss }) {
  const [value, setValue] = useState(initialValue);
  return (
    <PickerDialog label={label} onConfirm={() => onConfirm(value)} onDismiss={onDismiss}>
      <DateTimePicker
        {...BOUNDS}
        accentColor={TONES.brand.accent}
        display={mode === 'date' ? 'inline' : 'spinner'}
        mode={mode}
        onValueChange={(event, changedValue) => setValue(changedValue)}
        themeVariant="light"
        value={value}
      />
    </PickerDialog>
  );
}

/** Is open while mounted. `mode` is 'date' or 'time'; values are Date objects. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
