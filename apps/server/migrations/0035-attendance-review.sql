ALTER TABLE time_entry
  ADD is_flagged boolean NOT NULL GENERATED ALWAYS AS (status <> 'voided' AND cardinality(flags) > 0) STORED,
  ADD needs_review boolean NOT NULL GENERATED ALWAYS AS (
    status = 'pending' OR (status = 'accepted' AND cardinality(flags) > 0 AND reviewed_at IS NULL)
  ) STORED,
  -- When a manager last replaced the breaks. A queued break that started earlier is not applied.
  ADD breaks_corrected_at timestamptz;
CREATE INDEX time_entry_needs_review ON time_entry (company_id, clock_in_at) WHERE needs_review;

-- False while end_at is NULL or inferred. The phone's end event applies only then.
ALTER TABLE time_entry_break ADD is_end_confirmed boolean NOT NULL DEFAULT false;

-- Arrays of { id, startAt, endAt }.
ALTER TABLE time_entry_change
  ADD previous_breaks jsonb NOT NULL DEFAULT '[]',
  ADD breaks jsonb NOT NULL DEFAULT '[]';
