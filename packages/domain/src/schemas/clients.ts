import { z } from "zod";
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  shortTextSchema,
} from "./fields";
import { inviteStateSchema } from "./invites";

export const createClientSchema = z.object({
  id: idSchema,
  name: nameSchema,
  contactEmail: emailSchema,
  contactPhone: shortTextSchema.nullish(),
  portalEnabled: z.boolean(),
  language: languageSchema.optional(),
});
export type CreateClientInput = z.infer<typeof createClientSchema>;

export const updateClientSchema = createClientSchema
  .omit({ id: true })
  .partial();
export type UpdateClientInput = z.infer<typeof updateClientSchema>;

export const clientSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    contactEmail: z.string(),
    contactPhone: z.string().nullable(),
    portalEnabled: z.boolean(),
    language: languageSchema,
    /** Unarchived sites only. */
    siteCount: z.int(),
    portalUserId: idSchema.nullable(),
    ...inviteStateSchema.shape,
  })
  .meta({ id: "Client" });
export type Client = z.infer<typeof clientSchema>;
