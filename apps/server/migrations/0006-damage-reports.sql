CREATE TYPE damage_severity AS ENUM ('low', 'medium', 'high');
CREATE TYPE damage_status AS ENUM ('open', 'resolved');

CREATE TABLE damage_report (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  -- The client who had the site at the time.
  client_id uuid NOT NULL,
  shift_id uuid,
  reported_by uuid NOT NULL,
  description text NOT NULL,
  severity damage_severity NOT NULL,
  status damage_status NOT NULL DEFAULT 'open',
  lat double precision,
  lng double precision,
  accuracy_meters double precision,
  offline_queued boolean NOT NULL DEFAULT false,
  occurred_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES site (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES client (company_id, id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id),
  FOREIGN KEY (company_id, reported_by) REFERENCES member (company_id, id),
  CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX ON damage_report (company_id, occurred_at, id);
CREATE INDEX ON damage_report (client_id, occurred_at, id);
CREATE INDEX ON damage_report (shift_id);
CALL enable_company_isolation('damage_report');
