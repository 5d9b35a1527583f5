import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';

/** Each of `entries` is { label, symbol }. */
export function ChartLegend({ entries }) {
  return (
    <Row aria-hidden gap={14} isWrapping>
      {entries.map(({ label, symbol }) => (
        <Row gap={5} key={label}>
          {symbol}
          <AppText variant="small">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
