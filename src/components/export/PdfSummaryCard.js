import { useState } from 'react';
import { View } from 'react-native';

import { SUMMARY_SECTION_LABELS } from '../../config/labels';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import { useRangeSelection } from '../../hooks/useRangeSelection';
import { buildSummaryHtml } from '../../services/summary.service';
import { TONES } from '../../theme/colors';
import { BusyOverlay } from '../dialogs/BusyOverlay';
import { FieldFrame } from '../forms/FieldFrame';
import { CheckboxChips } from '../forms/fields';
import { RangeSelector } from '../forms/RangeSelector';
import { AppButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { IconBadge } from '../ui/Badges';
import { FlexRow } from '../ui/Flex';
import { ContentCard } from '../ui/ContentCard';
import { SwitchRow } from '../ui/SwitchRow';

const DEFAULT_SECTION_KEYS = Object.keys(SUMMARY_SECTION_LABELS).filter(
  (key) => key !== 'contactLog',
);

export function PdfSummaryCard({ child, pastSchoolYears, lastMeetingDate, today }) {
  const { busyMessage, sharePdf } = usePdfSharing();
  const [sectionKeys, setSectionKeys] = useState(DEFAULT_SECTION_KEYS);
  // The summary is made to be shared, so private notes are left out until the parent asks.
  const [includesNotes, setIncludesNotes] = useState(false);
  const extraOptions = lastMeetingDate
    ? [
        {
          key: 'lastMeeting',
          label: 'Since last meeting',
          range: { startDate: lastMeetingDate, endDate: today },
        },
      ]
    : [];
  const selection = useRangeSelection({ child, pastSchoolYears, extraOptions });
  const { range } = selection;

  function createPdf() {
    sharePdf('summary', (database) =>
      buildSummaryHtml(database, child, { range, sectionKeys, includesNotes }, today),
    );
  }

  return (
    <ContentCard>
      <FlexRow gap={12}>
        <IconBadge icon="document-text" tone={TONES.brand} />
        <View style={{ flex: 1 }}>
          <AppText role="heading" variant="strong">
            PDF summary
          </AppText>
          <AppText variant="caption">To bring to a meeting or send ahead</AppText>
        </View>
      </FlexRow>
      <FieldFrame label="Dates">
        <RangeSelector isScrollable={pastSchoolYears.length > 2} selection={selection} />
      </FieldFrame>
      <CheckboxChips
        error={sectionKeys.length === 0 && 'Choose at least one section'}
        label="Sections"
        labels={SUMMARY_SECTION_LABELS}
        onChange={setSectionKeys}
        values={sectionKeys}
      />
      <SwitchRow
        description="Your private notes on the profile, meetings, sessions and follow-ups"
        label="Include my notes"
        onChange={setIncludesNotes}
        value={includesNotes}
      />
      <AppButton
        isDisabled={!range || sectionKeys.length === 0}
        label="Create PDF"
        onPress={createPdf}
      />
      {busyMessage && <BusyOverlay message={busyMessage} />}
    </ContentCard>
  );
}
