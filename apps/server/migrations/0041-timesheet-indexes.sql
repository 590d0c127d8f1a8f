-- With clock_in_at in the index, a timesheet of a past month skips the member's later entries without reading them.
DROP INDEX time_entry_member_id_clock_out_at_idx;
CREATE INDEX ON time_entry (member_id, clock_out_at, clock_in_at);

CREATE INDEX time_entry_pending_by_member ON time_entry (member_id) WHERE status = 'pending';
