-- A photo is uploaded unattached and then attached to one record, whose access rules it takes.
CREATE TABLE photo (
  id uuid PRIMARY KEY,
  company_id uuid NOT NULL,
  uploaded_by uuid NOT NULL,
  site_id uuid,
  shift_id uuid,
  damage_report_id uuid,
  sort_index integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (company_id, uploaded_by) REFERENCES member (company_id, id),
  FOREIGN KEY (company_id, site_id) REFERENCES site (company_id, id),
  FOREIGN KEY (company_id, shift_id) REFERENCES shift (company_id, id),
  FOREIGN KEY (company_id, damage_report_id) REFERENCES damage_report (company_id, id),
  CHECK (num_nonnulls(site_id, shift_id, damage_report_id) <= 1)
);
CREATE INDEX ON photo (site_id) WHERE site_id IS NOT NULL;
CREATE INDEX ON photo (shift_id) WHERE shift_id IS NOT NULL;
CREATE INDEX ON photo (damage_report_id) WHERE damage_report_id IS NOT NULL;
CALL enable_company_isolation('photo');
