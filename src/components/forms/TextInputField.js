import { useController, useFormContext } from 'react-hook-form';

import { ChipGroup, OptionChip } from '../ui/Chips';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

function getReturnKeyProps(multiline, nextField, setFocus) {
  if (multiline) return {};
  if (!nextField) return { returnKeyType: 'done' };
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };
}

/**
 * `deps` names the fields to validate again when this one changes. `nextField` names the field that
 * the return key moves to. `accessibleLabel` stands in for an absent visible `label`.
 */
export function TextInputField({
  name,
  label,
  accessibleLabel = label,
  isRequired,
  hint,
  deps,
  nextField,
  suggestions = [],
  multiline = false,
  ...props
}) {
  const { setFocus } = useFormContext();
  const { field, fieldState } = useController({ name, rules: { deps } });
  const text = String(field.value ?? '');

  const suggestionChips = suggestions.length > 0 && (
    <ChipGroup isScrollable>
      {suggestions.map((suggestion) => (
        <OptionChip
          isSelected={suggestion === text}
          key={suggestion}
          label={suggestion}
          onPress={() => field.onChange(suggestion)}
          role="button"
        />
      ))}
    </ChipGroup>
  );

  return (
    <FieldFrame
      error={fieldState.error?.message}
      footer={suggestionChips}
      hint={hint}
      isRequired={isRequired}
      label={label}
    >
      <TextBox
        isInvalid={fieldState.invalid}
        label={accessibleLabel}
        multiline={multiline}
        onBlur={field.onBlur}
        onChangeText={(changedText) => field.onChange(changedText || null)}
        ref={field.ref}
        value={text}
        {...getReturnKeyProps(multiline, nextField, setFocus)}
        {...props}
      />
    </FieldFrame>
  );
}
