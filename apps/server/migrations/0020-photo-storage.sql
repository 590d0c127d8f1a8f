ALTER TABLE photo
  -- Names the photo's files. Each upload gets its own, so a concurrent upload of the same id overwrites nothing.
  ADD storage_id uuid NOT NULL DEFAULT gen_random_uuid(),
  -- A removed photo keeps its record's id, so it cannot be attached to another record.
  ADD removed_at timestamptz;
CREATE INDEX ON photo (company_id, uploaded_by);
