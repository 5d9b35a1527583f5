import * as Notifications from 'expo-notifications';

import { createReminderScheduler } from '../../src/adapters/reminderScheduler';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  AndroidNotificationVisibility: { PRIVATE: 2 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'id-1' }]),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const FIRE_AT = Date.parse('2099-01-01T09:00:00Z');
const RESPONSE = { notification: { request: { identifier: 'id-1' } } };

function createScheduler(permission = { granted: true }) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  return createReminderScheduler();
}

test('a generic reminder has a date trigger, and holds the id and no record text', async () => {
  const notificationId = await createScheduler().schedule(
    'id-1',
    FIRE_AT,
    'generic',
    'Email the OT',
  );

  expect(notificationId).toBe('id-1');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { body: 'You have a follow-up due', sound: true, data: { followUpId: 'id-1' } },
    trigger: { type: 'date', date: FIRE_AT, channelId: 'follow-up-reminders' },
  });
});

test.each([
  ['permission is denied', { granted: false, canAskAgain: false }, FIRE_AT],
  ['the time has passed', { granted: true }, 0],
])('nothing is scheduled when %s', async (description, permission, fireAt) => {
  expect(await createScheduler(permission).schedule('id-1', fireAt, 'generic', '')).toBeNull();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a scheduling rejection is passed on', async () => {
  Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('failed'));

  await expect(createScheduler().schedule('id-1', FIRE_AT, 'generic', '')).rejects.toThrow(
    'failed',
  );
});

test('Android 13’s initial "denied" is prompted for, after the channel exists', async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(
    await createScheduler({
      status: 'denied',
      granted: false,
      canAskAgain: true,
    }).requestPermission(),
  ).toBe('granted');
});

test('a declined prompt is reported as denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await createScheduler({ granted: false, canAskAgain: true }).requestPermission()).toBe(
    'denied',
  );
});

test('no prompt is shown once the system will not ask again', async () => {
  await createScheduler({ granted: false, canAskAgain: false }).requestPermission();

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a listed id can be canceled', async () => {
  const scheduler = createScheduler();

  await scheduler.cancel((await scheduler.listScheduledIds())[0]);

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('clearNotifications cancels scheduled notifications and dismisses delivered ones', async () => {
  await createScheduler().clearNotifications();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test('the tap that launched the app is reported and cleared', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

  createScheduler().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('id-1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported', () => {
  const listener = jest.fn();
  createScheduler().subscribeToTaps(listener);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);

  expect(listener).toHaveBeenCalledWith('id-1');
});

test('reminders are shown while the app is in the foreground', async () => {
  createScheduler();

  const behavior = await Notifications.setNotificationHandler.mock.lastCall[0].handleNotification();

  expect(behavior).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
  });
});
