import { expect } from "vitest";
import { countRowsByTable } from "../../support/populated-company";
import { runJobsAt } from "../../support/time-entries";
import { completeCheckout, test } from "./stripe-test";

test("deletes the customer of a deleted company once Stripe is available again", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.isAvailable = false;
  await owner.delete("?confirmationName=Blistavo d.o.o.");
  await expect(server.runJobs()).rejects.toThrow();

  stripe.isAvailable = true;
  await runJobsAt(server, "06:05");

  expect(stripe.customers).toEqual([]);
});

test("removes a deleted company whose customer no longer exists", async ({
  server,
  stripe,
}) => {
  const owner = await completeCheckout(server, stripe);
  stripe.customers = [];

  await owner.delete("?confirmationName=Blistavo d.o.o.");
  await server.runJobs();

  expect(await countRowsByTable(server)).toMatchObject({ company: 0 });
});
