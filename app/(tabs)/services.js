import { useState } from 'react';
import { SectionList } from 'react-native';

import { TabFrame } from '../../src/components/layout/TabFrame';
import { ServiceCard } from '../../src/components/services/ServiceCard';
import { AppButton, LinkButton } from '../../src/components/ui/AppButton';
import { AddButton } from '../../src/components/ui/AddButton';
import { CenteredMessage } from '../../src/components/ui/CenteredMessage';
import { FlexColumn } from '../../src/components/ui/Flex';
import { VIRTUAL_LIST_PROPS } from '../../src/components/ui/RowList';
import { SectionHeading } from '../../src/components/ui/SectionHeading';
import { Segments } from '../../src/components/ui/Segments';
import { Stepper } from '../../src/components/ui/Stepper';
import { AREAS } from '../../src/config/areas';
import { PERIOD_LABELS } from '../../src/config/labels';
import { getPeriod } from '../../src/domain/periods';
import { useActiveChild } from '../../src/hooks/useActiveChild';
import { useQuery } from '../../src/hooks/useQuery';
import { useToday } from '../../src/hooks/useToday';
import { getServicesOverview } from '../../src/services/minutes.service';
import { formatPeriod } from '../../src/utils/dateFormat';
import { isDateInRange, shiftDate } from '../../src/utils/dates';
import { openScreen } from '../../src/utils/navigation';
import { joinParts } from '../../src/utils/text';

function PeriodSelector({ periodType, date, today, onPeriodTypeChange, onDateChange }) {
  const period = getPeriod(periodType, date);
  const isCurrent = isDateInRange(today, period);

  // A null date follows today, so the current period moves on at midnight.
  function showPeriodOf(targetDate) {
    onDateChange(isDateInRange(today, getPeriod(periodType, targetDate)) ? null : targetDate);
  }

  return (
    <FlexColumn style={{ marginBottom: 12 }}>
      <Segments
        label="Period"
        labels={PERIOD_LABELS}
        onChange={onPeriodTypeChange}
        value={periodType}
      />
      <Stepper
        label={joinParts(
          isCurrent && `This ${periodType}`,
          formatPeriod(periodType, period, today),
        )}
        nextLabel={`Next ${periodType}`}
        onNext={() => showPeriodOf(shiftDate(period.endDate, 1))}
        onPrevious={() => showPeriodOf(shiftDate(period.startDate, -1))}
        previousLabel={`Previous ${periodType}`}
      />
      {!isCurrent && (
        <LinkButton
          label={`Back to this ${periodType}`}
          onPress={() => onDateChange(null)}
          style={{ alignSelf: 'center', marginBottom: -6, marginTop: -10 }}
        />
      )}
    </FlexColumn>
  );
}

export default function ServicesTab() {
  const child = useActiveChild();
  const today = useToday();
  const [periodType, setPeriodType] = useState('week');
  const [selectedDate, setSelectedDate] = useState(null);
  const [isHistoryVisible, setIsHistoryVisible] = useState(false);
  const date = selectedDate ?? today;
  const { currentEntries, endedEntries } = useQuery(
    getServicesOverview,
    child.id,
    periodType,
    date,
    today,
  );

  const openForm = () => openScreen('/service/form', { childId: child.id });
  const visibleEndedEntries = endedEntries.filter(
    ({ service, totals }) =>
      isHistoryVisible || totals || !service.endDate || service.endDate >= child.schoolYearStart,
  );
  const hasHiddenEntries = visibleEndedEntries.length < endedEntries.length;
  const sections = [
    { data: currentEntries },
    { title: 'Ended services', data: visibleEndedEntries },
  ].filter(({ data }) => data.length > 0);

  return (
    <TabFrame area={AREAS.services} child={child}>
      {currentEntries.length + endedEntries.length === 0 ? (
        <CenteredMessage
          {...AREAS.services}
          actionLabel="Add service"
          message="Enter each service in the IEP with its minutes, then log sessions to see them add up."
          onAction={openForm}
          title="No services yet"
        />
      ) : (
        <>
          <SectionList
            {...VIRTUAL_LIST_PROPS}
            initialNumToRender={6}
            keyExtractor={(entry) => entry.service.id}
            ListFooterComponent={
              hasHiddenEntries ? (
                <AppButton
                  label="Show services from earlier years"
                  onPress={() => setIsHistoryVisible(true)}
                  variant="text"
                />
              ) : null
            }
            ListHeaderComponent={
              <PeriodSelector
                date={date}
                onDateChange={setSelectedDate}
                onPeriodTypeChange={setPeriodType}
                periodType={periodType}
                today={today}
              />
            }
            renderItem={({ item }) => (
              <ServiceCard entry={item} periodType={periodType} today={today} />
            )}
            renderSectionHeader={({ section }) =>
              section.title && <SectionHeading title={section.title} />
            }
            sections={sections}
            stickySectionHeadersEnabled={false}
          />
          <AddButton label="Add service" onPress={openForm} />
        </>
      )}
    </TabFrame>
  );
}
