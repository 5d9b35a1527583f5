// Controls bound to the enclosing form. `deps` names the fields to validate again on a change.
import { useController } from 'react-hook-form';

import { toggleItem } from '../../utils/arrays';
import { ChipGroup, OptionChip } from '../ui/Chips';
import { Segments } from '../ui/Segments';
import { FieldFrame, FieldPair } from './FieldFrame';
import { PickerButton } from './PickerButton';

export function PickerField({ name, deps, ...props }) {
  const { field, fieldState } = useController({ name, rules: { deps } });
  return (
    <PickerButton
      error={fieldState.error?.message}
      onChange={field.onChange}
      value={field.value}
      {...props}
    />
  );
}

export function SegmentsField({ name, label, labels, deps, hint }) {
  const { field } = useController({ name, rules: { deps } });
  return (
    <FieldFrame hint={hint} label={label}>
      <Segments label={label} labels={labels} onChange={field.onChange} value={field.value} />
    </FieldFrame>
  );
}

/** `labels` maps each value to its text. With `isClearable`, a second tap clears the choice. */
export function ChoiceField({
  name,
  label,
  labels,
  deps,
  isRequired,
  isClearable,
  isScrollable,
  hint,
}) {
  const { field, fieldState } = useController({ name, rules: { deps } });
  return (
    <FieldFrame error={fieldState.error?.message} hint={hint} isRequired={isRequired} label={label}>
      <ChipGroup isScrollable={isScrollable}>
        {Object.entries(labels).map(([value, text]) => (
          <OptionChip
            isSelected={value === field.value}
            key={value}
            label={text}
            onPress={() => field.onChange(isClearable && value === field.value ? null : value)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

/** `values` is the array of selected keys of `labels`. */
export function CheckboxChips({ labels, values, onChange, ...frameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <ChipGroup>
        {Object.entries(labels).map(([value, text]) => (
          <OptionChip
            isSelected={values.includes(value)}
            key={value}
            label={text}
            onPress={() => onChange(toggleItem(values, value))}
            role="checkbox"
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

export function CheckboxesField({ name, ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <CheckboxChips
      error={fieldState.error?.message}
      onChange={field.onChange}
      values={field.value}
      {...props}
    />
  );
}

export function DateRangeFields({
  startLabel = 'Start date',
  endLabel = 'End date',
  startName = 'startDate',
  endName = 'endDate',
  deps = [],
  isClearable,
}) {
  return (
    <FieldPair>
      <PickerField
        deps={[endName, ...deps]}
        isClearable={isClearable}
        label={startLabel}
        name={startName}
      />
      <PickerField
        deps={[startName, ...deps]}
        isClearable={isClearable}
        label={endLabel}
        name={endName}
      />
    </FieldPair>
  );
}
