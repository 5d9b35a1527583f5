import { z } from 'zod';

function getSpellingKey(text) {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

function unwrapSchema(schema) {
  return schema.unwrap ? unwrapSchema(schema.unwrap()) : schema;
}

function listEnumFields(recordSchema) {
  return Object.entries(recordSchema.shape)
    .map(([name, fieldSchema]) => ({ name, schema: unwrapSchema(fieldSchema) }))
    .filter(({ schema }) => schema instanceof z.ZodEnum)
    .map(({ name, schema }) => ({ name, options: schema.options }));
}

function normalizeEnumValue(value, options) {
  if (typeof value !== 'string' || options.includes(value)) return value;
  return options.find((option) => getSpellingKey(option) === getSpellingKey(value)) ?? value;
}

/**
 * Fills absent timestamps and respells enum values ("Re-evaluation") in freshly parsed `records`.
 * It works in place to avoid a second copy of a large backup, and leaves errors to `recordSchema`.
 */
export function normalizeRecords(records, recordSchema, exportedAt) {
  const enumFields = listEnumFields(recordSchema);
  for (const record of records) {
    if (typeof record !== 'object' || record === null) continue;
    record.createdAt ??= exportedAt;
    record.updatedAt ??= exportedAt;
    for (const { name, options } of enumFields) {
      record[name] = normalizeEnumValue(record[name], options);
    }
  }
}
