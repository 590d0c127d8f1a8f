-- Without company_id in it, the planner may intersect this index with all of a company's assignments.
DROP INDEX shift_assignment_member_id_start_at_idx;
CREATE INDEX shift_assignment_by_member ON shift_assignment (company_id, member_id, start_at);
