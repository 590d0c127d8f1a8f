import { groupBy } from "@tidyshift/domain/rules/aggregates";
import { randomUUID } from "node:crypto";
import { mapInBatches } from "../../../batches";
import type { RequestContext } from "../../../http/context";
import {
  grantPortalAccess,
  revokePortalAccess,
} from "../../clients/portal-access";
import { deferInvite } from "../../invites/invites.service";
import { toMatchKey } from "../cells/text-cells";
import type { RowReader } from "../file/row-reader";
import { recordImportActivity } from "../import-activity";
import { listExistingMembers } from "../members/member-import.repository";
import {
  lockExistingClients,
  upsertClients,
  type ExistingClient,
} from "./site-import.repository";
import type { SiteInput } from "./site-inputs";

export interface ClientPlan {
  id: string;
  name: string;
  contactEmail: string;
  existing: ExistingClient | undefined;
  /** The row that changes the contact email of an existing client. */
  emailChangeRow: RowReader | undefined;
  siteInputs: SiteInput[];
}

/** Any one of a client's rows may give the contact email. Returns the first that does. */
function findContactInput(siteInputs: SiteInput[]): SiteInput | undefined {
  const [first, ...others] = siteInputs.filter(
    ({ contactEmail }) => contactEmail !== undefined,
  );
  for (const { row, contactEmail } of others) {
    if (contactEmail !== first?.contactEmail) {
      row.reportError("contactEmail", "conflicting_email", {
        otherRow: first?.row.rowNumber,
      });
    }
  }
  return first;
}

function planClient(
  siteInputs: [SiteInput, ...SiteInput[]],
  matches: ExistingClient[],
  memberEmails: Set<string>,
): ClientPlan | undefined {
  const [{ row, clientName }] = siteInputs;
  const [existing] = matches;
  if (matches.length > 1) {
    row.reportError("client", "ambiguous_client");
    return undefined;
  }
  if (
    !existing &&
    siteInputs.every((input) => input.row.getCell("contactEmail") === "")
  ) {
    row.reportError("contactEmail", "required");
  }

  const contactInput = findContactInput(siteInputs);
  const contactEmail =
    contactInput?.contactEmail ?? existing?.contactEmail ?? "";
  const emailChangeRow =
    existing && existing.contactEmail !== contactEmail
      ? contactInput?.row
      : undefined;
  if (existing?.portalEnabled && memberEmails.has(contactEmail)) {
    emailChangeRow?.reportError("contactEmail", "email_in_use");
  }
  return {
    id: existing?.id ?? randomUUID(),
    name: existing?.name ?? clientName,
    contactEmail,
    existing,
    emailChangeRow,
    siteInputs,
  };
}

export async function planClients(
  context: RequestContext,
  inputs: SiteInput[],
): Promise<ClientPlan[]> {
  const clientsByKey = groupBy(
    await lockExistingClients(context.transaction),
    ({ name }) => toMatchKey(name),
  );
  const memberEmails = new Set(
    (await listExistingMembers(context)).map(({ email }) => email),
  );

  return mapInBatches(
    [...groupBy(inputs, ({ clientName }) => toMatchKey(clientName))],
    ([key, siteInputs]) =>
      planClient(siteInputs, clientsByKey.get(key) ?? [], memberEmails),
  );
}

/** A new client has no portal access, because that would email them about each visit. */
export async function saveClients(
  context: RequestContext,
  plans: ClientPlan[],
): Promise<void> {
  const creations = plans.filter(({ existing }) => !existing);
  const updates = plans.filter(({ emailChangeRow }) => emailChangeRow);
  const portalUpdates = updates.filter(
    ({ existing }) => existing?.portalEnabled,
  );

  // Every old contact loses access first, so that no new address is matched to a previous contact's user.
  for (const { id } of portalUpdates) {
    await revokePortalAccess(context, id);
  }
  await upsertClients(context, [...creations, ...updates]);
  for (const client of portalUpdates) {
    await grantPortalAccess(context, client, deferInvite);
  }

  await recordImportActivity(context, "client.created", creations);
  await recordImportActivity(context, "client.updated", updates);
}
