import { PUSH_CHANNEL_ID } from "@tidyshift/domain/schemas/notifications";
import { z } from "zod";
import { splitIntoBatches } from "../batches";
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from "../ports/push-sender";

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_RECEIPTS_PER_REQUEST = 300;
const DEFAULT_TIMEOUT_MILLISECONDS = 8000;
const PERMANENT_ERROR_CODES = [
  "MessageTooBig",
  "InvalidCredentials",
  "MismatchSenderId",
];

const errorResultSchema = z.object({
  status: z.literal("error"),
  details: z.object({ error: z.string().optional() }).nullish(),
});
const ticketsResponseSchema = z.object({
  data: z.array(
    z.union([
      z.object({ status: z.literal("ok"), id: z.string() }),
      errorResultSchema,
    ]),
  ),
});
const receiptsResponseSchema = z.object({
  data: z.record(
    z.string(),
    z.union([z.object({ status: z.literal("ok") }), errorResultSchema]),
  ),
});

interface ExpoPushOptions {
  baseUrl: string;
  /** Required if the Expo project has enhanced push security turned on. */
  accessToken?: string;
  timeoutMilliseconds?: number;
}

/** Leaves out Expo's `message`, which repeats the push token. */
function toPushFailure({
  details,
}: z.infer<typeof errorResultSchema>): PushFailure {
  const reason = details?.error ?? "UnknownError";
  if (reason === "DeviceNotRegistered") {
    return { status: "device_not_registered", reason };
  }
  return {
    status: PERMANENT_ERROR_CODES.includes(reason)
      ? "permanent_error"
      : "transient_error",
    reason,
  };
}

function toHttpFailure(httpStatus: number): PushFailure {
  const isTransient =
    httpStatus === 408 || httpStatus === 429 || httpStatus >= 500;
  return {
    status: isTransient ? "transient_error" : "permanent_error",
    reason: `HTTP ${httpStatus}`,
  };
}

function toExpoMessage({
  to,
  title,
  body,
  data,
  ttlSeconds,
}: PushMessage): object {
  // At normal priority, a sleeping Android phone delays the message.
  return {
    to,
    title,
    body,
    data,
    ttl: ttlSeconds,
    priority: "high",
    sound: "default",
    channelId: PUSH_CHANNEL_ID,
  };
}

export function createExpoPushSender({
  baseUrl,
  accessToken,
  timeoutMilliseconds = DEFAULT_TIMEOUT_MILLISECONDS,
}: ExpoPushOptions): PushSender {
  async function postJson(
    operation: string,
    body: object,
  ): Promise<{ status: number; text: string }> {
    const response = await fetch(
      new URL(`/--/api/v2/push/${operation}`, baseUrl),
      {
        method: "POST",
        headers: {
          "content-type": "application/json",
          ...(accessToken !== undefined && {
            authorization: `Bearer ${accessToken}`,
          }),
        },
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(timeoutMilliseconds),
      },
    );
    return { status: response.status, text: await response.text() };
  }

  async function requestTickets(
    messages: PushMessage[],
  ): Promise<PushTicket[]> {
    const { status, text } = await postJson(
      "send",
      messages.map(toExpoMessage),
    );
    if (status === 400 && messages.length > 1) {
      // One token of another Expo project makes Expo refuse the whole request.
      return sendInBatches(messages, 1);
    }
    if (status !== 200) {
      return messages.map(() => toHttpFailure(status));
    }

    const { data: tickets } = ticketsResponseSchema.parse(JSON.parse(text));
    if (tickets.length !== messages.length) {
      throw new Error(
        `Expected ${messages.length} tickets, received ${tickets.length}`,
      );
    }
    return tickets.map((ticket) =>
      ticket.status === "ok"
        ? { status: "queued", ticketId: ticket.id }
        : toPushFailure(ticket),
    );
  }

  async function sendBatch(messages: PushMessage[]): Promise<PushTicket[]> {
    try {
      return await requestTickets(messages);
    } catch (error) {
      return messages.map(() => ({
        status: "transient_error",
        reason: String(error),
      }));
    }
  }

  async function sendInBatches(
    messages: PushMessage[],
    batchSize: number,
  ): Promise<PushTicket[]> {
    const tickets = await Promise.all(
      splitIntoBatches(messages, batchSize).map(sendBatch),
    );
    return tickets.flat();
  }

  async function getReceipts(
    ticketIds: string[],
  ): Promise<Map<string, PushReceipt>> {
    const receipts = new Map<string, PushReceipt>();
    for (const ids of splitIntoBatches(ticketIds, MAX_RECEIPTS_PER_REQUEST)) {
      const { status, text } = await postJson("getReceipts", { ids });
      if (status !== 200) {
        throw new Error(`Expo answered getReceipts with HTTP ${status}`);
      }
      const { data } = receiptsResponseSchema.parse(JSON.parse(text));
      for (const [ticketId, receipt] of Object.entries(data)) {
        receipts.set(
          ticketId,
          receipt.status === "ok"
            ? { status: "delivered" }
            : toPushFailure(receipt),
        );
      }
    }
    return receipts;
  }

  return {
    send: (...messages) => sendInBatches(messages, MAX_MESSAGES_PER_REQUEST),
    getReceipts,
  };
}
