import { shiftDate, toTimestamp } from '../../src/utils/dates';

export function addSampleMeetings({ addRecord, childId, getDate, today }) {
  const addFollowUp = (fields) => addRecord('followUps', { childId, ...fields });

  const amendment = addRecord('meetings', {
    childId,
    type: 'amendment',
    dateTime: toTimestamp(getDate(-9, 1), '14:30'),
    attendees: 'Case manager, speech therapist, classroom teacher, both parents',
    concerns:
      'Maya skips longer words when she reads aloud. A speech session was missed and not made up.',
    decisions: 'Reading support goes from 90 to 120 minutes a week, starting next Monday.',
    notes: 'Bring work samples next time.',
  });
  const meetingId = amendment.id;
  const convertedItems = [
    {
      title: 'Get the amended IEP in writing',
      dueDate: getDate(-8, 4),
      completedAt: toTimestamp(getDate(-8, 3), '16:00'),
    },
    { title: 'Ask for the speech attendance log', dueDate: shiftDate(today, -2) },
  ];
  for (const fields of convertedItems) {
    addRecord('actionItems', {
      meetingId,
      text: fields.title,
      followUpId: addFollowUp({ meetingId, type: 'request', ...fields }).id,
    });
  }
  addRecord('actionItems', { meetingId, text: 'Try audiobooks in class' });

  const annualReview = addRecord('meetings', {
    childId,
    type: 'annual',
    dateTime: toTimestamp(getDate(2, 3), '15:15'),
    concerns:
      'Homework takes over an hour most nights.\nWe would like to talk about the missed speech and OT sessions.',
  });
  addFollowUp({
    title: 'Ask for the draft IEP',
    type: 'request',
    dueDate: shiftDate(today, 1),
    meetingId: annualReview.id,
    reminderAt: toTimestamp(shiftDate(today, 1), '09:00'),
  });
  addFollowUp({
    title: 'Email the OT about makeup sessions',
    type: 'email',
    dueDate: shiftDate(today, 5),
    note: 'Two sessions with no provider.',
  });
  addFollowUp({ title: 'Call about the bus aide', type: 'call', dueDate: shiftDate(today, 11) });
  addFollowUp({ title: 'Collect work samples', type: 'next_step', dueDate: getDate(2, 1) });

  addRecord('contactLogEntries', {
    childId,
    date: getDate(-4, 1),
    channel: 'call',
    contactName: 'Front office',
    initiatedBy: 'school',
    note: 'The OT is on leave. A substitute is expected after the break.',
  });
  addRecord('contactLogEntries', {
    childId,
    date: getDate(-1, 2),
    channel: 'email',
    contactName: 'Ms. Ortiz',
    initiatedBy: 'parent',
    note: 'Asked when the missed speech sessions will be made up. She will check with the therapist.',
  });
}
