import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { MISSED_REASON_LABELS, SESSION_STATUS_LABELS } from '../../config/labels';
import { SPACING } from '../../theme/metrics';
import { formatFullDate } from '../../utils/dateFormat';
import { AppText } from '../ui/AppText';
import { ChipGroup, OptionChip } from '../ui/Chips';
import { FlexColumn } from '../ui/Flex';
import { Segments } from '../ui/Segments';

const OUTCOME_LABELS = { ...SESSION_STATUS_LABELS, skipped: 'Skip' };

export const BatchDateRow = memo(function DateRow({ date, outcome, onChange }) {
  const dateLabel = formatFullDate(date);
  const { status, missedReason } = outcome;
  return (
    <FlexColumn gap={6} style={styles.row}>
      <AppText variant="strong">{dateLabel}</AppText>
      <Segments
        label={dateLabel}
        labels={OUTCOME_LABELS}
        namePrefix={dateLabel}
        onChange={(value) => onChange(date, { ...outcome, status: value })}
        value={status}
      />
      {status === 'missed' && (
        <ChipGroup>
          {Object.entries(MISSED_REASON_LABELS).map(([reason, label]) => (
            <OptionChip
              isSelected={reason === missedReason}
              key={reason}
              label={label}
              onPress={() =>
                onChange(date, { status, missedReason: reason === missedReason ? null : reason })
              }
            />
          ))}
        </ChipGroup>
      )}
    </FlexColumn>
  );
});

const styles = StyleSheet.create({ row: { padding: SPACING.gap } });
