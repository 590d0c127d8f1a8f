import { z } from "zod";
import { companySchema } from "./companies";
import { idSchema, languageSchema } from "./fields";
import { MEMBER_ROLES } from "./members";

const roleSchema = z.enum([...MEMBER_ROLES, "client"]);
export type Role = z.infer<typeof roleSchema>;

const membershipSchema = z
  .object({
    companyId: idSchema,
    role: roleSchema,
    memberId: idSchema.optional(),
    /** The member's name or, for a portal user, the client's. */
    name: z.string(),
    firstName: z.string().optional(),
    financeAccess: z.boolean(),
    company: companySchema,
  })
  .meta({ id: "Membership" });
export type Membership = z.infer<typeof membershipSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    language: languageSchema,
    memberships: z.array(membershipSchema),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

export const updateAccountSchema = z.object({
  language: languageSchema.optional(),
});
export type UpdateAccountInput = z.infer<typeof updateAccountSchema>;
