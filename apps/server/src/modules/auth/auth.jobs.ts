import { addSeconds, DAY_SECONDS } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import { deleteExpiredSessions } from "./sessions.repository";
import { deleteSignInCodesBefore } from "./sign-in-codes.repository";

export async function deleteExpiredCredentials({
  database,
  clock,
}: Dependencies): Promise<void> {
  const now = clock.now();
  await deleteExpiredSessions(database, now);
  // An expired code's failed attempts count toward the daily limit for a day.
  await deleteSignInCodesBefore(database, addSeconds(now, -DAY_SECONDS));
}
