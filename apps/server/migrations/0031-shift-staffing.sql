-- True while a shift has no current assignment. Stored, so that finding such shifts does not read all the others.
ALTER TABLE shift ADD is_unassigned boolean NOT NULL DEFAULT false;
CREATE INDEX ON shift (company_id, start_at, id) WHERE is_unassigned AND NOT is_canceled;

-- For the cleaners who are expected on one day.
CREATE INDEX ON shift_assignment (company_id, start_at) WHERE unassigned_at IS NULL AND NOT is_canceled;
