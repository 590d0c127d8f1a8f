import { z } from "zod";
import { SIGN_IN_CODE_LENGTH } from "../limits";
import { normalizeInviteCode } from "../rules/invite-code";
import { emailSchema, idSchema, languageSchema, nameSchema } from "./fields";

export const requestCodeSchema = z.object({
  email: emailSchema,
  language: languageSchema.optional(),
});
export type RequestCodeInput = z.infer<typeof requestCodeSchema>;

export const createSessionSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ""))
    .length(SIGN_IN_CODE_LENGTH)
    .regex(/^\d+$/),
});
export type CreateSessionInput = z.infer<typeof createSessionSchema>;

export const acceptInviteSchema = z.object({
  inviteCode: nameSchema.overwrite(normalizeInviteCode),
});

export const refreshTokenSchema = z.object({ refreshToken: nameSchema });

export const tokensSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: "Tokens" });
export type Tokens = z.infer<typeof tokensSchema>;

export const acceptedInviteSchema = tokensSchema.extend({
  /** The inviting company. */
  companyId: idSchema,
});
export type AcceptedInvite = z.infer<typeof acceptedInviteSchema>;
