import type { Dependencies } from "../../dependencies";
import { syncPlan } from "./plan-sync.service";
import {
  listCompaniesWithElapsedPlan,
  listCompaniesWithInactivePlan,
} from "./plan.repository";

/** Ends expired trials and makes up for missed webhook events. Without a payment provider it activates every company. */
export async function syncDuePlans(dependencies: Dependencies): Promise<void> {
  const { database, billing, clock } = dependencies;
  const companies = billing
    ? await listCompaniesWithElapsedPlan(database, clock.now())
    : await listCompaniesWithInactivePlan(database);
  for (const { id } of companies) {
    await syncPlan(dependencies, id);
  }
}
