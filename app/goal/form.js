import { useLocalSearchParams } from 'expo-router';

import { FieldPair } from '../../src/components/forms/FieldFrame';
import { SegmentsField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { FormSectionHeading } from '../../src/components/forms/FormSectionHeading';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { GOAL_STATUS_LABELS } from '../../src/config/labels';
import { GOAL_AREA_SUGGESTIONS, UNIT_SUGGESTIONS } from '../../src/config/suggestions';
import { getGoal } from '../../src/db/goals.repository';
import { goalFormSchema } from '../../src/domain/formSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { saveGoal } from '../../src/services/goal.service';
import { showToast } from '../../src/utils/toast';

const NEW_GOAL_VALUES = {
  area: null,
  text: null,
  baseline: null,
  criteria: null,
  method: null,
  status: 'active',
  unit: null,
  baselineValue: null,
  targetValue: null,
};

export default function GoalFormScreen() {
  const { childId, goalId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const goal = useInitialQuery(getGoal, goalId);

  const recordForm = useRecordForm({
    schema: goalFormSchema,
    defaultValues: goal ?? NEW_GOAL_VALUES,
    onSave(values) {
      saveGoal(dependencies, { childId, ...goal, ...values });
      showToast('Goal saved');
    },
  });

  return (
    <FormLayout
      canAddAnother={!goal}
      recordForm={recordForm}
      title={goal ? 'Edit goal' : 'New goal'}
    >
      <TextInputField
        isRequired
        label="Area"
        name="area"
        nextField="text"
        suggestions={GOAL_AREA_SUGGESTIONS}
      />
      <TextInputField
        isRequired
        label="Goal"
        multiline
        name="text"
        placeholder="As written in the IEP"
      />
      <TextInputField
        label="Baseline"
        multiline
        name="baseline"
        placeholder="Where things stood at the start"
      />
      <TextInputField
        label="Target or criteria"
        multiline
        name="criteria"
        placeholder="What counts as met"
      />
      <TextInputField
        label="Measurement method"
        name="method"
        placeholder="Teacher data, work samples"
      />
      <SegmentsField label="Status" labels={GOAL_STATUS_LABELS} name="status" />
      <FormSectionHeading
        description="Optional. The target can be above or below the baseline."
        title="Chart it in numbers"
      />
      <TextInputField
        autoCapitalize="none"
        label="Unit"
        name="unit"
        nextField="baselineValue"
        suggestions={UNIT_SUGGESTIONS}
      />
      <FieldPair>
        <TextInputField
          inputMode="decimal"
          label="Baseline number"
          name="baselineValue"
          nextField="targetValue"
        />
        <TextInputField inputMode="decimal" label="Target number" name="targetValue" />
      </FieldPair>
    </FormLayout>
  );
}
