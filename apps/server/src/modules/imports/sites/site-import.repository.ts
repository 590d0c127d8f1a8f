import { DEFAULT_GEOFENCE_METERS } from "@tidyshift/domain/limits";
import { toLocalDate } from "@tidyshift/domain/rules/calendar";
import { sql } from "kysely";
import { splitIntoBatches } from "../../../batches";
import type { Transaction } from "../../../db/database";
import type { CompanyContext } from "../../../http/context";
import type { ClientRow } from "../../clients/clients.repository";
import { selectRateOn } from "../../rates/rates.repository";
import type { SiteRow } from "../../sites/sites.repository";

type ImportedClient = Pick<ClientRow, "id" | "name" | "contactEmail">;
export type ExistingClient = ImportedClient & Pick<ClientRow, "portalEnabled">;

export type ImportedSite = Pick<
  SiteRow,
  | "id"
  | "clientId"
  | "name"
  | "address"
  | "lat"
  | "lng"
  | "instructions"
  | "accessNotes"
>;
export type ExistingSite = ImportedSite &
  Pick<SiteRow, "clientName" | "archived" | "pricePerVisit">;

/** Keeps the clients from being edited or deleted until the import ends. */
export function lockExistingClients(
  transaction: Transaction,
): Promise<ExistingClient[]> {
  return transaction
    .selectFrom("client")
    .select(["id", "name", "contactEmail", "portalEnabled"])
    .where("deletedAt", "is", null)
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

/** An update writes back the values of empty cells, so no edit may commit in between. */
export async function lockExistingSites(
  transaction: Transaction,
): Promise<void> {
  await transaction
    .selectFrom("site")
    .select("id")
    .orderBy("id")
    .forNoKeyUpdate()
    .execute();
}

export function listExistingSites({
  transaction,
  company,
  now,
}: CompanyContext): Promise<ExistingSite[]> {
  const today = toLocalDate(now, company.timezone);
  return transaction
    .selectFrom("site")
    .select([
      "id",
      "clientId",
      "name",
      "address",
      "lat",
      "lng",
      "instructions",
      "accessNotes",
      "archived",
    ])
    .select([
      // Unlike a join, a subquery uses the index even while the statistics predate a large import.
      sql<string>`(SELECT name FROM client WHERE id = site.client_id)`.as(
        "clientName",
      ),
      selectRateOn("sitePrice", "site.id", today).as("pricePerVisit"),
    ])
    .execute();
}

export async function upsertClients(
  { transaction, company, now }: CompanyContext,
  clients: ImportedClient[],
): Promise<void> {
  for (const batch of splitIntoBatches(clients)) {
    await transaction
      .insertInto("client")
      .values(
        batch.map(({ id, name, contactEmail }) => ({
          id,
          name,
          contactEmail,
          portalEnabled: false,
          language: company.defaultLanguage,
          createdAt: now,
        })),
      )
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet((builder) => ({
          contactEmail: builder.ref("excluded.contactEmail"),
        })),
      )
      .execute();
  }
}

export async function upsertSites(
  { transaction, now }: CompanyContext,
  sites: ImportedSite[],
): Promise<void> {
  for (const batch of splitIntoBatches(sites)) {
    await transaction
      .insertInto("site")
      .values(
        batch.map((site) => ({
          ...site,
          geofenceMeters: DEFAULT_GEOFENCE_METERS,
          createdAt: now,
        })),
      )
      .onConflict((conflict) =>
        conflict.column("id").doUpdateSet((builder) => ({
          address: builder.ref("excluded.address"),
          lat: builder.ref("excluded.lat"),
          lng: builder.ref("excluded.lng"),
          instructions: builder.ref("excluded.instructions"),
          accessNotes: builder.ref("excluded.accessNotes"),
        })),
      )
      .execute();
  }
}
