CREATE TYPE actor_type AS ENUM ('member', 'client', 'system');

CREATE TABLE activity_event (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  company_id uuid NOT NULL REFERENCES company,
  actor_type actor_type NOT NULL,
  -- A member's or a client's id, by actor_type.
  actor_id uuid,
  action text NOT NULL,
  entity_type text NOT NULL GENERATED ALWAYS AS (split_part(action, '.', 1)) STORED,
  entity_id uuid NOT NULL,
  is_finance boolean NOT NULL,
  at timestamptz NOT NULL,
  details jsonb NOT NULL,
  CHECK ((actor_id IS NULL) = (actor_type = 'system'))
);
CREATE INDEX ON activity_event (company_id, at, id);
CREATE INDEX ON activity_event (company_id, entity_type, at, id);
CREATE INDEX ON activity_event (actor_id, at, id);
CALL enable_company_isolation('activity_event');
REVOKE UPDATE, DELETE ON activity_event FROM tidyshift_company;
