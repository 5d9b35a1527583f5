import { useLocalSearchParams } from 'expo-router';

import { DeleteButton } from '../../src/components/dialogs/DeleteButton';
import { ChoiceField, PickerField } from '../../src/components/forms/fields';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { PROGRESS_SOURCE_LABELS, RATING_LABELS } from '../../src/config/labels';
import { getGoal } from '../../src/db/goals.repository';
import { deleteProgressNote, getProgressNote } from '../../src/db/progressNotes.repository';
import { createProgressNoteFormSchema } from '../../src/domain/formSchemas';
import { describeGoalTarget } from '../../src/domain/goalProgress';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { useToday } from '../../src/hooks/useToday';
import { saveProgressNote } from '../../src/services/goal.service';
import { showToast } from '../../src/utils/toast';

export default function ProgressNoteFormScreen() {
  const { goalId, noteId = null } = useLocalSearchParams();
  const dependencies = useDependencies();
  const today = useToday();
  const goal = useInitialQuery(getGoal, goalId);
  const note = useInitialQuery(getProgressNote, noteId);

  const recordForm = useRecordForm({
    schema: createProgressNoteFormSchema(today),
    defaultValues: note ?? {
      date: today,
      rating: null,
      source: 'school_report',
      measuredValue: null,
      note: null,
    },
    isEditing: note !== null,
    onSave(values) {
      saveProgressNote(dependencies, { goalId, ...note, ...values });
      showToast('Progress note saved');
    },
  });

  return (
    <FormLayout
      recordForm={recordForm}
      subtitle={goal.area}
      title={note ? 'Edit progress note' : 'New progress note'}
    >
      <PickerField label="Date" name="date" />
      <ChoiceField isRequired label="Rating" labels={RATING_LABELS} name="rating" />
      <ChoiceField label="Source" labels={PROGRESS_SOURCE_LABELS} name="source" />
      <TextInputField
        hint={describeGoalTarget(goal) || goal.unit}
        inputMode="decimal"
        label="Measured value"
        name="measuredValue"
        nextField="note"
      />
      <TextInputField
        label="Note"
        multiline
        name="note"
        placeholder="What was reported, or what did you see?"
      />
      {note && (
        <DeleteButton
          deleteRecord={deleteProgressNote}
          id={note.id}
          onDeleted={recordForm.finish}
          recordName="progress note"
        />
      )}
    </FormLayout>
  );
}
