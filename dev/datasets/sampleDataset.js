// Two invented children, dated relative to `today`.
import { getPeriodStart } from '../../src/domain/periods';
import { shiftDate, toTimestamp } from '../../src/utils/dates';
import { createDatasetBuilder } from './datasetBuilder';
import { addSampleGoals } from './sampleGoals';
import { addSampleMeetings } from './sampleMeetings';
import { addSampleServices } from './sampleServices';

function addSupports({ addRecord, childId, getDate }) {
  const supports = [
    {
      kind: 'accommodation',
      title: 'Extra time on tests (1.5×)',
      category: 'Testing',
      note: 'Classroom and state tests',
    },
    { kind: 'accommodation', title: 'Directions read aloud', category: 'Presentation' },
    { kind: 'support', title: 'Slant board and pencil grip', category: 'Equipment' },
    {
      kind: 'document',
      title: 'Signed IEP',
      category: 'IEP',
      receivedDate: getDate(-19, 2),
      note: 'Blue binder, first tab',
    },
    {
      kind: 'document',
      title: 'First quarter progress report',
      category: 'Progress report',
      receivedDate: getDate(-11, 4),
      note: 'Blue binder, Reports tab',
    },
  ];
  for (const support of supports) addRecord('supports', { childId, ...support });
}

function addYoungerChild({ addRecord, getDate, today }, schoolYear) {
  const { id: childId } = addRecord('children', {
    name: 'Theo',
    grade: 'K',
    school: 'Alder Creek Elementary',
    ...schoolYear,
  });
  const service = addRecord('services', {
    childId,
    name: 'Physical therapy',
    setting: 'Gym',
    plannedMinutes: 30,
    period: 'week',
    active: true,
  });
  for (let week = -6; week < 0; week += 1) {
    addRecord('sessions', {
      serviceId: service.id,
      date: getDate(week, 2),
      minutes: 30,
      status: week === -3 ? 'missed' : 'delivered',
    });
  }
  addRecord('goals', {
    childId,
    area: 'Gross motor',
    text: 'Theo will climb the school stairs with alternating feet in 4 of 5 tries.',
    status: 'active',
  });
  addRecord('followUps', {
    childId,
    title: 'Return the evaluation consent form',
    type: 'next_step',
    dueDate: shiftDate(today, -4),
  });
}

export function buildSampleDataset(today) {
  const monday = getPeriodStart('week', today);
  // `week` counts from the current week, and `day` from Monday.
  const getDate = (week, day) => shiftDate(monday, week * 7 + day);
  const { dataset, addRecord } = createDatasetBuilder({
    timestamp: toTimestamp(shiftDate(today, -1)),
  });
  const schoolYear = { schoolYearStart: getDate(-19, 0), schoolYearEnd: getDate(22, 4) };

  const { id: childId } = addRecord('children', {
    name: 'Maya',
    grade: '3',
    school: 'Alder Creek Elementary',
    caseManager: 'Ms. Ortiz',
    dateOfBirth: shiftDate(today, -3150),
    notes: 'Tires quickly after lunch.',
    ...schoolYear,
  });
  addRecord('pastSchoolYears', {
    childId,
    startDate: getDate(-71, 0),
    endDate: getDate(-30, 4),
    grade: '2',
    school: 'Alder Creek Elementary',
  });
  addRecord('schoolBreaks', {
    childId,
    name: 'Summer break',
    startDate: getDate(-30, 5),
    endDate: getDate(-20, 6),
  });
  addRecord('schoolBreaks', {
    childId,
    name: 'School closed',
    startDate: getDate(-3, 0),
    endDate: getDate(-2, 4),
  });
  addRecord('schoolBreaks', {
    childId,
    name: 'Midterm break',
    startDate: getDate(11, 0),
    endDate: getDate(11, 4),
  });

  const context = { addRecord, childId, getDate, today };
  addSampleServices(context);
  addSampleGoals(context);
  addSampleMeetings(context);
  addSupports(context);
  addYoungerChild(context, schoolYear);
  return dataset;
}
