import type {
  ImportKind,
  ImportQuery,
  ImportResult,
} from "@tidyshift/domain/schemas/imports";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import type { Geocoder } from "../../ports/geocoder";
import { createLocalization } from "../../rendering/localization";
import { lockSchedule } from "../shifts/schedule-lock";
import { readImportTable, type ImportTable } from "./file/import-table";
import type { ImportPlanner } from "./import-plan";
import { prepareMemberImport } from "./members/member-import";
import { prepareShiftImport } from "./shifts/shift-import";
import { prepareSiteImport } from "./sites/site-import";

const MAX_LISTED_ERROR_COUNT = 1000;

const PREPARE_BY_KIND = {
  sites: prepareSiteImport,
  members: prepareMemberImport,
  shifts: prepareShiftImport,
};

interface ImportRequest extends ImportQuery {
  kind: ImportKind;
  content: Buffer;
}

interface PreparedImport {
  table: ImportTable;
  planImport: ImportPlanner;
}

/** Parses and geocodes the file. The caller holds no transaction. */
export async function prepareImport(
  { user, company, actor }: Pick<RequestContext, "user" | "company" | "actor">,
  geocoder: Geocoder,
  { kind, content, columns, dateOrder }: ImportRequest,
): Promise<PreparedImport> {
  const table = await readImportTable(content, {
    kind,
    fields: columns,
    financeAccess: actor.financeAccess,
  });
  const planImport = await PREPARE_BY_KIND[kind](table.rows, {
    language: user.language,
    locale: createLocalization(user.language, company).locale,
    country: company.country,
    dateOrder,
    geocoder,
  });
  return { table, planImport };
}

/** A dry run and a real one build the same plan. Only a real one without errors saves it. */
export async function runImport(
  context: RequestContext,
  { table, planImport }: PreparedImport,
  isDryRun: boolean,
): Promise<ImportResult> {
  requireRole(context.actor, MANAGING_ROLES);
  // This also serializes imports, so that a repeated request finds the records of the first.
  await lockSchedule(context);
  const plan = await planImport(context);

  const errors = [
    ...table.errors,
    ...table.rows.flatMap((row) => row.errors),
  ].sort(
    (first, second) =>
      first.row - second.row ||
      (first.columnIndex ?? -1) - (second.columnIndex ?? -1),
  );
  const isApplied = !isDryRun && errors.length === 0;
  if (isApplied) {
    await plan.save();
  }

  const invalidRowNumbers = new Set(errors.map(({ row }) => row));
  const rows = (isDryRun || isApplied ? plan.rows : [])
    .filter(({ row }) => !invalidRowNumbers.has(row))
    .sort((first, second) => first.row - second.row);
  return {
    isApplied,
    createdCount: rows.filter(({ action }) => action === "create").length,
    updatedCount: rows.filter(({ action }) => action === "update").length,
    unchangedCount: rows.filter(({ action }) => action === "unchanged").length,
    rows,
    errors: errors.slice(0, MAX_LISTED_ERROR_COUNT),
    errorCount: errors.length,
    columns: table.columns,
    sheetName: table.sheetName,
  };
}
