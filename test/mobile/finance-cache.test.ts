import { screen, waitFor } from "@testing-library/react-native";
import {
  createTestServer,
  openApp,
  waitForSavedText,
} from "../support/mobile/app";
import { pressControl, refreshScreen } from "../support/mobile/interactions";
import { createCurrentShift, signInAsManager } from "../support/scenarios";

const PRICE = "987.65";

test("removes every amount from the phone's storage once finance access is withdrawn", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server, {
    site: { pricePerVisit: PRICE },
  });
  const manager = await signInAsManager(server, owner, { financeAccess: true });
  const device = await openApp(server, manager);
  await screen.findByText("Revenue");
  await pressControl("tab", "Sites");
  await waitForSavedText(device, `"pricePerVisit":"${PRICE}"`);
  await owner.patch(`/members/${manager.memberId}`, { financeAccess: false });

  await refreshScreen();

  await waitFor(() =>
    expect([...device.storage.items.values()].join()).not.toContain(PRICE),
  );
});
