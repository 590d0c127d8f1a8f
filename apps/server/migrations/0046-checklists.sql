-- A site's earlier checklists. A visit's checklist is looked up by time instead of being copied at
-- clock-in, because a queued clock-in can arrive days after the checklist was edited.
CREATE TABLE site_checklist_version (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  site_id uuid NOT NULL,
  checklist text[] NOT NULL,
  replaced_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, site_id) REFERENCES site (company_id, id)
);
CREATE INDEX ON site_checklist_version (site_id, replaced_at, id);
CALL enable_company_isolation('site_checklist_version');

-- One tick or untick. An item's state is that of its last event by (occurred_at, sequence_number).
CREATE TABLE checklist_event (
  id uuid PRIMARY KEY,
  sequence_number bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  member_id uuid NOT NULL,
  label text NOT NULL,
  is_done boolean NOT NULL,
  occurred_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id),
  FOREIGN KEY (company_id, member_id) REFERENCES member (company_id, id)
);
CREATE INDEX ON checklist_event (shift_id);
CALL enable_company_isolation('checklist_event');
