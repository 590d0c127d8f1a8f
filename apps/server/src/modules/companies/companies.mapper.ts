import type { Company } from "@tidyshift/domain/schemas/companies";
import type { CompanyRow } from "./companies.repository";

/** PostgreSQL returns a time as "HH:mm:ss". */
function removeSeconds(time: string): string {
  return time.slice(0, "HH:mm".length);
}

export function toCompany(row: CompanyRow): Company {
  return {
    id: row.id,
    name: row.name,
    currency: row.currency,
    timezone: row.timezone,
    country: row.country,
    phone: row.phone,
    defaultLanguage: row.defaultLanguage,
    breaksCountAsWork: row.breaksCountAsWork,
    nightStartTime: removeSeconds(row.nightStartTime),
    nightEndTime: removeSeconds(row.nightEndTime),
    maxTravelMinutes: row.maxTravelMinutes,
    planStatus: row.planStatus,
    createdAt: row.createdAt.toISOString(),
  };
}
