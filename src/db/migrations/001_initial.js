// `search_text` is the folded text of a row's searchable fields (see domain/search.js).
export const INITIAL_MIGRATION = `
CREATE TABLE children (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  date_of_birth TEXT,
  school TEXT,
  grade TEXT,
  case_manager TEXT,
  school_year_start TEXT NOT NULL,
  school_year_end TEXT NOT NULL CHECK (school_year_end > school_year_start),
  notes TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;

CREATE TABLE past_school_years (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date > start_date),
  school TEXT,
  grade TEXT,
  case_manager TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX past_school_years_by_child ON past_school_years (child_id, start_date);

CREATE TABLE school_breaks (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  name TEXT NOT NULL,
  start_date TEXT NOT NULL,
  end_date TEXT NOT NULL CHECK (end_date >= start_date),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL
) STRICT;
CREATE INDEX school_breaks_by_child ON school_breaks (child_id, end_date);

CREATE TABLE meetings (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  date_time TEXT NOT NULL,
  type TEXT NOT NULL
    CHECK (type IN ('annual', 'initial', 're_evaluation', 'amendment', 'informal', 'other')),
  attendees TEXT,
  concerns TEXT,
  decisions TEXT,
  notes TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX meetings_by_child ON meetings (child_id, date_time);

CREATE TABLE follow_ups (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  meeting_id TEXT REFERENCES meetings ON DELETE SET NULL,
  title TEXT NOT NULL,
  type TEXT NOT NULL CHECK (type IN ('email', 'request', 'call', 'next_step', 'other')),
  due_date TEXT NOT NULL,
  completed_at TEXT,
  reminder_at TEXT,
  notification_id TEXT,
  note TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX follow_ups_by_child ON follow_ups (child_id, completed_at, due_date);
CREATE INDEX follow_ups_by_meeting ON follow_ups (meeting_id);
CREATE INDEX follow_ups_by_reminder ON follow_ups (reminder_at) WHERE completed_at IS NULL;
CREATE INDEX follow_ups_by_notification ON follow_ups (notification_id)
  WHERE notification_id IS NOT NULL;

CREATE TABLE action_items (
  id TEXT PRIMARY KEY,
  meeting_id TEXT NOT NULL REFERENCES meetings ON DELETE CASCADE,
  text TEXT NOT NULL,
  follow_up_id TEXT REFERENCES follow_ups ON DELETE SET NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX action_items_by_meeting ON action_items (meeting_id);
CREATE INDEX action_items_by_follow_up ON action_items (follow_up_id);

CREATE TABLE services (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  name TEXT NOT NULL,
  provider_role TEXT,
  setting TEXT,
  planned_minutes INTEGER NOT NULL CHECK (planned_minutes BETWEEN 1 AND 10000),
  period TEXT NOT NULL CHECK (period IN ('week', 'month')),
  start_date TEXT,
  end_date TEXT CHECK (end_date >= start_date),
  default_session_minutes INTEGER CHECK (default_session_minutes BETWEEN 1 AND 600),
  active INTEGER NOT NULL CHECK (active IN (0, 1)),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX services_by_child ON services (child_id);

CREATE TABLE prior_plans (
  id TEXT PRIMARY KEY,
  service_id TEXT NOT NULL REFERENCES services ON DELETE CASCADE,
  end_date TEXT NOT NULL,
  planned_minutes INTEGER NOT NULL CHECK (planned_minutes BETWEEN 1 AND 10000),
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  UNIQUE (service_id, end_date)
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  service_id TEXT NOT NULL REFERENCES services ON DELETE CASCADE,
  date TEXT NOT NULL,
  minutes INTEGER NOT NULL CHECK (minutes BETWEEN 1 AND 600),
  status TEXT NOT NULL CHECK (status IN ('delivered', 'missed', 'makeup')),
  missed_reason TEXT CHECK (missed_reason IN (
    'provider_absent', 'no_provider', 'child_absent', 'school_event', 'child_declined', 'other'
  )),
  note TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX sessions_by_service ON sessions (service_id, date, status, minutes);

CREATE TABLE goals (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  area TEXT NOT NULL,
  text TEXT NOT NULL,
  baseline TEXT,
  criteria TEXT,
  method TEXT,
  status TEXT NOT NULL CHECK (status IN ('active', 'met', 'discontinued')),
  unit TEXT,
  baseline_value REAL,
  target_value REAL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX goals_by_child ON goals (child_id, status);

CREATE TABLE progress_notes (
  id TEXT PRIMARY KEY,
  goal_id TEXT NOT NULL REFERENCES goals ON DELETE CASCADE,
  date TEXT NOT NULL,
  rating TEXT NOT NULL CHECK (rating IN ('regressed', 'none', 'emerging', 'progressing', 'met')),
  source TEXT NOT NULL CHECK (source IN ('school_report', 'parent_observation', 'other')),
  measured_value REAL,
  note TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX progress_notes_by_goal ON progress_notes (goal_id, date);

CREATE TABLE supports (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('accommodation', 'support', 'document')),
  title TEXT NOT NULL,
  category TEXT,
  note TEXT,
  received_date TEXT,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX supports_by_child ON supports (child_id);

CREATE TABLE contact_log_entries (
  id TEXT PRIMARY KEY,
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  date TEXT NOT NULL,
  channel TEXT NOT NULL
    CHECK (channel IN ('email', 'call', 'in_person', 'letter', 'message', 'other')),
  contact_name TEXT NOT NULL,
  initiated_by TEXT NOT NULL CHECK (initiated_by IN ('parent', 'school')),
  note TEXT NOT NULL,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  search_text TEXT
) STRICT;
CREATE INDEX contact_log_entries_by_child ON contact_log_entries (child_id, date);

CREATE TABLE meeting_drafts (
  child_id TEXT NOT NULL REFERENCES children ON DELETE CASCADE,
  meeting_id TEXT REFERENCES meetings ON DELETE CASCADE,
  values_json TEXT NOT NULL
) STRICT;
CREATE UNIQUE INDEX meeting_drafts_by_form ON meeting_drafts (child_id, ifnull(meeting_id, ''));

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  lock_enabled INTEGER NOT NULL DEFAULT 0 CHECK (lock_enabled IN (0, 1)),
  reminders_enabled INTEGER NOT NULL DEFAULT 1 CHECK (reminders_enabled IN (0, 1)),
  reminder_time TEXT NOT NULL DEFAULT '09:00',
  reminder_style TEXT NOT NULL DEFAULT 'generic' CHECK (reminder_style IN ('generic', 'detailed')),
  disclaimer_accepted INTEGER NOT NULL DEFAULT 0 CHECK (disclaimer_accepted IN (0, 1)),
  active_child_id TEXT REFERENCES children ON DELETE SET NULL,
  last_backup_at TEXT,
  last_modified_at TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;
