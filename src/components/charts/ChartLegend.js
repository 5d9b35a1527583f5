import { AppText } from '../ui/AppText';
import { FlexRow } from '../ui/Flex';

/** Each of `entries` is { label, symbol }. */
export function ChartLegend({ entries }) {
  return (
    <FlexRow aria-hidden gap={14} isWrapping>
      {entries.map(({ label, symbol }) => (
        <FlexRow gap={5} key={label}>
          {symbol}
          <AppText variant="small">{label}</AppText>
        </FlexRow>
      ))}
    </FlexRow>
  );
}
