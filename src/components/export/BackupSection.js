import { AREAS } from '../../config/areas';
import { useBackupExport } from '../../hooks/useBackupExport';
import { useBackupImport } from '../../hooks/useBackupImport';
import { useStackNavigation } from '../../hooks/useStackNavigation';
import { TONES } from '../../theme/colors';
import { formatShortDate } from '../../utils/dateFormat';
import { toDateString } from '../../utils/dates';
import { BusyOverlay } from '../dialogs/BusyOverlay';
import { ConfirmationDialog } from '../dialogs/ConfirmationDialog';
import { FlexColumn } from '../ui/Flex';
import { InlineNotice } from '../ui/InlineNotice';
import { NavigationRow } from '../ui/ListRow';
import { RowGroup } from '../ui/ContentCard';
import { TitledSection } from '../ui/SectionHeading';
import { ImportDialogs } from './ImportDialogs';

export function BackupSection({ lastBackupAt, today }) {
  const { goToTab } = useStackNavigation();
  const backupExport = useBackupExport();
  const backupImport = useBackupImport(() => goToTab(AREAS.home.routeName));
  const lastBackup = lastBackupAt
    ? `Last backup ${formatShortDate(toDateString(lastBackupAt), today)}`
    : 'No backup yet';

  return (
    <TitledSection title="Backup">
      <FlexColumn>
        <RowGroup>
          <NavigationRow
            icon="share-outline"
            onPress={backupExport.shareBackup}
            subtitle={`${lastBackup} · all children`}
            title="Export backup"
          />
          <NavigationRow
            icon="save-outline"
            onPress={backupExport.saveBackup}
            subtitle="Keep a backup in your files"
            title="Save to device"
          />
          <NavigationRow
            icon="download-outline"
            onPress={backupImport.pickBackup}
            subtitle="Replaces everything on this phone"
            title="Import backup"
          />
        </RowGroup>
        <InlineNotice
          icon="lock-open"
          message="A backup file is not encrypted: anyone who has it can read it. A new phone starts empty, so keep a copy somewhere private, away from this phone."
          tone={TONES.neutral}
        />
      </FlexColumn>
      {backupExport.busyMessage && <BusyOverlay message={backupExport.busyMessage} />}
      {backupExport.isConfirming && (
        <ConfirmationDialog
          cancelLabel="Not saved"
          confirmLabel="Yes, it’s saved"
          message="Minutekeep can’t tell whether the file was saved or sent."
          onCancel={backupExport.dismissConfirmation}
          onConfirm={backupExport.confirmShare}
          title="Did you save the backup?"
        />
      )}
      <ImportDialogs backupImport={backupImport} />
    </TitledSection>
  );
}
