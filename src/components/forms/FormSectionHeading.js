import { Divider } from 'react-native-paper';

import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';

export function FormSectionHeading({ title, description }) {
  return (
    <Column gap={14}>
      <Divider bold />
      <Column gap={2}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {description && <AppText variant="caption">{description}</AppText>}
      </Column>
    </Column>
  );
}
