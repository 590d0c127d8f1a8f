ALTER TABLE company
  -- When the removal of a deleted company's data continues. A process that claims the company moves it ahead.
  ADD purge_due_at timestamptz;
CREATE INDEX ON company (purge_due_at) WHERE deleted_at IS NOT NULL;

-- The data export and the purge read a company's rows in pages.
CREATE INDEX ON shift_assignment (company_id, shift_id);
CREATE INDEX ON time_entry_break (company_id, time_entry_id);
CREATE INDEX ON time_entry_change (company_id, time_entry_id);
CREATE INDEX ON checklist_event (company_id, shift_id);
CREATE INDEX ON visit_rating (company_id, shift_id);
CREATE INDEX ON photo (company_id, id);
CREATE INDEX ON notification (company_id);
CREATE INDEX ON shared_link (company_id);

-- Deleting a member checks each of these foreign keys.
CREATE INDEX ON time_entry (edited_by) WHERE edited_by IS NOT NULL;
CREATE INDEX ON time_entry_change (changed_by);
CREATE INDEX ON checklist_event (member_id);
CREATE INDEX ON damage_report (reported_by);
