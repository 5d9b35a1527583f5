import { impactAsync } from 'expo-haptics';
import { openDatabaseSync } from 'expo-sqlite';

import { createDeviceAdapters } from '../../src/adapters/deviceAdapters';
import { createFakeAdapters } from '../fakes/fakeAdapters';

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn(() => ({})) }));

test('the fakes have every method of the device adapters', () => {
  const fakes = createFakeAdapters();

  for (const [name, adapter] of Object.entries(createDeviceAdapters())) {
    const methodNames = typeof adapter === 'function' ? [] : Object.keys(adapter);
    expect(Object.keys(fakes[name])).toEqual(expect.arrayContaining(methodNames));
  }
});

test('the database is opened on a connection of its own, again after a failure but never twice', () => {
  const { openDatabase } = createDeviceAdapters();
  openDatabaseSync.mockImplementationOnce(() => {
    throw new Error('failed');
  });

  expect(openDatabase).toThrow('failed');
  expect(openDatabase()).toBe(openDatabase());
  expect(openDatabaseSync).toHaveBeenLastCalledWith('minutekeep.db', { useNewConnection: true });
});

test('the haptic is a light impact', async () => {
  await createDeviceAdapters().haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('a rejected haptic is not an error', async () => {
  impactAsync.mockRejectedValueOnce(new Error('no vibrator'));

  await expect(createDeviceAdapters().haptics.playLightImpact()).resolves.toBeUndefined();
});
