import { useState } from 'react';

import { getLatestValue, hasMeasurements } from '../../domain/goalProgress';
import { TONES } from '../../theme/colors';
import { ProgressChart } from '../charts/ProgressChart';
import { AppText } from '../ui/AppText';
import { KeyFigure } from '../ui/KeyFigure';
import { FlexRow } from '../ui/Flex';
import { LabeledTextGroup } from '../ui/LabeledText';
import { ContentCard } from '../ui/ContentCard';
import { Segments } from '../ui/Segments';

const METRIC_LABELS = { rating: 'Rating', measurement: 'Measurement' };

export function GoalOverview({ goal, notes }) {
  const [selectedMetric, setSelectedMetric] = useState(null);
  const isMeasured = hasMeasurements(goal, notes);
  const latestValue = getLatestValue(notes);
  const defaultMetric = latestValue === null ? 'rating' : 'measurement';
  const metric = isMeasured ? (selectedMetric ?? defaultMetric) : 'rating';

  return (
    <>
      <ContentCard tone={TONES.goals}>
        <AppText selectable>{goal.text}</AppText>
        {isMeasured && (
          <FlexRow gap={24} isWrapping style={{ alignItems: 'flex-end' }}>
            <KeyFigure label="Baseline" tone={TONES.goals} value={goal.baselineValue} />
            <KeyFigure label="Latest" tone={TONES.goals} value={latestValue} />
            <KeyFigure label="Target" tone={TONES.goals} value={goal.targetValue} />
            <AppText style={{ maxWidth: '100%' }} variant="caption">
              {goal.unit}
            </AppText>
          </FlexRow>
        )}
      </ContentCard>
      {notes.length > 0 && (
        <ContentCard>
          {isMeasured && (
            <Segments
              label="Chart"
              labels={METRIC_LABELS}
              onChange={setSelectedMetric}
              value={metric}
            />
          )}
          <ProgressChart goal={goal} metric={metric} notes={notes} />
        </ContentCard>
      )}
      <LabeledTextGroup
        entries={[
          ['Baseline', goal.baseline],
          ['Target or criteria', goal.criteria],
          ['Measured by', goal.method],
        ]}
      />
    </>
  );
}
