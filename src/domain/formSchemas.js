// Record fields plus the rules that apply to forms only. Service forms are in serviceFormSchemas.js.
import { z } from 'zod';

import { hasOverlap, toTimestamp } from '../utils/dates';
import {
  addRule,
  dateSchema,
  defineOptional,
  idSchema,
  optionalLineSchema,
  timeSchema,
} from './fieldSchemas';
import { acceptDecimalInput, defineForm } from './formInput';
import {
  childFields,
  contactLogEntryFields,
  followUpFields,
  goalFields,
  meetingFields,
  pastSchoolYearFields,
  progressNoteFields,
  requireOrderedRange,
  requireOrderedYear,
  schoolBreakFields,
  supportFields,
} from './recordSchemas';

const YEAR_OVERLAP_MESSAGE = 'These dates overlap another school year';

export const supportFormSchema = defineForm(z.object(supportFields));
export const contactLogEntryFormSchema = defineForm(z.object(contactLogEntryFields));
export const schoolBreakFormSchema = defineForm(requireOrderedRange(z.object(schoolBreakFields)));
export const concernsFormSchema = defineForm(z.object({ concerns: meetingFields.concerns }));
export const rangeSchema = requireOrderedRange(
  z.object({ startDate: dateSchema, endDate: dateSchema }),
);

export function createChildFormSchema(pastSchoolYears) {
  const schema = requireOrderedYear(z.object(childFields), 'schoolYearStart', 'schoolYearEnd');
  return defineForm(
    addRule(schema, 'schoolYearStart', YEAR_OVERLAP_MESSAGE, ({ schoolYearStart, schoolYearEnd }) =>
      pastSchoolYears.every(
        (year) => !hasOverlap(year, { startDate: schoolYearStart, endDate: schoolYearEnd }),
      ),
    ),
  );
}

const schoolYearSchema = requireOrderedYear(z.object(pastSchoolYearFields), 'startDate', 'endDate');

export function createPastSchoolYearFormSchema(otherYears) {
  return defineForm(
    addRule(schoolYearSchema, 'startDate', YEAR_OVERLAP_MESSAGE, (values) =>
      otherYears.every((year) => !hasOverlap(year, values)),
    ),
  );
}

export function createNewSchoolYearFormSchema(child) {
  return defineForm(
    addRule(
      schoolYearSchema,
      'startDate',
      'The new year must start after the current one ends',
      ({ startDate }) => startDate > child.schoolYearEnd,
    ),
  );
}

export const goalFormSchema = defineForm(
  z.object({
    ...goalFields,
    baselineValue: acceptDecimalInput(goalFields.baselineValue),
    targetValue: acceptDecimalInput(goalFields.targetValue),
  }),
);

export function createProgressNoteFormSchema(today) {
  return defineForm(
    z.object({
      ...progressNoteFields,
      date: dateSchema.refine((date) => date <= today, 'The date can’t be in the future'),
      measuredValue: acceptDecimalInput(progressNoteFields.measuredValue),
    }),
  );
}

// A row with blank `text` is dropped on save. A `dueDate` converts the item to a follow-up.
const actionItemRowSchema = addRule(
  z.object({
    actionItemId: defineOptional(idSchema),
    text: optionalLineSchema,
    dueDate: defineOptional(dateSchema),
  }),
  'text',
  'Describe the action item',
  ({ text, dueDate }) => Boolean(text) || !dueDate,
);

export const meetingFormSchema = defineForm(
  z.object({
    date: dateSchema,
    time: timeSchema,
    ...meetingFields,
    actionItems: z.array(defineForm(actionItemRowSchema)),
  }),
);

export function getReminderTimestamp({ hasReminder, reminderDate, reminderTime }) {
  return hasReminder ? toTimestamp(reminderDate, reminderTime) : null;
}

/** `initialValues` may hold a past reminder, which must not block an edit of other fields. */
export function createFollowUpFormSchema(initialValues) {
  const schema = z.object({
    ...followUpFields,
    isCompleted: z.boolean(),
    hasReminder: z.boolean(),
    reminderDate: dateSchema,
    reminderTime: timeSchema,
  });
  return defineForm(
    addRule(schema, 'reminderTime', 'This time has passed', (values) => {
      const reminderAt = getReminderTimestamp(values);
      const isUnchanged = reminderAt === getReminderTimestamp(initialValues);
      return !reminderAt || isUnchanged || Date.parse(reminderAt) > Date.now();
    }),
  );
}
