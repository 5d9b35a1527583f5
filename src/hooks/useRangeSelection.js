import { useState } from 'react';

import { ALL_DATES } from '../config/limits';
import { rangeSchema } from '../domain/formSchemas';
import { getSchoolYear } from '../domain/schoolYears';
import { formatSchoolYear } from '../utils/dateFormat';

/** Holds the state of a RangeSelector. `range` is null while the custom dates are invalid. */
export function useRangeSelection({
  child,
  pastSchoolYears,
  extraOptions = [],
  initialKey = 'year',
}) {
  const [selectedKey, setSelectedKey] = useState(initialKey);
  const [customRange, setCustomRange] = useState(getSchoolYear(child));
  const customError = rangeSchema.safeParse(customRange).error?.issues[0].message;

  const options = [
    { key: 'year', label: 'School year', range: getSchoolYear(child) },
    ...extraOptions,
    { key: 'all', label: 'All', range: ALL_DATES },
    { key: 'custom', label: 'Custom', range: customError ? null : customRange },
    ...pastSchoolYears.map(({ id, startDate, endDate }) => ({
      key: id,
      label: formatSchoolYear({ startDate, endDate }),
      range: { startDate, endDate },
    })),
  ];
  const selectedOption = options.find(({ key }) => key === selectedKey) ?? options[0];

  return {
    options,
    selectedKey: selectedOption.key,
    range: selectedOption.range,
    customRange,
    customError,
    setSelectedKey,
    setCustomRange,
  };
}
