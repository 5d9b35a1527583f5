import { TONES } from '../../theme/colors';
import { CenteredMessage } from '../ui/CenteredMessage';
import { ScreenFrame } from './ScreenFrame';
import { TitleBar } from './TitleBar';

export function RecordNotFound() {
  return (
    <ScreenFrame header={<TitleBar title="Not found" />}>
      <CenteredMessage
        icon="document"
        message="It may have been deleted. Go back to see your current records."
        title="This record isn’t here"
        tone={TONES.neutral}
      />
    </ScreenFrame>
  );
}
