-- These tables belong to no company, and tidyshift_company has no privileges on them.

CREATE TABLE user_account (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE,
  language language_code NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE sign_in_code (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  email text NOT NULL,
  language language_code,
  code_hash text NOT NULL,
  failed_attempt_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  used_at timestamptz
);
CREATE INDEX ON sign_in_code (email, created_at);

-- One row per refresh token family. Revoking a family deletes its row.
CREATE TABLE auth_session (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  family_key_hash text NOT NULL UNIQUE,
  current_token_hash text NOT NULL,
  previous_token_hash text,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON auth_session (user_id);

CREATE TABLE push_device (
  push_token text PRIMARY KEY,
  session_id uuid NOT NULL UNIQUE REFERENCES auth_session ON DELETE CASCADE,
  registered_at timestamptz NOT NULL
);
