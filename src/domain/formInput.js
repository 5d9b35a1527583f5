// Converts what the parent typed into the values that record schemas expect.
import { z } from 'zod';

const INTEGER_PATTERN = /^(\d+|\d{1,3}(,\d{3})+)$/;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
// "1,200" could mean 1200 or 1.2.
const AMBIGUOUS_DECIMAL_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;

// Both parsers return other input unchanged, so that the field's schema reports it.
export function parseIntegerInput(input) {
  const text = String(input).trim();
  return INTEGER_PATTERN.test(text) ? Number(text.replaceAll(',', '')) : input;
}

function parseDecimalInput(input) {
  const isDecimal = DECIMAL_PATTERN.test(input) && !AMBIGUOUS_DECIMAL_PATTERN.test(input);
  return isDecimal ? Number(String(input).replace(',', '.')) : input;
}

function trimValues(values) {
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    typeof value === 'string' ? value.trim() || null : value,
  ]);
  return Object.fromEntries(entries);
}

export function acceptIntegerInput(schema) {
  return z.preprocess(parseIntegerInput, schema);
}

export function acceptDecimalInput(schema) {
  return z.preprocess(parseDecimalInput, schema);
}

/** Wraps an object schema so that its strings are trimmed, and blank strings become null. */
export function defineForm(schema) {
  return z.preprocess(trimValues, schema);
}
