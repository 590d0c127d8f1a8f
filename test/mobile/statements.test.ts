import { screen } from "@testing-library/react-native";
import {
  fillField,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import {
  createCompanyWithLoss,
  createVisitedCompany,
  recordVisitAtNewSite,
  waitForSharedFile,
} from "../support/mobile/reports";
import { createTestClient, signInAsManager } from "../support/scenarios";

async function openStatement({ server, owner }, user = owner) {
  const device = await openMoreMenuItem(server, user, "Client statements");
  await pressButton(/Lumen d.o.o./);
  await screen.findByText("Time on site");
  return device;
}

test("shows the total and expands a site into its visits", async () => {
  await openStatement(await createCompanyWithLoss());

  await pressButton(/Orbit Gym/);

  expect(
    await screen.findByRole("button", { name: /06:00–08:00/ }),
  ).toHaveTextContent(/Tue12.*€20\.00/);
  expect(screen.getByText("€100.00")).toBeOnTheScreen();
});

test("says that the amount omits a visit without a price", async () => {
  const scenario = await createVisitedCompany();
  await recordVisitAtNewSite(scenario, { name: "Orbit Gym" });

  await openStatement(scenario);

  expect(
    screen.getByText("The amount leaves out 1 visit without a price."),
  ).toBeOnTheScreen();
});

test("shows a manager without finance access the visits and no amount", async () => {
  const scenario = await createVisitedCompany();

  await openStatement(
    scenario,
    await signInAsManager(scenario.server, scenario.owner),
  );

  expect(await screen.findByText("06:00–08:00")).toBeOnTheScreen();
  expect(screen.queryAllByText(/€|amount|price/i)).toHaveLength(0);
});

test("shares the month as PDF", async () => {
  const device = await openStatement(await createVisitedCompany());

  await pressButton("Export");
  await pressButton(/PDF/);

  expect((await waitForSharedFile(device)).name).toMatch(
    /2027-01-Lumen.*\.pdf$/,
  );
});

test("updates the amount once the missing price is set from the warning", async () => {
  await openStatement(
    await createVisitedCompany({ site: { pricePerVisit: undefined } }),
  );

  await pressButton("Set the price of Lumen Offices");
  await pressButton("Price per visit");
  await fillField("Amount in EUR", "95");
  await pressButton("Apply");
  await screen.findByText("€95.00");
  await pressButton(/^Save/);

  await screen.findByText("Amount");
  expect(
    await screen.findByRole("button", { name: /06:00–08:00/ }),
  ).toHaveTextContent(/€95\.00/);
});

test("keeps the month when another client is chosen", async () => {
  const scenario = await createVisitedCompany();
  await createTestClient(scenario.owner, { name: "Vita d.o.o." });
  await openStatement(scenario);
  await pressButton("Previous period");

  await pressButton(/^Client/);
  await pressControl("radio", /Vita d.o.o./);

  await screen.findByRole("button", { name: /Vita d.o.o./ });
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});
