import { useBackupImport } from '../../hooks/useBackupImport';
import { TONES } from '../../theme/colors';
import { openScreen } from '../../utils/navigation';
import { ImportDialogs } from '../export/ImportDialogs';
import { ScreenFrame } from '../layout/ScreenFrame';
import { AppButton } from '../ui/AppButton';
import { CenteredMessage } from '../ui/CenteredMessage';
import { FlexColumn } from '../ui/Flex';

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
        <FlexColumn style={{ alignSelf: 'stretch', marginTop: 16 }}>
          <AppButton label="Create child profile" onPress={() => openScreen('/child/form')} />
          <AppButton label="Import backup" onPress={backupImport.pickBackup} variant="outlined" />
        </FlexColumn>
      </CenteredMessage>
      <ImportDialogs backupImport={backupImport} />
    </ScreenFrame>
  );
}
