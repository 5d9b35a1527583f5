import { useLocalSearchParams } from 'expo-router';

import { PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { getService } from '../../src/db/services.repository';
import { serviceEndFormSchema } from '../../src/domain/serviceFormSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { setServiceEnd } from '../../src/services/servicePlan.service';
import { attemptWrite } from '../../src/utils/attemptWrite';
import { getEarlierDate, getToday } from '../../src/utils/dates';
import { showToast } from '../../src/utils/toast';

export default function EndServiceScreen() {
  const { serviceId } = useLocalSearchParams();
  const dependencies = useDependencies();
  const service = useInitialQuery(getService, serviceId);
  const today = getToday();

  const recordForm = useRecordForm({
    schema: serviceEndFormSchema,
    defaultValues: {
      startDate: service.startDate,
      endDate: getEarlierDate(service.endDate ?? today, today),
    },
    isEditing: true,
    onSave({ endDate }) {
      setServiceEnd(dependencies, serviceId, { endDate, active: false });
      showToast('Service ended', () =>
        attemptWrite(() => setServiceEnd(dependencies, serviceId, service)),
      );
    },
  });

  return (
    <FormLayout
      recordForm={recordForm}
      saveLabel="End service"
      subtitle={service.name}
      title="End service"
    >
      <PickerField label="Last day" name="endDate" />
      <InlineNotice message="No minutes are planned after this day. The sessions are kept, and you can resume the service later." />
    </FormLayout>
  );
}
