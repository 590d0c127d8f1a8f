import { createExpoPushSender } from "@tidyshift/server/adapters/expo-push-sender";
import { expect, test } from "vitest";
import { startExpoPushServer } from "../../support/expo-push-server";

function buildMessage(index = 0) {
  return {
    to: `ExponentPushToken[${index}]`,
    title: "Čišćenje je završeno",
    body: "06:02–07:58",
    data: { kind: "cleaning_finished" },
    ttlSeconds: 3600,
  };
}

function queueWithTokenAsId(messages) {
  return {
    body: { data: messages.map(({ to }) => ({ status: "ok", id: to })) },
  };
}

async function startSender(respond, options) {
  const { baseUrl, requests } = await startExpoPushServer(respond);
  return { sender: createExpoPushSender({ baseUrl, ...options }), requests };
}

test("posts a message with its time to live, high priority and the access token", async () => {
  const { sender, requests } = await startSender(queueWithTokenAsId, {
    accessToken: "test-token",
  });
  const { ttlSeconds, ...expectedFields } = buildMessage();

  await sender.send(buildMessage());

  expect(requests).toMatchObject([
    {
      path: "/--/api/v2/push/send",
      headers: { authorization: "Bearer test-token" },
      body: [
        {
          ...expectedFields,
          ttl: ttlSeconds,
          priority: "high",
          channelId: "default",
        },
      ],
    },
  ]);
});

test("sends 250 messages in batches of 100 and returns the tickets in order", async () => {
  const { sender, requests } = await startSender(queueWithTokenAsId);
  const messages = Array.from({ length: 250 }, (_, index) =>
    buildMessage(index),
  );

  const tickets = await sender.send(...messages);

  expect(requests.map(({ body }) => body.length).sort()).toEqual([
    100, 100, 50,
  ]);
  expect(tickets).toEqual(
    messages.map(({ to }) => ({ status: "queued", ticketId: to })),
  );
});

test("makes no request without messages or ticket ids", async () => {
  const { sender, requests } = await startSender();

  await sender.send();
  await sender.getReceipts([]);

  expect(requests).toEqual([]);
});

test.for([
  ["DeviceNotRegistered", "device_not_registered"],
  ["MessageRateExceeded", "transient_error"],
  ["ProviderError", "transient_error"],
  ["MessageTooBig", "permanent_error"],
  ["InvalidCredentials", "permanent_error"],
  ["MismatchSenderId", "permanent_error"],
])(
  "reports the ticket error %s as %s, without the token",
  async ([error, status]) => {
    const ticket = {
      status: "error",
      message: "ExponentPushToken[0] failed",
      details: { error },
    };
    const { sender } = await startSender(() => ({ body: { data: [ticket] } }));

    expect(await sender.send(buildMessage())).toEqual([
      { status, reason: error },
    ]);
  },
);

test.for([
  [429, "transient_error"],
  [503, "transient_error"],
  [401, "permanent_error"],
])("reports HTTP %i as %s for each message", async ([httpStatus, status]) => {
  const { sender } = await startSender(() => ({
    status: httpStatus,
    body: { errors: [] },
  }));

  expect(await sender.send(buildMessage(0), buildMessage(1))).toMatchObject([
    { status },
    { status },
  ]);
});

test.for([{ data: [] }, "<html>"])(
  "reports the malformed response %j as a transient error",
  async (body) => {
    const { sender } = await startSender(() => ({ body }));

    expect(await sender.send(buildMessage())).toMatchObject([
      { status: "transient_error" },
    ]);
  },
);

test("reports a timeout as a transient error", async () => {
  const { sender } = await startSender(() => new Promise(() => undefined), {
    timeoutMilliseconds: 50,
  });

  expect(await sender.send(buildMessage())).toMatchObject([
    {
      status: "transient_error",
      reason: expect.stringContaining("TimeoutError"),
    },
  ]);
});

test("delivers the other messages when one token invalidates the batch", async () => {
  const { sender } = await startSender((messages) =>
    messages.some(({ to }) => to === buildMessage(0).to)
      ? { status: 400, body: { errors: [{ code: "VALIDATION_ERROR" }] } }
      : queueWithTokenAsId(messages),
  );

  expect(await sender.send(buildMessage(0), buildMessage(1))).toMatchObject([
    { status: "permanent_error" },
    { status: "queued" },
  ]);
});

test("returns the receipts that are available", async () => {
  const data = {
    first: { status: "ok" },
    second: { status: "error", details: { error: "DeviceNotRegistered" } },
  };
  const { sender } = await startSender(() => ({ body: { data } }));

  const receipts = await sender.getReceipts(["first", "second", "third"]);

  expect(Object.fromEntries(receipts)).toEqual({
    first: { status: "delivered" },
    second: { status: "device_not_registered", reason: "DeviceNotRegistered" },
  });
});

test("requests receipts in batches of 300", async () => {
  const { sender, requests } = await startSender(() => ({
    body: { data: {} },
  }));

  await sender.getReceipts(
    Array.from({ length: 301 }, (_, index) => `ticket-${index}`),
  );

  expect(requests.map(({ path, body }) => [path, body.ids.length])).toEqual([
    ["/--/api/v2/push/getReceipts", 300],
    ["/--/api/v2/push/getReceipts", 1],
  ]);
});
