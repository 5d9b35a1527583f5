import { z } from 'zod';

import { MAX_BATCH_DAYS, MIN_DATE } from '../config/limits';
import { formatMediumDate } from '../utils/dateFormat';
import { countDaysBetween, shiftDate } from '../utils/dates';
import { addRule, dateSchema, defineOptional } from './fieldSchemas';
import { acceptIntegerInput, defineForm, parseIntegerInput } from './formInput';
import { requireOrderedRange, serviceFields, sessionFields } from './recordSchemas';

const DUPLICATE_CHANGE_MESSAGE = 'Another plan change is already on this date';

const plannedMinutesInput = acceptIntegerInput(serviceFields.plannedMinutes);
const sessionMinutesInput = acceptIntegerInput(sessionFields.minutes);

export const sessionFormSchema = defineForm(
  z.object({ ...sessionFields, minutes: sessionMinutesInput }),
);

export const sessionBatchFormSchema = defineForm(
  addRule(
    requireOrderedRange(
      z.object({
        startDate: dateSchema,
        endDate: dateSchema,
        weekdays: z.array(z.string()).min(1, 'Choose at least one day'),
        minutes: sessionMinutesInput,
        outcomesByDate: z.record(
          dateSchema,
          z.object({ status: z.string(), missedReason: sessionFields.missedReason }),
        ),
      }),
    ),
    'endDate',
    'Log up to a year at a time',
    ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_BATCH_DAYS,
  ),
);

/** Returns true if the form `values` hold another plan than the stored `service`. */
export function isPlanChanged(service, values) {
  const plannedMinutes = parseIntegerInput(values.plannedMinutes);
  return plannedMinutes !== service.plannedMinutes || values.period !== service.period;
}

function findChangeDateError({ changeDate, startDate, endDate }, priorPlans) {
  const changeDates = priorPlans.map((plan) => shiftDate(plan.endDate, 1));
  const lastChangeDate = changeDates.at(-1);
  if (changeDates.includes(changeDate)) return DUPLICATE_CHANGE_MESSAGE;
  if (lastChangeDate && changeDate < lastChangeDate) {
    return `Choose a date after the last change, ${formatMediumDate(lastChangeDate)}`;
  }
  if (changeDate <= (startDate ?? MIN_DATE)) return 'Choose a date after the service starts';
  if (endDate && changeDate > endDate) return 'Choose a date before the service ends';
  return null;
}

/** `loggedService` is the stored service if it has sessions, else null. */
export function createServiceFormSchema(loggedService, priorPlans) {
  const schema = requireOrderedRange(
    z.object({
      ...serviceFields,
      plannedMinutes: plannedMinutesInput,
      defaultSessionMinutes: acceptIntegerInput(serviceFields.defaultSessionMinutes),
      changeKind: defineOptional(z.enum(['correction', 'amendment'])),
      changeDate: dateSchema,
    }),
  );
  return defineForm(
    schema.superRefine((values, context) => {
      if (!loggedService || !isPlanChanged(loggedService, values)) return;
      if (!values.changeKind) {
        context.addIssue({ path: ['changeKind'], message: 'Choose one to save this change' });
      }
      const message = values.changeKind === 'amendment' && findChangeDateError(values, priorPlans);
      if (message) context.addIssue({ path: ['changeDate'], message });
    }),
  );
}

export function createPriorPlanFormSchema({ startDate }, otherPlans) {
  return defineForm(
    z.object({
      plannedMinutes: plannedMinutesInput,
      endDate: dateSchema
        .refine(
          (endDate) => endDate >= (startDate ?? MIN_DATE),
          'This is before the service starts',
        )
        .refine(
          (endDate) => otherPlans.every((plan) => plan.endDate !== endDate),
          DUPLICATE_CHANGE_MESSAGE,
        ),
    }),
  );
}

export const serviceEndFormSchema = defineForm(
  requireOrderedRange(z.object({ startDate: serviceFields.startDate, endDate: dateSchema })),
);
