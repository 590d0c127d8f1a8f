import { createFakeBilling } from "@tidyshift/fakes/server/fake-billing";
import { listEmailsTo } from "./emails";

/** A dependency override for a test server. */
export function addFakeBilling({ clock }) {
  return { billing: createFakeBilling(clock) };
}

/** Sets the fake provider's status and lets the server read it. Returns the plan. */
export function setPlanStatus(server, owner, status) {
  server.billing.setStatus(owner.companyId, status);
  return owner.get("/plan");
}

/** Requests a link of the server's public address from the test server, without following a redirect. */
export function fetchPublicLink(server, url) {
  const { pathname, search } = new URL(url);
  return server.fetch(`${server.url}${pathname}${search}`, {
    redirect: "manual",
  });
}

export function readBillingLink(server, owner) {
  return /\S+\/billing\?\S+/.exec(
    listEmailsTo(server, owner.email).at(-1).text,
  )[0];
}

export async function requestBillingLink(server, owner) {
  await owner.post("/plan/billing-link");
  return readBillingLink(server, owner);
}

/** Reads the stored status, which does not ask the provider. */
export async function getStoredPlanStatus(user) {
  return (await user.get("")).planStatus;
}
