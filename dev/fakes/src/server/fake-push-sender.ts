import { randomUUID } from "node:crypto";
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from "@tidyshift/server/ports/push-sender";

export interface FakePushSender extends PushSender {
  /** The messages that got a "queued" ticket, oldest first. */
  sentMessages: PushMessage[];
  /** By push token: the failure that `send` reports. */
  ticketFailures: Map<string, PushFailure["status"]>;
  /** By push token: the failure that `getReceipts` reports. */
  receiptFailures: Map<string, PushFailure["status"]>;
}

export function createFakePushSender(): FakePushSender {
  const sentMessages: PushMessage[] = [];
  const ticketFailures = new Map<string, PushFailure["status"]>();
  const receiptFailures = new Map<string, PushFailure["status"]>();
  const pushTokensByTicketId = new Map<string, string>();

  function sendMessage(message: PushMessage): PushTicket {
    const status = ticketFailures.get(message.to);
    if (status !== undefined) {
      return { status, reason: "FakePushSender.ticketFailures" };
    }
    const ticketId = randomUUID();
    sentMessages.push(message);
    pushTokensByTicketId.set(ticketId, message.to);
    return { status: "queued", ticketId };
  }

  function getReceipt(pushToken: string): PushReceipt {
    const status = receiptFailures.get(pushToken);
    return status === undefined
      ? { status: "delivered" }
      : { status, reason: "FakePushSender.receiptFailures" };
  }

  return {
    sentMessages,
    ticketFailures,
    receiptFailures,
    send: (...messages) => Promise.resolve(messages.map(sendMessage)),
    getReceipts(ticketIds) {
      const receipts = new Map<string, PushReceipt>();
      for (const ticketId of ticketIds) {
        const pushToken = pushTokensByTicketId.get(ticketId);
        if (pushToken !== undefined) {
          receipts.set(ticketId, getReceipt(pushToken));
        }
      }
      return Promise.resolve(receipts);
    },
  };
}
