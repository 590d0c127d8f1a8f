import { completeShift, createCurrentShift, signIn } from "./scenarios";
import { registerTestDevice } from "./push";

/** A completed shift whose finish notice is queued for a contact with a registered device. */
export async function queueFinishPush(server) {
  const { owner, cleaner, client, shift } = await createCurrentShift(server);
  const contact = await signIn(server, client.contactEmail);
  const pushToken = await registerTestDevice(contact);
  await completeShift(server, cleaner, shift);
  return { owner, client, contact, shift, pushToken };
}

export function getFinishNotificationRow(server) {
  return server.database
    .selectFrom("notification")
    .selectAll()
    .where("kind", "=", "cleaning_finished")
    .executeTakeFirstOrThrow();
}

/** Advances the clock by each delay in turn, and runs the scheduled jobs after each. */
export async function runJobsAfterDelays(server, delaysSeconds) {
  for (const delaySeconds of delaysSeconds) {
    server.clock.advanceSeconds(delaySeconds);
    await server.runJobs();
  }
}
