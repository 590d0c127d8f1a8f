import { screen, waitFor } from "@testing-library/react-native";
import { DEFAULT_PAGE_SIZE } from "@tidyshift/domain/limits";
import { createTestDamageReport } from "../support/damage-reports";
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
  addFinishPhoto,
  createCompletedVisit,
  tickItem,
} from "../support/portal";
import {
  completeShift,
  createCurrentShift,
  createTestClient,
  createTestShift,
  createTestSite,
  signIn,
} from "../support/scenarios";
import { buildTimes } from "../support/schedule";
import { correctEntry } from "../support/time-entries";

/** Opens the portal of a client with one visit, after `addRecords` has extended that scenario. */
async function openPortal(addRecords) {
  const server = await createTestServer();
  const scenario = await createCompletedVisit(server, {
    site: { checklist: ["Kitchen", "Washrooms"] },
  });
  await addRecords?.({ server, ...scenario });
  return { ...scenario, device: await openApp(server, scenario.contact) };
}

async function addDepotVisits(
  { server, owner, client, cleaner },
  dates = ["2027-01-12"],
) {
  const depot = await createTestSite(owner, client, { name: "Sava Depot" });
  for (const date of dates) {
    await completeShift(
      server,
      cleaner,
      await createTestShift(
        owner,
        depot,
        [cleaner],
        buildTimes("06:00", "08:00", date),
      ),
    );
  }
}

async function addDamageReport({ server, owner, cleaner, shift }) {
  await owner.patch("", { phone: "+385 1 5550 142" });
  await createTestDamageReport(server, cleaner, shift);
}

async function fillRating() {
  await pressButton(/Cleaned today/);
  await pressControl("radio", "2 stars");
  await fillField("Comment", "The bins were full.");
}

test("shows the next visit before any is finished", async () => {
  const server = await createTestServer();
  const { client } = await createCurrentShift(server, {
    shift: buildTimes("06:00", "08:00", "2027-01-12"),
  });

  await openApp(server, await signIn(server, client.contactEmail));

  expect(
    await screen.findByRole("button", { name: /Next visit tomorrow/ }),
  ).toHaveTextContent(/Lumen Offices · 06:00–08:00/);
  expect(screen.getByText("No visits yet")).toBeOnTheScreen();
});

test("groups earlier visits by period", async () => {
  await openPortal((scenario) =>
    addDepotVisits(scenario, ["2027-01-18", "2027-01-19", "2027-01-20"]),
  );

  const sectionTexts = await screen.findAllByText(/^Earlier|^\d visits?$/);

  expect(sectionTexts.map(({ props }) => props.children)).toEqual([
    "Earlier this week",
    "2 visits",
    "Earlier this month",
    "1 visit",
  ]);
});

