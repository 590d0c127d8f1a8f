CREATE TYPE shift_status AS ENUM ('scheduled', 'in_progress', 'completed', 'missed', 'canceled');

CREATE TABLE recurrence (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES company,
  -- ISO weekdays: Monday is 1.
  weekdays integer[] NOT NULL CHECK (weekdays <@ '{1,2,3,4,5,6,7}' AND cardinality(weekdays) > 0),
  -- Counted from the ISO week of start_date.
  interval_weeks integer NOT NULL CHECK (interval_weeks BETWEEN 1 AND 8),
  start_time time NOT NULL,
  end_time time NOT NULL,
  start_date date NOT NULL,
  until_date date NOT NULL,
  UNIQUE (company_id, id)
);
CREATE INDEX ON recurrence (company_id, until_date);
CALL enable_company_isolation('recurrence');

CREATE TABLE shift (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  -- The client who had the site at the time. A visit stays with that client if the site changes hands.
  client_id uuid NOT NULL,
  recurrence_id uuid,
  -- True once an occurrence has been edited on its own; edits of the series then skip it.
  is_individually_edited boolean NOT NULL DEFAULT false,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  is_canceled boolean NOT NULL DEFAULT false,
  -- status and completed_at are derived from the time entries, under a lock on this row.
  status shift_status NOT NULL,
  completed_at timestamptz,
  finish_note text,
  -- The last change of the site or the times.
  moved_at timestamptz,
  -- Each is set when its notice is decided on, so that the notice is queued at most once.
  late_checked_at timestamptz,
  finish_confirmed_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  UNIQUE (company_id, start_at, id, end_at, is_canceled),
  FOREIGN KEY (company_id, site_id) REFERENCES site (company_id, id),
  FOREIGN KEY (company_id, client_id) REFERENCES client (company_id, id),
  FOREIGN KEY (company_id, recurrence_id) REFERENCES recurrence (company_id, id),
  CHECK (end_at > start_at)
);
CREATE INDEX ON shift (site_id, start_at);
CREATE INDEX ON shift (client_id, start_at);
CREATE INDEX ON shift (recurrence_id, start_at) WHERE recurrence_id IS NOT NULL;
CREATE INDEX ON shift (start_at) WHERE status = 'scheduled';
CALL enable_company_isolation('shift');

-- A row stays after unassignment, so that a clock-in queued before it can still be delivered.
-- The cascading foreign key copies the shift's times here for the exclusion constraint.
CREATE TABLE shift_assignment (
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  member_id uuid NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL,
  is_canceled boolean NOT NULL DEFAULT false,
  assigned_at timestamptz NOT NULL,
  unassigned_at timestamptz,
  PRIMARY KEY (shift_id, member_id),
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id),
  FOREIGN KEY (company_id, start_at, shift_id, end_at, is_canceled)
    REFERENCES shift (company_id, start_at, id, end_at, is_canceled) ON UPDATE CASCADE,
  CONSTRAINT shift_assignment_no_overlap
    EXCLUDE USING gist (member_id WITH =, tstzrange(start_at, end_at) WITH &&)
    WHERE (unassigned_at IS NULL AND NOT is_canceled) DEFERRABLE
);
CREATE INDEX ON shift_assignment (member_id, start_at);
CALL enable_company_isolation('shift_assignment');
