import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { readInviteCode, readSignInCode } from "../support/emails";
import {
  createTestDevice,
  createTestServer,
  launchApp,
  openApp,
  restartApp,
  setAirplaneMode,
} from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
} from "../support/scenarios";

const EMAIL = "marta@example.com";

async function requestCode(email = EMAIL) {
  await fillField("Work email", email);
  await pressButton("Send code");
}

async function createInviteCode(server) {
  const { owner } = await createTestCompany(server);
  const member = await createTestMember(owner);
  return readInviteCode(server, member.email);
}

test("keeps a malformed email and explains it", async () => {
  await openApp(await createTestServer());

  await requestCode("marta");

  expect(
    await screen.findByText("Enter an email address like name@company.com."),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Work email")).toHaveDisplayValue("marta");
});

test("says that sign-in is unreachable when the server does not answer", async () => {
  setAirplaneMode(await openApp(await createTestServer()), true);

  await requestCode();

  expect(
    await screen.findByText("Can't reach sign-in, retry"),
  ).toBeOnTheScreen();
});

test("sends the code from the toast's retry once the server answers", async () => {
  const device = await openApp(await createTestServer());
  setAirplaneMode(device, true);
  await requestCode();
  await screen.findByText("Can't reach sign-in, retry");
  setAirplaneMode(device, false);

  fireEvent.press(screen.getByText("Try again"));

  expect(await screen.findByText("Check your email")).toBeOnTheScreen();
});

test("explains a wrong code", async () => {
  const server = await createTestServer();
  await openApp(server);
  await requestCode();
  await screen.findByText("Check your email");

  await fillField(
    "6-digit code",
    readSignInCode(server, EMAIL) === "000000" ? "000001" : "000000",
  );

  expect(
    await screen.findByText("That code isn’t right. Check the newest email."),
  ).toBeOnTheScreen();
});

test("signs in with a pasted email subject", async () => {
  const server = await createTestServer();
  await openApp(server);
  await requestCode();
  await screen.findByText("Check your email");

  await fillField("6-digit code", server.mailer.sentEmails[0].subject);

  expect(await screen.findByText("Create your company")).toBeOnTheScreen();
});

test("sends a new code after the countdown", async () => {
  const server = await createTestServer();
  await openApp(server);
  await requestCode();
  await screen.findByText("Resend code in 0:45");
  server.clock.advanceSeconds(45);

  await pressButton("Resend code");

  await waitFor(() => expect(server.mailer.sentEmails).toHaveLength(2));
});

test("starts in the first supported language of the phone", async () => {
  await openApp(await createTestServer(), undefined, {
    deviceLocale: { languageTags: ["nl-NL", "sl-SI"] },
  });

  expect(
    await screen.findByRole("button", { name: "Pošlji kodo" }),
  ).toBeOnTheScreen();
});

test("remembers the chosen language after a restart", async () => {
  const device = await openApp(await createTestServer());
  await pressButton("Language: English");
  await pressControl("radio", "Hrvatski");

  restartApp(device);

  expect(
    await screen.findByRole("button", { name: "Pošalji kod" }),
  ).toBeOnTheScreen();
});

test("opens the cleaner's tabs with a typed invite code", async () => {
  const server = await createTestServer();
  const inviteCode = await createInviteCode(server);
  await openApp(server);

  await pressButton("I have an invite code");
  await fillField("Invite code", inviteCode.toLowerCase());
  await pressButton("Accept invite");

  expect(await screen.findByRole("tab", { name: "Hours" })).toBeOnTheScreen();
});

test("opens the cleaner's tabs with the invite link that launched the app", async () => {
  const server = await createTestServer();
  const device = await createTestDevice(server);
  device.links.incomingUrl.set(
    `tidyshift://invite/${await createInviteCode(server)}`,
  );
  launchApp(device);

  await pressButton("Accept invite");

  expect(await screen.findByRole("tab", { name: "Hours" })).toBeOnTheScreen();
});

test("opens the inviting company for a user who owns another", async () => {
  const server = await createTestServer();
  const { owner: user } = await createTestCompany(server);
  const { owner } = await createTestCompany(server, { name: "Sjaj" });
  await createTestClient(owner, { contactEmail: user.email });
  const device = await createTestDevice(server);
  device.links.incomingUrl.set(
    `tidyshift://invite/${await readInviteCode(server, user.email)}`,
  );
  launchApp(device);

  await pressButton("Accept invite");

  expect(await screen.findByText("Cleaned by Sjaj")).toBeOnTheScreen();
});

test("explains an invite code that is not valid", async () => {
  const device = await openApp(await createTestServer());
  await screen.findByText("Sign in or get started");
  act(() =>
    device.links.incomingUrl.set(
      "https://app.example.com/invite/AAAA-AAAA-AAAA-AAAA",
    ),
  );

  await pressButton("Accept invite");

  expect(
    await screen.findByText(
      "This invite code is wrong, expired or already used.",
    ),
  ).toBeOnTheScreen();
});
