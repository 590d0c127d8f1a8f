import { groupBy } from "@tidyshift/domain/rules/aggregates";
import type { Coordinates } from "@tidyshift/domain/schemas/fields";
import {
  isFinanceField,
  type ImportField,
  type ImportRow,
} from "@tidyshift/domain/schemas/imports";
import { randomUUID } from "node:crypto";
import { mapInBatches } from "../../../batches";
import type { RequestContext } from "../../../http/context";
import { upsertRatesFromToday } from "../../rates/rates.repository";
import { toMatchKey } from "../cells/text-cells";
import type { RowReader } from "../file/row-reader";
import { recordImportActivity } from "../import-activity";
import {
  describeAction,
  listChangedFields,
  rejectDuplicates,
  type ImportPlanner,
  type ParseOptions,
} from "../import-plan";
import { planClients, saveClients, type ClientPlan } from "./client-plan";
import {
  listExistingSites,
  lockExistingSites,
  upsertSites,
  type ExistingSite,
  type ImportedSite,
} from "./site-import.repository";
import { geocodeAddresses, readSiteInput, type SiteInput } from "./site-inputs";
import { preferUnarchived } from "./site-matches";

interface SitePlan {
  site: ImportedSite;
  /** Undefined unless the row changes today's price. */
  newPrice: string | undefined;
  preview: ImportRow;
}

/** A geocoded position never replaces the pin of an unchanged address, which may have been placed by hand. */
function resolvePin(
  input: SiteInput,
  existing: ExistingSite | undefined,
  geocodedPins: Map<string, Coordinates>,
): Pick<ImportedSite, "lat" | "lng"> & { keepsPreviousPin?: boolean } {
  if (input.coordinates) {
    return input.coordinates;
  }
  const geocodedPin = geocodedPins.get(input.address ?? "");
  if (existing === undefined || existing.lat === null) {
    return geocodedPin ?? { lat: null, lng: null };
  }

  const { lat, lng, address } = existing;
  if (toMatchKey(input.address ?? address) === toMatchKey(address)) {
    return { lat, lng };
  }
  return geocodedPin ?? { lat, lng, keepsPreviousPin: true };
}

function planSite(
  input: SiteInput,
  client: ClientPlan,
  matches: ExistingSite[],
  geocodedPins: Map<string, Coordinates>,
): SitePlan {
  const { row } = input;
  const [existing, otherMatch] = preferUnarchived(matches);
  if (otherMatch) {
    row.reportError("site", "ambiguous_site");
  }
  if (!existing && row.getCell("address") === "") {
    row.reportError("address", "required");
  }

  const { lat, lng, keepsPreviousPin } = resolvePin(
    input,
    existing,
    geocodedPins,
  );
  const site = {
    id: existing?.id ?? randomUUID(),
    clientId: client.id,
    name: existing?.name ?? input.name,
    address: input.address ?? existing?.address ?? "",
    lat,
    lng,
    instructions: input.instructions ?? existing?.instructions ?? "",
    accessNotes: input.accessNotes ?? existing?.accessNotes ?? "",
  };
  const changedFields = listChangedFields([
    ["address", existing?.address, input.address],
    ["latitude", existing?.lat, lat],
    ["longitude", existing?.lng, lng],
    ["pricePerVisit", existing?.pricePerVisit, input.pricePerVisit],
    ["instructions", existing?.instructions, input.instructions],
    ["accessNotes", existing?.accessNotes, input.accessNotes],
  ]);
  if (client.emailChangeRow === row) {
    changedFields.push("contactEmail");
  }

  return {
    site,
    newPrice: changedFields.includes("pricePerVisit")
      ? input.pricePerVisit
      : undefined,
    preview: {
      row: row.rowNumber,
      ...describeAction(!existing, changedFields),
      name: site.name,
      details: [client.name, site.address],
      needsPin: lat === null,
      keepsPreviousPin,
    },
  };
}

async function planSites(
  context: RequestContext,
  clients: ClientPlan[],
  geocodedPins: Map<string, Coordinates>,
): Promise<SitePlan[]> {
  const sitesByKey = groupBy(
    await listExistingSites(context),
    ({ clientId, name }) => `${clientId}:${toMatchKey(name)}`,
  );
  const inputs = clients.flatMap((client) =>
    rejectDuplicates(client.siteInputs, "site", ({ name }) =>
      toMatchKey(name),
    ).map((input) => ({ client, input })),
  );

  return mapInBatches(inputs, ({ client, input }) =>
    planSite(
      input,
      client,
      sitesByKey.get(`${client.id}:${toMatchKey(input.name)}`) ?? [],
      geocodedPins,
    ),
  );
}

/** A new price has its own event, which needs finance access, and a new contact changes the client. */
function isStoredInSite(field: ImportField): boolean {
  return !isFinanceField(field) && field !== "contactEmail";
}

async function saveSites(
  context: RequestContext,
  plans: SitePlan[],
): Promise<void> {
  const creations = plans
    .filter(({ preview }) => preview.action === "create")
    .map(({ site }) => site);
  const updates = plans
    .filter(({ preview }) => preview.changedFields.some(isStoredInSite))
    .map(({ site }) => site);
  const prices = plans.flatMap(({ site: { id, name }, newPrice }) =>
    newPrice === undefined ? [] : { id, name, amount: newPrice },
  );

  await upsertSites(context, [...creations, ...updates]);
  await upsertRatesFromToday(context, "sitePrice", prices);

  await recordImportActivity(context, "site.created", creations);
  await recordImportActivity(context, "site.updated", updates);
  await recordImportActivity(context, "site.price_changed", prices);
}

export async function prepareSiteImport(
  rows: RowReader[],
  options: ParseOptions,
): Promise<ImportPlanner> {
  const inputs = await mapInBatches(rows, (row) => readSiteInput(row, options));
  const geocodedPins = await geocodeAddresses(options.geocoder, inputs);

  return async (context) => {
    await lockExistingSites(context.transaction);
    const clients = await planClients(context, inputs);
    const sites = await planSites(context, clients, geocodedPins);
    return {
      rows: sites.map(({ preview }) => preview),
      async save() {
        await saveClients(context, clients);
        await saveSites(context, sites);
      },
    };
  };
}
