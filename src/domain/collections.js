import { formatCount } from '../utils/text';
import {
  actionItemSchema,
  childSchema,
  contactLogEntrySchema,
  followUpSchema,
  goalSchema,
  meetingSchema,
  pastSchoolYearSchema,
  priorPlanSchema,
  progressNoteSchema,
  schoolBreakSchema,
  serviceSchema,
  sessionSchema,
  supportSchema,
} from './recordSchemas';

/** The arrays of a dataset. An `isOptional` array may be absent from a backup. */
export const COLLECTIONS = [
  { key: 'children', schema: childSchema, singular: 'child', plural: 'children' },
  { key: 'meetings', schema: meetingSchema, singular: 'meeting', plural: 'meetings' },
  { key: 'actionItems', schema: actionItemSchema, singular: 'action item', plural: 'action items' },
  { key: 'services', schema: serviceSchema, singular: 'service', plural: 'services' },
  { key: 'sessions', schema: sessionSchema, singular: 'session', plural: 'sessions' },
  { key: 'goals', schema: goalSchema, singular: 'goal', plural: 'goals' },
  {
    key: 'progressNotes',
    schema: progressNoteSchema,
    singular: 'progress note',
    plural: 'progress notes',
  },
  {
    key: 'supports',
    schema: supportSchema,
    singular: 'support or document',
    plural: 'supports and documents',
  },
  { key: 'followUps', schema: followUpSchema, singular: 'follow-up', plural: 'follow-ups' },
  {
    key: 'contactLogEntries',
    schema: contactLogEntrySchema,
    singular: 'contact log entry',
    plural: 'contact log entries',
    isOptional: true,
  },
  {
    key: 'priorPlans',
    schema: priorPlanSchema,
    singular: 'earlier plan',
    plural: 'earlier plans',
    isOptional: true,
  },
  {
    key: 'schoolBreaks',
    schema: schoolBreakSchema,
    singular: 'school break',
    plural: 'school breaks',
    isOptional: true,
  },
  {
    key: 'pastSchoolYears',
    schema: pastSchoolYearSchema,
    singular: 'past school year',
    plural: 'past school years',
    isOptional: true,
  },
];

/** Lists phrases such as "3 meetings" for each positive entry of `counts`, keyed by collection. */
export function describeCounts(counts) {
  return COLLECTIONS.filter(({ key }) => counts[key] > 0).map(({ key, singular, plural }) =>
    formatCount(counts[key], singular, plural),
  );
}
