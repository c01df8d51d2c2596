const SYNC_COLUMNS = 'updated_at INTEGER NOT NULL, deleted_at INTEGER, is_dirty INTEGER NOT NULL';

export const CREATE_TABLES = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT,
  kind TEXT NOT NULL,
  color TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  percentage_field TEXT,
  ${SYNC_COLUMNS}
);

CREATE TABLE places (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  quick INTEGER NOT NULL,
  default_km REAL,
  archived INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE day_types (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  hours TEXT NOT NULL,
  place_id TEXT,
  leave_kind TEXT NOT NULL,
  allowance INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE shortcuts (
  id TEXT PRIMARY KEY NOT NULL,
  label TEXT NOT NULL,
  "order" INTEGER NOT NULL,
  day_type_id TEXT,
  place_id TEXT,
  km REAL,
  ${SYNC_COLUMNS}
);

CREATE TABLE weekly_schedules (
  id TEXT PRIMARY KEY NOT NULL,
  templates TEXT NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE rate_periods (
  start_month TEXT PRIMARY KEY NOT NULL,
  currency TEXT NOT NULL,
  daily_allowance INTEGER NOT NULL,
  pct_books REAL NOT NULL,
  pct_reading_courses REAL NOT NULL,
  pct_equipment REAL NOT NULL,
  mileage_tiers TEXT NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE mileage_years (
  year INTEGER PRIMARY KEY NOT NULL,
  start_month TEXT NOT NULL,
  starting_km REAL NOT NULL,
  starting_reimbursed INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE report_details (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL,
  organisation TEXT NOT NULL,
  vehicle TEXT NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE correction_rules (
  id TEXT PRIMARY KEY NOT NULL,
  merchant_pattern TEXT NOT NULL,
  merchant_fixed TEXT NOT NULL,
  category_id TEXT NOT NULL,
  hits INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);

CREATE TABLE day_entries (
  date TEXT PRIMARY KEY NOT NULL,
  hours TEXT NOT NULL,
  place_id TEXT,
  day_type_id TEXT,
  leave_kind TEXT NOT NULL,
  km REAL NOT NULL,
  km_source TEXT NOT NULL,
  allowance INTEGER NOT NULL,
  status TEXT NOT NULL,
  note TEXT NOT NULL,
  ${SYNC_COLUMNS}
);
CREATE INDEX day_entries_is_dirty ON day_entries (is_dirty, date);

CREATE TABLE receipts (
  id TEXT PRIMARY KEY NOT NULL,
  month TEXT NOT NULL,
  image_path TEXT,
  file_hash TEXT,
  merchant TEXT NOT NULL,
  date TEXT,
  invoice_amount INTEGER,
  invoice_currency TEXT,
  claimed_amount INTEGER,
  claim_currency TEXT,
  category_id TEXT,
  status TEXT NOT NULL,
  suggested TEXT,
  "order" INTEGER NOT NULL,
  ${SYNC_COLUMNS}
);
CREATE INDEX receipts_month ON receipts (month);
CREATE INDEX receipts_date ON receipts (date);
CREATE INDEX receipts_status ON receipts (status);
CREATE INDEX receipts_file_hash ON receipts (file_hash);
CREATE INDEX receipts_is_dirty ON receipts (is_dirty, id);

-- snapshot_json is last, so that SQLite reads the other columns without its overflow pages.
CREATE TABLE month_archives (
  month TEXT PRIMARY KEY NOT NULL,
  state TEXT NOT NULL,
  closed_at INTEGER NOT NULL,
  zip_path TEXT,
  currency TEXT NOT NULL,
  grand_total INTEGER NOT NULL,
  archived_amount INTEGER NOT NULL,
  ${SYNC_COLUMNS},
  receipt_ids TEXT NOT NULL,
  receipt_paths TEXT NOT NULL,
  snapshot_json TEXT NOT NULL
);

CREATE TABLE device_settings (key TEXT PRIMARY KEY NOT NULL, value TEXT);

CREATE TABLE uploaded_files (path TEXT PRIMARY KEY NOT NULL);
`;
