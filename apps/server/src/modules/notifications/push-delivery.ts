import { addSeconds } from "@tidyshift/domain/rules/instants";
import type { Dependencies } from "../../dependencies";
import type { PushMessage, PushTicket } from "../../ports/push-sender";
import { getFailedPushState, getSentState } from "./delivery-state";
import {
  updateNotification,
  type ClaimedNotification,
} from "./notifications.repository";
import { handlePushFailure, RECEIPT_DELAY_SECONDS } from "./push-receipts.jobs";
import {
  insertPushTickets,
  type PushTicketRow,
} from "./push-tickets.repository";

export interface PushDelivery {
  notification: ClaimedNotification;
  /** One per device of the recipient. */
  messages: PushMessage[];
}

/** The notification counts as sent if the push service has queued it for any device. */
async function recordTickets(
  dependencies: Dependencies,
  { notification, messages }: PushDelivery,
  ticketsByMessage: Map<PushMessage, PushTicket | undefined>,
  sentAt: Date,
): Promise<void> {
  const { database, clock } = dependencies;
  const { id: notificationId, attemptCount } = notification;
  const ticketRows: PushTicketRow[] = [];
  let isRetryable = false;

  for (const message of messages) {
    const ticket = ticketsByMessage.get(message);
    const attempt = {
      notificationId,
      pushToken: message.to,
      createdAt: sentAt,
    };
    if (ticket?.status === "queued") {
      const nextCheckAt = addSeconds(sentAt, RECEIPT_DELAY_SECONDS);
      ticketRows.push({ ...attempt, id: ticket.ticketId, nextCheckAt });
    } else if (ticket !== undefined) {
      await handlePushFailure(dependencies, attempt, ticket);
      isRetryable ||= ticket.status === "transient_error";
    }
  }

  if (ticketRows.length === 0) {
    const state = getFailedPushState(
      { attemptCount, isRetryable },
      clock.now(),
    );
    await updateNotification(database, notificationId, state);
    return;
  }
  await database.transaction().execute(async (transaction) => {
    await updateNotification(transaction, notificationId, getSentState(sentAt));
    await insertPushTickets(transaction, ticketRows);
  });
}

/** Sends the messages of all `deliveries` as one batch. */
export async function deliverPushBatch(
  dependencies: Dependencies,
  deliveries: PushDelivery[],
): Promise<void> {
  const sentAt = dependencies.clock.now();
  const messages = deliveries.flatMap((delivery) => delivery.messages);
  const tickets = await dependencies.pushSender.send(...messages);
  const ticketsByMessage = new Map(
    messages.map((message, index) => [message, tickets[index]]),
  );
  await Promise.all(
    deliveries.map((delivery) =>
      recordTickets(dependencies, delivery, ticketsByMessage, sentAt),
    ),
  );
}
