import { z } from "zod";
import { DAY_SECONDS } from "../rules/instants";
import {
  emailSchema,
  idSchema,
  languageSchema,
  localDateSchema,
  moneySchema,
  nameSchema,
  shortTextSchema,
  timestampSchema,
} from "./fields";
import { inviteStateSchema } from "./invites";
import { searchQuerySchema } from "./pagination";
import { rateSchema } from "./rates";

export const MEMBER_ROLES = ["owner", "manager", "cleaner"] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

const WEEK_SECONDS = 7 * DAY_SECONDS;

export const createMemberSchema = z.object({
  id: idSchema,
  name: nameSchema,
  firstName: nameSchema.optional(),
  email: emailSchema,
  phone: shortTextSchema.nullish(),
  role: z.enum(MEMBER_ROLES),
  financeAccess: z.boolean().optional(),
  language: languageSchema.optional(),
  weeklyLimitSeconds: z.int().min(1).max(WEEK_SECONDS).nullish(),
  hourlyCost: moneySchema.nullish(),
  costEffectiveFrom: localDateSchema.optional(),
});
export type CreateMemberInput = z.infer<typeof createMemberSchema>;

export const updateMemberSchema = createMemberSchema
  .omit({ id: true })
  .partial();
export type UpdateMemberInput = z.infer<typeof updateMemberSchema>;

export const memberQuerySchema = searchQuerySchema.extend({
  active: z.stringbool().optional(),
  role: z.enum(MEMBER_ROLES).optional(),
});
export type MemberQuery = z.infer<typeof memberQuerySchema>;

export const updateProfileSchema = updateMemberSchema.pick({
  name: true,
  firstName: true,
  phone: true,
});
export type UpdateProfileInput = z.infer<typeof updateProfileSchema>;

/** What every member may read about themselves. */
export const profileSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    firstName: z.string(),
    email: z.string(),
    phone: z.string().nullable(),
    role: z.enum(MEMBER_ROLES),
  })
  .meta({ id: "Profile" });
export type Profile = z.infer<typeof profileSchema>;

export const memberSchema = profileSchema
  .extend({
    financeAccess: z.boolean(),
    active: z.boolean(),
    language: languageSchema,
    weeklyLimitSeconds: z.int().nullable(),
    authUserId: idSchema.nullable(),
    joinedAt: timestampSchema.nullable(),
    ...inviteStateSchema.shape,
    /** Today's cost. Absent without finance access. */
    hourlyCost: z.string().nullish(),
    /** Newest first. Absent in lists and without finance access. */
    costHistory: z.array(rateSchema).optional(),
    /** The shifts that deactivation would take the member off. Absent in lists. */
    futureShiftCount: z.int().optional(),
  })
  .meta({ id: "Member" });
export type Member = z.infer<typeof memberSchema>;
