import { randomUUID } from 'expo-crypto';

import { authentication } from './authentication';
import { openDatabase } from './database';
import { DatePicker } from './DatePicker';
import { files } from './files';
import { haptics } from './haptics';
import { printing } from './printing';
import { createReminderScheduler } from './reminderScheduler';
import { screenCapture } from './screenCapture';

export function createDeviceAdapters() {
  return {
    authentication,
    createId: randomUUID,
    DatePicker,
    files,
    haptics,
    openDatabase,
    printing,
    reminderScheduler: createReminderScheduler(),
    screenCapture,
  };
}
