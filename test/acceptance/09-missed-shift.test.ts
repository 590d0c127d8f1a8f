import { screen, within } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import { createCurrentShift } from "../support/scenarios";
import { runJobsAt } from "../support/time-entries";

test("marks a shift as missed when it ends without a clock-in", async () => {
  const server = await createTestServer();
  const { owner, shift } = await createCurrentShift(server);

  await runJobsAt(server, "08:01");
  await openApp(server, owner);

  const shiftRow = await screen.findByRole("button", { name: "Lumen Offices" });
  expect(within(shiftRow).getByText("Missed")).toBeOnTheScreen();
  expect(await owner.get(`/shifts/${shift.id}`)).toMatchObject({
    status: "missed",
  });
});
