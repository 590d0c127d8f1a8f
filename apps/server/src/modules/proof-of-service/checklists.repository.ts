import { sql, type Insertable } from "kysely";
import type { Transaction } from "../../db/database";
import type { ChecklistEvent } from "../../db/schema.generated";
import type { CompanyContext } from "../../http/context";

/** Call this before `site.checklist` is set to `newChecklist`, so that earlier visits keep theirs. */
export async function archiveSiteChecklist(
  { transaction, now }: CompanyContext,
  siteId: string,
  newChecklist: string[],
): Promise<void> {
  await sql`
    INSERT INTO site_checklist_version (site_id, checklist, replaced_at)
    SELECT id, checklist, ${now} FROM site WHERE id = ${siteId} AND checklist <> ${newChecklist}::text[]
  `.execute(transaction);
}

/** True if `label` is on the site's checklist or on an earlier version of it. */
export async function hasChecklistLabel(
  transaction: Transaction,
  siteId: string,
  label: string,
): Promise<boolean> {
  const { rows } = await sql`
    SELECT FROM site WHERE id = ${siteId} AND ${label} = ANY(checklist)
    UNION ALL
    SELECT FROM site_checklist_version WHERE site_id = ${siteId} AND ${label} = ANY(checklist)
    LIMIT 1
  `.execute(transaction);
  return rows.length > 0;
}

export async function findLastChecklistEventTime(
  transaction: Transaction,
  {
    shiftId,
    memberId,
    label,
  }: { shiftId: string; memberId: string; label: string },
): Promise<Date | undefined> {
  const lastEvent = await transaction
    .selectFrom("checklistEvent")
    .select("occurredAt")
    .where("shiftId", "=", shiftId)
    .where("memberId", "=", memberId)
    .where("label", "=", label)
    .orderBy("occurredAt", "desc")
    .limit(1)
    .executeTakeFirst();
  return lastEvent?.occurredAt;
}

/** Returns false if an event with that id is already stored. */
export async function insertChecklistEvent(
  transaction: Transaction,
  event: Insertable<ChecklistEvent>,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto("checklistEvent")
    .values(event)
    .onConflict((conflict) => conflict.column("id").doNothing())
    .returning("id")
    .executeTakeFirst();
  return insertedRow !== undefined;
}
