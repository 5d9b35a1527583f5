import { useState } from 'react';

import { getLatestValue, hasMeasurements } from '../../domain/goalProgress';
import { TONES } from '../../theme/colors';
import { ProgressChart } from '../charts/ProgressChart';
import { AppText } from '../ui/AppText';
import { Figure } from '../ui/Figure';
import { Row } from '../ui/Flex';
import { LabeledTextGroup } from '../ui/LabeledText';
import { Panel } from '../ui/Panel';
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
      <Panel tone={TONES.goals}>
        <AppText selectable>{goal.text}</AppText>
        {isMeasured && (
          <Row gap={24} isWrapping style={{ alignItems: 'flex-end' }}>
            <Figure label="Baseline" tone={TONES.goals} value={goal.baselineValue} />
            <Figure label="Latest" tone={TONES.goals} value={latestValue} />
            <Figure label="Target" tone={TONES.goals} value={goal.targetValue} />
            <AppText style={{ maxWidth: '100%' }} variant="caption">
              {goal.unit}
            </AppText>
          </Row>
        )}
      </Panel>
      {notes.length > 0 && (
        <Panel>
          {isMeasured && (
            <Segments
              label="Chart"
              labels={METRIC_LABELS}
              onChange={setSelectedMetric}
              value={metric}
            />
          )}
          <ProgressChart goal={goal} metric={metric} notes={notes} />
        </Panel>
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
