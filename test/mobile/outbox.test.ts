import { onlineManager } from "@tanstack/react-query";
import { waitFor } from "@testing-library/react-native";
import { createFakeStorage } from "@tidyshift/fakes/mobile/fake-storage";
import { ApiError, NetworkError } from "@tidyshift/mobile/src/api/api-error";
import { createOutbox } from "@tidyshift/mobile/src/outbox/outbox";

const OCCURRED_AT = "2027-01-11T05:00:00.000Z";
const CLOCK_IN = { id: "clock-in", type: "clockIn", occurredAt: OCCURRED_AT };
const CLOCK_OUT = {
  id: "clock-out",
  type: "clockOut",
  occurredAt: OCCURRED_AT,
};
const DAMAGE_REPORT = {
  id: "damage",
  type: "damageReport",
  photoIds: ["photo"],
  occurredAt: OCCURRED_AT,
};
const REFUSAL = new ApiError(422, {
  code: "outside_clock_in_window",
  message: "",
});
const STORAGE_KEY = "outbox.v1.ana";

const stopFunctions = [];

afterEach(() => {
  stopFunctions.splice(0).forEach((stopOutbox) => stopOutbox());
  onlineManager.setOnline(true);
});

function startOutbox({
  storage = createFakeStorage(),
  userId = "ana",
  sendEvent = jest.fn(),
} = {}) {
  const outbox = createOutbox({ storage, userId, sendEvent });
  const stop = outbox.start();
  stopFunctions.push(stop);
  return { ...outbox, stop, storage, sendEvent };
}

function waitForever() {
  return new Promise(() => undefined);
}

function throwStorageError() {
  throw new Error("Storage failure");
}

/** Returns the storage as a killed process leaves it. */
function copyStorage(storage) {
  const copy = createFakeStorage();
  storage.items.forEach((value, key) => copy.setItem(key, value));
  return copy;
}

async function listSentEvents(outbox) {
  await waitFor(() => expect(outbox.getState().pendingEvents).toEqual([]));
  return outbox.sendEvent.mock.calls.flat();
}

async function queueShiftEvents(options) {
  const outbox = startOutbox(options);
  await outbox.enqueue(CLOCK_IN);
  await outbox.enqueue(CLOCK_OUT);
  return outbox;
}

async function createStorageWithShiftEvents(savedClientChanges) {
  const { storage } = await queueShiftEvents({ sendEvent: waitForever });
  storage.setItem(
    STORAGE_KEY,
    JSON.stringify({
      ...JSON.parse(storage.getItem(STORAGE_KEY)),
      ...savedClientChanges,
    }),
  );
  return copyStorage(storage);
}

test("sends events in order after a restart offline", async () => {
  const storage = await createStorageWithShiftEvents();
  onlineManager.setOnline(false);
  const calls = [];
  const sendEvent = jest.fn(async ({ id }) => {
    calls.push(`start ${id}`);
    await new Promise(setImmediate);
    calls.push(`end ${id}`);
  });
  const outbox = startOutbox({ storage, sendEvent });

  onlineManager.setOnline(true);

  await listSentEvents(outbox);
  expect(calls).toEqual([
    "start clock-in",
    "end clock-in",
    "start clock-out",
    "end clock-out",
  ]);
});

test("keeps an event when the app is killed right after the tap", async () => {
  const outbox = startOutbox({ sendEvent: waitForever });

  void outbox.enqueue(CLOCK_IN);

  expect(
    await listSentEvents(startOutbox({ storage: copyStorage(outbox.storage) })),
  ).toEqual([CLOCK_IN]);
});

test.each([
  ["in flight", waitForever],
  ["after a 503", () => Promise.reject(new ApiError(503, null))],
])(
  "keeps both events when the app is killed %s",
  async (_condition, sendEvent) => {
    const outbox = await queueShiftEvents({ sendEvent: jest.fn(sendEvent) });
    await waitFor(() => expect(outbox.sendEvent).toHaveBeenCalled());

    const restartedOutbox = startOutbox({
      storage: copyStorage(outbox.storage),
    });

    expect(await listSentEvents(restartedOutbox)).toEqual([
      CLOCK_IN,
      CLOCK_OUT,
    ]);
  },
);

test.each([
  ["25 hours ago", { timestamp: Date.now() - 25 * 3_600_000 }],
  ["under another cache buster", { buster: "older-release" }],
])(
  "sends events that were stored %s",
  async (_condition, savedClientChanges) => {
    const storage = await createStorageWithShiftEvents(savedClientChanges);

    expect(await listSentEvents(startOutbox({ storage }))).toEqual([
      CLOCK_IN,
      CLOCK_OUT,
    ]);
  },
);

