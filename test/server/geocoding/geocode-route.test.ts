import { createAddressGeocoder } from "@tidyshift/server/adapters/address-geocoder";
import { expect } from "vitest";
import { importAddresses } from "../../support/address-files";
import {
  createTestCompany,
  signInAsCleaner,
  signInAsManager,
} from "../../support/scenarios";
import { test as serverTest } from "../../support/server-test";
import { startTestServer } from "../../support/test-server";

const test = serverTest.extend({
  server: async ({ databaseUrl }, use) => {
    const server = await startTestServer(databaseUrl, ({ database }) => ({
      geocoder: createAddressGeocoder(database),
    }));
    await use(server);
    await server.close();
  },
});

function requestGeocode(user, address) {
  return user.get(`/geocode?${new URLSearchParams({ address })}`);
}

test("returns the position of an imported address to a manager", async ({
  server,
}) => {
  const [position] = await importAddresses(server, ["Ilica,128,10000,Zagreb"]);
  const { owner } = await createTestCompany(server);
  const manager = await signInAsManager(server, owner);

  expect(await requestGeocode(manager, "ilica 128 zagreb")).toEqual({
    match: position,
    suggestions: [],
  });
});

test("returns labelled suggestions for an address without a city", async ({
  server,
}) => {
  const [position] = await importAddresses(server, ["Ilica,128,10000,Zagreb"]);
  const { owner } = await createTestCompany(server);

  expect(await requestGeocode(owner, "Ilica 128")).toEqual({
    match: null,
    suggestions: [{ label: "Ilica 128, 10000 Zagreb", ...position }],
  });
});

test("returns no result before any address is imported", async ({ server }) => {
  const { owner } = await createTestCompany(server);

  expect(await requestGeocode(owner, "Ilica 128, Zagreb")).toEqual({
    match: null,
    suggestions: [],
  });
});

test("answers 403 to a cleaner", async ({ server }) => {
  const { owner } = await createTestCompany(server);
  const cleaner = await signInAsCleaner(server, owner);

  await expect(requestGeocode(cleaner, "Ilica 128")).rejects.toMatchObject({
    status: 403,
  });
});

test.for([
  ["is blank", "  "],
  ["is too long", "a".repeat(2000)],
  ["contains NUL", "Ilica\u0000 128"],
])("answers 400 if the address %s", async ([, address], { server }) => {
  const { owner } = await createTestCompany(server);

  await expect(requestGeocode(owner, address)).rejects.toMatchObject({
    status: 400,
  });
});
