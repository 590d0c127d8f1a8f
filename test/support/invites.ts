import { createApiClient } from "./api-client";

export const INVITE_REJECTION = { status: 401, code: "invalid_invite" };

/** Returns the account that the code signs in. */
export async function acceptInvite(server, inviteCode) {
  const tokens = await createApiClient(server).post("/v1/auth/invites/accept", {
    inviteCode,
  });
  return createApiClient(server, { tokens }).get("/v1/me");
}
