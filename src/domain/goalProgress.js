// `notes` are a goal's progress notes, newest first.
import { RATING_LABELS } from '../config/labels';
import { SINGULAR_UNITS } from '../config/suggestions';
import { formatMediumDate } from '../utils/dateFormat';
import { formatCount, formatDecimal, joinParts } from '../utils/text';

/** "74 words a minute" or "80%". Returns null for a null `value`. */
export function formatMeasurement(value, unit) {
  if (value === null) return null;
  if (!unit) return formatDecimal(value);
  if (unit === '%') return `${formatDecimal(value)}%`;
  return formatCount(value, SINGULAR_UNITS.get(unit) ?? unit, unit);
}

export function getLatestValue(notes) {
  return notes.find((note) => note.measuredValue !== null)?.measuredValue ?? null;
}

export function hasMeasurements(goal, notes) {
  return goal.baselineValue !== null || goal.targetValue !== null || getLatestValue(notes) !== null;
}

/** Returns the goal's rating and value on `sinceDate`, and the latest of each recorded after it. */
export function getGoalChange(goal, notes, sinceDate) {
  const earlierNotes = notes.filter((note) => note.date <= sinceDate);
  const laterNotes = notes.filter((note) => note.date > sinceDate);
  return {
    earlierRating: earlierNotes[0]?.rating ?? null,
    earlierValue: getLatestValue(earlierNotes) ?? goal.baselineValue,
    laterNote: laterNotes[0] ?? null,
    laterValue: getLatestValue(laterNotes),
  };
}

function describeTransition(earlierLabel, laterLabel) {
  return earlierLabel && earlierLabel !== laterLabel
    ? `${earlierLabel} to ${laterLabel}`
    : laterLabel;
}

/** "Emerging to Progressing · 61 to 74 words a minute · Jan 8, 2027" */
export function describeGoalChange(goal, { earlierRating, earlierValue, laterNote, laterValue }) {
  if (!laterNote) {
    if (!earlierRating) return 'No progress notes yet';
    return `No new progress notes. Last rating: ${RATING_LABELS[earlierRating]}`;
  }
  const laterMeasurement = formatMeasurement(laterValue, goal.unit);
  const earlierNumber = earlierValue === laterValue ? null : formatMeasurement(earlierValue);
  return joinParts(
    describeTransition(RATING_LABELS[earlierRating], RATING_LABELS[laterNote.rating]),
    laterMeasurement && describeTransition(earlierNumber, laterMeasurement),
    formatMediumDate(laterNote.date),
  );
}

/** "Baseline 52 · Target 90 words a minute", or an empty string. */
export function describeGoalTarget({ baselineValue, targetValue, unit }) {
  const hasTarget = targetValue !== null;
  return joinParts(
    baselineValue !== null &&
      `Baseline ${formatMeasurement(baselineValue, hasTarget && unit !== '%' ? null : unit)}`,
    hasTarget && `Target ${formatMeasurement(targetValue, unit)}`,
  );
}
