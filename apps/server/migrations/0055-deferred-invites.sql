-- True for an invite that an import created. It lets its address join, but is not emailed until a manager sends it.
ALTER TABLE invite ADD is_deferred boolean NOT NULL DEFAULT false;
CREATE INDEX ON invite (company_id) WHERE is_deferred;
