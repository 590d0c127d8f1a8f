-- A repeated upload sets it again, which postpones the purge of an unattached photo.
ALTER TABLE photo ADD last_uploaded_at timestamptz NOT NULL DEFAULT now();
CREATE INDEX ON photo (last_uploaded_at) WHERE num_nonnulls(site_id, shift_id, damage_report_id) = 0;