test("shows a visit's proof of service without surnames", async () => {
  await openPortal(async ({ server, cleaner, shift }) => {
    await tickItem(server, cleaner, shift, "Kitchen");
    await addFinishPhoto(server, cleaner, shift);
  });

  await pressButton(/1 of 2 tasks/);

  expect(await screen.findByText("Verified on site by GPS")).toBeOnTheScreen();
  expect(screen.getByText(/11 Jan 2027 · Ana$/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Kitchen: done")).toBeOnTheScreen();
  expect(screen.getByLabelText("Washrooms: not ticked")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Photo 1 of 1" }),
  ).toBeOnTheScreen();
});

test("does not call a corrected visit verified", async () => {
  await openPortal(({ owner, timeEntry }) =>
    correctEntry(owner, timeEntry, {
      clockInAt: buildTimes("06:10", "08:00").start,
    }),
  );

  await pressButton(/Cleaned today/);

  expect(await screen.findByText("06:10")).toBeOnTheScreen();
  expect(screen.queryByText("Verified on site by GPS")).not.toBeOnTheScreen();
});

test("sends a rating with its comment to the managers", async () => {
  const { owner, shift } = await openPortal();
  await fillRating();

  await pressButton("Send rating");

  expect(await screen.findByText("Your rating")).toBeOnTheScreen();
  expect((await owner.get(`/shifts/${shift.id}`)).rating).toMatchObject({
    stars: 2,
    comment: "The bins were full.",
  });
});

test("keeps the comment when sending a rating fails offline", async () => {
  const { device } = await openPortal();
  await fillRating();
  setAirplaneMode(device, true);

  await pressButton("Send rating");

  expect(
    await screen.findByText(/No answer from the server/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue(
    "The bins were full.",
  );
});

test.each([
  ["Visits", /Cleaned today/, /^Proof-of-service/],
  ["Damage", /Cracked glass panel/, /^Damage-report/],
])(
  "shares a record of the %s tab as a PDF",
  async (tabName, rowName, expectedFileName) => {
    const { device } = await openPortal(addDamageReport);
    await pressControl("tab", tabName);
    await pressButton(rowName);

    await pressButton("Share as PDF");

    await waitFor(() =>
      expect(device.documents.sharedFile.get()?.mimeType).toBe(
        "application/pdf",
      ),
    );
    expect(device.documents.sharedFile.get().name).toMatch(expectedFileName);
  },
);

test("filters the visits by site", async () => {
  await openPortal(addDepotVisits);

  await pressButton("All sites");
  await pressControl("radio", /Lumen Offices/);

  expect(
    await screen.findByText("Cleaned yesterday at 08:00"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Sava Depot")).not.toBeOnTheScreen();
});

test("filters the visits by a site beyond the first page", async () => {
  await openPortal(async ({ owner, client }) => {
    for (let index = 0; index < DEFAULT_PAGE_SIZE; index++) {
      await createTestSite(owner, client, { name: `Branch ${index}` });
    }
  });
  await pressButton("All sites");

  await fillField("Search", "Lumen Offices");
  await pressControl("radio", /Lumen Offices/);

  expect(
    await screen.findByRole("button", {
      name: "Lumen Offices",
      selected: true,
    }),
  ).toBeOnTheScreen();
});

test("opens a site's visits from the Sites tab", async () => {
  await openPortal(addDepotVisits);
  await pressControl("tab", "Sites");

  await pressButton(/Lumen Offices/);

  expect(
    await screen.findByRole("button", { name: /0 of 2 tasks/ }),
  ).toHaveTextContent(/Cleaned yesterday/);
});

test("names each site's client for a contact of several clients", async () => {
  await openPortal(async ({ owner, client }) => {
    const otherClient = await createTestClient(owner, {
      name: "Vita d.o.o.",
      contactEmail: client.contactEmail,
    });
    await createTestSite(owner, otherClient, { name: "Vita Clinic" });
  });

  await pressControl("tab", "Sites");

  expect(
    await screen.findByRole("button", { name: /Vita Clinic/ }),
  ).toHaveTextContent(/Vita d.o.o. · Radnička/);
});

test("filters the damage reports by status", async () => {
  await openPortal(addDamageReport);
  await pressControl("tab", "Damage");
  await screen.findByText("Cracked glass panel");

  await pressButton("Resolved");

  expect(await screen.findByText("No matching reports")).toBeOnTheScreen();
});

test("calls the company from a visit", async () => {
  const { device } = await openPortal(({ owner }) =>
    owner.patch("", { phone: "+385 1 5550 142" }),
  );
  await pressButton(/Cleaned today/);

  await pressButton("Call Blistavo d.o.o.");

  expect(device.links.openedUrl.get()).toBe("tel:+38515550142");
});

test("calls the company from a visit's damage report", async () => {
  const { device } = await openPortal(addDamageReport);
  await pressButton(/1 damage report/);
  await pressButton(/Cracked glass panel/);
  await screen.findByText("Severity");

  await pressButton("Call Blistavo d.o.o.");

  expect(device.links.openedUrl.get()).toBe("tel:+38515550142");
});
