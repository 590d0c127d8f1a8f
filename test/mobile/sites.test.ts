import { fireEvent, screen } from "@testing-library/react-native";
import { DEMO_ADDRESSES } from "@tidyshift/fakes/demo-addresses";
import {
  createTestServer,
  openApp,
  setAirplaneMode,
} from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  addFirstClient,
  adjustRadius,
  openNewSiteForm,
  openSiteForm,
  openSiteList,
  saveSite,
} from "../support/mobile/site-form";
import { uploadTestPhoto } from "../support/photos";
import {
  createCurrentShift,
  createTestCompany,
  createTestSite,
  signInAsManager,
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

  test("stops the radius at 500 m", async () => {
    const { owner } = await openSiteForm({ geofenceMeters: 490 });

    adjustRadius("increment");
    adjustRadius("increment");

    expect(await saveSite(owner)).toMatchObject({ geofenceMeters: 500 });
  });
});

describe("photos", () => {
  test("takes up to five photos and uploads them on saving", async () => {
    const { owner } = await openSiteForm();
    await pressButton("Instructions");

    for (const photoCount of [1, 2, 3, 4, 5]) {
      await pressButton("Add photos");
      await screen.findByText(`${photoCount} / 5`);
    }

    expect(screen.queryByText("Add photos")).not.toBeOnTheScreen();
    await pressButton("Done");
    expect((await saveSite(owner)).photoIds).toHaveLength(5);
  });

  test("removes the only photo", async () => {
    const { owner } = await openSiteList(async ({ owner, client }) =>
      createTestSite(owner, client, {
        photoIds: [await uploadTestPhoto(owner)],
      }),
    );
    await pressButton(/Lumen Offices/);
    await pressButton("Instructions");

    await pressButton("Remove photo 1");
    await pressButton("Done");

    expect((await saveSite(owner)).photoIds).toEqual([]);
  });

  test("keeps the typed instructions when library access is denied", async () => {
    const { device } = await openSiteForm();
    device.photoLibrary.access.set("denied");
    await pressButton("Instructions");
    await fillField("Instructions", "Mop the kitchen");

    await pressButton("Add photos");

    await screen.findByText("No access to your photos");
    expect(screen.getByLabelText("Instructions")).toHaveDisplayValue(
      "Mop the kitchen",
    );
  });
});

describe("checklist", () => {
  test("saves added, edited, removed and reordered tasks, without blank ones", async () => {
    const { owner } = await openSiteForm({
      checklist: ["Floors", "Bins", "Desks"],
    });
    await pressButton("Checklist");

    await pressButton("Remove task 2");
    await fillField("Task 1", "Mop floors");
    await pressButton("Add task");
    await fillField("Task 3", "Windows");
    await pressButton("Add task");
    await pressButton("Reorder");
    await pressButton("Move task 3 up");
    await pressButton("Done");

    expect((await saveSite(owner)).checklist).toEqual([
      "Mop floors",
      "Windows",
      "Desks",
    ]);
  });

  test("refuses a task that is listed twice", async () => {
    await openSiteForm({ checklist: ["Floors", "Bins"] });
    await pressButton("Checklist");

    await fillField("Task 2", "Floors ");
    await pressButton("Done");

    expect(
      await screen.findByText("Something is listed twice."),
    ).toBeOnTheScreen();
  });
});

describe("price", () => {
  test("applies a changed price from the chosen date", async () => {
    const { owner } = await openSiteForm({ pricePerVisit: "80.00" });
    await pressButton("Price per visit");

    await fillField("Amount in EUR", "88,50");
    await pickDateOrTime("Applies from", "2027-01-16");
    await pressButton("Apply");
    await screen.findByText("€88.50 from 16 Jan");

    expect((await saveSite(owner)).priceHistory).toEqual([
      { effectiveFrom: "2027-01-16", amount: "88.50" },
      { effectiveFrom: null, amount: "80.00" },
    ]);
  });

  test("refuses an ambiguous amount beside the field", async () => {
    await openNewSiteForm();
    await pressButton("Price per visit");

    await fillField("Amount in EUR", "1.250");
    await pressButton("Apply");

    expect(
      await screen.findByText(/could be read in two ways/),
    ).toBeOnTheScreen();
  });

  test("hides the price from a manager without finance access and keeps it on saving", async () => {
    const server = await createTestServer();
    const { owner } = await createCurrentShift(server, {
      site: { pricePerVisit: "80.00" },
    });
    await openApp(server, await signInAsManager(server, owner));
    await pressControl("tab", "Sites");
    await pressButton(/Radnička cesta 52/);

    await fillField("Site name", "Lumen Tower");

    expect(
      screen.queryByText(/Price per visit|€/, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
    expect(await saveSite(owner)).toMatchObject({
      name: "Lumen Tower",
      pricePerVisit: "80.00",
    });
  });
});
