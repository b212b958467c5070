-- Times are milliseconds since 1970. No password, token or code is stored as given.

CREATE TABLE accounts (
  id TEXT NOT NULL PRIMARY KEY,
  member_id TEXT NOT NULL UNIQUE REFERENCES members ON DELETE CASCADE,
  email TEXT NOT NULL UNIQUE,
  password_hash TEXT NOT NULL
) STRICT;

-- An ended sign-in keeps its row, so that its quote code is never given out again.
CREATE TABLE sign_ins (
  id TEXT NOT NULL PRIMARY KEY,
  company_id TEXT NOT NULL REFERENCES company_sequences ON DELETE CASCADE,
  member_id TEXT NOT NULL REFERENCES members ON DELETE CASCADE,
  quote_code TEXT NOT NULL,
  signing_key TEXT NOT NULL,
  generation INTEGER NOT NULL,
  expires_at INTEGER NOT NULL,
  UNIQUE (company_id, quote_code)
) STRICT;
CREATE INDEX sign_ins_by_member ON sign_ins (member_id);

-- All that stays of a deleted company: by these hashes its devices learn that they must clear their copy.
CREATE TABLE orphaned_sign_ins (id TEXT NOT NULL PRIMARY KEY) STRICT, WITHOUT ROWID;

CREATE TABLE access_tokens (
  token_hash TEXT NOT NULL PRIMARY KEY,
  sign_in_id TEXT NOT NULL REFERENCES sign_ins ON DELETE CASCADE,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX access_tokens_by_sign_in ON access_tokens (sign_in_id);

-- Mailed codes. An invite names a company and a role; a password reset names neither.
CREATE TABLE codes (
  id TEXT NOT NULL PRIMARY KEY,
  purpose TEXT NOT NULL,
  email TEXT NOT NULL,
  company_id TEXT REFERENCES company_sequences ON DELETE CASCADE,
  role TEXT,
  code_hash TEXT NOT NULL,
  wrong_attempts INTEGER NOT NULL DEFAULT 0,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX codes_by_email ON codes (email);
CREATE INDEX codes_by_company ON codes (company_id);
