import fc from 'fast-check';

import { readDataset } from '../../src/db/dataset.repository';
import { InvalidBackupError } from '../../src/domain/backup/InvalidBackupError';
import { parseBackup } from '../../src/domain/backup/parseBackup';
import { createBackupFile, restoreBackup } from '../../src/services/backup.service';
import { createDependencies } from '../support/database';
import {
  buildCompleteDataset,
  buildDataset,
  encodeBackup,
  omitNotificationIds,
} from '../support/records';
import * as arbitraries from './arbitraries';

const VALID_BYTES = encodeBackup(buildCompleteDataset());
const MUTATION_OPTIONS = { ...arbitraries.RUN_OPTIONS, numRuns: 300 };

/** Lists [container, key] for every value in the parsed JSON `container`. */
function listSlots(container) {
  return Object.entries(container).flatMap(([key, value]) => [
    [container, key],
    ...(typeof value === 'object' && value !== null ? listSlots(value) : []),
  ]);
}

function expectWholeImportOrRejection(bytes) {
  const dependencies = createDependencies(buildDataset({ children: [{ name: 'Existing' }] }));
  let expectedDataset = omitNotificationIds(readDataset(dependencies.database));
  try {
    const backup = parseBackup(bytes);
    restoreBackup(dependencies, backup);
    expectedDataset = backup.dataset;
  } catch (error) {
    expect(error).toBeInstanceOf(InvalidBackupError);
  }
  expect(omitNotificationIds(readDataset(dependencies.database))).toEqual(expectedDataset);
}

test('any valid dataset survives export and import field for field', () => {
  const property = fc.property(arbitraries.dataset, (dataset) => {
    const { file } = createBackupFile(createDependencies(dataset));
    const newPhone = createDependencies();

    restoreBackup(newPhone, parseBackup(Buffer.from(file.text)));

    expect(omitNotificationIds(readDataset(newPhone.database))).toEqual(dataset);
  });
  fc.assert(property, arbitraries.RUN_OPTIONS);
});

test('a backup with any one value replaced or removed imports whole or is rejected', () => {
  const replacement = fc.oneof(
    fc.jsonValue(),
    fc.constant(undefined),
    arbitraries.text,
    arbitraries.date,
    fc.constantFrom('\ud800', '\ufeffx', 'a\0b', '9999-12-31T23:59:59-23:59'),
  );
  const property = fc.property(fc.nat(), replacement, (slotIndex, value) => {
    const content = JSON.parse(VALID_BYTES);
    const slots = listSlots(content);
    const [container, key] = slots[slotIndex % slots.length];
    container[key] = value;

    expectWholeImportOrRejection(Buffer.from(JSON.stringify(content)));
  });
  fc.assert(property, MUTATION_OPTIONS);
});

test('a backup with any bytes replaced, inserted or removed imports whole or is rejected', () => {
  const property = fc.property(
    fc.nat(VALID_BYTES.length),
    fc.nat(3),
    fc.uint8Array({ maxLength: 2 }),
    (index, removedCount, insertedBytes) => {
      expectWholeImportOrRejection(
        Buffer.concat([
          VALID_BYTES.subarray(0, index),
          insertedBytes,
          VALID_BYTES.subarray(index + removedCount),
        ]),
      );
    },
  );
  fc.assert(property, MUTATION_OPTIONS);
});
