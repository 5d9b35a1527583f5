import { layOutProgressChart } from '../../src/domain/progressChart';
import { shiftDate } from '../../src/utils/dates';
import { buildDataset } from '../support/records';

const SIZE = { width: 330, height: 150 };

/** `notes` are given oldest first. */
function layOutChart(goalFields, notes, metric = 'measurement') {
  const { goals, progressNotes } = buildDataset({ goals: [goalFields], progressNotes: notes });
  return layOutProgressChart(goals[0], progressNotes.reverse(), metric, SIZE);
}

function findLine(chart, label) {
  return chart.gridLines.find((line) => line.label === label);
}

test('no notes give no chart', () => {
  expect(layOutChart({ targetValue: 90 }, [])).toBeNull();
});

test('notes without a value are left off the measurement chart', () => {
  expect(layOutChart({}, [{ measuredValue: 0 }, {}]).points).toHaveLength(1);
});

test('one note is centered, with one date label', () => {
  const chart = layOutChart({}, [{ measuredValue: 5 }]);

  expect(chart.points[0].x).toBe((chart.plotStart + chart.plotEnd) / 2);
  expect(chart.dateLabels).toHaveLength(1);
});

test('points are spaced by their real dates', () => {
  const notes = ['2027-01-01', '2027-01-02', '2027-01-11'].map((date) => ({ date }));

  const [first, second, third] = layOutChart({}, notes, 'rating').points;

  expect((second.x - first.x) / (third.x - first.x)).toBeCloseTo(0.1);
});

test('two notes on one day share an x position', () => {
  const [first, second] = layOutChart({}, [{ measuredValue: 1 }, { measuredValue: 2 }]).points;

  expect(second.x).toBe(first.x);
  expect(second.y).toBeLessThan(first.y);
});

test('200 notes all lie inside the plot', () => {
  const notes = Array.from({ length: 200 }, (_, index) => ({
    date: shiftDate('2026-01-01', index),
    measuredValue: (index * 37) % 150,
  }));

  const { points, plotStart, plotEnd } = layOutChart({ baselineValue: 50, targetValue: 90 }, notes);

  expect(
    points.filter(({ x, y }) => x > plotStart && x < plotEnd && y > 0 && y < SIZE.height),
  ).toHaveLength(200);
});

test('a falling target is drawn below the values, and the baseline above', () => {
  const chart = layOutChart({ baselineValue: 5, targetValue: 0 }, [{ measuredValue: 3 }]);

  expect(findLine(chart, 'Target 0').y).toBeGreaterThan(chart.points[0].y);
  expect(findLine(chart, 'Baseline 5').y).toBeLessThan(chart.points[0].y);
});

test('a baseline equal to the target gives one line, with the point on it', () => {
  const chart = layOutChart({ baselineValue: 80, targetValue: 80 }, [{ measuredValue: 80 }]);

  expect(chart.gridLines).toMatchObject([{ label: 'Target 80', y: chart.points[0].y }]);
  expect(chart.points[0].y).not.toBeNaN();
});

test('a school report and a parent observation get different markers', () => {
  const [first, second] = layOutChart({}, [{}, { source: 'parent_observation' }], 'rating').points;

  expect(first.markerPath).not.toBe(second.markerPath);
});

test('the rating scale rises from Regressed to Met', () => {
  const { gridLines } = layOutChart({}, [{}], 'rating');

  const labelsFromBottom = gridLines
    .sort((first, second) => second.y - first.y)
    .map((line) => line.label);
  expect(labelsFromBottom).toEqual(['Regressed', 'None', 'Emerging', 'Progressing', 'Met']);
});
