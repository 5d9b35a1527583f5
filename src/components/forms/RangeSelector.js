import { ChipGroup, OptionChip } from '../ui/Chips';
import { FlexColumn } from '../ui/Flex';
import { FieldPair } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** `selection` comes from useRangeSelection. */
export function RangeSelector({ selection, isScrollable }) {
  const { options, selectedKey, customRange, customError, setSelectedKey, setCustomRange } =
    selection;
  return (
    <FlexColumn gap={6}>
      <ChipGroup isScrollable={isScrollable}>
        {options.map(({ key, label }) => (
          <OptionChip
            isSelected={key === selectedKey}
            key={key}
            label={label}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipGroup>
      {selectedKey === 'custom' && (
        <FieldPair>
          <PickerButton
            label="From"
            onChange={(startDate) => setCustomRange({ ...customRange, startDate })}
            value={customRange.startDate}
          />
          <PickerButton
            error={customError}
            label="To"
            onChange={(endDate) => setCustomRange({ ...customRange, endDate })}
            value={customRange.endDate}
          />
        </FieldPair>
      )}
    </FlexColumn>
  );
}
