import { useState } from 'react';

import { listPeriods } from '../../domain/periods';
import { describePercentage } from '../../domain/serviceDescriptions';
import { useQuery } from '../../hooks/useQuery';
import { readPeriodTotals } from '../../services/minutes.service';
import { formatMonthDay, formatMonthYear, formatPeriod, formatRange } from '../../utils/dateFormat';
import { formatCount, formatDecimal } from '../../utils/text';
import { MinutesChart } from '../charts/MinutesChart';
import { LinkButton } from '../ui/AppButton';
import { AppText } from '../ui/AppText';
import { FigureTable } from '../ui/FigureTable';
import { ContentCard } from '../ui/ContentCard';
import { Segments } from '../ui/Segments';
import { Stepper } from '../ui/Stepper';

const PERIOD_TYPE_LABELS = { week: 'By week', month: 'By month' };
const AXIS_FORMATTERS = { week: formatMonthDay, month: formatMonthYear };
const PERIODS_PER_PAGE = 12;

function PeriodTable({ periodTotals, periodType, today }) {
  const rows = periodTotals.map((totals) => [
    formatPeriod(periodType, totals, today),
    `${formatDecimal(totals.deliveredMinutes)}/${formatDecimal(totals.plannedMinutes)}`,
    describePercentage(totals),
    formatDecimal(totals.missedMinutes),
  ]);
  return (
    <FigureTable headings={['Dates', 'Delivered', 'Percent', 'Missed']} rows={rows.reverse()} />
  );
}

/** Charts the weeks or months of `range`, a page at a time from the newest, with a table of the same. */
export function PeriodTotalsCard({ service, range, today }) {
  const [periodType, setPeriodType] = useState(service.period);
  const [pageIndex, setPageIndex] = useState(0);
  const [isTableVisible, setIsTableVisible] = useState(false);

  const periods = listPeriods(periodType, range);
  const endIndex = periods.length - pageIndex * PERIODS_PER_PAGE;
  const startIndex = Math.max(0, endIndex - PERIODS_PER_PAGE);
  const pageRange = {
    startDate: periods[startIndex].startDate,
    endDate: periods[endIndex - 1].endDate,
  };
  const periodTotals = useQuery(readPeriodTotals, service, periodType, pageRange);

  function changePeriodType(value) {
    setPeriodType(value);
    setPageIndex(0);
  }

  return (
    <ContentCard>
      <Segments
        label="Totals"
        labels={PERIOD_TYPE_LABELS}
        onChange={changePeriodType}
        value={periodType}
      />
      {periods.length > PERIODS_PER_PAGE && (
        <Stepper
          label={formatRange(pageRange, today)}
          nextLabel={`Later ${periodType}s`}
          onNext={pageIndex > 0 ? () => setPageIndex(pageIndex - 1) : undefined}
          onPrevious={startIndex > 0 ? () => setPageIndex(pageIndex + 1) : undefined}
          previousLabel={`Earlier ${periodType}s`}
        />
      )}
      <MinutesChart
        description={`Chart of minutes over ${formatCount(periodTotals.length, periodType)}. Show figures lists them.`}
        endLabel={AXIS_FORMATTERS[periodType](periodTotals.at(-1).startDate)}
        periodTotals={periodTotals}
        startLabel={AXIS_FORMATTERS[periodType](pageRange.startDate)}
      />
      {periodType !== service.period && (
        <AppText variant="caption">
          Planned minutes are an estimate from the {service.period}ly plan.
        </AppText>
      )}
      <LinkButton
        aria-expanded={isTableVisible}
        label={isTableVisible ? 'Hide figures' : 'Show figures'}
        onPress={() => setIsTableVisible(!isTableVisible)}
        style={{ marginVertical: -12 }}
      />
      {isTableVisible && (
        <PeriodTable periodTotals={periodTotals} periodType={periodType} today={today} />
      )}
    </ContentCard>
  );
}
