CREATE INDEX damage_report_open ON damage_report (company_id, occurred_at, id) WHERE status = 'open';

-- Led by the member, so that a clock-in does not read every company's open entries.
DROP INDEX time_entry_clock_in_at_idx;
CREATE INDEX time_entry_open ON time_entry (member_id, clock_in_at) WHERE clock_out_at IS NULL;
