-- Record tables mirror the declarations in shared/src/entities. Lists and objects are JSON text.
-- `version` is the company's sequence number at the last write, `bytes` sizes pull pages, and
-- `stamps` says who last set each field. Keys are deferred because a request and its project name each other.

CREATE TABLE epoch (value TEXT NOT NULL) STRICT;
INSERT INTO epoch VALUES (lower(hex(randomblob(6))));

CREATE TABLE company_sequences (
  company_id TEXT NOT NULL PRIMARY KEY,
  seq INTEGER NOT NULL DEFAULT 0,
  -- Cursors from an earlier epoch share this history only up to here.
  seq_at_restore INTEGER NOT NULL DEFAULT 0,
  quotes_numbered INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE tombstones (
  entity TEXT NOT NULL,
  id TEXT NOT NULL,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  version INTEGER NOT NULL,
  PRIMARY KEY (entity, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX tombstones_by_version ON tombstones (company_id, version);

CREATE TABLE receipts (
  member_id TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  change_id TEXT NOT NULL,
  result TEXT NOT NULL,
  PRIMARY KEY (member_id, change_id)
) STRICT, WITHOUT ROWID;

CREATE TABLE companies (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  name TEXT NOT NULL,
  currency TEXT NOT NULL,
  logo_file_id TEXT REFERENCES files DEFERRABLE INITIALLY DEFERRED,
  address TEXT,
  phone TEXT,
  email TEXT,
  tax_id TEXT,
  default_vat_pct REAL NOT NULL,
  quote_validity_days INTEGER NOT NULL,
  quote_terms TEXT NOT NULL,
  stage_names TEXT NOT NULL,
  status_names TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX companies_by_company ON companies (company_id);
CREATE INDEX companies_by_version ON companies (company_id, version, bytes);
CREATE INDEX companies_by_logo_file ON companies (logo_file_id);

CREATE TABLE members (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  auth_uid TEXT NOT NULL,
  name TEXT NOT NULL,
  email TEXT,
  role TEXT NOT NULL,
  active INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX members_by_company ON members (company_id);
CREATE INDEX members_by_version ON members (company_id, version, bytes);

CREATE TABLE customers (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  type TEXT NOT NULL,
  name TEXT NOT NULL,
  phone TEXT,
  email TEXT,
  address TEXT,
  lat REAL,
  lng REAL,
  tags TEXT NOT NULL,
  owner_id TEXT REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX customers_by_company ON customers (company_id);
CREATE INDEX customers_by_version ON customers (company_id, version, bytes);

CREATE TABLE contact_logs (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  kind TEXT NOT NULL,
  at TEXT NOT NULL,
  text TEXT NOT NULL,
  author_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX contact_logs_by_company ON contact_logs (company_id);
CREATE INDEX contact_logs_by_version ON contact_logs (company_id, version, bytes);
CREATE INDEX contact_logs_by_customer ON contact_logs (customer_id);

CREATE TABLE requests (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  source TEXT NOT NULL,
  site_address TEXT NOT NULL,
  lat REAL,
  lng REAL,
  notes TEXT NOT NULL,
  status TEXT NOT NULL,
  assignee_id TEXT REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  next_action_at TEXT,
  status_changed_at TEXT NOT NULL,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX requests_by_company ON requests (company_id);
CREATE INDEX requests_by_version ON requests (company_id, version, bytes);
CREATE INDEX requests_by_customer ON requests (customer_id);
CREATE INDEX requests_by_project ON requests (project_id);
CREATE INDEX requests_left_new ON requests (status_changed_at) WHERE status = 'new';

CREATE TABLE projects (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  customer_id TEXT NOT NULL REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  request_id TEXT UNIQUE REFERENCES requests DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL,
  stage TEXT NOT NULL,
  site_address TEXT NOT NULL,
  lat REAL,
  lng REAL,
  start_date TEXT,
  target_date TEXT,
  team_ids TEXT NOT NULL,
  system_kwp REAL,
  parts TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX projects_by_company ON projects (company_id);
CREATE INDEX projects_by_version ON projects (company_id, version, bytes);
CREATE INDEX projects_by_customer ON projects (customer_id);

CREATE TABLE tasks (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  project_id TEXT NOT NULL REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  title TEXT NOT NULL,
  assignee_id TEXT REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  due_date TEXT,
  status TEXT NOT NULL,
  checklist TEXT NOT NULL,
  position INTEGER,
  completed_at TEXT,
  completed_by_id TEXT REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX tasks_by_company ON tasks (company_id);
CREATE INDEX tasks_by_version ON tasks (company_id, version, bytes);
CREATE INDEX tasks_by_project ON tasks (project_id, status);

CREATE TABLE files (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  request_id TEXT REFERENCES requests DEFERRABLE INITIALLY DEFERRED,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  customer_id TEXT REFERENCES customers DEFERRABLE INITIALLY DEFERRED,
  quote_id TEXT REFERENCES quotes DEFERRABLE INITIALLY DEFERRED,
  name TEXT NOT NULL,
  mime TEXT NOT NULL,
  size_bytes INTEGER NOT NULL,
  storage_key TEXT NOT NULL,
  has_thumbnail INTEGER NOT NULL,
  uploader_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX files_by_company ON files (company_id);
CREATE INDEX files_by_version ON files (company_id, version, bytes);
CREATE INDEX files_by_request ON files (request_id);
CREATE INDEX files_by_project ON files (project_id);
CREATE INDEX files_by_customer ON files (customer_id);
CREATE INDEX files_by_quote ON files (quote_id);

CREATE TABLE ledger_entries (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  kind TEXT NOT NULL,
  amount REAL NOT NULL,
  date TEXT NOT NULL,
  category TEXT NOT NULL,
  note TEXT NOT NULL,
  by_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX ledger_entries_by_company ON ledger_entries (company_id);
CREATE INDEX ledger_entries_by_version ON ledger_entries (company_id, version, bytes);
CREATE INDEX ledger_entries_by_project ON ledger_entries (project_id);

CREATE TABLE stock_items (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  sku TEXT NOT NULL,
  name TEXT NOT NULL,
  kind TEXT NOT NULL,
  unit TEXT NOT NULL,
  min_qty REAL NOT NULL,
  unit_cost REAL NOT NULL,
  unit_price REAL NOT NULL,
  specs TEXT NOT NULL,
  stocked INTEGER NOT NULL,
  archived INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX stock_items_by_company ON stock_items (company_id);
CREATE INDEX stock_items_by_version ON stock_items (company_id, version, bytes);

CREATE TABLE stock_moves (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  item_id TEXT NOT NULL REFERENCES stock_items DEFERRABLE INITIALLY DEFERRED,
  delta REAL NOT NULL,
  reason TEXT NOT NULL,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  note TEXT NOT NULL,
  at TEXT NOT NULL,
  by_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  unit_cost REAL NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX stock_moves_by_company ON stock_moves (company_id);
CREATE INDEX stock_moves_by_version ON stock_moves (company_id, version, bytes);
CREATE INDEX stock_moves_by_item ON stock_moves (item_id, delta);
CREATE INDEX stock_moves_by_project ON stock_moves (project_id);

CREATE TABLE calc_results (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  request_id TEXT REFERENCES requests DEFERRABLE INITIALLY DEFERRED,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  inputs TEXT NOT NULL,
  outputs TEXT NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX calc_results_by_company ON calc_results (company_id);
CREATE INDEX calc_results_by_version ON calc_results (company_id, version, bytes);
CREATE INDEX calc_results_by_request ON calc_results (request_id);
CREATE INDEX calc_results_by_project ON calc_results (project_id);

CREATE TABLE roof_designs (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  request_id TEXT REFERENCES requests DEFERRABLE INITIALLY DEFERRED,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  faces TEXT NOT NULL,
  panels TEXT NOT NULL,
  panel_item_id TEXT REFERENCES stock_items DEFERRABLE INITIALLY DEFERRED,
  panel_specs TEXT,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX roof_designs_by_company ON roof_designs (company_id);
CREATE INDEX roof_designs_by_version ON roof_designs (company_id, version, bytes);
CREATE INDEX roof_designs_by_request ON roof_designs (request_id);
CREATE INDEX roof_designs_by_project ON roof_designs (project_id);
CREATE INDEX roof_designs_by_panel_item ON roof_designs (panel_item_id);

CREATE TABLE quotes (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  request_id TEXT REFERENCES requests DEFERRABLE INITIALLY DEFERRED,
  project_id TEXT REFERENCES projects DEFERRABLE INITIALLY DEFERRED,
  number TEXT NOT NULL,
  lines TEXT NOT NULL,
  discount_pct REAL NOT NULL,
  vat_pct REAL NOT NULL,
  show_financials INTEGER NOT NULL,
  show_specs INTEGER NOT NULL,
  valid_until TEXT,
  terms TEXT NOT NULL,
  calc_result_id TEXT REFERENCES calc_results DEFERRABLE INITIALLY DEFERRED,
  roof_design_id TEXT REFERENCES roof_designs DEFERRABLE INITIALLY DEFERRED,
  assumptions TEXT,
  status TEXT NOT NULL,
  status_changed_at TEXT NOT NULL,
  snapshot TEXT,
  pdf_file_id TEXT REFERENCES files DEFERRABLE INITIALLY DEFERRED,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX quotes_by_company ON quotes (company_id);
CREATE INDEX quotes_by_version ON quotes (company_id, version, bytes);
CREATE INDEX quotes_by_request ON quotes (request_id);
CREATE INDEX quotes_by_project ON quotes (project_id);
CREATE INDEX quotes_by_calc_result ON quotes (calc_result_id);
CREATE INDEX quotes_by_roof_design ON quotes (roof_design_id);
CREATE INDEX quotes_by_pdf_file ON quotes (pdf_file_id);
CREATE UNIQUE INDEX quotes_by_number ON quotes (company_id, number);

CREATE TABLE notifications (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  member_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  kind TEXT NOT NULL,
  ref_type TEXT NOT NULL,
  ref_id TEXT NOT NULL,
  text TEXT NOT NULL,
  params TEXT NOT NULL,
  read INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX notifications_by_company ON notifications (company_id);
CREATE INDEX notifications_by_version ON notifications (company_id, version, bytes);
CREATE INDEX notifications_by_ref ON notifications (ref_id);

CREATE TABLE replaced_edits (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  created_at TEXT NOT NULL,
  updated_at TEXT NOT NULL,
  version INTEGER NOT NULL,
  member_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  entity TEXT NOT NULL,
  record_id TEXT NOT NULL,
  mine TEXT NOT NULL,
  theirs TEXT NOT NULL,
  by_id TEXT NOT NULL REFERENCES members DEFERRABLE INITIALLY DEFERRED,
  is_finance INTEGER NOT NULL,
  bytes INTEGER NOT NULL,
  stamps TEXT NOT NULL
) STRICT;
CREATE INDEX replaced_edits_by_company ON replaced_edits (company_id);
CREATE INDEX replaced_edits_by_version ON replaced_edits (company_id, version, bytes);
