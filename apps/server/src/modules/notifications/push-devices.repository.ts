import type { Database } from "../../db/database";
import { lockKey } from "../../db/locks";
import type { UserContext } from "../../http/context";

export async function deleteSessionPushDevice({
  transaction,
  sessionId,
}: UserContext): Promise<void> {
  await transaction
    .deleteFrom("pushDevice")
    .where("sessionId", "=", sessionId)
    .execute();
}

/** A token moves to the session that registered it last, so a shared phone gets only its current user's messages. */
export async function saveSessionPushDevice(
  context: UserContext,
  pushToken: string,
): Promise<void> {
  const { transaction, sessionId, now } = context;
  await lockKey(transaction, sessionId);
  await deleteSessionPushDevice(context);
  await transaction
    .insertInto("pushDevice")
    .values({ pushToken, sessionId, registeredAt: now })
    .onConflict((conflict) =>
      conflict
        .column("pushToken")
        .doUpdateSet({ sessionId, registeredAt: now }),
    )
    .execute();
}

export async function listPushTokens(
  database: Database,
  userId: string,
  now: Date,
): Promise<string[]> {
  const devices = await database
    .selectFrom("pushDevice")
    .innerJoin("authSession", "authSession.id", "pushDevice.sessionId")
    .select("pushDevice.pushToken")
    .where("authSession.userId", "=", userId)
    .where("authSession.expiresAt", ">", now)
    .execute();
  return devices.map(({ pushToken }) => pushToken);
}

/** Keeps a token that was registered again after `sentAt`: a reinstalled app can get the same one. */
export async function deleteRejectedPushToken(
  database: Database,
  pushToken: string,
  sentAt: Date,
): Promise<void> {
  await database
    .deleteFrom("pushDevice")
    .where("pushToken", "=", pushToken)
    .where("registeredAt", "<=", sentAt)
    .execute();
}
