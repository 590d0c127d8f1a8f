import { waitFor } from "@testing-library/react-native";
import { createRatedCompany, recordVisit } from "../reports";
import { createTestSite } from "../scenarios";
import { createTestServer } from "./app";

/** Ana worked at Lumen Offices on Monday 11 January from 06:00 to 08:00. The price is 80 and her hourly cost 15. */
export async function createVisitedCompany(overrides) {
  const server = await createTestServer();
  const scenario = await createRatedCompany(server, overrides);
  return { server, ...scenario, ...(await recordVisit(server, scenario)) };
}

export async function recordVisitAtNewSite(
  scenario,
  siteOverrides,
  date = "2027-01-12",
) {
  const site = await createTestSite(
    scenario.owner,
    scenario.client,
    siteOverrides,
  );
  await recordVisit(scenario.server, { ...scenario, site }, { date });
}

export async function createCompanyWithLoss() {
  const scenario = await createVisitedCompany();
  await recordVisitAtNewSite(scenario, {
    name: "Orbit Gym",
    pricePerVisit: "20.00",
  });
  return scenario;
}

export async function waitForSharedFile({ documents }) {
  await waitFor(() => expect(documents.sharedFile.get()).not.toBeNull());
  return documents.sharedFile.get();
}
