// URL parameters choose the preview's state; docs/architecture.md lists them.
import { getToday } from '../../src/utils/dates';
import { buildSampleDataset } from '../datasets/sampleDataset';
import { createMemoryReminderScheduler } from '../memoryReminderScheduler';
import { openBrowserDatabase, seedEmptyDatabase } from './database';
import { DatePicker } from './DatePicker';
import { files, printing } from './files';

export async function createBrowserAdapters() {
  const parameters = new URLSearchParams(window.location.search);
  const database = await openBrowserDatabase(parameters.get('persist') !== '0');
  if (parameters.has('sample')) seedEmptyDatabase(database, buildSampleDataset(getToday()));
  if (parameters.get('fault') === 'write') database.execSync('PRAGMA query_only = ON');

  return {
    authentication: {
      getCapability: async () => ({
        hasPasscode: parameters.get('passcode') !== 'none',
        hasBiometrics: true,
      }),
      authenticate: async (promptMessage) => window.confirm(promptMessage),
    },
    createId: () => crypto.randomUUID(),
    DatePicker,
    files,
    haptics: { playLightImpact() {} },
    openDatabase() {
      if (parameters.get('fault') === 'open') throw new Error('fault=open is set');
      return database;
    },
    printing,
    reminderScheduler: createMemoryReminderScheduler({
      permission: parameters.get('notifications') ?? 'granted',
    }),
    screenCapture: { async setProtected() {} },
  };
}