test("reads format version 1", async () => {
  const storage = createFakeStorage();
  const mutation = {
    scope: { id: "clock" },
    state: { status: "pending", isPaused: true, variables: CLOCK_IN },
  };
  storage.setItem(
    STORAGE_KEY,
    JSON.stringify({
      buster: "",
      timestamp: 0,
      clientState: { mutations: [mutation], queries: [] },
    }),
  );

  expect(await listSentEvents(startOutbox({ storage }))).toEqual([CLOCK_IN]);
});

test("keeps the stored events when reading them fails", async () => {
  const storage = await createStorageWithShiftEvents();

  expect(() =>
    startOutbox({ storage: { ...storage, getItem: throwStorageError } }),
  ).toThrow("Storage failure");

  expect(await listSentEvents(startOutbox({ storage }))).toEqual([
    CLOCK_IN,
    CLOCK_OUT,
  ]);
});

test("reports a failed write to the caller and does not send the event", async () => {
  const outbox = startOutbox({
    storage: { ...createFakeStorage(), setItem: throwStorageError },
  });

  await expect(outbox.enqueue(CLOCK_IN)).rejects.toThrow("Storage failure");

  expect(await listSentEvents(outbox)).toEqual([]);
});

test("continues with the next event after a 422", async () => {
  const outbox = await queueShiftEvents({
    sendEvent: jest.fn().mockRejectedValueOnce(REFUSAL),
  });

  expect(await listSentEvents(outbox)).toEqual([CLOCK_IN, CLOCK_OUT]);
});

test("keeps a rejected event and its cause across a restart", async () => {
  const outbox = await queueShiftEvents({
    sendEvent: jest.fn().mockRejectedValueOnce(REFUSAL),
  });
  await listSentEvents(outbox);

  const restartedOutbox = startOutbox({ storage: copyStorage(outbox.storage) });

  expect(restartedOutbox.getState()).toMatchObject({
    pendingEvents: [],
    rejectedEvents: [{ event: CLOCK_IN, errorCode: "outside_clock_in_window" }],
  });
});

test.each([
  ["401", new ApiError(401, { code: "unauthenticated", message: "" })],
  ["408", new ApiError(408, null)],
  ["429", new ApiError(429, { code: "rate_limited", message: "" })],
  ["500", new ApiError(500, { code: "internal_error", message: "" })],
  ["a proxy's 404", new ApiError(404, "<html>")],
  ["a network error", new NetworkError()],
])("retries after %s before it sends the next event", async (_name, error) => {
  const outbox = await queueShiftEvents({
    sendEvent: jest.fn().mockRejectedValueOnce(error),
  });
  await waitFor(() => expect(outbox.getState().isDelayed).toBe(true));

  outbox.retryNow();

  expect(await listSentEvents(outbox)).toEqual([CLOCK_IN, CLOCK_IN, CLOCK_OUT]);
});

test("sends a clock-out while a photo upload is stalled", async () => {
  const outbox = startOutbox({
    sendEvent: (event) =>
      event.type === "damageReport" ? waitForever() : undefined,
  });
  await outbox.enqueue(DAMAGE_REPORT);

  await outbox.enqueue(CLOCK_OUT);

  await waitFor(() =>
    expect(outbox.getState().pendingEvents).toEqual([DAMAGE_REPORT]),
  );
});

test("holds a photo removal while an earlier upload is stalled", async () => {
  const outbox = startOutbox({
    sendEvent: jest.fn((event) =>
      event.type === "finishPhoto" ? waitForever() : undefined,
    ),
  });
  const upload = {
    id: "upload",
    type: "finishPhoto",
    photoId: "photo",
    occurredAt: OCCURRED_AT,
  };
  const removal = { ...upload, id: "removal", type: "finishPhotoRemoval" };
  await outbox.enqueue(upload);

  await outbox.enqueue(removal);
  await outbox.enqueue(CLOCK_OUT);

  await waitFor(() =>
    expect(outbox.sendEvent.mock.calls.flat()).toEqual([upload, CLOCK_OUT]),
  );
});

test("does not send one user's events as the next user of the phone", async () => {
  const storage = await createStorageWithShiftEvents();
  const otherOutbox = startOutbox({ storage, userId: "ivan" });

  await otherOutbox.enqueue(DAMAGE_REPORT);

  expect(await listSentEvents(otherOutbox)).toEqual([DAMAGE_REPORT]);
  expect(await listSentEvents(startOutbox({ storage }))).toEqual([
    CLOCK_IN,
    CLOCK_OUT,
  ]);
});
