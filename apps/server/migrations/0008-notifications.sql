CREATE TYPE recipient_type AS ENUM ('member', 'client');
CREATE TYPE delivery_status AS ENUM ('pending', 'sent', 'failed');
CREATE TYPE notification_kind AS ENUM (
  'shift_assigned', 'shift_changed', 'cleaning_finished', 'damage_reported', 'late_clock_in', 'invite'
);

-- The delivery queue. A row commits together with the change that it announces.
CREATE TABLE notification (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  company_id uuid NOT NULL REFERENCES company,
  recipient_type recipient_type NOT NULL,
  recipient_id uuid NOT NULL,
  kind notification_kind NOT NULL,
  payload jsonb NOT NULL,
  shift_id uuid GENERATED ALWAYS AS ((payload ->> 'shiftId')::uuid) STORED,
  delivery_status delivery_status NOT NULL DEFAULT 'pending',
  attempt_count integer NOT NULL DEFAULT 0,
  -- NULL once no further attempt will be made.
  next_attempt_at timestamptz,
  sent_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON notification (next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE UNIQUE INDEX notification_one_finish_notice_per_shift ON notification (shift_id)
  WHERE kind = 'cleaning_finished' AND recipient_type = 'client';
CALL enable_company_isolation('notification');
