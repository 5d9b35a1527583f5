// Field schemas shared by forms and import. Their messages are shown to the parent.
import { z } from 'zod';

import {
  MAX_DATE,
  MAX_LINE_LENGTH,
  MAX_MEASURED_VALUE,
  MAX_TEXT_LENGTH,
  MIN_DATE,
} from '../config/limits';
import { shiftDate } from '../utils/dates';
import { formatDecimal } from '../utils/text';

const DATE_MESSAGE = 'Choose a date from 1990 to 2100';
const UTC_TIMESTAMP_LENGTH = '2000-01-01T00:00:00.000Z'.length;

// A local date at either limit can fall on the adjacent UTC date.
const MIN_TIMESTAMP = shiftDate(MIN_DATE, -1);
const MAX_TIMESTAMP = shiftDate(MAX_DATE, 2);

const SPECIAL_CHARACTER_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ufeff\ud800-\udfff]/g;

// SQLite on iOS truncates text at U+0000, decoders drop a leading U+FEFF, and UTF-8 cannot encode an
// unpaired surrogate. A match of length 2 is a valid pair.
function removeUnstorableCharacters(text) {
  return text.replace(SPECIAL_CHARACTER_PATTERN, (match) => (match.length === 2 ? match : ''));
}

function isStoredForm(timestamp) {
  return (
    timestamp.length === UTC_TIMESTAMP_LENGTH && timestamp[10] === 'T' && timestamp.endsWith('Z')
  );
}

// Other programs write a space for the "T", and an offset without its colon.
function respellTimestamp(timestamp) {
  return isStoredForm(timestamp)
    ? timestamp
    : timestamp.replace(' ', 'T').replace(/([+-]\d\d)(\d\d)$/, '$1:$2');
}

function convertToUtc(timestamp) {
  return isStoredForm(timestamp) ? timestamp : new Date(timestamp).toISOString();
}

function defineText(maxLength, message) {
  return z
    .string(message)
    .overwrite(removeUnstorableCharacters)
    .max(maxLength, `Use ${formatDecimal(maxLength)} characters or fewer`);
}

export function defineRequiredText(message, maxLength = MAX_LINE_LENGTH) {
  return defineText(maxLength, message).regex(/\S/, message);
}

export function defineOptional(schema) {
  return schema.nullable().default(null);
}

export function defineEnum(labels, message = 'Choose one of the options') {
  return z.enum(Object.keys(labels), message);
}

export function defineMinutes(maxMinutes) {
  const message = `Enter 1 to ${formatDecimal(maxMinutes)} minutes`;
  return z.int(message).min(1, message).max(maxMinutes, message);
}

/**
 * Adds a cross-field rule whose error is shown at `fieldName`. It runs even while other fields are
 * invalid, so `isValid` must accept null values.
 */
export function addRule(schema, fieldName, message, isValid) {
  return schema.refine(isValid, {
    path: [fieldName],
    message,
    when: ({ value }) => typeof value === 'object' && value !== null,
  });
}

export const idSchema = z
  .string()
  .min(1)
  .refine((id) => removeUnstorableCharacters(id) === id);
export const optionalLineSchema = defineOptional(defineText(MAX_LINE_LENGTH));
export const optionalTextSchema = defineOptional(defineText(MAX_TEXT_LENGTH));

export const dateSchema = z.iso
  .date(DATE_MESSAGE)
  .refine((date) => MIN_DATE <= date && date <= MAX_DATE, DATE_MESSAGE);

export const timeSchema = z.iso.time({ precision: -1, message: 'Choose a time' });

export const timestampSchema = z
  .string()
  .overwrite(respellTimestamp)
  .check(z.iso.datetime({ offset: true, abort: true }))
  .overwrite(convertToUtc);

/** A timestamp that the parent chooses, and which therefore obeys the date limits. */
export const boundedTimestampSchema = timestampSchema.refine(
  (timestamp) => MIN_TIMESTAMP <= timestamp && timestamp < MAX_TIMESTAMP,
  DATE_MESSAGE,
);

export const measuredValueSchema = z
  .number('Enter a number, such as 74 or 7.5, with no thousands separator')
  .refine(
    (value) => Math.abs(value) <= MAX_MEASURED_VALUE,
    `Enter a number up to ${formatDecimal(MAX_MEASURED_VALUE)}`,
  );
