CREATE TABLE visit_rating (
  shift_id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
  comment text NOT NULL,
  rated_at timestamptz NOT NULL,
  -- A rating of 1 or 2 needs a manager's attention until this is set.
  acknowledged_at timestamptz,
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id)
);
CREATE INDEX ON visit_rating (company_id, rated_at) WHERE stars <= 2 AND acknowledged_at IS NULL;
CALL enable_company_isolation('visit_rating');
