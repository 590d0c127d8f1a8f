import { screen, waitFor } from "@testing-library/react-native";
import {
  addFakeBilling,
  fetchPublicLink,
  readBillingLink,
  setPlanStatus,
} from "../support/billing";
import { createTestServer, openApp } from "../support/mobile/app";
import { openShiftDetail } from "../support/mobile/cleaner";
import {
  fillField,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import {
  createCurrentShift,
  createStaffedCompany,
  createTestCompany,
  signIn,
  signInAsManager,
} from "../support/scenarios";

async function openSettingsItem(server, owner, itemName) {
  const device = await openMoreMenuItem(server, owner, "Settings");
  await pressButton(new RegExp(`^${itemName}`));
  return device;
}

async function confirmDeletion(text) {
  await fillField(/to confirm$/, text);
  await pressButton(/for good$/);
}

describe("plan", () => {
  test("shows the end of the trial and the remaining days", async () => {
    const server = await createTestServer(addFakeBilling);
    const { owner } = await createTestCompany(server);

    await openSettingsItem(server, owner, "Billing");

    expect(await screen.findByText("Ends 10 Feb 2027")).toBeOnTheScreen();
    expect(screen.getByText("30 days left")).toBeOnTheScreen();
  });

  test("shows the renewal date after the owner pays through the emailed link", async () => {
    const server = await createTestServer(addFakeBilling);
    const { owner } = await createTestCompany(server);
    await openSettingsItem(server, owner, "Billing");

    await pressButton("Email me a billing link");
    await screen.findByText(`Link sent to ${owner.email}`);
    await fetchPublicLink(server, readBillingLink(server, owner));
    await refreshScreen();

    expect(await screen.findByText("Renews 10 Feb 2027")).toBeOnTheScreen();
  });

  test("says to try later while billing is unavailable", async () => {
    const server = await createTestServer(addFakeBilling);
    const { owner } = await createTestCompany(server);
    server.billing.isAvailable = false;

    await openSettingsItem(server, owner, "Billing");

    expect(await screen.findByText(/Please try later/)).toBeOnTheScreen();
  });

  test.each([
    ["past_due", "A payment didn’t go through"],
    ["canceled", "Your plan has ended"],
  ])(
    "shows the owner a banner while the plan is %s",
    async (status, expectedTitle) => {
      const server = await createTestServer(addFakeBilling);
      const { owner } = await createCurrentShift(server);
      await setPlanStatus(server, owner, status);

      await openApp(server, owner);

      expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    },
  );

  test("shows a manager no banner", async () => {
    const server = await createTestServer(addFakeBilling);
    const { owner } = await createCurrentShift(server);
    await setPlanStatus(server, owner, "past_due");

    await openApp(server, await signInAsManager(server, owner));

    await screen.findByText("Lumen Offices");
    expect(
      screen.queryByText("A payment didn’t go through"),
    ).not.toBeOnTheScreen();
  });
});

describe("company deletion", () => {
  test("opens a link that downloads the company's data", async () => {
    const server = await createTestServer();
    const { owner } = await createTestCompany(server);

    const { links } = await openSettingsItem(
      server,
      owner,
      "Download all data",
    );

    await waitFor(() => expect(links.openedUrl.get()).not.toBeNull());
    const response = await fetchPublicLink(server, links.openedUrl.get());
    expect((await response.blob()).type).toBe("application/zip");
  });

  test("keeps the company if the typed name differs", async () => {
    const server = await createTestServer();
    const { owner, company } = await createTestCompany(server);
    await openSettingsItem(server, owner, "Delete company");

    await confirmDeletion("Blistavo");

    expect(await screen.findByText(/doesn’t match/)).toBeOnTheScreen();
    expect((await owner.get("")).id).toBe(company.id);
  });

  test("signs out an owner who has no other company", async () => {
    const server = await createTestServer();
    const { owner, company } = await createTestCompany(server, {
      name: "Kovač & Co + Sons",
    });
    await openSettingsItem(server, owner, "Delete company");

    await confirmDeletion(company.name);

    await screen.findByText("Company deleted");
    expect(
      await screen.findByRole("button", { name: /invite code/ }),
    ).toBeOnTheScreen();
    await expect(owner.get("")).rejects.toMatchObject({ status: 404 });
  });

  test("switches to the owner's other company", async () => {
    const server = await createTestServer();
    const { owner } = await createTestCompany(server, { name: "Other" });
    server.clock.setTime("2027-01-12T06:00:00Z");
    const { company } = await createTestCompany(server, {
      ownerEmail: owner.email,
    });
    await openSettingsItem(server, owner, "Delete company");

    await confirmDeletion(company.name);

    expect(await screen.findByText("Other")).toBeOnTheScreen();
  });
});

describe("account deletion", () => {
  test("deletes the account of a user who has no company", async () => {
    const server = await createTestServer();
    const user = await signIn(server);
    await openApp(server, user);
    await pressButton("Delete account");

    await confirmDeletion(user.email);

    await screen.findByText("Account deleted");
    await expect(user.get("/v1/me")).rejects.toMatchObject({ status: 401 });
  });

  test("deletes the account of a client's contact", async () => {
    const server = await createTestServer();
    const { client } = await createStaffedCompany(server);
    const contact = await signIn(server, client.contactEmail);
    await openApp(server, contact);
    await pressControl("tab", "Settings");
    await pressButton("Delete account");

    await confirmDeletion(contact.email);

    await screen.findByText("Account deleted");
    await expect(contact.get("/v1/me")).rejects.toMatchObject({ status: 401 });
  });

  test("tells the only owner what to do first", async () => {
    const server = await createTestServer();
    const { owner } = await createTestCompany(server);

    await openSettingsItem(server, owner, "Delete account");

    expect(await screen.findByText("Add another owner")).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /for good$/ }),
    ).not.toBeOnTheScreen();
  });

  test("leads the only owner to the company's deletion", async () => {
    const server = await createTestServer();
    const { owner } = await createTestCompany(server);
    await openSettingsItem(server, owner, "Delete account");

    await pressButton(/^Delete company/);

    expect(
      await screen.findByRole("button", { name: "Delete company for good" }),
    ).toBeOnTheScreen();
  });

  async function openDeletionWithQueuedClockIn() {
    const server = await createTestServer();
    const { cleaner, shift } = await createCurrentShift(server);
    const device = await openApp(server, cleaner, {
      http: {
        apiUrl: server.url,
        fetch: (url, init) =>
          url.endsWith("/clock-in")
            ? Promise.reject(new Error("Timeout"))
            : server.fetch(url, init),
      },
    });
    await openShiftDetail();
    await pressButton("Clock in");
    await screen.findByRole("button", { name: "Clock out" });
    await pressButton("Back");
    await pressControl("tab", "Settings");
    await pressButton("Delete account");
    return { device, cleaner, shift };
  }

  test("warns that a queued clock-in would be lost", async () => {
    await openDeletionWithQueuedClockIn();

    expect(
      await screen.findByText(/employer will never receive/),
    ).toBeOnTheScreen();
  });

  test("leaves no queued event on the phone", async () => {
    const { device, cleaner, shift } = await openDeletionWithQueuedClockIn();

    await confirmDeletion(cleaner.email);

    await screen.findByText("Account deleted");
    expect([...device.storage.items.values()].join()).not.toContain(shift.id);
  });
});
