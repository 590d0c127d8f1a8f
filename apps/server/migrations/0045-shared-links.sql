-- A link in a client's email to the read-only page of one visit or one damage report.
CREATE TABLE shared_link (
  token_hash text PRIMARY KEY,
  company_id uuid NOT NULL,
  client_id uuid NOT NULL,
  shift_id uuid,
  damage_report_id uuid,
  expires_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, client_id) REFERENCES client (company_id, id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id),
  FOREIGN KEY (company_id, damage_report_id) REFERENCES damage_report (company_id, id),
  CHECK (num_nonnulls(shift_id, damage_report_id) = 1)
);
CREATE INDEX ON shared_link (client_id, expires_at);
-- Deleting a company's shifts and damage reports checks these foreign keys for every row.
CREATE INDEX ON shared_link (shift_id) WHERE shift_id IS NOT NULL;
CREATE INDEX ON shared_link (damage_report_id) WHERE damage_report_id IS NOT NULL;
CALL enable_company_isolation('shared_link');

CREATE FUNCTION delete_client_shared_links() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM shared_link WHERE client_id = OLD.id;
  RETURN NULL;
END $$;

-- The rows are deleted, so that restoring portal access or the previous contact revives no link.
CREATE TRIGGER revoke_shared_links AFTER UPDATE ON client FOR EACH ROW
WHEN (OLD.portal_enabled AND (NOT NEW.portal_enabled OR NEW.contact_email <> OLD.contact_email))
EXECUTE FUNCTION delete_client_shared_links();
