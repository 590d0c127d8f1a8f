-- Row-level security rules out a trigram index on activity_event. But millions of events share some thousands
-- of pairs of actor and text, so a search scans the pairs and then finds their events by key.
ALTER TABLE activity_event ADD search_key bigint NOT NULL GENERATED ALWAYS AS (
  hashtextextended(coalesce(actor_id::text, '') || (details - 'shiftStart')::text, 0)
) STORED;
CREATE INDEX ON activity_event (company_id, search_key);

CREATE TABLE activity_search_text (
  company_id uuid NOT NULL REFERENCES company ON DELETE CASCADE,
  search_key bigint NOT NULL,
  actor_id uuid,
  search_text text NOT NULL
);
-- Not unique: a duplicate is harmless, whereas a unique index would make concurrent writers wait for each other.
CREATE INDEX ON activity_search_text (company_id, search_key);
CALL enable_company_isolation('activity_search_text');
REVOKE UPDATE, DELETE ON activity_search_text FROM tidyshift_company;

CREATE FUNCTION insert_activity_search_text() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO activity_search_text (company_id, search_key, actor_id, search_text)
  SELECT NEW.company_id, NEW.search_key, NEW.actor_id, NEW.search_text
  WHERE NOT EXISTS (SELECT FROM activity_search_text WHERE company_id = NEW.company_id AND search_key = NEW.search_key);
  RETURN NULL;
END $$;

CREATE TRIGGER insert_search_text AFTER INSERT ON activity_event
FOR EACH ROW EXECUTE FUNCTION insert_activity_search_text();

INSERT INTO activity_search_text SELECT DISTINCT company_id, search_key, actor_id, search_text FROM activity_event;

-- Without company_id in it, the planner may intersect this index with all of a company's events.
DROP INDEX activity_event_actor_id_at_id_idx;
CREATE INDEX ON activity_event (company_id, actor_id, at, id);
