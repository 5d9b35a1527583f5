import { useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { PickerField, SegmentsField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { SUPPORT_KIND_LABELS } from '../../src/config/labels';
import {
  DOCUMENT_CATEGORY_SUGGESTIONS,
  SUPPORT_CATEGORY_SUGGESTIONS,
} from '../../src/config/suggestions';
import { deleteSupport, getSupport } from '../../src/db/supports.repository';
import { supportFormSchema } from '../../src/domain/formSchemas';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { saveSupport } from '../../src/services/support.service';
import { showToast } from '../../src/utils/toast';

export default function SupportFormScreen() {
  const { childId, supportId = null, kind: initialKind = 'accommodation' } = useLocalSearchParams();
  const dependencies = useDependencies();
  const support = useInitialQuery(getSupport, supportId);

  const recordForm = useRecordForm({
    schema: supportFormSchema,
    defaultValues: support ?? {
      kind: initialKind,
      title: null,
      category: null,
      receivedDate: null,
      note: null,
    },
    retainedFields: ['kind'],
    onSave(values) {
      saveSupport(dependencies, { childId, ...support, ...values });
      showToast(`${SUPPORT_KIND_LABELS[values.kind]} saved`);
    },
  });
  const kind = useWatch({ control: recordForm.form.control, name: 'kind' });
  const isDocument = kind === 'document';
  const recordName = SUPPORT_KIND_LABELS[kind].toLowerCase();

  return (
    <FormLayout
      canAddAnother={!support}
      recordForm={recordForm}
      title={`${support ? 'Edit' : 'New'} ${recordName}`}
    >
      <SegmentsField label="Kind" labels={SUPPORT_KIND_LABELS} name="kind" />
      <TextInputField
        isRequired
        label="Title"
        name="title"
        nextField="category"
        placeholder={isDocument ? 'Signed IEP' : 'Extra time on tests'}
      />
      <TextInputField
        label="Category"
        name="category"
        suggestions={isDocument ? DOCUMENT_CATEGORY_SUGGESTIONS : SUPPORT_CATEGORY_SUGGESTIONS}
      />
      {isDocument && <PickerField isClearable label="Date received" name="receivedDate" />}
      <TextInputField
        hint={isDocument && 'No file is attached. Keep the original in a safe place.'}
        label="Note"
        multiline
        name="note"
        placeholder={isDocument ? 'Where is the paper copy?' : 'When and where does it apply?'}
      />
      {support && (
        <DeleteButton
          deleteRecord={deleteSupport}
          id={support.id}
          onDeleted={recordForm.finish}
          recordName={recordName}
        />
      )}
    </FormLayout>
  );
}
