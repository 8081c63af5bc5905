/** The statements that create format version 1. Released migrations never change. */
export const INITIAL_MIGRATION: readonly string[] = [
  `CREATE TABLE alarm_follow (
    id TEXT PRIMARY KEY,
    enabled INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    active_start TEXT NOT NULL,
    active_end TEXT NOT NULL,
    target_ids TEXT NOT NULL,
    alarm_correction_min INTEGER NOT NULL,
    ignored_packages TEXT NOT NULL
  )`,
  `CREATE TABLE bridge_exports (
    id TEXT PRIMARY KEY,
    bridge_id TEXT NOT NULL,
    schedule_id TEXT NOT NULL,
    program TEXT NOT NULL,
    mode TEXT NOT NULL,
    bridge_schedule_ids TEXT NOT NULL,
    time_zone_id TEXT NOT NULL,
    synced_at INTEGER
  )`,
  `CREATE TABLE bridges (
    id TEXT PRIMARY KEY,
    ip TEXT NOT NULL,
    name TEXT NOT NULL,
    protocol TEXT NOT NULL,
    certificate_pin TEXT,
    last_seen_at INTEGER NOT NULL,
    status TEXT NOT NULL
  )`,
  `CREATE TABLE engine_state (
    id TEXT PRIMARY KEY,
    installation_id TEXT NOT NULL,
    alarm_tracking TEXT NOT NULL,
    alarm_source_packages TEXT NOT NULL,
    last_failed_run TEXT,
    checked_occurrence_keys TEXT NOT NULL,
    lights_checked_at INTEGER
  )`,
  `CREATE TABLE ifttt_config (
    id TEXT PRIMARY KEY,
    start_event TEXT NOT NULL,
    end_event TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    has_key INTEGER NOT NULL
  )`,
  `CREATE TABLE lifx_accounts (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    status TEXT NOT NULL
  )`,
  `CREATE TABLE light_targets (
    id TEXT PRIMARY KEY,
    source TEXT NOT NULL,
    parent_id TEXT NOT NULL,
    remote_id TEXT NOT NULL,
    kind TEXT NOT NULL,
    name TEXT NOT NULL,
    light_type TEXT,
    supports_color INTEGER NOT NULL,
    min_kelvin INTEGER NOT NULL,
    max_kelvin INTEGER NOT NULL,
    hardware_id TEXT,
    needs_separate_transitions INTEGER NOT NULL,
    member_remote_ids TEXT NOT NULL,
    reachable INTEGER NOT NULL,
    selected INTEGER NOT NULL,
    missing INTEGER NOT NULL
  )`,
  `CREATE TABLE log_entries (
    id INTEGER PRIMARY KEY,
    timestamp INTEGER NOT NULL,
    level TEXT NOT NULL,
    message TEXT NOT NULL
  )`,
  `CREATE TABLE occurrences (
    id TEXT PRIMARY KEY,
    run_id TEXT NOT NULL,
    alarm_at INTEGER NOT NULL,
    outcome TEXT NOT NULL
  )`,
  `CREATE TABLE profiles (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    offset_min INTEGER NOT NULL,
    duration_min INTEGER NOT NULL,
    start_color TEXT NOT NULL,
    end_color TEXT NOT NULL,
    start_bri INTEGER NOT NULL,
    end_bri INTEGER NOT NULL,
    twilight_on INTEGER NOT NULL,
    twilight_min INTEGER NOT NULL,
    twilight_bri INTEGER NOT NULL,
    auto_off INTEGER NOT NULL,
    auto_off_min INTEGER NOT NULL
  )`,
  `CREATE TABLE runs (
    id TEXT PRIMARY KEY,
    "trigger" TEXT NOT NULL,
    schedule_id TEXT,
    schedule_name TEXT,
    occurrence_key TEXT,
    alarm_at INTEGER,
    started_at INTEGER NOT NULL,
    closed_at INTEGER,
    state TEXT NOT NULL,
    reason TEXT,
    error TEXT,
    clash_winner TEXT,
    profile TEXT NOT NULL,
    target_names TEXT NOT NULL,
    timeline TEXT NOT NULL,
    events TEXT NOT NULL,
    progress TEXT
  )`,
  `CREATE TABLE schedules (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    time TEXT NOT NULL,
    weekdays TEXT NOT NULL,
    enabled INTEGER NOT NULL,
    profile_id TEXT NOT NULL,
    target_ids TEXT NOT NULL,
    export_to_bridge INTEGER NOT NULL,
    export_failure TEXT,
    saved_at INTEGER NOT NULL
  )`,
  'CREATE INDEX runs_closed_at ON runs (closed_at)',
];
