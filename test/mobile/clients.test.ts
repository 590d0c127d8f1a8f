import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestServer,
  openApp,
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
  createTestSite,
} from "../support/scenarios";

async function openClientList(createRecords) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  await createRecords?.(owner);
  const device = await openApp(server, owner);
  await pressControl("tab", "Sites");
  await pressControl("radio", "Clients");
  return { owner, device };
}

async function fillNewClient() {
  await pressButton("Add client");
  await fillField("Client name", "Vita d.o.o.");
  await fillField("Email", "office@vita.example");
}

test("saves a new client with a national phone number in E.164", async () => {
  const { owner } = await openClientList();
  await fillNewClient();
  await fillField("Phone", "030 901820");

  await pressButton("Save client");

  expect(
    await screen.findByRole("button", { name: /Vita d.o.o./ }),
  ).toBeOnTheScreen();
  expect((await owner.get("/clients")).items).toMatchObject([
    { contactPhone: "+4930901820", inviteStatus: "invited" },
  ]);
});

test("shows the server's refusal of a phone number beside the field", async () => {
  await openClientList();
  await fillNewClient();
  await fillField("Phone", "12");

  await pressButton("Save client");

  expect(await screen.findByText(/Check this number/)).toBeOnTheScreen();
});

test("keeps the input when saving fails offline", async () => {
  const { device } = await openClientList();
  await fillNewClient();
  setAirplaneMode(device, true);

  await pressButton("Save client");

  expect(
    await screen.findByText(/No answer from the server/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Client name")).toHaveDisplayValue(
    "Vita d.o.o.",
  );
});

test("saves an edit made after the response to a create was lost", async () => {
  const { owner, device } = await openClientList();
  await fillNewClient();
  device.isResponseLost.set(true);
  await pressButton("Save client");
  await screen.findByText(/No answer from the server/);
  device.isResponseLost.set(false);

  await fillField("Client name", "Vita Clinic");
  await pressButton("Save client");

  await waitFor(async () =>
    expect((await owner.get("/clients")).items).toMatchObject([
      { name: "Vita Clinic" },
    ]),
  );
});

test("asks before discarding edits", async () => {
  await openClientList();
  await fillNewClient();

  await pressButton("Close");
  await pressButton("Discard");

  expect(await screen.findByText("Add your first client")).toBeOnTheScreen();
});

test("finds a client by a search without accents", async () => {
  await openClientList((owner) =>
    Promise.all([
      createTestClient(owner),
      createTestClient(owner, { name: "Čistoća d.o.o." }),
    ]),
  );
  await screen.findByText("2 clients");

  await fillField(/^Search/, "cistoca");

  expect(await screen.findByText("1 client")).toBeOnTheScreen();
  expect(screen.getByText("Čistoća d.o.o.")).toBeOnTheScreen();
});

test("lists only the client's own sites in its form", async () => {
  await openClientList(async (owner) => {
    await createTestSite(owner, await createTestClient(owner));
    await createTestSite(
      owner,
      await createTestClient(owner, { name: "Vita d.o.o." }),
      { name: "Vita Clinic" },
    );
  });

  await pressButton(/Vita d.o.o./);

  expect(
    await screen.findByRole("button", { name: /Vita Clinic/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Lumen Offices")).not.toBeOnTheScreen();
});

test("calls a client's contact", async () => {
  const { device } = await openClientList((owner) =>
    createTestClient(owner, { contactPhone: "+38515550188" }),
  );
  await pressButton(/Lumen d.o.o./);

  await pressButton("Call");

  expect(device.links.openedUrl.get()).toBe("tel:+38515550188");
});

test("explains why a client with a site cannot be deleted", async () => {
  await openClientList(async (owner) =>
    createTestSite(owner, await createTestClient(owner)),
  );
  await pressButton(/Lumen d.o.o./);

  await pressButton("Delete client");

  expect(
    await screen.findByText(
      "This client still has sites. Archive or move them first.",
    ),
  ).toBeOnTheScreen();
});

test("deletes a client without sites", async () => {
  await openClientList(createTestClient);
  await pressButton(/Lumen d.o.o./);

  await pressButton("Delete client");
  await pressButton("Delete");

  expect(await screen.findByText("Add your first client")).toBeOnTheScreen();
});
