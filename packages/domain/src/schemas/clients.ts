import { z } from "zod";
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  shortTextSchema,
} from "./fields";

export const createClientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  contactEmail: emailSchema,
  contactPhone: shortTextSchema.nullish(),
  portalEnabled: z.boolean(),
  language: languageSchema.optional(),
});
export type CreateClientInput = z.infer<typeof createClientSchema>;

export const clientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    contactEmail: z.string(),
    contactPhone: z.string().nullable(),
    portalEnabled: z.boolean(),
    language: languageSchema,
    siteCount: z.int(),
  })
  .meta({ id: "Client" });
export type Client = z.infer<typeof clientSchema>;
