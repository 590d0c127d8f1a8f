import {
  addSeconds,
  DAY_SECONDS,
  MINUTE_SECONDS,
} from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import type { PushFailure, PushReceipt } from "../../ports/push-sender";
import { getFailedPushState } from "./delivery-state";
import {
  lockNotification,
  updateNotification,
} from "./notifications.repository";
import { deleteRejectedPushToken } from "./push-devices.repository";
import {
  claimDuePushTickets,
  deletePushTicket,
  deletePushTicketsBefore,
  hasPushTickets,
  type PushTicketRow,
} from "./push-tickets.repository";

export const RECEIPT_DELAY_SECONDS = 15 * MINUTE_SECONDS;
// The push service discards a receipt after this time.
const RECEIPT_LIFETIME_SECONDS = DAY_SECONDS;
const BATCH_SIZE = 300;

/** Logs a failed ticket or receipt, and clears the token of a device that is no longer registered. */
export async function handlePushFailure(
  { database, logger }: Dependencies,
  {
    notificationId,
    pushToken,
    createdAt,
  }: Omit<PushTicketRow, "id" | "nextCheckAt">,
  { status, reason }: PushFailure,
): Promise<void> {
  if (status === "device_not_registered") {
    logger.info({ notificationId }, "Push device is no longer registered");
    await deleteRejectedPushToken(database, pushToken, createdAt);
  } else {
    logger.error({ notificationId, status, reason }, "Push delivery failed");
  }
}

/** A notification fails only when the receipts for all of the recipient's devices report a failure. */
function recordReceipt(
  { database, clock }: Dependencies,
  { id: ticketId, notificationId }: PushTicketRow,
  { status }: PushReceipt,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const notification = await lockNotification(transaction, notificationId);
    await deletePushTicket(transaction, ticketId);
    if (notification === undefined || notification.isPushConfirmed) {
      return;
    }

    if (status === "delivered") {
      await updateNotification(transaction, notificationId, {
        isPushConfirmed: true,
      });
    } else if (!(await hasPushTickets(transaction, notificationId))) {
      const attempt = {
        attemptCount: notification.attemptCount,
        isRetryable: status === "transient_error",
      };
      await updateNotification(
        transaction,
        notificationId,
        getFailedPushState(attempt, clock.now()),
      );
    }
  });
}

/** A ticket whose receipt is not available yet is checked again when its claim ends. */
export async function checkPushReceipts(
  dependencies: Dependencies,
): Promise<void> {
  const { database, clock, pushSender } = dependencies;
  const now = clock.now();
  await deletePushTicketsBefore(
    database,
    addSeconds(now, -RECEIPT_LIFETIME_SECONDS),
  );

  let tickets: PushTicketRow[];
  do {
    tickets = await claimDuePushTickets(database, {
      now,
      claimedUntil: addSeconds(clock.now(), RECEIPT_DELAY_SECONDS),
      limit: BATCH_SIZE,
    });
    const receipts = await pushSender.getReceipts(tickets.map(({ id }) => id));
    for (const ticket of tickets) {
      const receipt = receipts.get(ticket.id);
      if (receipt === undefined) {
        continue;
      }
      if (receipt.status !== "delivered") {
        await handlePushFailure(dependencies, ticket, receipt);
      }
      await recordReceipt(dependencies, ticket, receipt);
    }
  } while (tickets.length === BATCH_SIZE);
}
