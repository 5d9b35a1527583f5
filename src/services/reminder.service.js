import { MAX_SCHEDULED_REMINDERS } from '../config/limits';
import {
  listNotifiedFollowUps,
  listUpcomingReminders,
  setNotificationId,
} from '../db/followUps.repository';
import { getSettings } from '../db/settings.repository';
import { getCurrentTimestamp } from '../utils/dates';
import { logHandledError } from '../utils/logging';

function storeNotificationIds(database, scheduledReminders) {
  const storedIds = new Map(
    listNotifiedFollowUps(database).map(({ id, notificationId }) => [id, notificationId]),
  );
  for (const followUpId of new Set([...storedIds.keys(), ...scheduledReminders.keys()])) {
    const notificationId = scheduledReminders.get(followUpId)?.notificationId ?? null;
    if (notificationId !== storedIds.get(followUpId))
      setNotificationId(database, followUpId, notificationId);
  }
}

/**
 * Keeps the scheduled notifications equal to the soonest open reminders. Its methods run one at a
 * time and never reject: a scheduling failure must not fail a save, and the next sync repairs it.
 */
export function createReminderSync(database, reminderScheduler) {
  // followUpId -> { notificationId, signature }. It starts empty, so the first sync schedules
  // everything again: a force stop on Android clears alarms that the system still lists.
  let scheduledReminders = new Map();
  let queue = Promise.resolve();

  async function listExpectedReminders(readPermission) {
    const { remindersEnabled, reminderStyle } = getSettings(database);
    if (!remindersEnabled) return [];
    const followUps = listUpcomingReminders(
      database,
      getCurrentTimestamp(),
      MAX_SCHEDULED_REMINDERS,
    );
    if (followUps.length === 0 || (await readPermission()) !== 'granted') return [];
    return followUps.map((followUp) => ({
      ...followUp,
      reminderStyle,
      signature: [followUp.reminderAt, reminderStyle, followUp.title].join('|'),
    }));
  }

  async function reconcileReminders(readPermission) {
    const expectedReminders = await listExpectedReminders(readPermission);
    const systemIds = await reminderScheduler.listScheduledIds();
    scheduledReminders = new Map(
      expectedReminders.flatMap(({ id, signature }) => {
        const scheduled = scheduledReminders.get(id);
        const isCurrent =
          scheduled?.signature === signature && systemIds.includes(scheduled.notificationId);
        return isCurrent ? [[id, scheduled]] : [];
      }),
    );

    const currentIds = [...scheduledReminders.values()].map(({ notificationId }) => notificationId);
    for (const notificationId of systemIds) {
      if (!currentIds.includes(notificationId)) await reminderScheduler.cancel(notificationId);
    }
    for (const { id, title, reminderAt, reminderStyle, signature } of expectedReminders) {
      if (scheduledReminders.has(id)) continue;
      const notificationId = await reminderScheduler
        .schedule(id, Date.parse(reminderAt), reminderStyle, title)
        .catch(logHandledError);
      if (notificationId) scheduledReminders.set(id, { notificationId, signature });
    }
    storeNotificationIds(database, scheduledReminders);
  }

  function enqueueTask(task) {
    queue = queue.then(task).catch(logHandledError);
    return queue;
  }

  return {
    syncReminders() {
      return enqueueTask(() => reconcileReminders(reminderScheduler.getPermission));
    },
    /**
     * Also dismisses delivered notifications, whose text may describe deleted records, and requests
     * permission if needed, because imported reminders may be the first on this phone.
     */
    resetReminders() {
      enqueueTask(() => reminderScheduler.clearNotifications());
      return enqueueTask(() => reconcileReminders(reminderScheduler.requestPermission));
    },
  };
}
