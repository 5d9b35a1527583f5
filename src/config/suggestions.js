export const SERVICE_NAME_SUGGESTIONS = [
  'Speech therapy',
  'Occupational therapy',
  'Physical therapy',
  'Specialized instruction',
  'Counseling',
  'Social work',
  'Adapted PE',
];

export const PROVIDER_ROLE_SUGGESTIONS = [
  'Speech-language pathologist',
  'Occupational therapist',
  'Physical therapist',
  'Special education teacher',
  'Paraprofessional',
  'Counselor',
];

export const SETTING_SUGGESTIONS = [
  'General classroom',
  'Resource room',
  'Therapy room',
  'Small group',
  'One to one',
  'Online',
];

export const SESSION_MINUTES_SUGGESTIONS = ['15', '20', '30', '45', '60'];

export const GOAL_AREA_SUGGESTIONS = [
  'Reading',
  'Writing',
  'Math',
  'Speech',
  'Language',
  'Social skills',
  'Behavior',
  'Attention',
  'Fine motor',
  'Gross motor',
  'Daily living',
];

export const UNIT_SUGGESTIONS = [
  '%',
  'words a minute',
  'times a day',
  'minutes',
  'prompts',
  'rubric score',
];

export const SINGULAR_UNITS = new Map([
  ['words a minute', 'word a minute'],
  ['times a day', 'time a day'],
  ['minutes', 'minute'],
  ['prompts', 'prompt'],
]);

export const SUPPORT_CATEGORY_SUGGESTIONS = [
  'Presentation',
  'Response',
  'Setting',
  'Timing',
  'Equipment',
  'Testing',
  'Behavior',
];

export const DOCUMENT_CATEGORY_SUGGESTIONS = [
  'IEP',
  'Evaluation',
  'Progress report',
  'Notice',
  'Letter',
  'Service log',
];

export const SCHOOL_BREAK_SUGGESTIONS = [
  'Fall break',
  'Thanksgiving',
  'Winter break',
  'Spring break',
  'Holiday',
  'Snow day',
];
