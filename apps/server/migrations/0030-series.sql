-- 'rule_change' marks an occurrence whose date an edit removed from its series.
CREATE TYPE cancel_cause AS ENUM ('single', 'series', 'rule_change');

ALTER TABLE shift
  -- The date of the rule that this occurrence stands for. It stays when the shift is moved to another day.
  ADD occurrence_date date,
  ADD cancel_cause cancel_cause,
  ADD CHECK ((occurrence_date IS NULL) = (recurrence_id IS NULL)),
  ADD CHECK (cancel_cause IS NULL OR is_canceled);

-- While this is set, the series ends on the day before. until_date is kept for a restore.
ALTER TABLE recurrence ADD canceled_from date;
