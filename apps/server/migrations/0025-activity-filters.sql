ALTER TABLE activity_event
  ADD is_edit boolean NOT NULL GENERATED ALWAYS AS (details @? '$.changes[0]') STORED,
  -- The names, the reason and the changed texts.
  ADD search_text text NOT NULL GENERATED ALWAYS AS (normalize_search_text(
    coalesce(details ->> 'name', '') || ' ' ||
    coalesce(details ->> 'siteName', '') || ' ' ||
    coalesce(details ->> 'reason', '') || ' ' ||
    jsonb_path_query_array(details, '$.changes.before ? (@.type() == "string")')::text ||
    jsonb_path_query_array(details, '$.changes.after ? (@.type() == "string")')::text
  )) STORED;

CREATE INDEX activity_event_edits ON activity_event (company_id, at, id) WHERE is_edit;
