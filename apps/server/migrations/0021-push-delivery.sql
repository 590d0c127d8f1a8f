ALTER TABLE notification
  -- True once push has failed for good. attempt_count then counts the email attempts.
  ADD is_email_fallback boolean NOT NULL DEFAULT false,
  -- True once a receipt reports success for any of the recipient's devices.
  ADD is_push_confirmed boolean NOT NULL DEFAULT false;

-- A push message that the push service has queued. The row is deleted when its receipt has been read.
CREATE TABLE push_ticket (
  id text PRIMARY KEY,
  notification_id uuid NOT NULL REFERENCES notification ON DELETE CASCADE,
  push_token text NOT NULL,
  created_at timestamptz NOT NULL,
  next_check_at timestamptz NOT NULL
);
CREATE INDEX ON push_ticket (notification_id);
CREATE INDEX ON push_ticket (next_check_at);

-- Holds only what a user has chosen; a kind without a row has its default.
CREATE TABLE notification_preference (
  user_id uuid NOT NULL REFERENCES user_account ON DELETE CASCADE,
  recipient_type recipient_type NOT NULL,
  kind notification_kind NOT NULL,
  is_enabled boolean NOT NULL,
  PRIMARY KEY (user_id, recipient_type, kind)
);
-- A company transaction reads its own members' rows, to find who has opted in to a kind.
ALTER TABLE notification_preference ENABLE ROW LEVEL SECURITY;
CREATE POLICY company_members ON notification_preference
  USING (EXISTS (SELECT FROM member WHERE member.auth_user_id = user_id));
GRANT SELECT ON notification_preference TO tidyshift_company;
