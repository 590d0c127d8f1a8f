-- A damage report that was queued before the shift moved may name one of these sites.
ALTER TABLE shift ADD previous_site_ids uuid[] NOT NULL DEFAULT '{}';
