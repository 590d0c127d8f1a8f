CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Company transactions switch to this role, because row-level security does not bind a table's owner.
-- Roles are shared by all databases of a server, so another database may have created it already.
DO $$
BEGIN
  IF to_regrole('tidyshift_company') IS NULL THEN
    CREATE ROLE tidyshift_company NOLOGIN;
  END IF;
  GRANT tidyshift_company TO CURRENT_USER;
EXCEPTION WHEN duplicate_object OR unique_violation THEN
  NULL;
END $$;

-- After a transaction ends, a local setting reads as '' instead of NULL.
CREATE FUNCTION get_current_company_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('app.company_id', true), '')::uuid;

-- Call this for every table that has a company_id column.
CREATE PROCEDURE enable_company_isolation(target_table regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format('ALTER TABLE %s ALTER company_id SET DEFAULT get_current_company_id()', target_table);
  EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target_table);
  EXECUTE format('CREATE POLICY company_isolation ON %s USING (company_id = get_current_company_id())', target_table);
  EXECUTE format('GRANT SELECT, INSERT, UPDATE, DELETE ON %s TO tidyshift_company', target_table);
END $$;

-- Naming the dictionary makes unaccent independent of search_path, which a generated column requires.
CREATE FUNCTION normalize_search_text(source_text text) RETURNS text
LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
RETURN lower(unaccent('unaccent'::regdictionary, source_text));

CREATE TYPE language_code AS ENUM ('en', 'de', 'fr', 'es', 'it', 'pt', 'hr', 'sl');
