ALTER TABLE time_entry
  -- 2 needs review, 1 is otherwise flagged, 0 is unflagged or voided.
  ADD review_priority smallint NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN status = 'pending' THEN 2
      WHEN status = 'voided' OR cardinality(flags) = 0 THEN 0
      WHEN reviewed_at IS NULL THEN 2
      ELSE 1
    END
  ) STORED,
  ADD needs_review boolean NOT NULL GENERATED ALWAYS AS (
    status = 'pending' OR (status = 'accepted' AND cardinality(flags) > 0 AND reviewed_at IS NULL)
  ) STORED,
  -- When a manager last replaced the breaks. A queued break that started earlier is not applied.
  ADD breaks_corrected_at timestamptz;
CREATE INDEX time_entry_needs_review ON time_entry (company_id, clock_in_at) WHERE needs_review;
-- review_priority leads, because PostgreSQL 15 keeps an index's order for IN only on its first column.
CREATE INDEX time_entry_review_order ON time_entry (review_priority, company_id, clock_in_at, id);

-- False while end_at is NULL or inferred. The phone's end event applies only then.
ALTER TABLE time_entry_break ADD is_end_confirmed boolean NOT NULL DEFAULT false;

-- Arrays of { id, startAt, endAt }.
ALTER TABLE time_entry_change
  ADD previous_breaks jsonb NOT NULL DEFAULT '[]',
  ADD breaks jsonb NOT NULL DEFAULT '[]';
