import { Divider } from 'react-native-paper';

import { AppText } from '../ui/AppText';
import { FlexColumn } from '../ui/Flex';

export function FormSectionHeading({ title, description }) {
  return (
    <FlexColumn gap={14}>
      <Divider bold />
      <FlexColumn gap={2}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description && <AppText variant="caption">{description}</AppText>}
      </FlexColumn>
    </FlexColumn>
  );
}
