import { TONES } from '../../theme/colors';
import { formatTimestamp } from '../../utils/dateFormat';
import { capitalizeText, formatCount, formatDecimal } from '../../utils/text';
import { BusyOverlay } from '../dialogs/BusyOverlay';
import { ConfirmationDialog } from '../dialogs/ConfirmationDialog';
import { FigureTable } from '../ui/FigureTable';
import { InlineNotice } from '../ui/InlineNotice';

function ImportPreviewDialog({ preview, onCancel, onConfirm }) {
  const { backup, rows, newerCount } = preview;
  const tableRows = rows
    .filter(({ backupCount, deviceCount }) => backupCount + deviceCount > 0)
    .map(({ label, backupCount, deviceCount }) => [
      capitalizeText(label),
      formatDecimal(backupCount),
      formatDecimal(deviceCount),
    ]);
  return (
    <ConfirmationDialog
      confirmLabel="Replace all"
      isDestructive
      message={`Made ${formatTimestamp(backup.exportedAt)}. It will replace every record on this phone.`}
      onCancel={onCancel}
      onConfirm={onConfirm}
      title="Import this backup?"
    >
      {newerCount > 0 && (
        <InlineNotice
          icon="alert-circle"
          message={`${formatCount(newerCount, 'record')} added or changed on this phone since then would be lost.`}
          tone={TONES.danger}
        />
      )}
      <FigureTable headings={['Records', 'Backup', 'This phone']} rows={tableRows} />
    </ConfirmationDialog>
  );
}

/** Shows the current step of `backupImport`, which comes from useBackupImport. */
export function ImportDialogs({ backupImport }) {
  const { busyMessage, preview, failure } = backupImport;
  if (busyMessage) return <BusyOverlay message={busyMessage} />;
  if (preview)
    return (
      <ImportPreviewDialog
        onCancel={backupImport.dismissPreview}
        onConfirm={backupImport.replaceAll}
        preview={preview}
      />
    );
  if (!failure) return null;
  return (
    <ConfirmationDialog
      cancelLabel="OK"
      message={`${failure.message} Nothing on this phone was changed.`}
      onCancel={backupImport.dismissFailure}
      title={failure.title}
    />
  );
}
