import { randomUUID } from "node:crypto";

/** Returns the registered push token. */
export async function registerTestDevice(
  user,
  pushToken = `ExponentPushToken[${randomUUID()}]`,
) {
  await user.put("/v1/me/push-device", { pushToken });
  return pushToken;
}

/** Delivers the queued notifications first. */
export async function listPushMessages(server, pushToken) {
  await server.runJobs();
  return server.pushSender.sentMessages.filter(({ to }) => to === pushToken);
}
