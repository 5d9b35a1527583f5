import { randomUUID } from 'node:crypto';

import { View } from 'react-native';

import { createMemoryReminderScheduler } from '../../dev/memoryReminderScheduler';

/** Tests confirm it by calling `onConfirm`, as the platform's picker would. */
function FakeDatePicker(props) {
  return <View testID="date-picker" {...props} />;
}

function createFakeReminderScheduler() {
  const scheduler = createMemoryReminderScheduler({ permission: 'undetermined' });
  const tapListeners = new Set();
  return Object.assign(scheduler, {
    deliveredIds: [],
    openSystemSettings: jest.fn(async () => {}),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    async clearNotifications() {
      scheduler.scheduledById.clear();
      scheduler.deliveredIds = [];
    },
    fireReminder(followUpId) {
      scheduler.scheduledById.delete(followUpId);
      scheduler.deliveredIds.push(followUpId);
    },
    tapReminder: (followUpId) => tapListeners.forEach((listener) => listener(followUpId)),
  });
}

/** Set `outcome` to 'success', 'failure' or 'no_passcode'. */
function createFakeAuthentication() {
  const authentication = {
    outcome: 'success',
    getCapability: jest.fn(async () => ({
      hasPasscode: authentication.outcome !== 'no_passcode',
      hasBiometrics: true,
    })),
    authenticate: jest.fn(async () => authentication.outcome === 'success'),
  };
  return authentication;
}

function createFakeFiles() {
  const files = {
    cachedFiles: [],
    writeCachedFile(name, mimeType, text) {
      files.cachedFiles.push({ name, mimeType, text, modifiedAt: Date.now() });
      return files.cachedFiles.at(-1);
    },
    removeCachedFiles(cutoffTime = Infinity) {
      files.cachedFiles = files.cachedFiles.filter((file) => file.modifiedAt >= cutoffTime);
    },
    isSharingAvailable: jest.fn(async () => true),
    openShareSheet: jest.fn(async () => {}),
    saveFile: jest.fn(async () => 'saved'),
    pickFile: jest.fn(async () => null),
    getSharedText: () => files.openShareSheet.mock.lastCall[0].text,
  };
  return files;
}

export function createPickedFile(bytes, size = bytes.length) {
  return { size, readBytes: jest.fn(async () => bytes), removeCopy: jest.fn() };
}

export function createFakeAdapters(database) {
  const files = createFakeFiles();
  return {
    authentication: createFakeAuthentication(),
    createId: () => randomUUID(),
    DatePicker: FakeDatePicker,
    files,
    haptics: { playLightImpact: jest.fn() },
    openDatabase: jest.fn(() => database),
    printing: {
      createPdf: jest.fn(async (html, name) =>
        files.writeCachedFile(name, 'application/pdf', html),
      ),
    },
    reminderScheduler: createFakeReminderScheduler(),
    screenCapture: { setProtected: jest.fn(async () => {}) },
  };
}
