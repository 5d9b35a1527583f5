import { getReminderText } from '../src/domain/followUps';

/** A ReminderScheduler that holds its notifications in `scheduledById` and shows none. */
export function createMemoryReminderScheduler({ permission }) {
  const scheduler = {
    permission,
    scheduledById: new Map(),

    async schedule(followUpId, fireAt, style, title) {
      if (scheduler.permission !== 'granted') return null;
      scheduler.scheduledById.set(followUpId, {
        followUpId,
        fireAt,
        body: getReminderText(style, title),
      });
      return followUpId;
    },
    async cancel(notificationId) {
      scheduler.scheduledById.delete(notificationId);
    },
    async requestPermission() {
      if (scheduler.permission === 'undetermined') scheduler.permission = 'granted';
      return scheduler.permission;
    },
    getPermission: async () => scheduler.permission,
    listScheduledIds: async () => [...scheduler.scheduledById.keys()],
    clearNotifications: async () => scheduler.scheduledById.clear(),
    subscribeToTaps: () => () => {},
    async openSystemSettings() {},
  };
  return scheduler;
}
