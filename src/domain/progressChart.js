// Chart geometry shared by the goal screen and the PDF.
import { RATING_LABELS } from '../config/labels';
import { formatMediumDate } from '../utils/dateFormat';
import { countDaysBetween } from '../utils/dates';
import { formatDecimal } from '../utils/text';

const RATINGS = Object.keys(RATING_LABELS);
const PADDING = { top: 12, right: 12, bottom: 28, left: 84 };
const POINT_INSET = 12;
const MIN_LABEL_DISTANCE = 14;
const DENSE_POINT_COUNT = 40;

/** Maps the domain linearly onto the output interval. An empty domain maps to its middle. */
function createScale(minimum, maximum, outputStart, outputEnd) {
  return (value) => {
    const fraction = maximum === minimum ? 0.5 : (value - minimum) / (maximum - minimum);
    return Math.round(outputStart + fraction * (outputEnd - outputStart));
  };
}

function listMeasurementLevels(goal, values) {
  const { baselineValue, targetValue } = goal;
  const levels = [
    { value: targetValue, prefix: 'Target ', isTarget: true },
    { value: baselineValue, prefix: 'Baseline ' },
    { value: Math.max(...values), prefix: '' },
    { value: Math.min(...values), prefix: '' },
  ];
  return levels
    .filter(({ value }) => value !== null)
    .map(({ value, prefix, isTarget }) => ({
      value,
      isTarget,
      label: prefix + formatDecimal(value),
    }));
}

/** Keeps the first of any grid lines whose labels would overlap. */
function removeOverlappingLines(lines) {
  return lines.filter((line, index) =>
    lines
      .slice(0, index)
      .every((earlierLine) => Math.abs(earlierLine.y - line.y) >= MIN_LABEL_DISTANCE),
  );
}

/** Returns the SVG path of a marker: a circle, a diamond or a square, depending on `source`. */
export function getMarkerPath(source, x, y, radius) {
  const size = radius * 2;
  if (source === 'school_report') {
    return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${size} 0a${radius} ${radius} 0 1 0 ${-size} 0z`;
  }
  if (source === 'parent_observation') {
    return `M${x} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
  }
  return `M${x - radius} ${y - radius}h${size}v${size}h${-size}z`;
}

/**
 * Lays out `notes` (newest first) over their real dates. `metric` is 'rating' or 'measurement'.
 * Returns null if there is nothing to plot.
 */
export function layOutProgressChart(goal, notes, metric, { width, height }) {
  const isRating = metric === 'rating';
  const plottedNotes = notes.filter((note) => isRating || note.measuredValue !== null).reverse();
  if (plottedNotes.length === 0) return null;

  const values = plottedNotes.map((note) =>
    isRating ? RATINGS.indexOf(note.rating) : note.measuredValue,
  );
  const levels = isRating
    ? RATINGS.map((rating, index) => ({ value: index, label: RATING_LABELS[rating] }))
    : listMeasurementLevels(goal, values);
  const levelValues = levels.map((level) => level.value);

  const firstDate = plottedNotes[0].date;
  const lastDate = plottedNotes.at(-1).date;
  const plotStart = PADDING.left;
  const plotEnd = width - PADDING.right;
  const scaleX = createScale(
    0,
    countDaysBetween(firstDate, lastDate),
    plotStart + POINT_INSET,
    plotEnd - POINT_INSET,
  );
  const scaleY = createScale(
    Math.min(...levelValues),
    Math.max(...levelValues),
    height - PADDING.bottom,
    PADDING.top,
  );

  const radius = plottedNotes.length > DENSE_POINT_COUNT ? 2.5 : 5;
  const points = plottedNotes.map((note, index) => {
    const x = scaleX(countDaysBetween(firstDate, note.date));
    const y = scaleY(values[index]);
    return { x, y, source: note.source, markerPath: getMarkerPath(note.source, x, y, radius) };
  });

  return {
    plotStart,
    plotEnd,
    points,
    linePoints: points.map(({ x, y }) => `${x},${y}`).join(' '),
    gridLines: removeOverlappingLines(
      levels.map((level) => ({ ...level, y: scaleY(level.value) })),
    ),
    sources: [...new Set(points.map((point) => point.source))],
    dateLabels:
      firstDate === lastDate
        ? [{ text: formatMediumDate(firstDate), x: points[0].x, anchor: 'middle' }]
        : [
            { text: formatMediumDate(firstDate), x: plotStart, anchor: 'start' },
            { text: formatMediumDate(lastDate), x: plotEnd, anchor: 'end' },
          ],
  };
}
