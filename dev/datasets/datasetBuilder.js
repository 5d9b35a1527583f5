import { COLLECTIONS } from '../../src/domain/collections';

/** `addRecord(key, fields)` validates a record, appends it to `dataset[key]` and returns it. */
export function createDatasetBuilder({ timestamp, createId }) {
  const dataset = Object.fromEntries(COLLECTIONS.map(({ key }) => [key, []]));

  function addRecord(key, fields) {
    const { schema } = COLLECTIONS.find((collection) => collection.key === key);
    const id = createId ? createId() : `${key}-${dataset[key].length + 1}`;
    const record = schema.parse({ id, createdAt: timestamp, updatedAt: timestamp, ...fields });
    dataset[key].push(record);
    return record;
  }

  return { dataset, addRecord };
}
