import { z } from "zod";
import { timestampSchema } from "./fields";

export const inviteStateSchema = z.object({
  inviteStatus: z.enum(["none", "invited", "expired", "joined"]),
  /** Null unless `inviteStatus` is "invited" or "expired". */
  invitedAt: timestampSchema.nullable(),
});
export type InviteState = z.infer<typeof inviteStateSchema>;
