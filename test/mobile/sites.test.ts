import { fireEvent, screen } from "@testing-library/react-native";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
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
  addFirstClient,
  adjustRadius,
  openSiteForm,
  openSiteList,
  saveSite,
} from "../support/mobile/site-form";
import { uploadTestPhoto } from "../support/photos";
import {
  createCurrentShift,
  createTestCompany,
  createTestSite,
} from "../support/scenarios";
import { toBerlinInstant } from "../support/times";

describe("list", () => {
  test("finds a site by its address and shows its price", async () => {
    await openSiteList(async ({ owner, client }) => {
      await createTestSite(owner, client, { pricePerVisit: "140.00" });
      await createTestSite(owner, client, {
        name: "Lipa Hotel",
        address: "Ilica 128",
      });
    });
    await screen.findByText("2 sites");

    await fillField(/^Search site/, "radnicka");

    await screen.findByText("1 site");
    expect(
      screen.getByRole("button", { name: /Lumen Offices/ }),
    ).toHaveTextContent(/€140$/);
  });

  test("opens the import from an empty list", async () => {
    await openSiteList();
    await screen.findByText("No sites yet");

    await pressButton("Import from a spreadsheet");

    expect(await screen.findByText("Bring your lists")).toBeOnTheScreen();
  });

  test("archives a site after naming its future shifts", async () => {
    const server = await createTestServer();
    const { owner } = await createCurrentShift(server, {
      shift: { start: toBerlinInstant("18:00"), end: toBerlinInstant("20:00") },
    });
    await openApp(server, owner);
    await pressControl("tab", "Sites");
    await pressButton(/Radnička cesta 52/);

    await pressButton("Archive site");
    await screen.findByText(/^1 upcoming shift will be cancelled/);
    await pressButton("Archive");

    expect(await screen.findByText("No sites yet")).toBeOnTheScreen();
  });

  test("restores a deleted client's site once it has another client", async () => {
    const { owner } = await openSiteList(async ({ owner, client }) => {
      await owner.delete(`/sites/${(await createTestSite(owner, client)).id}`);
      await owner.delete(`/clients/${client.id}`);
    });
    await pressButton("Archived");
    await pressButton(/Lumen Offices/);
    await pressButton("Restore site");
    await screen.findByText(/Choose another client first/);

    await addFirstClient();
    await pressButton("Restore site");

    await screen.findByText("Site restored");
    expect((await owner.get("/sites")).items).toMatchObject([
      { clientName: "Vita d.o.o." },
    ]);
  });
});

describe("form", () => {
  test("creates the first site together with the first client", async () => {
    const server = await createTestServer();
    const { owner } = await createTestCompany(server);
    await openApp(server, owner);
    await pressControl("tab", "Sites");
    await pressButton("Add site");

    await fillField("Site name", "Vita Clinic");
    await addFirstClient();
    await fillField("Address", DEMO_ADDRESSES.vita.label);

    expect(await saveSite(owner)).toMatchObject({
      name: "Vita Clinic",
      clientName: "Vita d.o.o.",
      lat: DEMO_ADDRESSES.vita.lat,
      geofenceMeters: 150,
    });
  });

  test("starts with the client from whose form it was opened", async () => {
    const { owner } = await openSiteList();
    await pressControl("radio", "Clients");
    await pressButton(/Lumen d.o.o./);
    await pressButton("Add a site");

    await fillField("Site name", "Lumen Depot");
    await fillField("Address", DEMO_ADDRESSES.sava.label);

    expect(await saveSite(owner)).toMatchObject({ clientName: "Lumen d.o.o." });
  });

  test("keeps a colleague's changes to fields that the user did not edit", async () => {
    const { owner, site } = await openSiteForm({ checklist: ["Floors"] });
    const changes = {
      lat: 45,
      lng: 16,
      checklist: ["Bins"],
      photoIds: [await uploadTestPhoto(owner)],
      pricePerVisit: "90.00",
    };
    await owner.patch(`/sites/${site.id}`, changes);

    await pressButton("Access notes");
    await fillField("Access notes", "Side door, 4719");
    await pressButton("Done");

    expect(await saveSite(owner)).toMatchObject({
      ...changes,
      accessNotes: "Side door, 4719",
    });
  });

  test("includes an edit made after a failed save in the toast's retry", async () => {
    const { owner, device, site } = await openSiteForm();
    await fillField("Site name", "Lumen Tower");
    setAirplaneMode(device, true);
    await pressButton("Save site");
    await screen.findByText(/No answer from the server/);
    setAirplaneMode(device, false);

    adjustRadius("increment");
    fireEvent.press(screen.getByText("Try again"));

    await screen.findByText("Site saved");
    expect(await owner.get(`/sites/${site.id}`)).toMatchObject({
      name: "Lumen Tower",
      geofenceMeters: 160,
    });
  });

  test("joins the lines of a pasted address", async () => {
    await openSiteForm();

    await fillField("Address", "Ilica 128\r\nZagreb");

    expect(screen.getByLabelText("Address")).toHaveDisplayValue(
      "Ilica 128 Zagreb",
    );
  });

  test("stops the radius at 500 m", async () => {
    const { owner } = await openSiteForm({ geofenceMeters: 490 });

    adjustRadius("increment");
    adjustRadius("increment");

    expect(await saveSite(owner)).toMatchObject({ geofenceMeters: 500 });
  });
});
