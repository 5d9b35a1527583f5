import { useState } from 'react';

import { BusyOverlay } from '../../src/components/dialogs/BusyOverlay';
import { FieldFrame } from '../../src/components/forms/FieldFrame';
import { TextBox } from '../../src/components/forms/TextBox';
import { ScreenFrame, ScrollContent } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton } from '../../src/components/ui/AppButton';
import { InlineNotice } from '../../src/components/ui/InlineNotice';
import { AREAS } from '../../src/config/areas';
import { useBusyTask } from '../../src/hooks/useBusyTask';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useStackNavigation } from '../../src/hooks/useStackNavigation';
import { deleteAllData } from '../../src/services/settings.service';
import { TONES } from '../../src/theme/colors';
import { logHandledError } from '../../src/utils/logging';
import { showErrorToast } from '../../src/utils/toast';

const CONFIRMATION_WORD = 'DELETE';
const INPUT_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

export default function DeleteAllScreen() {
  const dependencies = useDependencies();
  const { goToTab } = useStackNavigation();
  const { busyMessage, runBusy } = useBusyTask();
  const [text, setText] = useState('');

  async function handleDelete() {
    try {
      await runBusy('Deleting…', () => {
        deleteAllData(dependencies);
        goToTab(AREAS.home.routeName);
      });
    } catch (error) {
      logHandledError(error);
      showErrorToast('Couldn’t finish deleting. Try again.');
    }
  }

  const deleteButton = (
    <AppButton
      isDisabled={text.trim() !== CONFIRMATION_WORD}
      label="Delete all data"
      onPress={handleDelete}
      tone={TONES.danger}
    />
  );
  return (
    <ScreenFrame footer={deleteButton} header={<TitleBar isForm title="Delete all data" />}>
      <ScrollContent>
        <InlineNotice
          icon="alert-circle"
          message="This erases every child’s records, all drafts, reminders and settings from this phone. Only a backup can bring the records back."
          tone={TONES.danger}
        />
        <FieldFrame label={INPUT_LABEL}>
          <TextBox
            autoCapitalize="characters"
            autoCorrect={false}
            label={INPUT_LABEL}
            onChangeText={setText}
            returnKeyType="done"
            value={text}
          />
        </FieldFrame>
      </ScrollContent>
      {busyMessage && <BusyOverlay message={busyMessage} />}
    </ScreenFrame>
  );
}
