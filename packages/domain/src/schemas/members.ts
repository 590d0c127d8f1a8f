import { z } from "zod";
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
} from "./fields";

export const MEMBER_ROLES = ["owner", "manager", "cleaner"] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const createMemberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  firstName: nameSchema.optional(),
  email: emailSchema,
  phone: shortTextSchema.nullish(),
  role: z.enum(MEMBER_ROLES),
  financeAccess: z.boolean().optional(),
  language: languageSchema.optional(),
});
export type CreateMemberInput = z.infer<typeof createMemberSchema>;

export const memberSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    firstName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    role: z.enum(MEMBER_ROLES),
    financeAccess: z.boolean(),
    active: z.boolean(),
    language: languageSchema,
    joinedAt: timestampSchema.nullable(),
  })
  .meta({ id: "Member" });
export type Member = z.infer<typeof memberSchema>;
