import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { calculateTicks } from "@tidyshift/mobile/src/features/analytics/chart/chart-geometry";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import {
  createCompanyWithLoss,
  createVisitedCompany,
  recordVisitAtNewSite,
  waitForSharedFile,
} from "../support/mobile/reports";
import { recordVisit } from "../support/reports";
import { signInAsManager } from "../support/scenarios";

async function openAnalytics({ server, owner }, user = owner) {
  const device = await openMoreMenuItem(server, user, "Analytics");
  await screen.findByText("Per site");
  return device;
}

test.each([
  [0, [0, 1]],
  [0.5, [0, 1]],
  [80, [0, 20, 40, 60, 80]],
  [2745, [0, 1000, 2000, 3000]],
])("gives a maximum of %d the axis %j", (maxValue, expectedTicks) => {
  expect(calculateTicks(maxValue)).toEqual(expectedTicks);
});

test("leaves gaps in the curve for a day without a price and for future days", async () => {
  const scenario = await createVisitedCompany();
  await recordVisitAtNewSite(scenario, { name: "Orbit Gym" }, "2027-01-13");
  await recordVisit(scenario.server, scenario, { date: "2027-01-15" });
  await openAnalytics(scenario);

  await pressControl("radio", "Week");

  expect(await screen.findByLabelText("Curve: 80, 0")).toBeOnTheScreen();
  expect(screen.getByLabelText("Curve: 0, 80")).toBeOnTheScreen();
});

test("states the exact value of the selected point", async () => {
  await openAnalytics(
    await createVisitedCompany({ site: { pricePerVisit: "80.50" } }),
  );
  await pressControl("radio", "Week");
  const chart = await screen.findByRole("adjustable", { name: "Revenue" });

  fireEvent(chart, "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });

  expect(chart).toHaveAccessibilityValue({ text: "Mon 11 Jan: €80.50" });
});

test("counts only the visits of a custom range", async () => {
  await openAnalytics(await createCompanyWithLoss());

  await pressControl("radio", "Custom");
  await pickDateOrTime(/^From/, "2027-01-12");
  await pressButton("Apply");

  expect(await screen.findByRole("heading", { name: "€20" })).toBeOnTheScreen();
});

test("shows the empty state for a previous month without work", async () => {
  await openAnalytics(await createVisitedCompany());

  await pressButton("Previous period");

  expect(await screen.findByText("No work in this period")).toBeOnTheScreen();
  expect(screen.getByText("December 2026")).toBeOnTheScreen();
});

test("lists a marked loss-making site first by lowest margin", async () => {
  await openAnalytics(await createCompanyWithLoss());

  await pressButton("Highest revenue");
  await pressControl("radio", "Lowest margin");

  await waitFor(() =>
    expect(
      screen.getAllByRole("button", { name: /planned/ })[0],
    ).toHaveTextContent(/Orbit Gym.*-€10\.00.*Making a loss/),
  );
});

test("says which rates are missing instead of showing amounts of 0", async () => {
  const scenario = await createVisitedCompany({
    site: { pricePerVisit: undefined },
    cleaner: { hourlyCost: undefined },
  });

  await openAnalytics(scenario);

  expect(
    screen.getByText(
      "Revenue leaves out 1 visit without a price. Cost leaves out 2 h of work without an hourly cost.",
    ),
  ).toBeOnTheScreen();
  expect(screen.queryAllByText(/€/)).toHaveLength(0);
});

test("opens the member whose hourly cost is missing", async () => {
  await openAnalytics(
    await createVisitedCompany({ cleaner: { hourlyCost: undefined } }),
  );

  await pressButton("Set the hourly cost of Ana Horvat");

  expect(await screen.findByDisplayValue("Ana Horvat")).toBeOnTheScreen();
});

test("opens the exact figures of a row with rounded amounts", async () => {
  await openAnalytics(
    await createVisitedCompany({ site: { pricePerVisit: "1200.60" } }),
  );

  await pressButton(/Lumen Offices/);

  expect(await screen.findByText("€1,170.60")).toBeOnTheScreen();
});

test("finds a site beyond the first ten by search", async () => {
  const scenario = await createVisitedCompany();
  for (let day = 12; day < 22; day++) {
    await recordVisitAtNewSite(
      scenario,
      { name: `Depot ${day}`, pricePerVisit: "90.00" },
      `2027-01-${day}`,
    );
  }
  await openAnalytics(scenario);

  await pressButton("Show all sites");
  await fillField("Search", "lumen");

  // The table behind the sheet keeps its ten rows.
  await waitFor(() => expect(screen.getAllByText(/^Depot/).length).toBe(10));
  expect(screen.getByText("Lumen Offices")).toBeOnTheScreen();
});

test("shares the site table as CSV", async () => {
  const device = await openAnalytics(await createVisitedCompany());

  await pressButton("Export");
  fireEvent.press(screen.getAllByRole("button", { name: /CSV/ })[0]);

  const { bytes } = await waitForSharedFile(device);
  expect(Buffer.from(bytes).toString()).toMatch(
    /Lumen Offices.*80\.00.*30\.00.*50\.00/,
  );
});

describe("a manager without finance access", () => {
  async function openAsManager(financeAccess = false) {
    const scenario = await createCompanyWithLoss();
    const manager = await signInAsManager(scenario.server, scenario.owner, {
      financeAccess,
    });
    await openAnalytics(scenario, manager);
    return { ...scenario, manager };
  }

  test("sees hours, and no amount or loss mark", async () => {
    await openAsManager();

    expect(screen.getByRole("heading", { name: "4 h" })).toBeOnTheScreen();
    expect(screen.queryAllByText(/€|revenue|cost|margin|loss/i)).toHaveLength(
      0,
    );
  });

  test.each([
    ["sort options", "Most hours", "Longest visits"],
    ["figures of a site", /Orbit Gym/, "Planned visit"],
    ["employee list", "Show all employees", "2 shifts"],
  ])("sees no amount in the %s", async (_name, buttonName, expectedText) => {
    await openAsManager();

    await pressButton(buttonName);

    await screen.findByText(expectedText);
    expect(screen.queryAllByText(/€|revenue|cost|margin/i)).toHaveLength(0);
  });

  test("loses the amounts at the first refresh after access is withdrawn", async () => {
    const { owner, manager } = await openAsManager(true);
    await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

    await refreshScreen();

    expect(await screen.findByText("Most hours")).toBeOnTheScreen();
    expect(screen.queryAllByText(/€/)).toHaveLength(0);
  });
});
