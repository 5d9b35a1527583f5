import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDependencies } from '../../hooks/useDependencies';
import { removeRecord } from '../../services/records.service';
import { TONES } from '../../theme/colors';
import { attemptWrite } from '../../utils/attemptWrite';
import { capitalizeText } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { AppButton } from '../ui/AppButton';
import { ConfirmationDialog } from './ConfirmationDialog';

/** Asks, then deletes the record `id` with the repository function `deleteRecord`. */
export function DeleteButton({ recordName, id, deleteRecord, consequence, onDeleted }) {
  const dependencies = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestConfirmation() {
    Keyboard.dismiss();
    setIsConfirming(true);
  }

  function confirmDeletion() {
    setIsConfirming(false);
    if (!attemptWrite(() => removeRecord(dependencies, deleteRecord, id))) return;
    showToast(`${capitalizeText(recordName)} deleted`);
    onDeleted?.();
  }

  return (
    <>
      <AppButton
        label={`Delete ${recordName}`}
        onPress={requestConfirmation}
        tone={TONES.danger}
        variant="text"
      />
      {isConfirming && (
        <ConfirmationDialog
          confirmLabel="Delete"
          isDestructive
          message={[consequence, 'This can’t be undone.'].filter(Boolean).join('\n\n')}
          onCancel={() => setIsConfirming(false)}
          onConfirm={confirmDeletion}
          title={`Delete this ${recordName}?`}
        />
      )}
    </>
  );
}
