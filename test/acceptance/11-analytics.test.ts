import { screen } from "@testing-library/react-native";
import { createTestServer } from "../support/mobile/app";
import { openMoreMenuItem } from "../support/mobile/more-menu";
import { createRatedCompany, recordVisit } from "../support/reports";

test("shows 4 hours and a revenue of 160 for two 2-hour shifts at a site priced at 80", async () => {
  const server = await createTestServer();
  const scenario = await createRatedCompany(server);
  await recordVisit(server, scenario, { date: "2027-01-11" });
  await recordVisit(server, scenario, { date: "2027-01-12" });

  await openMoreMenuItem(server, scenario.owner, "Analytics");

  expect(
    await screen.findByRole("heading", { name: "€160" }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText("Ana Horvat: 4 h")).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: /Lumen Offices/ }),
  ).toHaveTextContent(
    /€160\.00.*€60\.00.*€100\.00.*2 visits · avg\. 2 h · planned 2 h/,
  );
});
