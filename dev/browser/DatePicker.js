import { useRef } from 'react';

import { PickerDialog } from '../../src/components/forms/PickerDialog';
import { MAX_DATE, MIN_DATE } from '../../src/config/limits';
import { parseDate, toDateString, toTimestamp, toTimeString } from '../../src/utils/dates';

const INPUT_STYLE = { font: 'inherit', fontFamily: 'Roboto, system-ui', fontSize: 18, padding: 12 };

export function DatePicker({ label, mode, initialValue, onConfirm, onDismiss }) {
  const inputRef = useRef(null);
  const isDate = mode === 'date';

  function confirmInput() {
    if (!inputRef.current.reportValidity()) return;
    const { value } = inputRef.current;
    onConfirm(isDate ? parseDate(value) : new Date(toTimestamp(toDateString(initialValue), value)));
  }

  return (
    <PickerDialog label={label} onConfirm={confirmInput} onDismiss={onDismiss}>
      <input
        aria-label={`Choose ${mode}`}
        defaultValue={isDate ? toDateString(initialValue) : toTimeString(initialValue)}
        max={isDate ? MAX_DATE : undefined}
        min={isDate ? MIN_DATE : undefined}
        ref={inputRef}
        required
        style={INPUT_STYLE}
        type={mode}
      />
    </PickerDialog>
  );
}
