CREATE TYPE absence_kind AS ENUM ('sick', 'vacation', 'other');

-- Covers the shifts whose local start date is from from_date to to_date, both inclusive.
CREATE TABLE absence (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  member_id uuid NOT NULL,
  kind absence_kind NOT NULL,
  from_date date NOT NULL,
  to_date date NOT NULL,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id),
  CHECK (to_date >= from_date)
);
CREATE INDEX ON absence (company_id, to_date);
CREATE INDEX ON absence (member_id, to_date);
CALL enable_company_isolation('absence');
