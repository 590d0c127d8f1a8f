import { screen } from "@testing-library/react-native";
import { createTestServer, openApp } from "../support/mobile/app";
import {
  fillField,
  pickDateOrTime,
  pressButton,
  pressControl,
} from "../support/mobile/interactions";
import {
  openNewSiteForm,
  openSiteForm,
  openSiteList,
  saveSite,
} from "../support/mobile/site-form";
import {
  createCurrentShift,
  createTestSite,
  signInAsManager,
} from "../support/scenarios";

test("applies a changed price from the chosen date", async () => {
  const { owner } = await openSiteForm({ pricePerVisit: "80.00" });
  await pressButton("Price per visit");

  await fillField("Amount in EUR", "88,50");
  await pickDateOrTime("Applies from", "2027-01-16");
  await pressButton("Apply");
  await screen.findByText("€88.50 from 16 Jan");

  expect((await saveSite(owner)).priceHistory).toEqual([
    { effectiveFrom: "2027-01-16", amount: "88.50" },
    { effectiveFrom: null, amount: "80.00" },
  ]);
});

test("refuses an ambiguous amount beside the field", async () => {
  await openNewSiteForm();
  await pressButton("Price per visit");

  await fillField("Amount in EUR", "1.250");
  await pressButton("Apply");

  expect(
    await screen.findByText(/could be read in two ways/),
  ).toBeOnTheScreen();
});

test("hides the price from a manager without finance access and keeps it on saving", async () => {
  const server = await createTestServer();
  const { owner } = await createCurrentShift(server, {
    site: { pricePerVisit: "80.00" },
  });
  await openApp(server, await signInAsManager(server, owner));
  await pressControl("tab", "Sites");
  await pressButton(/Radnička cesta 52/);

  await fillField("Site name", "Lumen Tower");

  expect(
    screen.queryByText(/Price per visit|€/, { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
  expect(await saveSite(owner)).toMatchObject({
    name: "Lumen Tower",
    pricePerVisit: "80.00",
  });
});

test("shows the next saved price beside today's", async () => {
  await openSiteList(async ({ owner, client }) => {
    const site = await createTestSite(owner, client, {
      pricePerVisit: "80.00",
    });
    await owner.patch(`/sites/${site.id}`, {
      pricePerVisit: "88.00",
      priceEffectiveFrom: "2027-01-16",
    });
    await owner.patch(`/sites/${site.id}`, {
      pricePerVisit: "95.00",
      priceEffectiveFrom: "2027-06-01",
    });
  });

  await pressButton(/Lumen Offices/);

  expect(await screen.findByText("€80 → €88 from 16 Jan")).toBeOnTheScreen();
});
