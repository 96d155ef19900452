/**
 * Migration `n` takes a database from `user_version` n to n + 1. A released migration never
 * changes, so its lists and limits are literals and not the domain's constants.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE subjects (
    id TEXT NOT NULL PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
    color_hex TEXT NOT NULL
      CHECK (color_hex GLOB '#[0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F][0-9A-F]'),
    sort_index INTEGER NOT NULL CHECK (sort_index >= 0),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    created_at INTEGER NOT NULL
  ) STRICT;

  CREATE UNIQUE INDEX subjects_active_name ON subjects (name COLLATE NOCASE) WHERE archived = 0;

  CREATE TABLE sessions (
    id TEXT NOT NULL PRIMARY KEY,
    subject_id TEXT NOT NULL REFERENCES subjects (id),
    planned_seconds INTEGER NOT NULL
      CHECK (planned_seconds BETWEEN 60 AND 14400 AND planned_seconds % 60 = 0),
    started_at INTEGER NOT NULL,
    ends_at INTEGER NOT NULL CHECK (ends_at = started_at + planned_seconds * 1000),
    ended_at INTEGER CHECK (ended_at BETWEEN started_at AND ends_at),
    status TEXT NOT NULL CHECK (status IN ('running', 'completed', 'abandoned')),
    fail_reason TEXT CHECK (fail_reason IN ('left_app', 'gave_up', 'killed')),
    last_backgrounded_at INTEGER,
    month_key TEXT NOT NULL CHECK (
      month_key GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]' AND substr(month_key, 6) BETWEEN '01' AND '12'
    ),
    material TEXT NOT NULL
      CHECK (material IN ('plain', 'marble', 'granite', 'bronze', 'glass', 'obsidian')),
    CHECK ((status = 'running') = (ended_at IS NULL)),
    CHECK ((status = 'abandoned') = (fail_reason IS NOT NULL)),
    CHECK (status <> 'completed' OR ended_at = ends_at)
  ) STRICT;

  CREATE UNIQUE INDEX sessions_running ON sessions (status) WHERE status = 'running';
  CREATE INDEX sessions_month ON sessions (month_key, started_at);
  CREATE INDEX sessions_subject ON sessions (subject_id);

  CREATE TRIGGER sessions_final BEFORE UPDATE ON sessions WHEN OLD.status <> 'running'
  BEGIN
    SELECT RAISE(ABORT, 'A session with status completed or abandoned cannot change');
  END;

  CREATE TABLE settings (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    install_id TEXT NOT NULL,
    material TEXT NOT NULL DEFAULT 'plain'
      CHECK (material IN ('plain', 'marble', 'granite', 'bronze', 'glass', 'obsidian')),
    last_length_seconds INTEGER NOT NULL DEFAULT 1500
      CHECK (last_length_seconds BETWEEN 60 AND 14400 AND last_length_seconds % 60 = 0),
    last_subject_id TEXT REFERENCES subjects (id) ON DELETE SET NULL,
    appearance TEXT NOT NULL DEFAULT 'system' CHECK (appearance IN ('system', 'light', 'dark')),
    is_break_offer_enabled INTEGER NOT NULL DEFAULT 1 CHECK (is_break_offer_enabled IN (0, 1)),
    is_end_sound_enabled INTEGER NOT NULL DEFAULT 1 CHECK (is_end_sound_enabled IN (0, 1)),
    is_keep_awake_enabled INTEGER NOT NULL DEFAULT 1 CHECK (is_keep_awake_enabled IN (0, 1)),
    has_started_session INTEGER NOT NULL DEFAULT 0 CHECK (has_started_session IN (0, 1)),
    has_detected_screen_lock INTEGER NOT NULL DEFAULT 0 CHECK (has_detected_screen_lock IN (0, 1)),
    last_break_session_id TEXT,
    break_ends_at INTEGER,
    break_seconds INTEGER CHECK (break_seconds > 0),
    CHECK ((break_ends_at IS NULL) = (break_seconds IS NULL))
  ) STRICT;

  CREATE TABLE entitlement_cache (
    id INTEGER NOT NULL PRIMARY KEY CHECK (id = 1),
    is_pro INTEGER NOT NULL CHECK (is_pro IN (0, 1)),
    plan TEXT CHECK (plan IN ('weekly', 'monthly', 'yearly')),
    expires_at INTEGER,
    checked_at INTEGER NOT NULL,
    CHECK (is_pro = (plan IS NOT NULL) AND is_pro = (expires_at IS NOT NULL))
  ) STRICT;

  -- Derived from sessions by the triggers below, so that totals cost one row per month and subject.
  CREATE TABLE month_totals (
    month_key TEXT NOT NULL,
    subject_id TEXT NOT NULL REFERENCES subjects (id) ON DELETE CASCADE,
    completed_seconds INTEGER NOT NULL,
    block_count INTEGER NOT NULL,
    gap_count INTEGER NOT NULL,
    PRIMARY KEY (month_key, subject_id)
  ) STRICT, WITHOUT ROWID;

  CREATE TRIGGER month_totals_insert AFTER INSERT ON sessions WHEN NEW.status <> 'running'
  BEGIN ${getTotalsChange('NEW', '+')} END;

  CREATE TRIGGER month_totals_finish AFTER UPDATE ON sessions WHEN NEW.status <> 'running'
  BEGIN ${getTotalsChange('NEW', '+')} END;

  CREATE TRIGGER month_totals_delete AFTER DELETE ON sessions WHEN OLD.status <> 'running'
  BEGIN
    ${getTotalsChange('OLD', '-')}
    DELETE FROM month_totals
    WHERE month_key = OLD.month_key AND subject_id = OLD.subject_id AND block_count + gap_count = 0;
  END;
  `,
];

/** Part of the first migration: adds a session row to its totals, or subtracts it. */
function getTotalsChange(row: 'NEW' | 'OLD', operator: '+' | '-'): string {
  return `
    INSERT INTO month_totals VALUES (
      ${row}.month_key,
      ${row}.subject_id,
      iif(${row}.status = 'completed', ${row}.planned_seconds, 0),
      ${row}.status = 'completed',
      ${row}.status = 'abandoned'
    ) ON CONFLICT DO UPDATE SET
      completed_seconds = completed_seconds ${operator} excluded.completed_seconds,
      block_count = block_count ${operator} excluded.block_count,
      gap_count = gap_count ${operator} excluded.gap_count;`;
}
