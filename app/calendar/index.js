import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { RecordNotFound } from '../../src/components/layout/RecordNotFound';
import { ScreenFrame } from '../../src/components/layout/ScreenFrame';
import { TitleBar } from '../../src/components/layout/TitleBar';
import { AppButton } from '../../src/components/ui/AppButton';
import { AppText } from '../../src/components/ui/AppText';
import { DateBadge } from '../../src/components/ui/Badges';
import { FlexColumn } from '../../src/components/ui/Flex';
import { ListRow } from '../../src/components/ui/ListRow';
import { ContentCard } from '../../src/components/ui/ContentCard';
import { RowList } from '../../src/components/ui/RowList';
import { describeSchool, getSchoolYear } from '../../src/domain/schoolYears';
import { useQuery } from '../../src/hooks/useQuery';
import { getCalendar } from '../../src/services/calendar.service';
import { TONES } from '../../src/theme/colors';
import { formatRange, formatSchoolYear } from '../../src/utils/dateFormat';
import { openScreen } from '../../src/utils/navigation';
import { joinParts } from '../../src/utils/text';

function renderBreakRow(schoolBreak) {
  return (
    <ListRow
      hasChevron
      leading={<DateBadge date={schoolBreak.startDate} />}
      onPress={() => openScreen('/calendar/break-form', { breakId: schoolBreak.id })}
      subtitle={formatRange(schoolBreak)}
      title={schoolBreak.name}
    />
  );
}

function renderPastYearRow(year) {
  return (
    <ListRow
      hasChevron
      onPress={() =>
        openScreen('/calendar/past-year-form', { childId: year.childId, yearId: year.id })
      }
      subtitle={joinParts(formatRange(year), describeSchool(year))}
      title={formatSchoolYear(year)}
    />
  );
}

function CurrentYearCard({ child }) {
  const year = getSchoolYear(child);
  return (
    <ContentCard tone={TONES.services}>
      <FlexColumn gap={2}>
        <AppText color={TONES.services.figure} variant="overline">
          Current school year
        </AppText>
        <AppText color={TONES.services.figure} variant="figure">
          {formatSchoolYear(year)}
        </AppText>
        <AppText variant="caption">{joinParts(formatRange(year), describeSchool(child))}</AppText>
      </FlexColumn>
      <AppButton
        label="Start new school year"
        onPress={() => openScreen('/calendar/new-year', { childId: child.id })}
        tone={TONES.services}
        variant="outlined"
      />
    </ContentCard>
  );
}

export default function CalendarScreen() {
  const { childId } = useLocalSearchParams();
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const calendar = useQuery(getCalendar, childId);
  if (!calendar) return <RecordNotFound />;

  const sections = [
    {
      title: 'No school',
      data: calendar.currentBreaks,
      emptyText: 'Add breaks and closures. A week with no school plans no minutes.',
      renderRow: renderBreakRow,
    },
    { title: 'Past school years', data: calendar.pastSchoolYears, renderRow: renderPastYearRow },
    {
      title: 'No school in earlier years',
      data: isHistoryVisible ? calendar.earlierBreaks : [],
      renderRow: renderBreakRow,
    },
  ];
  return (
    <ScreenFrame
      footer={
        <AppButton
          icon="add"
          label="Add no-school dates"
          onPress={() => openScreen('/calendar/break-form', { childId })}
        />
      }
      header={<TitleBar subtitle={calendar.child.name} title="School calendar" />}
    >
      <RowList
        footer={
          calendar.earlierBreaks.length > 0 && !isHistoryVisible ? (
            <AppButton
              label="Show earlier no-school dates"
              onPress={() => setIsHistoryVisible(true)}
              variant="text"
            />
          ) : null
        }
        header={<CurrentYearCard child={calendar.child} />}
        sections={sections}
      />
    </ScreenFrame>
  );
}
