import { getFollowUpState } from '../../src/domain/followUps';
import { formatMeasurement } from '../../src/domain/goalProgress';
import { describePlan } from '../../src/domain/serviceDescriptions';
import { formatRange, formatRelativeDate } from '../../src/utils/dateFormat';
import { RECORD_TIMESTAMP, TODAY } from '../support/records';

test.each([
  [{ dueDate: TODAY, completedAt: null }, 'pending'],
  [{ dueDate: '2027-01-13', completedAt: null }, 'overdue'],
  [{ dueDate: '2027-01-13', completedAt: RECORD_TIMESTAMP }, 'completed'],
])('a follow-up with %j is %s', (followUp, expectedState) => {
  expect(getFollowUpState(followUp, TODAY)).toBe(expectedState);
});

test.each([
  [25, '3 × 25 min a week'],
  [30, '75 min a week'],
  [null, '75 min a week'],
])(
  '75 weekly minutes with a usual length of %s read "%s"',
  (defaultSessionMinutes, expectedText) => {
    expect(describePlan({ plannedMinutes: 75, period: 'week', defaultSessionMinutes })).toBe(
      expectedText,
    );
  },
);

test.each([
  [1, 'prompts', '1 prompt'],
  [0, 'times a day', '0 times a day'],
  [80, '%', '80%'],
  [2.5, null, '2.5'],
])('the value %s in %s reads "%s"', (value, unit, expectedText) => {
  expect(formatMeasurement(value, unit)).toBe(expectedText);
});

test.each([
  [TODAY, 'Today'],
  ['2027-01-19', 'Tue, Jan 19'],
  ['2026-11-03', 'Nov 3, 2026'],
])('the date %s reads "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, TODAY)).toBe(expectedText);
});

test.each([
  ['2027-01-11', '2027-01-17', 'Jan 11 – 17'],
  ['2026-11-30', '2026-12-06', 'Nov 30 – Dec 6, 2026'],
  ['2026-12-28', '2027-01-03', 'Dec 28, 2026 – Jan 3, 2027'],
])('the range from %s to %s reads "%s"', (startDate, endDate, expectedText) => {
  expect(formatRange({ startDate, endDate }, TODAY)).toBe(expectedText);
});
