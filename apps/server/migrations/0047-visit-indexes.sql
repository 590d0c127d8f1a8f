-- The portal lists a client's or a site's visits by completion time.
-- Row-level security reads company_id, so an index-only scan needs it.
CREATE INDEX ON shift (client_id, completed_at, id) INCLUDE (company_id) WHERE completed_at IS NOT NULL;
CREATE INDEX ON shift (site_id, completed_at, id) WHERE completed_at IS NOT NULL;
