import { listCurrentServiceTotals, readBalance } from '../../src/services/minutes.service';
import minutesCases from '../fixtures/minutes_cases.json';
import { createDatabase } from '../support/database';
import { buildMinutesCaseDataset } from '../support/records';

// The cases go through the bounded queries that the screens use, so those are checked too.
describe.each(minutesCases)('$name', (minutesCase) => {
  const dataset = buildMinutesCaseDataset(minutesCase);
  const [child] = dataset.children;
  const [service] = dataset.services;

  for (const { periodType, date, ...expectedTotals } of minutesCase.expectedPeriodTotals) {
    test(`the ${periodType} of ${date}`, () => {
      const [{ totals }] = listCurrentServiceTotals(
        createDatabase(dataset),
        child.id,
        periodType,
        date,
        child.schoolYearStart,
      );

      expect(totals).toMatchObject(expectedTotals);
    });
  }

  for (const { startDate, endDate, ...expectedTotals } of minutesCase.expectedRangeTotals) {
    test(`the balance from ${startDate} to ${endDate}`, () => {
      const { balance } = readBalance(
        createDatabase(dataset),
        child,
        service,
        { startDate, endDate },
        minutesCase.today,
      );

      expect(balance).toMatchObject(expectedTotals);
    });
  }
});
