-- A query that is to be answered from an index alone also needs company_id in it, for row-level security.

-- Rate periods are derived in this order.
CREATE INDEX site_price_rate_periods ON site_price_rate (company_id, site_id, effective_from NULLS FIRST) INCLUDE (amount);
CREATE INDEX member_cost_rate_periods ON member_cost_rate (company_id, member_id, effective_from NULLS FIRST) INCLUDE (amount);

-- A substitute ranks higher at a site where they have worked.
CREATE INDEX shift_work_by_site ON shift_work (company_id, site_id, shift_start_at) INCLUDE (member_id);

-- The schedule looks up an absence for each assignment.
DROP INDEX absence_member_id_to_date_idx;
CREATE INDEX absence_by_member ON absence (member_id, to_date, from_date, company_id);

-- A page of timesheet totals reads thousands of entries, which lie on as many table pages.
DROP INDEX time_entry_member_id_clock_out_at_clock_in_at_idx;
CREATE INDEX time_entry_by_member ON time_entry (member_id, clock_out_at, clock_in_at)
  INCLUDE (company_id, id, shift_site_id, status, needs_review, break_seconds);

-- Without company_id in it, the planner may intersect this index with all of a company's entries.
DROP INDEX time_entry_pending_by_member;
CREATE INDEX time_entry_pending_by_member ON time_entry (company_id, member_id) WHERE status = 'pending';

-- As key columns, the member and the site are compared within the index scan, which is faster than a filter on its rows.
DROP INDEX time_entry_review_order;
CREATE INDEX time_entry_review_order ON time_entry (review_priority, company_id, clock_in_at, id, member_id, shift_site_id);

-- A search key belongs to one company. Assuming independence, the planner underestimates a search's matches and reads them all.
CREATE STATISTICS activity_event_search_key_company (dependencies) ON company_id, search_key FROM activity_event;
ANALYZE activity_event;
