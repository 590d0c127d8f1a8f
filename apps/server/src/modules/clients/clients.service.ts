import type {
  Client,
  CreateClientInput,
  UpdateClientInput,
} from "@tidyshift/domain/schemas/clients";
import type {
  CountedPage,
  SearchQuery,
} from "@tidyshift/domain/schemas/pagination";
import { lockKey } from "../../db/locks";
import { mapCountedPage } from "../../db/pagination";
import { ApiError, requireRecord } from "../../http/api-error";
import { MANAGING_ROLES, requireRole } from "../../http/authorization";
import type { RequestContext } from "../../http/context";
import { parsePhoneField } from "../../http/phone-field";
import {
  listChanges,
  recordActivityEvent,
  recordChanges,
} from "../activity/activity-events.service";
import { lockInvite } from "../invites/invites.repository";
import { toClient } from "./clients.mapper";
import {
  findClient,
  findClientPage,
  insertClient,
  lockClient,
  updateClientRow,
  type ClientRow,
} from "./clients.repository";
import { grantPortalAccess, revokePortalAccess } from "./portal-access";

const LOGGED_FIELDS = [
  "name",
  "contactEmail",
  "contactPhone",
  "portalEnabled",
  "language",
] as const;

export async function listClients(
  context: RequestContext,
  query: SearchQuery,
): Promise<CountedPage<Client>> {
  requireRole(context.actor, MANAGING_ROLES);
  const page = await findClientPage(context.transaction, query);
  return mapCountedPage(page, (row) => toClient(row, context.now));
}

export async function getClient(
  context: RequestContext,
  clientId: string,
): Promise<Client> {
  requireRole(context.actor, MANAGING_ROLES);
  const row = await findClient(context.transaction, clientId);
  return toClient(requireRecord(row, "client", clientId), context.now);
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
    return toClient(existingClient, now);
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
    await grantPortalAccess(context, input);
  }
  return getClient(context, input.id);
}

async function lockClientAndInvite(
  { transaction }: RequestContext,
  clientId: string,
): Promise<ClientRow> {
  await lockInvite(transaction, { type: "client", id: clientId });
  const row = await lockClient(transaction, clientId);
  return requireRecord(row, "client", clientId);
}

export async function updateClient(
  context: RequestContext,
  clientId: string,
  input: UpdateClientInput,
): Promise<Client> {
  const { transaction, company, actor } = context;
  requireRole(actor, MANAGING_ROLES);

  const client = await lockClientAndInvite(context, clientId);
  const contactEmail = input.contactEmail ?? client.contactEmail;
  const portalEnabled = input.portalEnabled ?? client.portalEnabled;
  const changesAccess =
    contactEmail !== client.contactEmail ||
    portalEnabled !== client.portalEnabled;

  if (changesAccess) {
    await revokePortalAccess(context, clientId);
  }
  const updatedClient = await updateClientRow(transaction, clientId, {
    name: input.name,
    contactEmail,
    contactPhone:
      input.contactPhone === undefined
        ? client.contactPhone
        : parsePhoneField("contactPhone", input.contactPhone, company.country),
    portalEnabled,
    language: input.language,
  });
  if (changesAccess && portalEnabled) {
    await grantPortalAccess(context, updatedClient);
  }

  await recordChanges(
    context,
    "client.updated",
    updatedClient,
    listChanges(client, updatedClient, LOGGED_FIELDS),
  );
  return getClient(context, clientId);
}

export async function inviteClientContact(
  context: RequestContext,
  clientId: string,
): Promise<Client> {
  requireRole(context.actor, MANAGING_ROLES);

  const client = await lockClientAndInvite(context, clientId);
  if (!client.portalEnabled) {
    throw new ApiError(
      "portal_disabled",
      `portalEnabled is false for client ${clientId}`,
    );
  }
  if (client.portalUserId !== null) {
    throw new ApiError(
      "already_joined",
      `The contact of client ${clientId} has joined`,
    );
  }

  await grantPortalAccess(context, client);
  await recordActivityEvent(context, {
    action: "client.invited",
    entityId: clientId,
    details: { name: client.name },
  });
  return getClient(context, clientId);
}

export async function deleteClient(
  context: RequestContext,
  clientId: string,
): Promise<void> {
  const { transaction, actor, now } = context;
  requireRole(actor, MANAGING_ROLES);

  const { name, siteCount } = await lockClientAndInvite(context, clientId);
  if (siteCount > 0) {
    throw new ApiError(
      "client_has_sites",
      `Client ${clientId} has ${siteCount} unarchived sites`,
      { siteCount },
    );
  }

  await revokePortalAccess(context, clientId);
  await updateClientRow(transaction, clientId, {
    portalEnabled: false,
    deletedAt: now,
  });
  await recordActivityEvent(context, {
    action: "client.deleted",
    entityId: clientId,
    details: { name },
  });
}
