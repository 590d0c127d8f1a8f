CREATE TYPE time_entry_status AS ENUM ('accepted', 'pending', 'voided');
CREATE TYPE clock_out_source AS ENUM ('device', 'auto_close', 'manager');

CREATE TABLE time_entry (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  member_id uuid NOT NULL,
  status time_entry_status NOT NULL,
  flags text[] NOT NULL,
  outside_fence boolean NOT NULL DEFAULT false,
  offline_queued boolean NOT NULL DEFAULT false,

  clock_in_at timestamptz NOT NULL,
  clock_in_lat double precision,
  clock_in_lng double precision,
  clock_in_accuracy_m double precision,
  clock_in_distance_meters integer,
  reason text,

  clock_out_at timestamptz,
  clock_out_source clock_out_source,
  clock_out_lat double precision,
  clock_out_lng double precision,
  clock_out_distance_meters integer,
  finish_note text,
  -- When the phone's clock-out arrived, whether or not its time was applied. A repeat is then ignored.
  clock_out_received_at timestamptz,
  -- A clock-out that occurred up to this time replaces the automatic one.
  auto_close_due_at timestamptz,
  -- The phone's clock-out time when it was not applied. A manager can accept it as a correction.
  proposed_clock_out_at timestamptz,

  -- The total of the finished breaks within this entry, stored so that reports need no join.
  break_seconds integer NOT NULL DEFAULT 0,

  edited_by uuid,
  edit_reason text,
  reviewed_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id),
  FOREIGN KEY (company_id, edited_by) REFERENCES member (company_id, id),
  CHECK (clock_out_at >= clock_in_at),
  CHECK ((clock_out_at IS NULL) = (clock_out_source IS NULL))
);
CREATE UNIQUE INDEX time_entry_one_open_per_member ON time_entry (member_id)
  WHERE clock_out_at IS NULL AND status = 'accepted';
CREATE INDEX ON time_entry (shift_id);
CREATE INDEX ON time_entry (member_id, clock_out_at);
CREATE INDEX ON time_entry (company_id, clock_in_at);
CREATE INDEX ON time_entry (clock_in_at) WHERE clock_out_at IS NULL;
CALL enable_company_isolation('time_entry');

-- Every change that a manager makes to an entry. The previous values are NULL for a manual entry's first row.
CREATE TABLE time_entry_change (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  time_entry_id uuid NOT NULL,
  changed_by uuid NOT NULL,
  changed_at timestamptz NOT NULL,
  reason text NOT NULL,
  previous_status time_entry_status,
  previous_clock_in_at timestamptz,
  previous_clock_out_at timestamptz,
  status time_entry_status NOT NULL,
  clock_in_at timestamptz NOT NULL,
  clock_out_at timestamptz,
  FOREIGN KEY (company_id, time_entry_id) REFERENCES time_entry (company_id, id),
  FOREIGN KEY (company_id, changed_by) REFERENCES member (company_id, id)
);
CREATE INDEX ON time_entry_change (time_entry_id);
CALL enable_company_isolation('time_entry_change');

-- A break counts only for the part of it that lies within its entry. The breaks of an entry never overlap.
CREATE TABLE time_entry_break (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  time_entry_id uuid NOT NULL,
  start_at timestamptz NOT NULL,
  -- NULL while the break runs. If the entry is closed, the break ended with it.
  end_at timestamptz,
  FOREIGN KEY (company_id, time_entry_id) REFERENCES time_entry (company_id, id),
  CHECK (end_at >= start_at)
);
CREATE INDEX ON time_entry_break (time_entry_id);
CALL enable_company_isolation('time_entry_break');
