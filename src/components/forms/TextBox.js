import { use, useRef, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { InputFocusContext } from '../../hooks/useFocusedInputScroll';
import { PALETTE, TONES } from '../../theme/colors';
import { INPUT_STYLE } from '../../theme/metrics';
import { INVALID_INPUT_STYLE } from './FieldFrame';

/** The platform's text input. Paper's has a fixed height, which clips enlarged text. */
export function TextBox({ ref, label, isInvalid, multiline, onBlur, style, ...props }) {
  const inputRef = useRef(null);
  const setFocusedInput = use(InputFocusContext);
  const [isFocused, setIsFocused] = useState(false);

  function attachInput(input) {
    inputRef.current = input;
    ref?.(input);
  }

  function handleFocus() {
    setIsFocused(true);
    setFocusedInput(inputRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    setFocusedInput(null);
    onBlur?.();
  }

  return (
    <TextInput
      aria-label={label}
      autoComplete="off"
      multiline={multiline}
      onBlur={handleBlur}
      onFocus={handleFocus}
      placeholderTextColor={PALETTE.subtleText}
      ref={attachInput}
      style={[
        INPUT_STYLE,
        styles.input,
        multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && INVALID_INPUT_STYLE,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { maxHeight: 240, minHeight: 96, textAlignVertical: 'top' },
  focused: { borderColor: TONES.brand.accent },
});
