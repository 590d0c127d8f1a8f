-- Foreign keys between company tables include company_id: a key on id alone would accept
-- another company's row, because constraint checks bypass row-level security.

CREATE TYPE plan_status AS ENUM ('trial', 'active', 'past_due', 'canceled');
CREATE TYPE member_role AS ENUM ('owner', 'manager', 'cleaner');

CREATE TABLE company (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  currency text NOT NULL,
  timezone text NOT NULL,
  country text,
  phone text,
  default_language language_code NOT NULL,
  breaks_count_as_work boolean NOT NULL DEFAULT true,
  night_start_time time NOT NULL DEFAULT '22:00',
  night_end_time time NOT NULL DEFAULT '06:00',
  -- The longest gap between entries at two sites that a timesheet shows as travel.
  max_travel_minutes integer NOT NULL DEFAULT 60,
  plan_status plan_status NOT NULL,
  trial_ends_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  -- Access ends when this is set; the rows are removed afterwards.
  deleted_at timestamptz
);
ALTER TABLE company ENABLE ROW LEVEL SECURITY;
CREATE POLICY company_isolation ON company USING (id = get_current_company_id());
GRANT SELECT, UPDATE ON company TO tidyshift_company;

CREATE TABLE member (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  -- NULL until the invitee joins.
  auth_user_id uuid REFERENCES user_account ON DELETE SET NULL,
  name text NOT NULL,
  first_name text NOT NULL,
  email text NOT NULL,
  phone text,
  role member_role NOT NULL,
  finance_access boolean NOT NULL,
  weekly_limit_seconds integer CHECK (weekly_limit_seconds > 0),
  language language_code NOT NULL,
  created_at timestamptz NOT NULL,
  joined_at timestamptz,
  deactivated_at timestamptz,
  sort_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  UNIQUE (company_id, id),
  UNIQUE (email, company_id),
  UNIQUE (auth_user_id, company_id),
  CONSTRAINT finance_access_follows_role CHECK (role = 'manager' OR finance_access = (role = 'owner'))
);
CREATE INDEX ON member (company_id, sort_name, id);
CALL enable_company_isolation('member');

CREATE TABLE client (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL REFERENCES company,
  name text NOT NULL,
  contact_email text NOT NULL,
  contact_phone text,
  language language_code NOT NULL,
  portal_enabled boolean NOT NULL,
  -- NULL until the contact joins.
  portal_user_id uuid REFERENCES user_account ON DELETE SET NULL,
  created_at timestamptz NOT NULL,
  -- The row of a deleted client stays, because its visits stay in analytics.
  deleted_at timestamptz,
  sort_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  UNIQUE (company_id, id),
  CONSTRAINT portal_user_requires_portal CHECK (portal_user_id IS NULL OR portal_enabled),
  CONSTRAINT deleted_client_has_no_portal CHECK (deleted_at IS NULL OR NOT portal_enabled)
);
CREATE INDEX ON client (company_id, sort_name, id);
CREATE INDEX ON client (contact_email);
CREATE INDEX ON client (portal_user_id);
CALL enable_company_isolation('client');

-- At most one live invite per member or client. Voiding an invite deletes its row.
CREATE TABLE invite (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL,
  member_id uuid UNIQUE,
  client_id uuid UNIQUE,
  email text NOT NULL,
  -- NULL until delivery: the code is generated as the email is sent, so it is never stored in plaintext.
  code_hash text UNIQUE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES client (company_id, id),
  CHECK (num_nonnulls(member_id, client_id) = 1)
);
CREATE INDEX ON invite (email);
CALL enable_company_isolation('invite');

CREATE TABLE site (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  name text NOT NULL,
  address text NOT NULL,
  -- NULL until the pin is placed.
  lat double precision,
  lng double precision,
  geofence_meters integer NOT NULL CHECK (geofence_meters BETWEEN 50 AND 500),
  instructions text NOT NULL DEFAULT '',
  access_notes text NOT NULL DEFAULT '',
  checklist text[] NOT NULL DEFAULT '{}',
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  sort_name text NOT NULL GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  search_address text NOT NULL GENERATED ALWAYS AS (normalize_search_text(address)) STORED,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES client (company_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON site (company_id, sort_name, id);
CREATE INDEX ON site (client_id);
CALL enable_company_isolation('site');

-- A rate applies to shifts whose local start date is on or after effective_from, until the next rate.
-- The first rate has no effective_from and covers all earlier work. A NULL amount means unknown.
CREATE TABLE site_price_rate (
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  effective_from date,
  amount numeric(12, 2) CHECK (amount >= 0),
  UNIQUE NULLS NOT DISTINCT (company_id, site_id, effective_from),
  FOREIGN KEY (company_id, site_id) REFERENCES site (company_id, id)
);
CALL enable_company_isolation('site_price_rate');

CREATE TABLE member_cost_rate (
  company_id uuid NOT NULL,
  member_id uuid NOT NULL,
  effective_from date,
  amount numeric(12, 2) CHECK (amount >= 0),
  UNIQUE NULLS NOT DISTINCT (company_id, member_id, effective_from),
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id)
);
CALL enable_company_isolation('member_cost_rate');
