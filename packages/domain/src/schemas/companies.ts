import { z } from "zod";
import {
  countrySchema,
  currencySchema,
  idSchema,
  languageSchema,
  localTimeSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
  timezoneSchema,
} from "./fields";
import { planStatusSchema } from "./plan";

const MAX_TRAVEL_MINUTES = 480;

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

export const updateCompanySchema = z
  .object({
    name: nameSchema,
    phone: shortTextSchema.nullable(),
    country: countrySchema,
    currency: currencySchema,
    timezone: timezoneSchema,
    defaultLanguage: languageSchema,
    breaksCountAsWork: z.boolean(),
    nightStartTime: localTimeSchema,
    nightEndTime: localTimeSchema,
    maxTravelMinutes: z.int().min(0).max(MAX_TRAVEL_MINUTES),
  })
  .partial();
export type UpdateCompanyInput = z.infer<typeof updateCompanySchema>;

export const companySchema = z
  .object({
    id: idSchema,
    name: z.string(),
    currency: z.string(),
    timezone: z.string(),
    country: z.string().nullable(),
    phone: z.string().nullable(),
    defaultLanguage: languageSchema,
    breaksCountAsWork: z.boolean(),
    nightStartTime: localTimeSchema,
    nightEndTime: localTimeSchema,
    maxTravelMinutes: z.int(),
    planStatus: planStatusSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: "Company" });
export type Company = z.infer<typeof companySchema>;
