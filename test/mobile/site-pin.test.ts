import { fireEvent, screen } from "@testing-library/react-native";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import { setAirplaneMode } from "../support/mobile/app";
import { fillField, pressButton } from "../support/mobile/interactions";
import {
  openNewSiteForm,
  openSiteForm,
  openSiteList,
  saveSite,
} from "../support/mobile/site-form";
import { createTestSite, SITE_COORDINATES } from "../support/scenarios";
import { removeSitePin } from "../support/site-pins";

const { label: HOTEL_ADDRESS, ...HOTEL_PIN } = DEMO_ADDRESSES.lipa;

test("sets the address and the pin from a chosen suggestion", async () => {
  const { owner } = await openNewSiteForm();
  await fillField("Address", "ilica");

  await pressButton(HOTEL_ADDRESS);

  expect(await saveSite(owner)).toMatchObject({
    address: HOTEL_ADDRESS,
    ...HOTEL_PIN,
  });
});

test("saves the pin of the last address when Save is pressed before its lookup", async () => {
  const { owner } = await openNewSiteForm();
  await fillField("Address", DEMO_ADDRESSES.vita.label);
  await screen.findByText("Drag the pin to the entrance");

  await fillField("Address", HOTEL_ADDRESS);

  expect(await saveSite(owner)).toMatchObject(HOTEL_PIN);
});

test("asks for a pin when a found address is replaced by an unknown one", async () => {
  await openNewSiteForm();
  await fillField("Address", HOTEL_ADDRESS);
  await screen.findByText("Drag the pin to the entrance");

  await fillField("Address", "Nowhere Lane 1");
  await pressButton("Save site");

  expect(
    await screen.findByText(/^Place the pin, so your team/),
  ).toBeOnTheScreen();
});

test("saves a pin tapped on the map for an unknown address", async () => {
  const { owner } = await openNewSiteForm();
  await fillField("Address", "Nowhere Lane 1");
  await screen.findByText("Address not found");

  fireEvent(screen.getByLabelText("Map"), "responderRelease", {
    nativeEvent: { locationX: 179, locationY: 120 },
  });

  expect((await saveSite(owner)).lat).toBeCloseTo(DEMO_ADDRESSES.lumen.lat);
});

test("repeats a failed lookup on request", async () => {
  const { owner, device } = await openNewSiteForm();
  setAirplaneMode(device, true);
  await fillField("Address", HOTEL_ADDRESS);
  await screen.findByText("Couldn’t look up the address");
  setAirplaneMode(device, false);

  await pressButton("Search again");

  expect(await saveSite(owner)).toMatchObject(HOTEL_PIN);
});

test("warns once about a distant new address and leaves the saved pin", async () => {
  const { owner } = await openSiteForm();
  await fillField("Address", HOTEL_ADDRESS);

  await pressButton("Save site");
  await screen.findByText(/This address is \d+ km from the pin/);

  expect(await saveSite(owner)).toMatchObject({
    address: HOTEL_ADDRESS,
    ...SITE_COORDINATES,
  });
});

test("moves a saved pin to the new address on request", async () => {
  const { owner } = await openSiteForm();
  await fillField("Address", HOTEL_ADDRESS);

  await pressButton("Move the pin there");

  expect(await saveSite(owner)).toMatchObject(HOTEL_PIN);
});

test("keeps a pin at the user's position when an address is typed afterwards", async () => {
  const { owner, device } = await openNewSiteForm();
  await pressButton("Use my position");
  await screen.findByText("Drag the pin to the entrance");

  await fillField("Address", HOTEL_ADDRESS);
  await screen.findByText(/from the pin/);

  expect((await saveSite(owner)).lat).toBe(device.location.position.get().lat);
});

test("links to the system settings when location access is blocked", async () => {
  const { device } = await openSiteForm();
  device.location.access.set("blocked");

  await pressButton("Use my position");
  await pressButton("Open phone settings");

  expect(device.links.openedUrl.get()).toBe("app-settings:");
});

test("says so when there is no GPS fix", async () => {
  const { device } = await openSiteForm();
  device.location.position.set(null);

  await pressButton("Use my position");

  expect(await screen.findByText(/no GPS signal/)).toBeOnTheScreen();
});

test("marks a site without a pin and looks its address up on opening", async () => {
  const { owner } = await openSiteList(async ({ server, owner, client }) => {
    const site = await createTestSite(owner, client, {
      address: HOTEL_ADDRESS,
    });
    await removeSitePin(server, site);
  });

  await pressButton("No pin");
  await screen.findByText("Drag the pin to the entrance");

  expect(await saveSite(owner)).toMatchObject(HOTEL_PIN);
});
