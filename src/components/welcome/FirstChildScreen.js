import { useBackupImport } from '../../hooks/useBackupImport';
import { TONES } from '../../theme/colors';
import { openScreen } from '../../utils/navigation';
import { ImportDialogs } from '../export/ImportDialogs';
import { ScreenFrame } from '../layout/ScreenFrame';
import { ActionButton } from '../ui/ActionButton';
import { CenteredMessage } from '../ui/CenteredMessage';
import { Column } from '../ui/Flex';

export function FirstChildScreen() {
  const backupImport = useBackupImport();
  return (
    <ScreenFrame>
      <CenteredMessage
        icon="person"
        message="A name or nickname is enough to begin. Coming from another phone? Import the backup you exported there."
        title="Who are these records for?"
        tone={TONES.brand}
      >
        <Column style={{ alignSelf: 'stretch', marginTop: 16 }}>
          <ActionButton label="Create child profile" onPress={() => openScreen('/child/form')} />
          <ActionButton
            label="Import backup"
            onPress={backupImport.pickBackup}
            variant="outlined"
          />
        </Column>
      </CenteredMessage>
      <ImportDialogs backupImport={backupImport} />
    </ScreenFrame>
  );
}
