CREATE INDEX ON damage_report (site_id, occurred_at, id);
