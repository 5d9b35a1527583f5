import { useWatch } from 'react-hook-form';

import { parseIntegerInput } from '../../domain/formInput';
import { serviceFields } from '../../domain/recordSchemas';
import { describePlan } from '../../domain/serviceDescriptions';
import { isPlanChanged } from '../../domain/serviceFormSchemas';
import { TONES } from '../../theme/colors';
import { ChoiceField, PickerField } from '../forms/fields';
import { InlineNotice } from '../ui/InlineNotice';
import { ContentCard } from '../ui/ContentCard';

const CHANGE_KIND_LABELS = { correction: 'Fixing a mistake', amendment: 'The plan changed' };

/** Reads the typed plan back, as in "2 × 30 min a week". */
export function PlanReadback() {
  const [plannedInput, period, sessionInput] = useWatch({
    name: ['plannedMinutes', 'period', 'defaultSessionMinutes'],
  });
  const { success, data: plannedMinutes } = serviceFields.plannedMinutes.safeParse(
    parseIntegerInput(plannedInput),
  );
  if (!success) return null;
  const message = describePlan({
    plannedMinutes,
    period,
    defaultSessionMinutes: parseIntegerInput(sessionInput),
  });
  return <InlineNotice icon="time" message={message} tone={TONES.services} />;
}

/** Appears when the plan of `service`, which has sessions, is edited. */
export function PlanChangeFields({ service }) {
  const [plannedMinutes, period, changeKind] = useWatch({
    name: ['plannedMinutes', 'period', 'changeKind'],
  });
  if (!isPlanChanged(service, { plannedMinutes, period })) return null;

  const amendmentHint =
    period === service.period
      ? 'Earlier dates keep the old plan.'
      : 'This service ends the day before, and a new one starts with any later sessions.';
  return (
    <ContentCard tone={TONES.services}>
      <ChoiceField
        deps={['changeDate']}
        hint={
          changeKind === 'correction' && 'Past totals are counted again with the corrected plan.'
        }
        isRequired
        label="Why is the plan different?"
        labels={CHANGE_KIND_LABELS}
        name="changeKind"
      />
      {changeKind === 'amendment' && (
        <PickerField hint={amendmentHint} label="New plan starts" name="changeDate" />
      )}
    </ContentCard>
  );
}
