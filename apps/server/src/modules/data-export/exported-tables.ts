export interface ExportedTable {
  name: string;
  /** An indexed column that never changes. Rows with an equal value are read in one page. */
  pageColumn: string;
  /** SQL expressions by column name. They make a file readable without looking up its ids. */
  lookupColumns?: Record<string, string>;
}

const MEMBER_NAME =
  "SELECT name FROM member WHERE member.id = exported_row.member_id";
const SITE_NAME = "SELECT name FROM site WHERE site.id = exported_row.site_id";
const SHIFT_SITE_NAME =
  "SELECT site.name FROM shift JOIN site ON site.id = shift.site_id WHERE shift.id = exported_row.shift_id";

/** A table precedes those that it references, so that a record created during the download leaves no id unresolved. */
export const EXPORTED_TABLES: ExportedTable[] = [
  { name: "activity_event", pageColumn: "at" },
  { name: "photo", pageColumn: "id" },
  {
    name: "damage_report",
    pageColumn: "id",
    lookupColumns: { site_name: SITE_NAME },
  },
  { name: "visit_rating", pageColumn: "shift_id" },
  { name: "checklist_event", pageColumn: "shift_id" },
  { name: "time_entry_break", pageColumn: "time_entry_id" },
  { name: "time_entry_change", pageColumn: "time_entry_id" },
  {
    name: "time_entry",
    pageColumn: "id",
    lookupColumns: { member_name: MEMBER_NAME, site_name: SHIFT_SITE_NAME },
  },
  { name: "shift_assignment", pageColumn: "shift_id" },
  { name: "shift", pageColumn: "id", lookupColumns: { site_name: SITE_NAME } },
  { name: "recurrence", pageColumn: "id" },
  {
    name: "absence",
    pageColumn: "member_id",
    lookupColumns: { member_name: MEMBER_NAME },
  },
  { name: "site_checklist_version", pageColumn: "site_id" },
  { name: "site_price_rate", pageColumn: "site_id" },
  { name: "site", pageColumn: "id" },
  { name: "client", pageColumn: "id" },
  { name: "member_cost_rate", pageColumn: "member_id" },
  { name: "member", pageColumn: "id" },
  { name: "company", pageColumn: "id" },
];

/** Every other column is exported, unless PostgreSQL generates it. */
export const INTERNAL_COLUMNS = [
  "company_id",
  "auth_user_id",
  "portal_user_id",
  "storage_id",
  "last_uploaded_at",
  "plan_requested_version",
  "plan_applied_version",
  "purge_due_at",
];
