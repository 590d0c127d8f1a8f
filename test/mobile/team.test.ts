import { screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
  createTestShift,
  createTestSite,
  signInAsManager,
} from "../support/scenarios";

/** `member` is what `createRecords` resolves to. */
async function openTeam(createRecords, { asManager = false } = {}) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  const member = await createRecords?.(owner);
  const device = await openApp(
    server,
    asManager ? await signInAsManager(server, owner) : owner,
  );
  await pressControl("tab", "Team");
  return { owner, member, device };
}

async function fillNewMember(email = "petra@example.com") {
  await pressButton("Add member");
  await fillField("Name", "Petra Novak");
  await fillField("Email", email);
}

async function sendInvite(owner) {
  await pressButton("Send invite");
  await screen.findByText("Invite sent to petra@example.com");
  return (await owner.get("/members?search=petra")).items[0];
}

async function saveMember(owner, member) {
  await pressButton("Save changes");
  await screen.findByText("Changes saved");
  return owner.get(`/members/${member.id}`);
}

test("invites a cleaner whose phone, cost and hours are typed in local form", async () => {
  const { owner } = await openTeam();
  await fillNewMember();

  await fillField("Phone", "030 901820");
  await fillField("Hours a week", "37,5");
  await pressButton("Hourly cost");
  await fillField("Amount in EUR", "14,25");
  await pressButton("Apply");
  await screen.findByText("€14.25");

  expect(await sendInvite(owner)).toMatchObject({
    role: "cleaner",
    firstName: "Petra",
    phone: "+4930901820",
    weeklyLimitSeconds: 135_000,
    hourlyCost: "14.25",
  });
});

test("shows an address in use beside the field", async () => {
  const { owner } = await openTeam();
  await fillNewMember(owner.email);

  await pressButton("Send invite");

  expect(
    await screen.findByText(/already uses this address/),
  ).toBeOnTheScreen();
});

test("refuses more hours than a week has", async () => {
  await openTeam();
  await fillNewMember();
  await fillField("Hours a week", "400");

  await pressButton("Send invite");

  expect(await screen.findByText("The maximum is 168.")).toBeOnTheScreen();
});

test("resets an emptied first name and weekly limit", async () => {
  const { owner, member } = await openTeam((owner) =>
    createTestMember(owner, { firstName: "Anči", weeklyLimitSeconds: 72_000 }),
  );
  await pressButton("Ana Horvat");

  await fillField("First name", "");
  await fillField("Hours a week", "");

  expect(await saveMember(owner, member)).toMatchObject({
    firstName: "Ana",
    weeklyLimitSeconds: null,
  });
});

test("promotes a cleaner to a manager with finance access", async () => {
  const { owner, member } = await openTeam(createTestMember);
  await pressButton("Ana Horvat");

  await pressControl("radio", "Manager");
  await pressControl("switch", "Finance access");

  expect(await saveMember(owner, member)).toMatchObject({
    role: "manager",
    financeAccess: true,
  });
});

test("explains why the only owner cannot be demoted", async () => {
  await openTeam();
  await pressButton("Marta Kovač");
  await pressControl("radio", "Cleaner");

  await pressButton("Save changes");

  expect(
    await screen.findByText("The company needs at least one active owner."),
  ).toBeOnTheScreen();
});

test("resends an invite", async () => {
  const { member } = await openTeam(createTestMember);
  await pressButton("Invited");

  await pressButton("Resend");

  expect(
    await screen.findByText(`Invite sent to ${member.email}`),
  ).toBeOnTheScreen();
});

test("resends an invite to the corrected address", async () => {
  await openTeam(createTestMember);
  await pressButton("Ana Horvat");
  await fillField("Email", "ana@example.com");

  await pressButton("Resend");

  expect(
    await screen.findByText("Invite sent to ana@example.com"),
  ).toBeOnTheScreen();
});

test("deactivates a member after naming their future shifts", async () => {
  const { owner, member } = await openTeam(createTestMember);
  await createTestShift(
    owner,
    await createTestSite(owner, await createTestClient(owner)),
    [member],
  );
  await pressButton("Ana Horvat");

  await pressButton("Deactivate member");
  await screen.findByText(/taken off 1 upcoming shift\./);
  await pressButton("Deactivate");

  await screen.findByText("Member deactivated");
  expect(await owner.get(`/members/${member.id}`)).toMatchObject({
    active: false,
  });
});

test("reactivates a member from the deactivated list", async () => {
  const { owner, member } = await openTeam(async (owner) =>
    owner.delete(`/members/${(await createTestMember(owner)).id}`),
  );
  await pressButton("Deactivated");
  await pressButton("Ana Horvat");

  await pressButton("Reactivate member");

  await screen.findByText("Member reactivated");
  expect(await owner.get(`/members/${member.id}`)).toMatchObject({
    active: true,
  });
});

test("calls a member", async () => {
  const { device } = await openTeam((owner) =>
    createTestMember(owner, { phone: "+385915550142" }),
  );
  await pressButton("Ana Horvat");

  await pressButton("Call");

  expect(device.links.openedUrl.get()).toBe("tel:+385915550142");
});

test("lets a manager without finance access invite a cleaner, with no role or cost field", async () => {
  const { owner } = await openTeam(undefined, { asManager: true });

  await fillNewMember();

  expect(screen.queryByText(/^(Role|Hourly cost)$/)).not.toBeOnTheScreen();
  expect(await sendInvite(owner)).toMatchObject({ role: "cleaner" });
});

test("shows an owner to a manager without any way to edit", async () => {
  await openTeam(undefined, { asManager: true });

  await pressButton("Marta Kovač");

  await screen.findByText("Only an owner can edit owners and managers.");
  expect(
    screen.queryByRole("button", { name: /Save changes|Deactivate/ }),
  ).not.toBeOnTheScreen();
});
