import type { PushData } from "@tidyshift/domain/schemas/notifications";

export interface PushMessage {
  /** A device's push token. */
  to: string;
  title: string;
  body: string;
  data: PushData;
  /** How long the push service keeps the message for a device that is offline. */
  ttlSeconds: number;
}

export interface PushFailure {
  status: "device_not_registered" | "transient_error" | "permanent_error";
  /** For the log. It contains no push token. */
  reason: string;
}

/** "queued" means only that the push service has taken the message; its receipt tells the outcome. */
export type PushTicket = { status: "queued"; ticketId: string } | PushFailure;

/** "delivered" means that Apple or Google has accepted the message. */
export type PushReceipt = { status: "delivered" } | PushFailure;

/** Call it outside database transactions. */
export interface PushSender {
  /** Resolves to one ticket per message, in order. A failure is a ticket, not a rejection. */
  send: (...messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Keyed by ticket id. A receipt that is not available is omitted. */
  getReceipts: (ticketIds: string[]) => Promise<Map<string, PushReceipt>>;
}
