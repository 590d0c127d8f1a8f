import { expect } from "vitest";
import { listActivityEventRows } from "../../support/activity-events";
import {
  createTestClient,
  createTestCompany,
  createTestMember,
  createTestSite,
} from "../../support/scenarios";
import { test } from "../../support/server-test";
import { TEST_DATE, toBerlinInstant } from "../../support/times";

const FIRST_RATE = { effectiveFrom: null, amount: "80.00" };

async function createPricedSite(server, firstPrice = "80") {
  const { owner } = await createTestCompany(server);
  const site = await createTestSite(owner, await createTestClient(owner), {
    pricePerVisit: firstPrice,
  });
  function setPrice(pricePerVisit, priceEffectiveFrom) {
    return owner.patch(`/sites/${site.id}`, {
      pricePerVisit,
      priceEffectiveFrom,
    });
  }
  return { owner, site, setPrice };
}

test("stores the price of a new site without a start date", async ({
  server,
}) => {
  const { site } = await createPricedSite(server);

  expect(site).toMatchObject({
    pricePerVisit: "80.00",
    priceHistory: [FIRST_RATE],
  });
});

test("lets a first price that is entered later cover all earlier work", async ({
  server,
}) => {
  const { setPrice } = await createPricedSite(server, null);

  const site = await setPrice("80.00", "2027-01-16");

  expect(site.priceHistory).toEqual([FIRST_RATE]);
});

test("applies a changed price from the company's local date by default", async ({
  server,
}) => {
  const { setPrice } = await createPricedSite(server);
  server.clock.setTime(toBerlinInstant("00:30", "2027-01-12"));

  const site = await setPrice("88.00");

  expect(site.priceHistory).toEqual([
    { effectiveFrom: "2027-01-12", amount: "88.00" },
    FIRST_RATE,
  ]);
});

test.for([
  ["23:59", "2027-01-15", "80.00"],
  ["00:00", "2027-01-16", "88.00"],
])(
  "lists at %s on %s the price %s when 88 applies from the 16th",
  async ([localTime, localDate, expectedPrice], { server }) => {
    const { owner, setPrice } = await createPricedSite(server);
    await setPrice("88.00", "2027-01-16");
    server.clock.setTime(toBerlinInstant(localTime, localDate));

    const { items } = await owner.get("/sites");

    expect(items).toMatchObject([{ pricePerVisit: expectedPrice }]);
  },
);

test("replaces a price that has the same start date", async ({ server }) => {
  const { setPrice } = await createPricedSite(server);
  await setPrice("880.00");

  const site = await setPrice("88.00");

  expect(site.priceHistory).toEqual([
    { effectiveFrom: TEST_DATE, amount: "88.00" },
    FIRST_RATE,
  ]);
});

test("keeps a later price when an earlier one is added", async ({ server }) => {
  const { setPrice } = await createPricedSite(server);
  await setPrice("90.00", "2027-03-01");

  const site = await setPrice("85.00", "2027-01-01");

  expect(site.priceHistory.map(({ amount }) => amount)).toEqual([
    "90.00",
    "85.00",
    "80.00",
  ]);
});

test("removes a planned change that is set back to the preceding price", async ({
  server,
}) => {
  const { setPrice } = await createPricedSite(server);
  await setPrice("90.00", "2027-03-01");

  const site = await setPrice("80.00", "2027-03-01");

  expect(site.priceHistory).toEqual([FIRST_RATE]);
});

test("records no change for the same price in another notation", async ({
  server,
}) => {
  const { setPrice } = await createPricedSite(server);

  await setPrice("80.0");

  expect(
    await listActivityEventRows(server, "site.price_changed"),
  ).toHaveLength(1);
});

test("makes a cleared price unknown from its date and keeps the earlier one", async ({
  server,
}) => {
  const { setPrice } = await createPricedSite(server);

  expect(await setPrice(null)).toMatchObject({
    pricePerVisit: null,
    priceHistory: [{ effectiveFrom: TEST_DATE, amount: null }, FIRST_RATE],
  });
});

test.for(["-1", "80,50", "80.505", 80, undefined])(
  "refuses the dated price %j",
  async (price, { server }) => {
    const { setPrice } = await createPricedSite(server);

    await expect(setPrice(price, TEST_DATE)).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ field: "pricePerVisit" }] },
    });
  },
);

test("keeps a dated history of a member's hourly cost", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const { id } = await createTestMember(owner, { hourlyCost: "15" });

  const member = await owner.patch(`/members/${id}`, {
    hourlyCost: "16.5",
    costEffectiveFrom: "2027-01-01",
  });

  expect(member).toMatchObject({
    hourlyCost: "16.50",
    costHistory: [
      { effectiveFrom: "2027-01-01", amount: "16.50" },
      { effectiveFrom: null, amount: "15.00" },
    ],
  });
});
