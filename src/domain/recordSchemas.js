// One schema per record. Every write and every import passes through it. The exported `*Fields`
// are the parts that a form edits.
import { z } from 'zod';

import {
  CONTACT_CHANNEL_LABELS,
  CONTACT_INITIATOR_LABELS,
  FOLLOW_UP_TYPE_LABELS,
  GOAL_STATUS_LABELS,
  MEETING_TYPE_LABELS,
  MISSED_REASON_LABELS,
  PERIOD_LABELS,
  PROGRESS_SOURCE_LABELS,
  RATING_LABELS,
  SESSION_STATUS_LABELS,
  SUPPORT_KIND_LABELS,
} from '../config/labels';
import {
  MAX_CHILD_NAME_LENGTH,
  MAX_PLANNED_MINUTES,
  MAX_SESSION_MINUTES,
  MAX_TEXT_LENGTH,
} from '../config/limits';
import {
  addRule,
  boundedTimestampSchema,
  dateSchema,
  defineEnum,
  defineMinutes,
  defineOptional,
  defineRequiredText,
  idSchema,
  measuredValueSchema,
  optionalLineSchema,
  optionalTextSchema,
  timestampSchema,
} from './fieldSchemas';

function defineRecord(fields) {
  return z.object({
    id: idSchema,
    ...fields,
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  });
}

export function requireOrderedRange(schema) {
  return addRule(
    schema,
    'endDate',
    'The end date can’t be before the start date',
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
  );
}

export function requireOrderedYear(schema, startField, endField) {
  return addRule(
    schema,
    endField,
    'The end date must be after the start date',
    (values) => !values[startField] || !values[endField] || values[startField] < values[endField],
  );
}

const schoolFields = {
  school: optionalLineSchema,
  grade: optionalLineSchema,
  caseManager: optionalLineSchema,
};

export const childFields = {
  name: defineRequiredText('Enter a name or nickname', MAX_CHILD_NAME_LENGTH),
  dateOfBirth: defineOptional(dateSchema),
  ...schoolFields,
  schoolYearStart: dateSchema,
  schoolYearEnd: dateSchema,
  notes: optionalTextSchema,
};
export const childSchema = requireOrderedYear(
  defineRecord(childFields),
  'schoolYearStart',
  'schoolYearEnd',
);

export const pastSchoolYearFields = { startDate: dateSchema, endDate: dateSchema, ...schoolFields };
export const pastSchoolYearSchema = requireOrderedYear(
  defineRecord({ childId: idSchema, ...pastSchoolYearFields }),
  'startDate',
  'endDate',
);

export const schoolBreakFields = {
  name: defineRequiredText('Enter a name'),
  startDate: dateSchema,
  endDate: dateSchema,
};
export const schoolBreakSchema = requireOrderedRange(
  defineRecord({ childId: idSchema, ...schoolBreakFields }),
);

export const meetingFields = {
  type: defineEnum(MEETING_TYPE_LABELS),
  attendees: optionalTextSchema,
  concerns: optionalTextSchema,
  decisions: optionalTextSchema,
  notes: optionalTextSchema,
};
export const meetingSchema = defineRecord({
  childId: idSchema,
  dateTime: boundedTimestampSchema,
  ...meetingFields,
});

export const actionItemSchema = defineRecord({
  meetingId: idSchema,
  text: defineRequiredText('Describe the action item'),
  followUpId: defineOptional(idSchema),
});

export const serviceFields = {
  name: defineRequiredText('Enter the service’s name'),
  providerRole: optionalLineSchema,
  setting: optionalLineSchema,
  plannedMinutes: defineMinutes(MAX_PLANNED_MINUTES),
  period: defineEnum(PERIOD_LABELS),
  startDate: defineOptional(dateSchema),
  endDate: defineOptional(dateSchema),
  defaultSessionMinutes: defineOptional(defineMinutes(MAX_SESSION_MINUTES)),
};
export const serviceSchema = requireOrderedRange(
  defineRecord({ childId: idSchema, ...serviceFields, active: z.boolean() }),
);

export const priorPlanSchema = defineRecord({
  serviceId: idSchema,
  endDate: dateSchema,
  plannedMinutes: serviceFields.plannedMinutes,
});

export const sessionFields = {
  date: dateSchema,
  minutes: defineMinutes(MAX_SESSION_MINUTES),
  status: defineEnum(SESSION_STATUS_LABELS),
  missedReason: defineOptional(defineEnum(MISSED_REASON_LABELS)),
  note: optionalTextSchema,
};
export const sessionSchema = defineRecord({ serviceId: idSchema, ...sessionFields });

export const goalFields = {
  area: defineRequiredText('Enter the goal’s area'),
  text: defineRequiredText('Enter the goal', MAX_TEXT_LENGTH),
  baseline: optionalTextSchema,
  criteria: optionalTextSchema,
  method: optionalLineSchema,
  status: defineEnum(GOAL_STATUS_LABELS),
  unit: optionalLineSchema,
  baselineValue: defineOptional(measuredValueSchema),
  targetValue: defineOptional(measuredValueSchema),
};
export const goalSchema = defineRecord({ childId: idSchema, ...goalFields });

export const progressNoteFields = {
  date: dateSchema,
  rating: defineEnum(RATING_LABELS, 'Choose a rating'),
  source: defineEnum(PROGRESS_SOURCE_LABELS),
  measuredValue: defineOptional(measuredValueSchema),
  note: optionalTextSchema,
};
export const progressNoteSchema = defineRecord({ goalId: idSchema, ...progressNoteFields });

export const supportFields = {
  kind: defineEnum(SUPPORT_KIND_LABELS),
  title: defineRequiredText('Enter a title'),
  category: optionalLineSchema,
  note: optionalTextSchema,
  receivedDate: defineOptional(dateSchema),
};
export const supportSchema = defineRecord({ childId: idSchema, ...supportFields });

export const followUpFields = {
  meetingId: defineOptional(idSchema),
  title: defineRequiredText('Enter a title'),
  type: defineEnum(FOLLOW_UP_TYPE_LABELS),
  dueDate: dateSchema,
  note: optionalTextSchema,
};
// `notificationId` is absent: it is device state that only the reminder sync writes.
export const followUpSchema = defineRecord({
  childId: idSchema,
  ...followUpFields,
  completedAt: defineOptional(timestampSchema),
  reminderAt: defineOptional(boundedTimestampSchema),
});

export const contactLogEntryFields = {
  date: dateSchema,
  channel: defineEnum(CONTACT_CHANNEL_LABELS),
  contactName: defineRequiredText('Enter a name or role'),
  initiatedBy: defineEnum(CONTACT_INITIATOR_LABELS),
  note: defineRequiredText('Write down what was said', MAX_TEXT_LENGTH),
};
export const contactLogEntrySchema = defineRecord({ childId: idSchema, ...contactLogEntryFields });
