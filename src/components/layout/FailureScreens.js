import { NewerDatabaseError } from '../../db/initializeDatabase';
import { TONES } from '../../theme/colors';
import { AppButton } from '../ui/AppButton';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ScreenFrame } from './ScreenFrame';

function FailureScreen({ title, message, onRetry }) {
  return (
    <ScreenFrame footer={<AppButton label="Try again" onPress={onRetry} />}>
      <CenteredMessage icon="alert-circle" message={message} title={title} tone={TONES.danger} />
    </ScreenFrame>
  );
}

export function DatabaseFailureScreen({ error, onRetry }) {
  const isNewer = error instanceof NewerDatabaseError;
  const explanation = isNewer
    ? 'Your records were saved by a newer version. Install the latest update to open them.'
    : 'Check that your phone has free storage, restart it, and try again.';
  return (
    <FailureScreen
      message={`${explanation} Nothing has been erased. Don’t uninstall the app: that would delete your records.`}
      onRetry={onRetry}
      title={isNewer ? 'Minutekeep needs an update' : 'Your records couldn’t be opened'}
    />
  );
}

export function RenderFailureScreen({ retry }) {
  return (
    <FailureScreen
      message="This screen couldn’t be shown. Your saved records are unchanged."
      onRetry={() => retry()}
      title="Something went wrong"
    />
  );
}
