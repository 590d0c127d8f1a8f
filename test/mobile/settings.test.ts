import { screen, waitFor } from "@testing-library/react-native";
import { createTestServer, openApp, restartApp } from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import {
  createStaffedCompany,
  createTestCompany,
  signIn,
  signInAsManager,
} from "../support/scenarios";

async function openOwnerSettings(companyOverrides) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server, companyOverrides);
  const device = await openApp(server, owner);
  await pressButton("Settings");
  return { owner, device };
}

async function openCompanyForm(companyOverrides) {
  const { owner } = await openOwnerSettings(companyOverrides);
  await pressButton("Company details");
  await screen.findByLabelText("Company name");
  return { getCompany: () => owner.get(`/v1/companies/${owner.companyId}`) };
}

test("switches the language at once and keeps it after a restart", async () => {
  const { device } = await openOwnerSettings();
  await pressButton("Language");

  await pressControl("radio", "Hrvatski");
  await screen.findByText("Podaci o tvrtki");
  restartApp(device);

  expect(await screen.findByText("Dodajte svoj prvi objekt")).toBeOnTheScreen();
});

test("shows a cleaner's new name after saving the profile", async () => {
  const server = await createTestServer();
  const { cleaner } = await createStaffedCompany(server);
  await openApp(server, cleaner);
  await pressControl("tab", "Settings");
  await pressButton("Ana Horvat");
  await fillField("Full name", "Anita Novak");

  await pressButton("Save changes");

  expect(
    await screen.findByRole("button", { name: "Anita Novak" }),
  ).toBeOnTheScreen();
  expect(await cleaner.get("/profile")).toMatchObject({ firstName: "Anita" });
});

test("reads the company's phone number as one of the chosen country", async () => {
  const { getCompany } = await openCompanyForm();
  await fillField("Phone", "091 555 0142");
  await pressButton("Country");
  await fillField("Search", "croat");
  await waitFor(() => expect(screen.getAllByRole("radio").length).toBe(1));
  await pressControl("radio", "Croatia");

  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  expect(await getCompany()).toMatchObject({
    country: "HR",
    phone: "+385915550142",
  });
});

test("saves the working-time rules of a company without a country", async () => {
  const { getCompany } = await openCompanyForm({ timezone: "UTC" });
  await pressControl("switch", "Breaks count as work");
  await pressButton("Travel time");
  await pressControl("radio", "Up to 30 min");
  await pickDateOrTime("From", "23:00");

  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  expect(await getCompany()).toMatchObject({
    breaksCountAsWork: false,
    maxTravelMinutes: 30,
    nightStartTime: "23:00",
  });
});

test("changes the currency only after a warning", async () => {
  const { getCompany } = await openCompanyForm();
  await pressButton("Currency");
  await pressControl("radio", "GBP");
  await pressButton("Save changes");
  await screen.findByText(/Amounts aren’t converted/);
  expect(await getCompany()).toMatchObject({ currency: "EUR" });

  await pressButton("Save anyway");

  await screen.findByText("Changes saved");
  expect(await getCompany()).toMatchObject({ currency: "GBP" });
});

test("does not offer the company details to a manager", async () => {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  await openApp(server, await signInAsManager(server, owner));

  await pressButton("Settings");

  await screen.findByText("Manager · Blistavo d.o.o.");
  expect(screen.queryByText("Company details")).not.toBeOnTheScreen();
});

test("switches to another company with the role held there", async () => {
  const server = await createTestServer();
  const { cleaner } = await createStaffedCompany(server, {
    company: { name: "Sjaj d.o.o." },
  });
  // The app opens the company that the user joined last.
  server.clock.advanceSeconds(60);
  const { owner } = await createTestCompany(server, {
    ownerEmail: cleaner.email,
  });
  await openApp(server, owner);
  await pressButton("Settings");
  await pressButton("Switch company");

  await pressControl("radio", "Sjaj d.o.o.");

  expect(await screen.findByText("My schedule")).toBeOnTheScreen();
});

test("opens a further company once it is created", async () => {
  await openOwnerSettings();
  await pressButton("Create a new company");
  await fillField("Company name", "Sjaj d.o.o.");

  await pressButton("Create company");

  expect(await screen.findByText("Sjaj d.o.o.")).toBeOnTheScreen();
});

test("saves the edits made after an unanswered attempt to create a company", async () => {
  const { owner, device } = await openOwnerSettings();
  await pressButton("Create a new company");
  await fillField("Company name", "Sjaj");
  device.isResponseLost.set(true);
  await pressButton("Create company");
  await screen.findByText(/No answer from the server/);
  device.isResponseLost.set(false);

  await fillField("Company name", "Sjaj d.o.o.");
  await fillField(/Your name/, "Marta Horvat");
  await pressButton("Create company");

  await screen.findByText("Sjaj d.o.o.");
  expect((await owner.get("/v1/me")).memberships).toContainEqual(
    expect.objectContaining({
      name: "Marta Horvat",
      company: expect.objectContaining({ name: "Sjaj d.o.o." }),
    }),
  );
});

test("stays in the open company when the user joins another on a second device", async () => {
  const server = await createTestServer();
  const { cleaner } = await createStaffedCompany(server);
  await openApp(server, cleaner);
  await pressControl("tab", "Settings");
  server.clock.advanceSeconds(60);
  await createTestCompany(server, { ownerEmail: cleaner.email });

  await refreshScreen();

  await screen.findByText("Switch company");
  expect(screen.getByRole("tab", { name: "Hours" })).toBeOnTheScreen();
});

test("signs a client contact out", async () => {
  const server = await createTestServer();
  const { client } = await createStaffedCompany(server);
  await openApp(server, await signIn(server, client.contactEmail));
  await pressControl("tab", "Settings");
  await pressButton("Sign out");

  await pressButton("Yes, sign out");

  expect(await screen.findByText("Sign in or get started")).toBeOnTheScreen();
});
