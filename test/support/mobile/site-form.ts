import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  createTestClient,
  createTestCompany,
  createTestSite,
} from "../scenarios";
import { createTestServer, openApp } from "./app";
import { fillField, pressButton, pressControl } from "./interactions";

/** Opens the Sites tab of a company with one client. `site` is what `createRecords` resolves to. */
export async function openSiteList(createRecords) {
  const server = await createTestServer();
  const { owner } = await createTestCompany(server);
  const client = await createTestClient(owner);
  const site = await createRecords?.({ server, owner, client });
  const device = await openApp(server, owner);
  await pressControl("tab", "Sites");
  return { owner, site, device };
}

export async function openSiteForm(overrides) {
  const scenario = await openSiteList(({ owner, client }) =>
    createTestSite(owner, client, overrides),
  );
  await pressButton(/Lumen Offices/);
  await screen.findByLabelText("Site name");
  return scenario;
}

/** Fills in everything that a new site requires except its address and pin. */
export async function openNewSiteForm() {
  const scenario = await openSiteList();
  await pressButton("Add site");
  await fillField("Site name", "Lipa Hotel");
  await pressButton("Client");
  await pressControl("radio", /Lumen d.o.o./);
  return scenario;
}

/** Saves the form once its sheets have closed, and returns the company's only site. */
export async function saveSite(owner) {
  await waitFor(() => expect(screen.queryAllByText("Done").length).toBe(0));
  await pressButton("Save site");
  await screen.findByText("Site saved");
  const { items } = await owner.get("/sites");
  return owner.get(`/sites/${items[0].id}`);
}

export async function addFirstClient() {
  await pressButton("Client");
  await fillField("Client name", "Vita d.o.o.");
  await fillField("Email", "office@vita.example");
  await pressButton("Save client");
  await screen.findByText("Vita d.o.o.");
}

export function adjustRadius(actionName) {
  fireEvent(
    screen.getByRole("adjustable", { name: "Clock-in radius" }),
    "accessibilityAction",
    { nativeEvent: { actionName } },
  );
}
