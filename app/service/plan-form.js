import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { deletePriorPlan } from '../../src/db/priorPlans.repository';
import { createPriorPlanFormSchema } from '../../src/domain/serviceFormSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { getServiceContext } from '../../src/services/minutes.service';
import { savePriorPlan } from '../../src/services/servicePlan.service';
import { showToast } from '../../src/utils/toast';

export default function PriorPlanFormScreen() {
  const { serviceId, priorPlanId } = useLocalSearchParams();
  const dependencies = useDependencies();
  const { service, priorPlans } = useInitialQuery(getServiceContext, serviceId);
  const plan = priorPlans.find(({ id }) => id === priorPlanId);

  const recordForm = useRecordForm({
    schema: createPriorPlanFormSchema(
      service,
      priorPlans.filter((otherPlan) => otherPlan !== plan),
    ),
    defaultValues: plan,
    isEditing: true,
    onSave(values) {
      savePriorPlan(dependencies, { ...plan, ...values });
      showToast('Plan saved');
    },
  });

  return (
    <FormLayout recordForm={recordForm} subtitle={service.name} title="Correct earlier plan">
      <TextInputField
        hint={`Per ${service.period}`}
        inputMode="numeric"
        isRequired
        label="Planned minutes"
        name="plannedMinutes"
      />
      <PickerField
        hint="The next plan starts the day after."
        label="Last day of this plan"
        name="endDate"
      />
      <DeleteButton
        consequence="The next plan will apply to its dates."
        deleteRecord={deletePriorPlan}
        id={plan.id}
        onDeleted={recordForm.finish}
        recordName="plan"
      />
    </FormLayout>
  );
}
