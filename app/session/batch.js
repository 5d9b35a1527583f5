import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { FlatList } from 'react-native';

import { CheckboxesField, DateRangeFields } from '../../src/components/forms/fields';
import { FormFrame, SubmitButton } from '../../src/components/forms/FormFrame';
import { FormSectionHeading } from '../../src/components/forms/FormSectionHeading';
import { TextInputField } from '../../src/components/forms/TextInputField';
import { BatchDateRow } from '../../src/components/services/BatchDateRow';
import { FlexColumn } from '../../src/components/ui/Flex';
import { EmptyCard, RowCell, VIRTUAL_LIST_PROPS } from '../../src/components/ui/RowList';
import { getPeriodStart } from '../../src/domain/periods';
import { sessionBatchFormSchema } from '../../src/domain/serviceFormSchemas';
import { DEFAULT_OUTCOME, listBatchOutcomes } from '../../src/domain/sessionBatch';
import { useDependencies } from '../../src/hooks/useDependencies';
import { useInitialQuery, useQuery } from '../../src/hooks/useQuery';
import { useRecordForm } from '../../src/hooks/useRecordForm';
import {
  getSessionFormData,
  listUnloggedDates,
  removeSessions,
  saveSessions,
} from '../../src/services/session.service';
import { attemptWrite } from '../../src/utils/attemptWrite';
import { getToday, shiftDate } from '../../src/utils/dates';
import { formatCount } from '../../src/utils/text';
import { showToast } from '../../src/utils/toast';

const WEEKDAY_LABELS = { 1: 'Mon', 2: 'Tue', 3: 'Wed', 4: 'Thu', 5: 'Fri', 6: 'Sat', 7: 'Sun' };
const DEFAULT_RANGE_DAYS = 21;

const SELECTION_FIELDS = (
  <FlexColumn gap={16} style={{ marginBottom: 12 }}>
    <DateRangeFields endLabel="To" startLabel="From" />
    <CheckboxesField isRequired label="Days of the week" labels={WEEKDAY_LABELS} name="weekdays" />
    <TextInputField
      inputMode="numeric"
      isRequired
      label="Minutes per session"
      name="minutes"
      selectTextOnFocus
    />
    <FormSectionHeading
      description="Days with no school and days already logged are left out."
      title="Dates"
    />
  </FlexColumn>
);

export default function SessionBatchScreen() {
  const dependencies = useDependencies();
  const { service, usualMinutes } = useInitialQuery(getSessionFormData, useLocalSearchParams());
  const today = getToday();

  const recordForm = useRecordForm({
    schema: sessionBatchFormSchema,
    defaultValues: {
      startDate: getPeriodStart('week', shiftDate(today, -DEFAULT_RANGE_DAYS)),
      endDate: today,
      weekdays: [],
      minutes: usualMinutes,
      outcomesByDate: {},
    },
    onSave({ minutes }) {
      const sessions = saveSessions(
        dependencies,
        outcomes.map((outcome) => ({ ...outcome, serviceId: service.id, minutes })),
      );
      dependencies.haptics.playLightImpact();
      showToast(`${formatCount(sessions.length, 'session')} logged`, () =>
        attemptWrite(() => removeSessions(dependencies, sessions)),
      );
    },
  });
  const { control, getValues, setValue } = recordForm.form;
  const [startDate, endDate, weekdays, outcomesByDate] = useWatch({
    control,
    name: ['startDate', 'endDate', 'weekdays', 'outcomesByDate'],
  });
  const dates = useQuery(listUnloggedDates, service, { startDate, endDate, weekdays });
  const outcomes = listBatchOutcomes(dates, outcomesByDate);

  const setOutcome = useCallback(
    (date, outcome) =>
      setValue(
        'outcomesByDate',
        { ...getValues('outcomesByDate'), [date]: outcome },
        { shouldDirty: true },
      ),
    [getValues, setValue],
  );

  const saveLabel =
    outcomes.length > 0 ? `Save ${formatCount(outcomes.length, 'session')}` : 'Save';
  return (
    <FormFrame
      actions={
        <SubmitButton
          isDisabled={outcomes.length === 0}
          label={saveLabel}
          onPress={recordForm.saveAndClose}
        />
      }
      recordForm={recordForm}
      subtitle={service.name}
      title="Log several"
    >
      <FlatList
        {...VIRTUAL_LIST_PROPS}
        data={dates}
        keyExtractor={(date) => date}
        ListEmptyComponent={
          <EmptyCard
            text={
              weekdays.length > 0
                ? 'No dates left to log in this range.'
                : 'Choose the days of the week to list the dates.'
            }
          />
        }
        ListHeaderComponent={SELECTION_FIELDS}
        renderItem={({ item: date, index }) => (
          <RowCell index={index} rowCount={dates.length}>
            <BatchDateRow
              date={date}
              onChange={setOutcome}
              outcome={outcomesByDate[date] ?? DEFAULT_OUTCOME}
            />
          </RowCell>
        )}
      />
    </FormFrame>
  );
}
