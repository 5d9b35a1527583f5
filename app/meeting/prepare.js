import { useLocalSearchParams } from 'expo-router';
import { useFormState } from 'react-hook-form';

import { BusyOverlay } from '../../src/components/dialogs/BusyOverlay';
import { SubmitButton } from '../../src/components/forms/FormFrame';
import { FormLayout } from '../../src/components/forms/FormLayout';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { PreparationSections } from '../../src/components/meetings/PreparationSections';
import { AppText } from '../../src/components/ui/AppText';
import { concernsFormSchema } from '../../src/domain/formSchemas';
import { describeMeeting } from '../../src/domain/meetings';
import { useDependencies } from '../../src/hooks/useDependencies';
import { usePdfSharing } from '../../src/hooks/usePdfSharing';
import { useQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import { useToday } from '../../src/hooks/useToday';
import { saveConcerns } from '../../src/services/meeting.service';
import { buildHandoutHtml, getPreparation } from '../../src/services/preparation.service';
import { showToast } from '../../src/utils/toast';

function PreparationForm({ preparation, today }) {
  const { meeting } = preparation;
  const dependencies = useDependencies();
  const { busyMessage, sharePdf } = usePdfSharing();
  const recordForm = useRecordForm({
    schema: concernsFormSchema,
    defaultValues: { concerns: meeting.concerns },
    onSave({ concerns }) {
      saveConcerns(dependencies, meeting, concerns);
      showToast('Concerns saved');
    },
  });
  const { isDirty } = useFormState({ control: recordForm.form.control });

  async function createHandout() {
    if (isDirty && !(await recordForm.saveAndContinue())) return;
    await sharePdf('handout', (database) => buildHandoutHtml(database, meeting.id, today));
  }

  const actions = (
    <>
      <AppText style={{ textAlign: 'center' }} variant="caption">
        The handout omits private notes and the contact log.
      </AppText>
      <SubmitButton icon="share-outline" label="Create handout" onPress={createHandout} />
    </>
  );
  return (
    <FormLayout
      actions={actions}
      recordForm={recordForm}
      subtitle={describeMeeting(meeting, today)}
      title="Prepare"
    >
      <TextInputField
        label="Your concerns"
        multiline
        name="concerns"
        placeholder="What do you want to raise?"
      />
      {isDirty && (
        <SubmitButton
          label="Save concerns"
          onPress={recordForm.saveAndContinue}
          variant="outlined"
        />
      )}
      <PreparationSections preparation={preparation} today={today} />
      {busyMessage && <BusyOverlay message={busyMessage} />}
    </FormLayout>
  );
}

export default function PreparationScreen() {
  const { meetingId } = useLocalSearchParams();
  const today = useToday();
  const preparation = useQuery(getPreparation, meetingId, today);
  return preparation ? (
    <PreparationForm preparation={preparation} today={today} />
  ) : (
    <RecordNotFound />
  );
}
