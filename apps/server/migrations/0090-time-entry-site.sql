-- A copy of the shift's site, so that a search or a timesheet reads no shift. Only the triggers below write it.
ALTER TABLE time_entry ADD shift_site_id uuid;
UPDATE time_entry SET shift_site_id = shift.site_id FROM shift WHERE shift.id = shift_id;

CREATE FUNCTION copy_site_from_shift() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.shift_site_id := (SELECT site_id FROM shift WHERE id = NEW.shift_id);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_site_from_shift BEFORE INSERT OR UPDATE OF shift_id ON time_entry
FOR EACH ROW EXECUTE FUNCTION copy_site_from_shift();

CREATE FUNCTION copy_site_to_entries() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  UPDATE time_entry SET shift_site_id = NEW.site_id WHERE shift_id = NEW.id;
  RETURN NULL;
END $$;

-- A shift whose entries are all voided can still move to another site.
CREATE TRIGGER copy_site_to_entries AFTER UPDATE OF site_id ON shift
FOR EACH ROW WHEN (OLD.site_id <> NEW.site_id) EXECUTE FUNCTION copy_site_to_entries();

-- The attendance list is filtered and counted from this index alone.
DROP INDEX time_entry_review_order;
CREATE INDEX time_entry_review_order ON time_entry (review_priority, company_id, clock_in_at, id) INCLUDE (member_id, shift_site_id);
