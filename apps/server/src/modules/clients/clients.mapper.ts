import { getInviteState } from "@tidyshift/domain/rules/invite-state";
import type { Client } from "@tidyshift/domain/schemas/clients";
import type { ClientRow } from "./clients.repository";

export function toClient(row: ClientRow, now: Date): Client {
  return {
    id: row.id,
    name: row.name,
    contactEmail: row.contactEmail,
    contactPhone: row.contactPhone,
    portalEnabled: row.portalEnabled,
    language: row.language,
    siteCount: row.siteCount,
    portalUserId: row.portalUserId,
    ...getInviteState(row.portalUserId, row.invitedAt, now),
  };
}
