import type {
  Client,
  CreateClientInput,
} from "@tidyshift/domain/schemas/clients";
import type { Page, SearchQuery } from "@tidyshift/domain/schemas/pagination";
import { lockKey } from "../../db/locks";
import { mapPage } from "../../db/pagination";
import { requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import { recordActivityEvent } from "../activity/activity-events.service";
import { requireEmailAvailable } from "../companies/email-availability";
import { sendInvite } from "../invites/invites.service";
import { toClient } from "./clients.mapper";
import { findClient, findClientPage, insertClient } from "./clients.repository";

export async function listClients(
  context: RequestContext,
  query: SearchQuery,
): Promise<Page<Client>> {
  requireRole(context.actor, MANAGING_ROLES);
  return mapPage(await findClientPage(context.transaction, query), toClient);
}

export async function getClient(
  context: RequestContext,
  clientId: string,
): Promise<Client> {
  requireRole(context.actor, MANAGING_ROLES);
  return toClient(
    requireRecord(
      await findClient(context.transaction, clientId),
      "client",
      clientId,
    ),
  );
}

export async function createClient(
  context: RequestContext,
  input: CreateClientInput,
): Promise<Client> {
  const { transaction, company, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  await lockKey(transaction, input.id);
  const existingClient = await findClient(transaction, input.id);
  if (existingClient) {
    return toClient(existingClient);
  }

  if (input.portalEnabled) {
    await requireEmailAvailable(context, input.contactEmail, "portalContact");
  }
  await insertClient(transaction, {
    id: input.id,
    name: input.name,
    contactEmail: input.contactEmail,
    contactPhone: parsePhoneField(
      "contactPhone",
      input.contactPhone,
      company.country,
    ),
    portalEnabled: input.portalEnabled,
    language: input.language ?? company.defaultLanguage,
    createdAt: now,
  });
  await recordActivityEvent(context, {
    action: "client.created",
    entityId: input.id,
    details: { name: input.name },
  });
  if (input.portalEnabled) {
    await sendInvite(
      context,
      { type: "client", id: input.id },
      input.contactEmail,
    );
  }
  return getClient(context, input.id);
}
