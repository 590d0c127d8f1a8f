import type { Client } from "@tidyshift/domain/schemas/clients";
import type { ClientRow } from "./clients.repository";

export function toClient(row: ClientRow): Client {
  return {
    id: row.id,
    name: row.name,
    contactEmail: row.contactEmail,
    contactPhone: row.contactPhone,
    portalEnabled: row.portalEnabled,
    language: row.language,
    siteCount: row.siteCount,
  };
}
