import { ChipRow, OptionChip } from '../ui/Chips';
import { Column } from '../ui/Flex';
import { FieldPair } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** `selection` comes from useRangeSelection. */
export function RangeSelector({ selection, isScrollable }) {
  const { options, selectedKey, customRange, customError, setSelectedKey, setCustomRange } =
    selection;
  return (
    <Column gap={6}>
      <ChipRow isScrollable={isScrollable}>
        {options.map(({ key, label }) => (
          <OptionChip
            isSelected={key === selectedKey}
            key={key}
            label={label}
            onPress={() => setSelectedKey(key)}
          />
        ))}
      </ChipRow>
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
    </Column>
  );
}
