import { screen, waitFor } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  pressButton,
  pressControl,
  refreshScreen,
} from "../support/mobile/interactions";
import { signInAsManager } from "../support/scenarios";
import { createPricedShift } from "../support/time-entries";

async function createManagerWithFinanceAccess() {
  const server = await createTestServer();
  const { owner } = await createPricedShift(server);
  const manager = await signInAsManager(server, owner, { financeAccess: true });
  return { server, owner, manager };
}

function waitForTextWithoutAmounts(text) {
  return waitFor(() => {
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryAllByText(/€/).length).toBe(0);
  });
}

test("hides the revenue tile after the manager refreshes", async () => {
  const { server, owner, manager } = await createManagerWithFinanceAccess();
  await openApp(server, manager);
  await screen.findByText("of €80 planned");
  await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

  await refreshScreen();

  await waitForTextWithoutAmounts("Shifts done");
  expect(screen.queryByText("Revenue")).not.toBeOnTheScreen();
});

test("hides the site prices after the manager refreshes", async () => {
  const { server, owner, manager } = await createManagerWithFinanceAccess();
  await openApp(server, manager);
  await pressControl("tab", "Sites");
  await screen.findByText("€80");
  await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

  await refreshScreen();

  await waitForTextWithoutAmounts("Lumen Offices");
});

test("omits the finance fields from the API once the owner turns off the access", async () => {
  const { server, owner, manager } = await createManagerWithFinanceAccess();
  await openApp(server, owner);
  await pressControl("tab", "Team");
  await pressButton("Davor Jurić");
  await pressControl("switch", "Finance access");

  await pressButton("Save changes");

  await screen.findByText("Changes saved");
  const [site] = (await manager.get("/sites")).items;
  const [cleaner] = (await manager.get("/members?role=cleaner")).items;
  expect(site).not.toHaveProperty("pricePerVisit");
  expect(cleaner).not.toHaveProperty("hourlyCost");
  expect(await manager.get("/dashboard")).not.toHaveProperty("revenue");
});
