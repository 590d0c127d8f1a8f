import { screen, waitFor } from "@testing-library/react-native";
import { sendRequest } from "../support/api-client";
import { listFinishEmails } from "../support/emails";
import { createTestServer, launchApp, openApp } from "../support/mobile/app";
import { pressButton } from "../support/mobile/interactions";
import {
  openAppWithPush,
  PUSH_TOKEN,
  tapLastPush,
} from "../support/mobile/push";
import { listPushMessages } from "../support/push";
import {
  completeShift,
  createStaffedCompany,
  createTestShift,
  signIn,
  signInAsCleaner,
} from "../support/scenarios";

/** A shift of two cleaners at its planned end. One has clocked out, and `cleaner` is still on site. */
async function createEndingShift(server) {
  const { owner, client, site, cleaner } = await createStaffedCompany(server);
  const teammate = await signInAsCleaner(server, owner, { name: "Sunita Rai" });
  const shift = await createTestShift(owner, site, [cleaner, teammate]);
  await cleaner.clockIn(shift.id);
  await completeShift(server, teammate, shift);
  return { owner, client, cleaner, shift };
}

async function clockOutLastCleaner(server, { owner, cleaner, shift }) {
  await openApp(server, cleaner);
  await pressButton("Clock out");
  await waitFor(async () =>
    expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
      status: "completed",
    }),
  );
  screen.unmount();
}

// The server's clock stands still, so a notice that is delivered was due at the moment of the clock-out.

test("the last clock-out sends the client a push that opens the visit", async () => {
  const server = await createTestServer();
  const scenario = await createEndingShift(server);
  const clientDevice = await openAppWithPush(
    server,
    await signIn(server, scenario.client.contactEmail),
  );
  screen.unmount();
  expect(await listPushMessages(server, PUSH_TOKEN)).toEqual([]);

  await clockOutLastCleaner(server, scenario);

  expect(await listPushMessages(server, PUSH_TOKEN)).toMatchObject([
    { title: expect.stringContaining("Cleaning finished") },
  ]);
  await tapLastPush(server, clientDevice);
  launchApp(clientDevice);
  expect(
    await screen.findByText(/11 Jan 2027 · Ana and Sunita/),
  ).toBeOnTheScreen();
});

test("the last clock-out sends a client without the app an email that links to the visit", async () => {
  const server = await createTestServer();
  const scenario = await createEndingShift(server);
  expect(await listFinishEmails(server, scenario.client)).toEqual([]);

  await clockOutLastCleaner(server, scenario);

  const emails = await listFinishEmails(server, scenario.client);
  expect(emails).toHaveLength(1);
  const page = await sendRequest(
    server,
    "GET",
    /\/shared\/\S+/.exec(emails[0].text)[0],
  );
  expect(page.body).toContain("Ana and Sunita");
});
