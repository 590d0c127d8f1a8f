export interface ExportedTable {
  name: string;
  /** Must follow company_id in an index. Without it, rows are in no particular order. */
  sortColumn?: string;
  /** SQL expressions by column name. They make a file readable without looking up its ids. */
  lookupColumns?: Record<string, string>;
}

const MEMBER_NAME =
  "SELECT name FROM member WHERE member.id = exported_row.member_id";
const SITE_NAME = "SELECT name FROM site WHERE site.id = exported_row.site_id";
const SHIFT_SITE_NAME =
  "SELECT name FROM site WHERE site.id = exported_row.shift_site_id";

export const EXPORTED_TABLES: ExportedTable[] = [
  { name: "company" },
  { name: "member" },
  { name: "member_cost_rate" },
  { name: "client" },
  { name: "site" },
  { name: "site_price_rate" },
  { name: "site_checklist_version" },
  { name: "absence", lookupColumns: { member_name: MEMBER_NAME } },
  { name: "recurrence" },
  {
    name: "shift",
    sortColumn: "start_at",
    lookupColumns: { site_name: SITE_NAME },
  },
  { name: "shift_assignment" },
  {
    name: "time_entry",
    sortColumn: "clock_in_at",
    lookupColumns: { member_name: MEMBER_NAME, site_name: SHIFT_SITE_NAME },
  },
  { name: "time_entry_change" },
  { name: "time_entry_break" },
  { name: "checklist_event" },
  { name: "visit_rating" },
  { name: "damage_report", lookupColumns: { site_name: SITE_NAME } },
  { name: "photo" },
  { name: "activity_event", sortColumn: "at" },
];

/** Every other column is exported, unless PostgreSQL generates it. */
export const INTERNAL_COLUMNS = [
  "company_id",
  "auth_user_id",
  "portal_user_id",
  "storage_id",
  "previous_site_ids",
  "last_uploaded_at",
  "plan_requested_version",
  "plan_applied_version",
  "purge_due_at",
];
