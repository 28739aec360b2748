import type { Migration } from "./applyMigrations"

const createTables: Migration = [
  `CREATE TABLE unlock_keys (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL CHECK (type IN ('nfc', 'qr')),
    label TEXT NOT NULL CHECK (length(label) BETWEEN 1 AND 30),
    nfc_uid TEXT UNIQUE,
    nfc_payload TEXT UNIQUE,
    qr_hash TEXT UNIQUE,
    created_at INTEGER NOT NULL,
    CHECK ((type = 'qr') = (qr_hash IS NOT NULL)),
    CHECK ((type = 'nfc') = (nfc_uid IS NOT NULL OR nfc_payload IS NOT NULL))
  ) STRICT`,
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE CHECK (length(name) BETWEEN 1 AND 30),
    method TEXT NOT NULL CHECK (method IN ('nfc', 'qr', 'press')),
    key_id TEXT REFERENCES unlock_keys (id) DEFERRABLE INITIALLY DEFERRED,
    blocked_packages TEXT NOT NULL CHECK (json_type(blocked_packages) = 'array'),
    auto_end_minutes INTEGER CHECK (auto_end_minutes BETWEEN 5 AND 1440),
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    CHECK ((method = 'press') = (key_id IS NULL))
  ) STRICT`,
  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL REFERENCES profiles (id) DEFERRABLE INITIALLY DEFERRED,
    days_of_week TEXT NOT NULL CHECK (json_array_length(days_of_week) BETWEEN 1 AND 7),
    start_time TEXT NOT NULL,
    end_time TEXT CHECK (end_time <> start_time),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1))
  ) STRICT`,
  // profile_id and schedule_id have no foreign key: a session outlives both.
  `CREATE TABLE lock_sessions (
    id TEXT PRIMARY KEY,
    profile_id TEXT NOT NULL,
    profile_name TEXT NOT NULL,
    schedule_id TEXT,
    started_at INTEGER NOT NULL,
    ends_at INTEGER,
    planned_end_reason TEXT CHECK (planned_end_reason IN ('timer', 'schedule')),
    ended_at INTEGER CHECK (ended_at >= started_at),
    ended_by TEXT CHECK (ended_by IN ('key', 'press', 'timer', 'schedule', 'emergency')),
    state TEXT NOT NULL CHECK (state IN ('active', 'ended')),
    CHECK ((ends_at IS NULL) = (planned_end_reason IS NULL)),
    CHECK ((state = 'active') = (ended_at IS NULL)),
    CHECK ((state = 'active') = (ended_by IS NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX one_active_session_per_profile
    ON lock_sessions (profile_id) WHERE state = 'active'`,
  `CREATE TABLE scan_guards (
    id TEXT PRIMARY KEY REFERENCES unlock_keys (id) DEFERRABLE INITIALLY DEFERRED,
    boot_count INTEGER NOT NULL,
    ignore_until INTEGER NOT NULL
  ) STRICT`,
  `CREATE TABLE emergency_state (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    install_id TEXT NOT NULL,
    remaining INTEGER NOT NULL CHECK (remaining BETWEEN 0 AND 6),
    used_log TEXT NOT NULL,
    applied_refill_nonces TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE checkpoint (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    reconciled_at INTEGER NOT NULL,
    time_zone_id TEXT NOT NULL,
    boot_count INTEGER NOT NULL,
    elapsed_realtime INTEGER NOT NULL,
    clock_jump TEXT
  ) STRICT`,
]

const addProfileOptionsAndBlockedLaunches: Migration = [
  `ALTER TABLE profiles ADD COLUMN blocking_mode TEXT NOT NULL DEFAULT 'blockList'
    CHECK (blocking_mode IN ('blockList', 'allowList'))`,
  `ALTER TABLE profiles ADD COLUMN allowed_packages TEXT NOT NULL DEFAULT '[]'`,
  `ALTER TABLE profiles ADD COLUMN is_strict INTEGER NOT NULL DEFAULT 0 CHECK (is_strict IN (0, 1))`,
  `ALTER TABLE profiles ADD COLUMN suspension_policy TEXT`,
  `ALTER TABLE profiles ADD COLUMN reminder_text TEXT CHECK (length(reminder_text) BETWEEN 1 AND 80)`,
  `ALTER TABLE lock_sessions ADD COLUMN suspensions TEXT NOT NULL DEFAULT '[]'`,
  `CREATE TABLE blocked_launches (
    id TEXT PRIMARY KEY,
    package_name TEXT NOT NULL,
    occurred_at INTEGER NOT NULL
  ) STRICT`,
]

export const LOCK_MIGRATIONS: Migration[] = [createTables, addProfileOptionsAndBlockedLaunches]
