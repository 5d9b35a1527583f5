import { useLocalSearchParams } from 'expo-router';

import { DateRangeFields, SegmentsField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { FormSectionHeading } from '../../src/components/forms/FormSectionHeading';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { PlanChangeFields, PlanReadback } from '../../src/components/services/PlanFields';
import { PERIOD_LABELS } from '../../src/config/labels';
import {
  PROVIDER_ROLE_SUGGESTIONS,
  SERVICE_NAME_SUGGESTIONS,
  SETTING_SUGGESTIONS,
} from '../../src/config/suggestions';
import { createServiceFormSchema, isPlanChanged } from '../../src/domain/serviceFormSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { getServiceContext } from '../../src/services/minutes.service';
import { amendService, saveService } from '../../src/services/servicePlan.service';
import { getToday } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

const NEW_SERVICE_VALUES = {
  name: null,
  providerRole: null,
  setting: null,
  plannedMinutes: null,
  period: 'week',
  defaultSessionMinutes: null,
  startDate: null,
  endDate: null,
};

export default function ServiceFormScreen() {
  const { childId, serviceId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const {
    service,
    priorPlans = [],
    sessionCount,
  } = useInitialQuery(getServiceContext, serviceId) ?? {};
  const loggedService = sessionCount > 0 ? service : null;

  const recordForm = useRecordForm({
    schema: createServiceFormSchema(loggedService, priorPlans),
    defaultValues: { ...(service ?? NEW_SERVICE_VALUES), changeKind: null, changeDate: getToday() },
    retainedFields: ['startDate', 'endDate'],
    onSave({ changeKind, changeDate, ...values }) {
      if (changeKind === 'amendment' && isPlanChanged(service, values)) {
        amendService(dependencies, service, values, changeDate);
        showToast(
          values.period === service.period
            ? 'Plan change saved'
            : 'The new plan is listed as a new service',
        );
        return;
      }
      // Clearing the end date of an ended service resumes it.
      const active =
        !service || service.active || (service.endDate !== null && values.endDate === null);
      saveService(dependencies, { childId, ...service, ...values, active });
      showToast('Service saved');
    },
  });

  return (
    <FormLayout
      canAddAnother={!service}
      recordForm={recordForm}
      title={service ? 'Edit service' : 'New service'}
    >
      <TextInputField
        isRequired
        label="Name"
        name="name"
        nextField="providerRole"
        suggestions={SERVICE_NAME_SUGGESTIONS}
      />
      <TextInputField
        label="Provider role"
        name="providerRole"
        nextField="setting"
        suggestions={PROVIDER_ROLE_SUGGESTIONS}
      />
      <TextInputField
        label="Setting"
        name="setting"
        nextField="plannedMinutes"
        suggestions={SETTING_SUGGESTIONS}
      />
      <TextInputField
        inputMode="numeric"
        isRequired
        label="Planned minutes"
        name="plannedMinutes"
        placeholder="The total for a week or a month"
      />
      <SegmentsField label="Per" labels={PERIOD_LABELS} name="period" />
      {loggedService && <PlanChangeFields service={loggedService} />}
      <FormSectionHeading
        description="Optional. These make logging faster and the balance exact."
        title="More about this service"
      />
      <TextInputField
        inputMode="numeric"
        label="Usual session length"
        name="defaultSessionMinutes"
        placeholder="Minutes"
      />
      <PlanReadback />
      <DateRangeFields deps={['changeDate']} isClearable />
    </FormLayout>
  );
}
