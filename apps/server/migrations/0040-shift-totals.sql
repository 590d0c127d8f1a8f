-- Analytics reads these two narrow tables from their indexes alone, which is several times faster
-- than joining shifts to time entries. Only the triggers below write them. They hold no rate, time
-- zone or company setting, so changing one of those rewrites no row.

-- A member's closed, accepted time on a shift, whatever the shift's status.
CREATE TABLE shift_work (
  company_id uuid NOT NULL,
  shift_id uuid NOT NULL,
  member_id uuid NOT NULL,
  site_id uuid NOT NULL,
  shift_start_at timestamptz NOT NULL,
  -- From clock-in to clock-out, breaks included.
  elapsed_seconds integer NOT NULL,
  break_seconds integer NOT NULL,
  PRIMARY KEY (shift_id, member_id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON shift_work (company_id, member_id, shift_start_at) INCLUDE (site_id, elapsed_seconds, break_seconds);
CALL enable_company_isolation('shift_work');

-- One row per completed shift.
CREATE TABLE shift_visit (
  company_id uuid NOT NULL,
  shift_id uuid PRIMARY KEY,
  site_id uuid NOT NULL,
  shift_start_at timestamptz NOT NULL,
  arrived_at timestamptz NOT NULL,
  finished_at timestamptz NOT NULL,
  -- The time that anyone was on site.
  duration_seconds integer NOT NULL,
  planned_seconds integer NOT NULL,
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id) ON DELETE CASCADE
);
CREATE INDEX ON shift_visit (company_id, site_id, shift_start_at) INCLUDE (duration_seconds, planned_seconds);
CALL enable_company_isolation('shift_visit');

CREATE FUNCTION refresh_shift_totals(shift_ids uuid[]) RETURNS void
LANGUAGE plpgsql STRICT AS $$
BEGIN
  -- Serializes concurrent changes to the entries of one shift.
  PERFORM FROM shift WHERE id = ANY(shift_ids) ORDER BY id FOR NO KEY UPDATE;

  DELETE FROM shift_work WHERE shift_id = ANY(shift_ids);
  INSERT INTO shift_work (company_id, shift_id, member_id, site_id, shift_start_at, elapsed_seconds, break_seconds)
  SELECT shift.company_id, shift.id, member_id, site_id, start_at,
    extract(epoch FROM sum(clock_out_at - clock_in_at)), sum(break_seconds)
  FROM shift JOIN time_entry ON shift_id = shift.id
  WHERE shift.id = ANY(shift_ids) AND time_entry.status = 'accepted' AND clock_out_at IS NOT NULL
  GROUP BY shift.id, member_id;

  DELETE FROM shift_visit WHERE shift_id = ANY(shift_ids);
  INSERT INTO shift_visit (company_id, shift_id, site_id, shift_start_at, arrived_at, finished_at, duration_seconds, planned_seconds)
  SELECT shift.company_id, shift.id, site_id, start_at, min(clock_in_at), max(clock_out_at),
    (
      SELECT coalesce(extract(epoch FROM sum(upper(presence) - lower(presence))), 0)
      FROM unnest(range_agg(tstzrange(clock_in_at, clock_out_at))) AS presence
    ),
    extract(epoch FROM end_at - start_at)
  FROM shift JOIN time_entry ON shift_id = shift.id
  WHERE shift.id = ANY(shift_ids) AND shift.status = 'completed'
    AND time_entry.status = 'accepted' AND clock_out_at IS NOT NULL
  GROUP BY shift.id;
END $$;

-- Runs once per statement, so that a bulk insert stays fast. Without a closed entry the array is NULL, which skips the strict function.
CREATE FUNCTION refresh_totals_of_inserted_entries() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_shift_totals(array_agg(shift_id)) FROM inserted_entry WHERE clock_out_at IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_totals_after_insert AFTER INSERT ON time_entry
REFERENCING NEW TABLE AS inserted_entry
FOR EACH STATEMENT EXECUTE FUNCTION refresh_totals_of_inserted_entries();

CREATE FUNCTION refresh_totals_of_updated_entry() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_shift_totals(ARRAY[OLD.shift_id, NEW.shift_id]);
  RETURN NULL;
END $$;

CREATE TRIGGER refresh_totals_after_update
AFTER UPDATE OF shift_id, member_id, status, clock_in_at, clock_out_at, break_seconds ON time_entry
FOR EACH ROW EXECUTE FUNCTION refresh_totals_of_updated_entry();

CREATE FUNCTION refresh_totals_of_updated_shift() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  PERFORM refresh_shift_totals(ARRAY[NEW.id]);
  RETURN NULL;
END $$;

-- A scheduled or missed shift has no accepted entry, so editing a series fires nothing.
CREATE TRIGGER refresh_totals_after_update
AFTER UPDATE OF status, site_id, start_at, end_at ON shift
FOR EACH ROW WHEN (OLD.status NOT IN ('scheduled', 'missed') OR NEW.status = 'completed')
EXECUTE FUNCTION refresh_totals_of_updated_shift();

SELECT refresh_shift_totals(array_agg(shift_id)) FROM time_entry;
