import { z } from "zod";
import { idSchema } from "./fields";

export const deleteCompanyQuerySchema = z.object({
  confirmationName: z.string(),
});

export const deleteAccountQuerySchema = z.object({
  confirmationEmail: z.string(),
});

export const deletionBlockersSchema = z.object({
  /** Each needs another owner, or must be deleted, before the account can be. */
  soleOwnedCompanies: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type DeletionBlockers = z.infer<typeof deletionBlockersSchema>;
