import { z } from "zod";
import {
  countrySchema,
  currencySchema,
  idSchema,
  languageSchema,
  nameSchema,
  timestampSchema,
  timezoneSchema,
} from "./fields";

export const createCompanySchema = z.object({
  id: idSchema,
  name: nameSchema,
  currency: currencySchema,
  timezone: timezoneSchema,
  defaultLanguage: languageSchema,
  ownerName: nameSchema.optional(),
  /** The phone's region. It is used when `timezone` belongs to no country. */
  deviceCountry: countrySchema.optional(),
});
export type CreateCompanyInput = z.infer<typeof createCompanySchema>;

export const companySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    timezone: z.string(),
    country: z.string().nullable(),
    phone: z.string().nullable(),
    defaultLanguage: languageSchema,
    planStatus: z.enum(["trial", "active", "past_due", "canceled"]),
    createdAt: timestampSchema,
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;
