import { readDataset } from '../../src/db/dataset.repository';
import { toTimestamp } from '../../src/utils/dates';
import {
  getControl,
  openRoute,
  openTab,
  pickDate,
  press,
  renderApp,
  runAction,
  screen,
  selectOption,
  swipeLeft,
  typeText,
} from '../support/app';
import { buildDataset, RECORD_TIMESTAMP } from '../support/records';

const REMINDER_AT = toTimestamp('2027-01-20', '09:00');

function renderWithPermission(partialDataset, permission = 'granted') {
  return renderApp(buildDataset(partialDataset), {
    configure: ({ reminderScheduler }) => Object.assign(reminderScheduler, { permission }),
  });
}

function listScheduled(reminderScheduler) {
  return [...reminderScheduler.scheduledById.values()];
}

async function fillFollowUpWithReminder() {
  await openRoute('/follow-up/form', { childId: 'children-1' });
  await typeText('Title', 'Email the OT');
  await pickDate('Due date', '2027-01-20');
  await press('Remind me', 'switch');
}

test('the checkbox completes a follow-up, with a haptic', async () => {
  const { database, haptics } = await renderWithPermission({ followUps: [{}] });
  await openTab('Follow-ups');

  await press('Email the OT', 'checkbox');

  expect(readDataset(database).followUps[0].completedAt).not.toBeNull();
  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('swiping a completed follow-up reopens it and restores its reminder', async () => {
  const { reminderScheduler } = await renderWithPermission({
    followUps: [{ completedAt: RECORD_TIMESTAMP, reminderAt: REMINDER_AT }],
  });
  await openTab('Follow-ups');
  await selectOption('Completed');

  await swipeLeft('Email the OT');

  expect(getControl('Pending 1', 'radio')).toBeOnTheScreen();
  expect(listScheduled(reminderScheduler)).toHaveLength(1);
});

test('undoing a reopening restores the original completion time', async () => {
  const { database } = await renderWithPermission({
    followUps: [{ completedAt: RECORD_TIMESTAMP }],
  });
  await openTab('Follow-ups');
  await selectOption('Completed');
  await press('Email the OT', 'checkbox');

  await press('Undo');

  expect(readDataset(database).followUps[0].completedAt).toBe(RECORD_TIMESTAMP);
});

test('the first reminder asks permission and is scheduled with the generic text', async () => {
  const { reminderScheduler } = await renderWithPermission({}, 'undetermined');

  await fillFollowUpWithReminder();
  await press('Save');

  expect(listScheduled(reminderScheduler)).toMatchObject([
    { fireAt: Date.parse(REMINDER_AT), body: 'You have a follow-up due' },
  ]);
});

test('with permission denied the field links to system settings', async () => {
  const { reminderScheduler } = await renderWithPermission({}, 'denied');
  await fillFollowUpWithReminder();

  await press('Open system settings');

  expect(screen.getByText('Notifications are off in system settings')).toBeOnTheScreen();
  expect(reminderScheduler.openSystemSettings).toHaveBeenCalled();
});

test('with permission denied the follow-up still saves', async () => {
  const { database } = await renderWithPermission({}, 'denied');
  await fillFollowUpWithReminder();

  await press('Save');

  expect(readDataset(database).followUps).toMatchObject([
    { reminderAt: REMINDER_AT, notificationId: null },
  ]);
});

test('a new reminder in the past gets an inline error', async () => {
  await renderWithPermission({});
  await fillFollowUpWithReminder();

  await pickDate('Reminder date', '2027-01-14');

  expect(screen.getByText('This time has passed')).toBeOnTheScreen();
});

test('a reminder that has already fired does not block an edit', async () => {
  await renderWithPermission({ followUps: [{ reminderAt: RECORD_TIMESTAMP }] });
  await openRoute('/follow-up/form', { followUpId: 'followUps-1' });

  await typeText('Note', 'Still waiting');

  expect(getControl('Save')).toBeEnabled();
});

test('the detailed style adds the title to reminders that are already scheduled', async () => {
  const { reminderScheduler } = await renderWithPermission({
    followUps: [{ reminderAt: REMINDER_AT }],
  });
  await openRoute('/settings');

  await selectOption('Detailed');

  expect(listScheduled(reminderScheduler)).toMatchObject([
    { body: 'You have a follow-up due: Email the OT' },
  ]);
});

test('turning reminders off cancels them and keeps each reminderAt', async () => {
  const { database, reminderScheduler } = await renderWithPermission({
    followUps: [{ reminderAt: REMINDER_AT }],
  });
  await openRoute('/settings');

  await press('Reminders', 'switch');

  expect(listScheduled(reminderScheduler)).toEqual([]);
  expect(readDataset(database).followUps).toMatchObject([
    { reminderAt: REMINDER_AT, notificationId: null },
  ]);
});

test('the default time from Settings is used for a new reminder', async () => {
  await renderWithPermission({});
  await openRoute('/settings');
  await pickDate('Default time', '2027-01-14', '18:30');

  await fillFollowUpWithReminder();

  expect(getControl('Reminder time: 6:30 PM')).toBeOnTheScreen();
});

test('tapping a sibling’s reminder opens its follow-up and selects that child', async () => {
  const { reminderScheduler } = await renderWithPermission({
    children: [{}, { name: 'Theo' }],
    followUps: [{ childId: 'children-2' }],
  });

  await runAction(() => reminderScheduler.tapReminder('followUps-1'));

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email the OT');
  await press('Close');
  expect(getControl('Theo, switch child')).toBeOnTheScreen();
});

test('the tap that launched the app opens its follow-up', async () => {
  await renderApp(buildDataset({ followUps: [{}] }), {
    configure({ reminderScheduler }) {
      reminderScheduler.subscribeToTaps = (listener) => {
        listener('followUps-1');
        return () => {};
      };
    },
  });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Email the OT');
});

test('tapping the reminder of a deleted follow-up says so', async () => {
  const { reminderScheduler } = await renderWithPermission({});

  await runAction(() => reminderScheduler.tapReminder('deleted'));

  expect(screen.getByText('That follow-up was deleted.')).toBeOnTheScreen();
});

test('deleting a follow-up makes its action item convertible again', async () => {
  await renderWithPermission({
    meetings: [{}],
    followUps: [{ meetingId: 'meetings-1' }],
    actionItems: [{ followUpId: 'followUps-1' }],
  });
  await press(/Annual review/);
  await press(/Send the log/);

  await press('Delete follow-up');
  await press('Delete');

  expect(getControl(/^Convert to follow-up/)).toBeOnTheScreen();
});
