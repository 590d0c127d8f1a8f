import { screen, waitFor } from "@testing-library/react-native";
import { saveTokens } from "@tidyshift/mobile/src/auth/token-storage";
import { restartApp, setAirplaneMode } from "../support/mobile/app";
import { clockInOffline, expectServerShift } from "../support/mobile/cleaner";
import { pressButton, pressControl } from "../support/mobile/interactions";
import { signIn, signInAsCleaner } from "../support/scenarios";
import { createSessionTokens } from "../support/sessions";
import { toBerlinInstant } from "../support/times";

async function signOutWithQueuedClockIn() {
  const scenario = await clockInOffline();
  await pressButton("Back");
  await pressControl("tab", "Settings");
  await pressButton("Sign out");
  await pressButton("Sign out anyway");
  await screen.findByText("Sign in or get started");
  return scenario;
}

async function signInOnline({ server, device }, user) {
  await saveTokens(device, await createSessionTokens(server, user.email));
  setAirplaneMode(device, false);
  restartApp(device);
}

async function listEntries({ owner, shift }) {
  return (await owner.get(`/time-entries?shiftId=${shift.id}`)).items;
}

test("sends a clock-in that was queued at sign-out after the next sign-in", async () => {
  const scenario = await signOutWithQueuedClockIn();

  await signInOnline(scenario, scenario.cleaner);

  await expectServerShift(scenario, { status: "in_progress" });
});

test("does not send a queued clock-in as a teammate who signs in on the same phone", async () => {
  const scenario = await signOutWithQueuedClockIn();
  const { server, owner, cleaner, shift } = scenario;
  const teammate = await signInAsCleaner(server, owner);
  await owner.patch(`/shifts/${shift.id}`, {
    cleanerIds: [cleaner.memberId, teammate.memberId],
  });
  server.clock.setTime(toBerlinInstant("06:10"));

  await signInOnline(scenario, teammate);
  await pressButton("Clock in");

  await waitFor(async () =>
    expect(await listEntries(scenario)).toMatchObject([
      { memberId: teammate.memberId, clockInAt: toBerlinInstant("06:10") },
    ]),
  );
});

test("sends a clock-in that outlasted the refresh token after the next sign-in", async () => {
  const scenario = await clockInOffline();
  const { server, device, owner, cleaner, shift } = scenario;
  server.clock.advanceSeconds(91 * 24 * 3600);
  setAirplaneMode(device, false);
  await screen.findByText("Sign in or get started");

  await signInOnline(scenario, cleaner);

  const signedInOwner = await signIn(server, owner.email);
  await waitFor(async () =>
    expect(await listEntries({ owner: signedInOwner, shift })).toMatchObject([
      { clockInAt: shift.start, status: "pending" },
    ]),
  );
});
