import type { Company } from "@tidyshift/domain/schemas/companies";
import type { CompanyRow } from "./companies.repository";

export function toCompany(row: CompanyRow): Company {
  return {
    id: row.id,
    name: row.name,
    currency: row.currency,
    timezone: row.timezone,
    country: row.country,
    phone: row.phone,
    defaultLanguage: row.defaultLanguage,
    planStatus: row.planStatus,
    createdAt: row.createdAt.toISOString(),
  };
}
