import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { getReminderText } from '../domain/followUps';

const CHANNEL_ID = 'follow-up-reminders';

// Android 13+ prompts for permission only once a channel exists. On iOS this does nothing.
function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Follow-up reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

/** Android 13+ reports `denied` before the first prompt, so `canAskAgain` decides instead. */
async function getPermission() {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission() {
  await createChannel();
  const permission = await getPermission();
  if (permission !== 'undetermined') return permission;
  const { granted } = await Notifications.requestPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

/** `fireAt` is in epoch milliseconds. Resolves the notification id, or null if none was set. */
async function schedule(followUpId, fireAt, style, title) {
  // The library checks no permission, and rejects a past date on iOS.
  if (fireAt <= Date.now() || (await getPermission()) !== 'granted') return null;
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: followUpId,
    content: { body: getReminderText(style, title), sound: true, data: { followUpId } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: fireAt,
      channelId: CHANNEL_ID,
    },
  });
}

async function listScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map((request) => request.identifier);
}

async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/** Calls `listener` with the follow-up id of each tap, including the one that launched the app. */
function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** Returns the ReminderScheduler. A permission is 'granted', 'denied' or 'undetermined'. */
export function createReminderScheduler() {
  // Without a handler nothing is shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    schedule,
    cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
    requestPermission,
    getPermission,
    listScheduledIds,
    clearNotifications,
    subscribeToTaps,
    openSystemSettings: () => Linking.openSettings(),
  };
}
