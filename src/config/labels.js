// The keys of each map are the stored enum values, in display order.

export const MEETING_TYPE_LABELS = {
  annual: 'Annual',
  initial: 'Initial',
  re_evaluation: 'Re-evaluation',
  amendment: 'Amendment',
  informal: 'Informal',
  other: 'Other',
};

export const MEETING_TITLES = {
  annual: 'Annual review',
  initial: 'Initial meeting',
  re_evaluation: 'Re-evaluation meeting',
  amendment: 'Amendment meeting',
  informal: 'Informal meeting',
  other: 'Meeting',
};

export const PERIOD_LABELS = { week: 'Week', month: 'Month' };

export const SESSION_STATUS_LABELS = { delivered: 'Delivered', missed: 'Missed', makeup: 'Makeup' };

export const MISSED_REASON_LABELS = {
  provider_absent: 'Provider absent',
  no_provider: 'No provider',
  child_absent: 'Child absent',
  school_event: 'School event',
  child_declined: 'Child declined',
  other: 'Other',
};

export const BALANCE_LABELS = {
  plannedMinutes: 'Planned',
  deliveredMinutes: 'Delivered',
  missedMinutes: 'Missed',
  makeupMinutes: 'Made up',
  outstandingMinutes: 'Not made up',
  unaccountedMinutes: 'Not accounted for',
};

export const GOAL_STATUS_LABELS = { active: 'Active', met: 'Met', discontinued: 'Discontinued' };

export const RATING_LABELS = {
  regressed: 'Regressed',
  none: 'None',
  emerging: 'Emerging',
  progressing: 'Progressing',
  met: 'Met',
};

export const PROGRESS_SOURCE_LABELS = {
  school_report: 'School report',
  parent_observation: 'Parent observation',
  other: 'Other',
};

export const SUPPORT_KIND_LABELS = {
  accommodation: 'Accommodation',
  support: 'Support',
  document: 'Document',
};

export const FOLLOW_UP_TYPE_LABELS = {
  email: 'Email',
  request: 'Request',
  call: 'Call',
  next_step: 'Next step',
  other: 'Other',
};

export const FOLLOW_UP_STATE_LABELS = {
  pending: 'Pending',
  overdue: 'Overdue',
  completed: 'Completed',
};

export const CONTACT_CHANNEL_LABELS = {
  email: 'Email',
  call: 'Call',
  in_person: 'In person',
  letter: 'Letter',
  message: 'Message',
  other: 'Other',
};

export const CONTACT_INITIATOR_LABELS = { parent: 'Parent', school: 'School' };

export const REMINDER_STYLE_LABELS = { generic: 'Generic', detailed: 'Detailed' };

export const SUMMARY_SECTION_LABELS = {
  services: 'Services',
  goals: 'Goals',
  meetings: 'Meetings',
  supports: 'Supports',
  followUps: 'Follow-ups',
  contactLog: 'Contact log',
};
