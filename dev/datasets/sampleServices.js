const CLOSED_WEEKS = [-3, -2];

/** `exceptions` maps "week:day" to the fields that differ from a delivered session. */
function addSessions({ addRecord, getDate, today }, service, { firstWeek, listDays, exceptions }) {
  for (let week = firstWeek; week <= 0; week += 1) {
    for (const day of CLOSED_WEEKS.includes(week) ? [] : listDays(week)) {
      const fields = {
        serviceId: service.id,
        date: getDate(week, day),
        minutes: 30,
        status: 'delivered',
      };
      if (fields.date <= today)
        addRecord('sessions', { ...fields, ...exceptions[`${week}:${day}`] });
    }
  }
}

export function addSampleServices(context) {
  const { addRecord, childId, getDate } = context;
  const commonFields = {
    childId,
    active: true,
    defaultSessionMinutes: 30,
    startDate: getDate(-18, 0),
  };
  const providerAbsent = { status: 'missed', missedReason: 'provider_absent' };

  const speech = addRecord('services', {
    ...commonFields,
    name: 'Speech therapy',
    providerRole: 'Speech-language pathologist',
    setting: 'Therapy room',
    plannedMinutes: 60,
    period: 'week',
  });
  addSessions(context, speech, {
    firstWeek: -18,
    listDays: (week) => (week === -4 ? [0, 3, 4] : [0, 3]),
    exceptions: {
      '-12:3': { status: 'missed', missedReason: 'school_event', note: 'Field trip' },
      '-7:3': { status: 'missed', missedReason: 'child_absent' },
      '-5:0': providerAbsent,
      '-5:3': providerAbsent,
      '-4:4': { status: 'makeup' },
      '0:0': { note: 'Worked on /r/ blends' },
      '0:3': providerAbsent,
    },
  });

  const reading = addRecord('services', {
    ...commonFields,
    name: 'Reading support',
    providerRole: 'Special education teacher',
    setting: 'Small group',
    plannedMinutes: 120,
    period: 'week',
  });
  addRecord('priorPlans', { serviceId: reading.id, endDate: getDate(-9, 6), plannedMinutes: 90 });
  addSessions(context, reading, {
    firstWeek: -18,
    listDays: (week) => (week < -8 || week === 0 ? [0, 1, 3] : [0, 1, 2, 3]),
    exceptions: { '-6:1': { minutes: 20, note: 'Cut short by a fire drill' } },
  });

  const occupational = addRecord('services', {
    ...commonFields,
    name: 'Occupational therapy',
    providerRole: 'Occupational therapist',
    setting: 'One to one',
    plannedMinutes: 120,
    period: 'month',
  });
  addSessions(context, occupational, {
    firstWeek: -18,
    listDays: (week) => (week < 0 ? [2] : []),
    exceptions: {
      '-5:2': { status: 'missed', missedReason: 'no_provider' },
      '-4:2': { status: 'missed', missedReason: 'no_provider' },
    },
  });

  const counseling = addRecord('services', {
    ...commonFields,
    name: 'Counseling',
    providerRole: 'Counselor',
    plannedMinutes: 30,
    period: 'week',
    startDate: getDate(-4, 0),
  });
  addSessions(context, counseling, { firstWeek: -4, listDays: () => [1], exceptions: {} });
}
