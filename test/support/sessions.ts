import { createApiClient } from "./api-client";

/** A phone needs a session of its own: sharing one with a test's API client would be refresh token reuse. */
export function createSessionTokens(server, email) {
  return createApiClient(server).post("/dev/sessions", { email });
}
