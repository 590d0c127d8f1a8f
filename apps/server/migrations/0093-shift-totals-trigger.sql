-- shift_visit has only completed shifts, and shift_work copies only the site and the start. A scheduled or
-- missed shift has no accepted entry. So a clock-in, or an edit or restore of a series, fires nothing.
CREATE OR REPLACE TRIGGER refresh_totals_after_update
AFTER UPDATE OF status, site_id, start_at, end_at ON shift
FOR EACH ROW WHEN (
  'completed' IN (OLD.status, NEW.status)
  OR (OLD.status NOT IN ('scheduled', 'missed') AND (OLD.site_id, OLD.start_at) <> (NEW.site_id, NEW.start_at))
)
EXECUTE FUNCTION refresh_totals_of_updated_shift();
