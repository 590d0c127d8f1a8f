import { z } from "zod";
import { MEMBER_ROLES } from "./members";
import { recurrenceRuleSchema } from "./recurrence";

export const IMPORT_KINDS = ["sites", "members", "shifts"] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

const importFieldSchema = z
  .enum([
    "client",
    "contactEmail",
    "site",
    "address",
    "houseNumber",
    "postcode",
    "city",
    "latitude",
    "longitude",
    "pricePerVisit",
    "instructions",
    "accessNotes",
    "name",
    "firstName",
    "email",
    "phone",
    "role",
    "hourlyCost",
    "cleaners",
    "weekdays",
    "start",
    "end",
    "from",
    "until",
  ])
  .meta({ id: "ImportField" });
export type ImportField = z.infer<typeof importFieldSchema>;

/** A file needs a column for each `required` field. `supplementary` fields are read, but are not in the template. */
export const IMPORT_FIELDS: Record<
  ImportKind,
  Record<"required" | "optional" | "supplementary", ImportField[]>
> = {
  sites: {
    required: ["client", "contactEmail", "site", "address"],
    optional: [
      "latitude",
      "longitude",
      "pricePerVisit",
      "instructions",
      "accessNotes",
    ],
    supplementary: ["houseNumber", "postcode", "city"],
  },
  members: {
    required: ["name", "email"],
    optional: ["phone", "role", "hourlyCost"],
    supplementary: ["firstName"],
  },
  shifts: {
    required: ["site", "cleaners", "weekdays", "start", "end"],
    optional: ["from", "until"],
    supplementary: ["client"],
  },
};

export function listImportFields(kind: ImportKind): ImportField[] {
  return Object.values(IMPORT_FIELDS[kind]).flat();
}

export function isFinanceField(field: ImportField): boolean {
  return field === "pricePerVisit" || field === "hourlyCost";
}

export function listTemplateFields(
  kind: ImportKind,
  financeAccess: boolean,
): ImportField[] {
  const { required, optional } = IMPORT_FIELDS[kind];
  return [...required, ...optional].filter(
    (field) => financeAccess || !isFinanceField(field),
  );
}

const dateOrderSchema = z.enum(["dayFirst", "monthFirst"]);
export type DateOrder = z.infer<typeof dateOrderSchema>;

export const importQuerySchema = z.object({
  dryRun: z.stringbool().default(false),
  /** Replaces header recognition with one field per column: "name,,email" ignores the second column. */
  columns: z
    .string()
    .transform((text) => text.split(",").map((field) => field || null))
    .pipe(z.array(importFieldSchema.nullable()))
    .optional(),
  /** How to read a date such as 01/02/2027. */
  dateOrder: dateOrderSchema.optional(),
});
export type ImportQuery = z.infer<typeof importQuerySchema>;

/** The `details` of the error `invalid_import_file`. */
export const importFileErrorSchema = z.object({
  reason: z.enum([
    "not_utf8",
    "unreadable",
    "invalid_quotes",
    "no_rows",
    "too_many_rows",
    "too_large_unpacked",
    "too_many_shifts",
  ]),
  row: z.int().optional(),
});
export type ImportFileError = z.infer<typeof importFileErrorSchema>;

const importErrorSchema = z.object({
  /** As a spreadsheet numbers it: from 1, counting titles and empty rows. */
  row: z.int(),
  /** The column's header. Null, like `columnIndex`, if the error is not about a column of the file. */
  column: z.string().nullable(),
  columnIndex: z.int().nullable(),
  field: importFieldSchema.nullable(),
  code: z.enum([
    "missing_column",
    "duplicate_column",
    "extra_cells",
    "finance_access_required",
    "required",
    "too_long",
    "invalid_email",
    "invalid_phone",
    "invalid_amount",
    "ambiguous_amount",
    "invalid_coordinate",
    "invalid_role",
    "invalid_weekdays",
    "ambiguous_weekdays",
    "invalid_time",
    "invalid_date",
    "ambiguous_date",
    "duplicate_row",
    "conflicting_email",
    "email_in_use",
    "owner_required",
    "owner_role_change",
    "ambiguous_client",
    "ambiguous_series",
    "ambiguous_site",
    "unknown_site",
    "site_archived",
    "ambiguous_member",
    "unknown_member",
    "member_inactive",
    "too_many_cleaners",
    "end_before_start",
    "range_too_long",
    "no_occurrence",
    "shift_overlap",
  ]),
  /** The start of the cell's text, or the part of it that is wrong. */
  value: z.string(),
  /** The row that this one repeats, contradicts or overlaps. */
  otherRow: z.int().optional(),
  /** The first date of an overlap. */
  date: z.iso.date().optional(),
});
export type ImportError = z.infer<typeof importErrorSchema>;
export type ImportErrorCode = ImportError["code"];

const importColumnSchema = z.object({
  header: z.string(),
  /** The column's first value. */
  sample: z.string(),
  /** Null if the column is ignored. */
  field: importFieldSchema.nullable(),
});
export type ImportColumn = z.infer<typeof importColumnSchema>;

const importRowSchema = z.object({
  row: z.int(),
  action: z.enum(["create", "update", "unchanged"]),
  /** The name of the site or the member. */
  name: z.string(),
  /** A site's client and address, a member's email, or the cleaners of a series. */
  details: z.array(z.string()),
  /** Empty unless `action` is "update". */
  changedFields: z.array(importFieldSchema),
  role: z.enum(MEMBER_ROLES).optional(),
  needsPin: z.boolean().optional(),
  /** True if the site's new address has no sure match, so that its pin stays where it was. */
  keepsPreviousPin: z.boolean().optional(),
  recurrence: recurrenceRuleSchema.optional(),
});
export type ImportRow = z.infer<typeof importRowSchema>;

export const importResultSchema = z
  .object({
    /** False after a dry run, and whenever there is an error. */
    isApplied: z.boolean(),
    createdCount: z.int(),
    updatedCount: z.int(),
    unchangedCount: z.int(),
    rows: z.array(importRowSchema),
    /** The first of the `errorCount` errors, by row. */
    errors: z.array(importErrorSchema),
    errorCount: z.int(),
    columns: z.array(importColumnSchema),
    /** The worksheet that was read. Null for CSV. */
    sheetName: z.string().nullable(),
  })
  .meta({ id: "ImportResult" });
export type ImportResult = z.infer<typeof importResultSchema>;

export const importStatusSchema = z.object({
  siteCount: z.int(),
  memberCount: z.int(),
  seriesCount: z.int(),
  missingPinCount: z.int(),
  deferredInviteCount: z.int(),
});
export type ImportStatus = z.infer<typeof importStatusSchema>;
